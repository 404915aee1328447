import type {AxiosInstance} from 'axios';
import {v4 as createRandomUuid} from 'uuid';
import type {Services, Unsubscribe} from '../../src/services/interfaces';
import type {PushMessage, PushService} from '../../src/services/push';
import {fetchSentPushes} from '../devApi';

const DEVICE_TOKEN_KEY = 'dev/deviceToken';

export interface PushRelay extends PushService {
  /** Emits the pushes that the dev server has sent to this device since the last poll. */
  poll(): Promise<void>;
  emit(message: PushMessage): void;
  /** Like `onMessage`, without the phone's own notifications. */
  onRelayedMessage: PushService['onMessage'];
}

/** Stands in for a push vendor: it issues a device token and delivers the dev server's pushes. */
export function createPushRelay(
  {push, storage}: Pick<Services, 'push' | 'storage'>,
  devClient: AxiosInstance,
): PushRelay {
  const listeners = new Set<(message: PushMessage) => void>();
  let registration: {token: string; seenCount: number} | null = null;

  function emit(message: PushMessage): void {
    listeners.forEach(listener => listener(message));
  }

  function onRelayedMessage(listener: (message: PushMessage) => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    ...push,
    emit,
    onRelayedMessage,
    async registerDevice() {
      if (!registration) {
        const token = (await storage.getItem(DEVICE_TOKEN_KEY)) ?? createRandomUuid();
        await storage.setItem(DEVICE_TOKEN_KEY, token);
        // Pushes from before this launch are not delivered again.
        registration = {token, seenCount: (await fetchSentPushes(devClient, token)).length};
      }
      return registration.token;
    },
    onMessage(listener) {
      const subscriptions = [push.onMessage(listener), onRelayedMessage(listener)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    async poll() {
      if (!registration) {
        return;
      }
      const sentPushes = await fetchSentPushes(devClient, registration.token);
      const newPushes = sentPushes.reverse().slice(registration.seenCount);
      registration.seenCount = sentPushes.length;
      newPushes.forEach(({title, body}) => emit({kind: 'alert', title, body, wasOpened: false}));
    },
  };
}
