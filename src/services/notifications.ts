import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  /** The route that a tap opens. */
  path: string;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getPushToken(): Promise<string>;
  /** Replaces every scheduled reminder with `reminders`. */
  scheduleReminders(reminders: Reminder[]): Promise<void>;
  /** Removes the notifications that the system is showing. */
  dismissAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}

const CHANNEL_ID = 'default';
const LAST_TAP_KEY = 'lastNotificationTap';

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows no permission prompt and no notification until a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await createChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, title, body, fireAt, path } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
    });
  }
}

// Replacements run one at a time, or an older list could be scheduled after a newer one cancelled it.
let pendingReplacement = Promise.resolve();

export const expoNotificationService: NotificationService = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async getPushToken() {
    await createChannel();
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  scheduleReminders(reminders) {
    const replacement = pendingReplacement.then(() => replaceReminders(reminders));
    pendingReplacement = replacement.catch(() => undefined);
    return replacement;
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToTaps(listener) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    // Android repeats the launching tap when it restores the app from the recent-apps list, so the last id is stored.
    let lastTapId = AsyncStorage.getItem(LAST_TAP_KEY);
    async function reportTap({ notification: { request, date } }: Notifications.NotificationResponse) {
      const tapId = `${request.identifier}:${date}`;
      const previousTapId = lastTapId;
      lastTapId = Promise.resolve(tapId);
      Notifications.clearLastNotificationResponse();
      if ((await previousTapId) === tapId) return;
      await AsyncStorage.setItem(LAST_TAP_KEY, tapId);
      const path = request.content.data?.path;
      if (typeof path === 'string' && path.startsWith('/')) listener(path);
    }

    const launchingTap = Notifications.getLastNotificationResponse();
    if (launchingTap) void reportTap(launchingTap);
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => void reportTap(response));
    return () => subscription.remove();
  },
};
