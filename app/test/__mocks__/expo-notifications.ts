import { Platform } from 'react-native';

const fresh = () => ({
  answer: undefined,
  willAllow: true,
  channels: [],
  shown: [],
  lastTap: null,
});
const listeners = new Set();
let handler;

/** The phone's side of notifications. */
export const tray = {
  ...fresh(),
  reset: () => Object.assign(tray, fresh()),
  tap(content) {
    tray.lastTap = { notification: { request: { content } } };
    for (const listener of listeners) listener(tray.lastTap);
  },
};

export const PermissionStatus = { GRANTED: 'granted' };
export const AndroidImportance = { HIGH: 6 };

export const getPermissionsAsync = async () => ({
  status: tray.answer ?? (Platform.OS === 'android' ? 'denied' : 'undetermined'),
  canAskAgain: tray.answer !== 'denied',
});

/** Android asks nothing of an app that has no channel. */
export async function requestPermissionsAsync() {
  if (Platform.OS === 'ios' || tray.channels.length > 0)
    tray.answer ??= tray.willAllow ? 'granted' : 'denied';
  return getPermissionsAsync();
}

export const setNotificationHandler = (given) => void (handler = given);
export const setNotificationChannelAsync = async (id) => void tray.channels.push(id);
export const dismissAllNotificationsAsync = async () => void (tray.shown = []);
export const getDevicePushTokenAsync = async () => ({ type: Platform.OS, data: 'device-token' });

/** Like the real one, it drops a notification silently without permission or a handler's consent. */
export async function scheduleNotificationAsync({ content }) {
  const behaviour = await handler?.handleNotification();
  if (tray.answer === 'granted' && behaviour?.shouldShowBanner) tray.shown.push(content);
}

export const getLastNotificationResponse = () => tray.lastTap;
export const clearLastNotificationResponse = () => void (tray.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
