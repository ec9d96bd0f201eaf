import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

const CHANNEL = 'inbox';

// The inbox is read while the app is open, when a notification is not shown unless it says so.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const notifications = {
  async permission(): Promise<NotificationPermission> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    // Android's status is "denied" even before the first question.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  /** Asks if the system still allows it: iOS once, Android twice. Android shows `channelName`. */
  async allow(channelName: string): Promise<boolean> {
    // Android shows its question only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    if ((await notifications.permission()) === 'undetermined')
      await Notifications.requestPermissionsAsync();
    return (await notifications.permission()) === 'granted';
  },

  async show(title: string, body: string, data: Record<string, unknown>): Promise<void> {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data },
      trigger: { channelId: CHANNEL },
    });
  },

  /** Takes the app's notifications out of the phone's tray. */
  dismissAll: (): Promise<void> => Notifications.dismissAllNotificationsAsync(),

  /** Android gives one only to a build with a Firebase project. Notifications show without it. */
  async deviceToken(): Promise<string | null> {
    if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasFirebase) return null;
    return (await Notifications.getDevicePushTokenAsync()).data as string;
  },

  /** Gives the `data` of each notification that is tapped, also of one that started the app. */
  onTap(open: (data: unknown) => void): () => void {
    function handle(tap: Notifications.NotificationResponse | null) {
      if (!tap) return;
      Notifications.clearLastNotificationResponse();
      open(tap.notification.request.content.data);
    }
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
