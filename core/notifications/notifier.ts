import { object, string, type InferType } from 'yup';

/** Each is an Android channel, which the user can silence separately. */
export const CHANNELS = ['breaking', 'dailyBrief', 'events'] as const;
export type Channel = (typeof CHANNELS)[number];

const targetSchema = object({
  screen: string().oneOf(['home', 'news', 'brief', 'post']).required(),
  /** For `news`: the article to open. */
  article: object({ id: string().required(), link: string().required() }).optional(),
  /** For `post`. */
  postId: string(),
});

/** What a tap on a notification opens. */
export type NotificationTarget = InferType<typeof targetSchema>;

/** The system stores a notification's data, possibly for an earlier version of the app. */
export function isNotificationTarget(value: unknown): value is NotificationTarget {
  return targetSchema.required().isValidSync(value, { strict: true });
}

export interface LocalNotification {
  channel: Channel;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** The phone's notification system. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** On Android the prompt appears only after `setChannelNames`. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  setChannelNames(getName: (channel: Channel) => string): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Replaces the daily reminder. `time` is in the phone's zone. */
  scheduleReminder(notification: LocalNotification, time: TimeOfDay): Promise<void>;
  cancelReminder(): Promise<void>;
  setBackgroundPolling(isEnabled: boolean): Promise<void>;
  /** Stops the reminder and the polling, and removes the notifications on display. */
  reset(): Promise<void>;
  /** Passes the data of each tapped notification once, including the one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
