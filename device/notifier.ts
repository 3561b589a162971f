import * as BackgroundTask from 'expo-background-task';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import {
  CHANNELS,
  type Channel,
  type LocalNotification,
  type Notifier,
} from '../core/notifications/notifier';

const POLL_TASK_NAME = 'pollNotifications';
/** The shortest interval that either system accepts. */
const POLL_INTERVAL_MINUTES = 15;
const REMINDER_ID = 'dailyBriefReminder';

const importanceByChannel: Record<Channel, Notifications.AndroidImportance> = {
  breaking: Notifications.AndroidImportance.HIGH,
  dailyBrief: Notifications.AndroidImportance.DEFAULT,
  events: Notifications.AndroidImportance.DEFAULT,
};

function toContent({
  title,
  body,
  target,
}: LocalNotification): Notifications.NotificationContentInput {
  return { title, body, data: target, sound: true };
}

/** Call while the entry point loads: the system can start the app only to run `poll`. */
export function registerNotificationHandlers(poll: () => Promise<void>): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  TaskManager.defineTask(POLL_TASK_NAME, async () => {
    try {
      await poll();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      console.warn('Background notification poll failed', error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

/** Local notifications only: it never asks FCM, APNs or Expo for a push token. */
export const deviceNotifier: Notifier = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,

  openSystemSettings: () => Linking.openSettings(),

  async setChannelNames(getName) {
    if (Platform.OS !== 'android') return;
    for (const channel of CHANNELS) {
      await Notifications.setNotificationChannelAsync(channel, {
        name: getName(channel),
        importance: importanceByChannel[channel],
      });
    }
  },

  async show(notification) {
    await Notifications.scheduleNotificationAsync({
      content: toContent(notification),
      trigger: Platform.OS === 'android' ? { channelId: notification.channel } : null,
    });
  },

  async scheduleReminder(notification, time) {
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: toContent(notification),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: notification.channel,
        ...time,
      },
    });
  },

  cancelReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

  setBackgroundPolling: (isEnabled) =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(POLL_TASK_NAME, { minimumInterval: POLL_INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(POLL_TASK_NAME),

  async reset() {
    await Promise.all([
      this.cancelReminder(),
      this.setBackgroundPolling(false),
      Notifications.dismissAllNotificationsAsync(),
    ]);
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
