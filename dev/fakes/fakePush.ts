import type {Reminder} from '../../src/models/reminder';
import type {PushMessage, PushPermission, PushService} from '../../src/services/push';

export interface FakePush extends PushService {
  permission: PushPermission;
  /** How the user answers the next permission request. */
  permissionAnswer: 'granted' | 'denied';
  deviceToken: string;
  scheduledReminders: Reminder[];
  emittedMessages: PushMessage[];
  emit(message: PushMessage): void;
}

/** Records what the app schedules, and emits messages as the phone's notification system would. */
export function createFakePush(deviceToken: string): FakePush {
  const listeners = new Set<(message: PushMessage) => void>();
  const push: FakePush = {
    permission: 'granted',
    permissionAnswer: 'granted',
    deviceToken,
    scheduledReminders: [],
    emittedMessages: [],
    getPermission: async () => push.permission,
    async requestPermission() {
      push.permission = push.permissionAnswer;
      return push.permission;
    },
    async openSettings() {
      push.permission = 'granted';
    },
    registerDevice: async () => push.deviceToken,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async scheduleReminders(reminders) {
      push.scheduledReminders = reminders;
    },
    emit(message) {
      push.emittedMessages.push(message);
      listeners.forEach(listener => listener(message));
    },
  };
  return push;
}
