export { listNotifications, markNotificationsRead } from './inbox';
export { getNotificationSettings, setNotificationSettings, setPushToken } from './settings';
