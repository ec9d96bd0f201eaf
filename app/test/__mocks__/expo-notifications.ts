import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { systemPermission } from '../support/permission';

const fresh = () => ({ channels: [], shown: [], lastTap: null });
const listeners = new Set();
let handler;

/** The phone's side of notifications. */
export const tray = {
  ...fresh(),
  permission: systemPermission('granted'),
  reset() {
    Object.assign(tray, fresh());
    tray.permission.reset();
  },
  tap(content) {
    tray.lastTap = { notification: { request: { content } } };
    for (const listener of listeners) listener(tray.lastTap);
  },
};

export { PermissionStatus } from 'expo';
export const AndroidImportance = { HIGH: 6 };

/** Android says "denied" even before the first question. */
export async function getPermissionsAsync() {
  const permission = tray.permission.read();
  const isOff = Platform.OS === 'android' && !permission.granted;
  return isOff ? { ...permission, status: 'denied' } : permission;
}

/** Android asks nothing of an app that has no channel. */
export async function requestPermissionsAsync() {
  if (Platform.OS === 'ios' || tray.channels.length > 0) tray.permission.ask();
  return getPermissionsAsync();
}

export const setNotificationHandler = (given) => void (handler = given);
export const setNotificationChannelAsync = async (id) => void tray.channels.push(id);
export const dismissAllNotificationsAsync = async () => void (tray.shown = []);

export async function getDevicePushTokenAsync() {
  if (Platform.OS === 'android' && !Constants.expoConfig.extra.hasFirebase)
    throw new Error('Default FirebaseApp is not initialized');
  return { type: Platform.OS, data: 'device-token' };
}

/** Like the real one, it drops a notification silently without permission or a handler's consent. */
export async function scheduleNotificationAsync({ content }) {
  const behaviour = await handler?.handleNotification();
  if (tray.permission.read().granted && behaviour?.shouldShowBanner) tray.shown.push(content);
}

export const getLastNotificationResponse = () => tray.lastTap;
export const clearLastNotificationResponse = () => void (tray.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
