export { listNotifications, markNotificationsRead } from './inbox';
export { getNotificationSettings, setNotificationSettings } from './settings';
export { unsubscribe } from './unsubscribe';
