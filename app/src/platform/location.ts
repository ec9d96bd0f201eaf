import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import { SECOND, type Point } from '@rental/domain';

/** Indoors a fix may never come, and expo-location would wait for ever. */
const PATIENCE = 15 * SECOND;

export type LocationAccess = 'granted' | 'askable' | 'blocked';

export async function locationAccess(): Promise<LocationAccess> {
  const permission = await getForegroundPermissionsAsync().catch(() => null);
  if (!permission) return 'blocked';
  const { status, canAskAgain } = permission;
  if (status === PermissionStatus.GRANTED) return 'granted';
  // Android calls an expired "Only this time" denied. In a browser, `canAskAgain` is always true.
  const askable = Platform.OS === 'android' ? canAskAgain : status !== PermissionStatus.DENIED;
  return askable ? 'askable' : 'blocked';
}

/** Asks for permission if need be. Rejects when the device cannot tell where it is. */
export async function askPosition(): Promise<Point | 'denied'> {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== PermissionStatus.GRANTED) return 'denied';
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position in time')), PATIENCE);
    void getCurrentPositionAsync()
      .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }), reject)
      .finally(() => clearTimeout(timer));
  });
}
