import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { SECOND, type Point } from '@rental/domain';

/** Indoors a fix may never come, and expo-location would wait for ever. */
const PATIENCE = 15 * SECOND;

export const isLocationDenied = (): Promise<boolean> =>
  getForegroundPermissionsAsync().then(
    ({ status }) => status === PermissionStatus.DENIED,
    () => true,
  );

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
