import type {Reminder} from '../models/reminder';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  kind: 'reminder' | 'alert';
  title: string;
  body: string;
  /** True when the user tapped the notification, false when it arrived while the app was open. */
  wasOpened: boolean;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Opens the system settings, where a refused permission can be granted. */
  openSettings(): Promise<void>;
  /** Resolves to the phone's push token, or to null when it cannot receive remote pushes. */
  registerDevice(): Promise<string | null>;
  /** Returns a function that removes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Replaces all scheduled reminders. An empty list cancels them. */
  scheduleReminders(reminders: Reminder[]): Promise<void>;
}
