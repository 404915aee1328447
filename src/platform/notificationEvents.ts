import notifee, {EventType, type Notification} from 'react-native-notify-kit';
import type {PushMessage, PushService} from '../services/push';

function toMessage({title = '', body = ''}: Notification, wasOpened: boolean): PushMessage {
  // Without a push vendor, every notification is a local reminder.
  return {kind: 'reminder', title, body, wasOpened};
}

/**
 * Starts observing notifications and returns the function that subscribes to them. Call it once,
 * outside React: Android delivers background events without mounting the app.
 */
export function observeNotifications(): PushService['onMessage'] {
  const listeners = new Set<(message: PushMessage) => void>();
  // The tap that launches the app precedes the first listener.
  let pendingTap: PushMessage | null = null;

  function emitMessage(message: PushMessage): void {
    if (listeners.size === 0 && message.wasOpened) {
      pendingTap = message;
    }
    listeners.forEach(listener => listener(message));
  }

  notifee.onForegroundEvent(({type, detail: {notification}}) => {
    if (notification && (type === EventType.PRESS || type === EventType.DELIVERED)) {
      emitMessage(toMessage(notification, type === EventType.PRESS));
    }
  });
  notifee.onBackgroundEvent(async ({type, detail: {notification}}) => {
    if (notification && type === EventType.PRESS) {
      emitMessage(toMessage(notification, true));
    }
  });
  void notifee.getInitialNotification().then(launchTap => {
    if (launchTap) {
      emitMessage(toMessage(launchTap.notification, true));
    }
  });

  return listener => {
    listeners.add(listener);
    if (pendingTap) {
      listener(pendingTap);
      pendingTap = null;
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
