import {type ReactElement, useEffect, useState} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from '../src/components/AppText';
import type {PushMessage} from '../src/services/push';
import type {PushRelay} from './fakes/pushRelay';

const POLL_INTERVAL_MS = 2000;

/** Polls for the dev server's pushes, and shows the latest as the phone's notification would. */
export function PushNotification({push}: {push: PushRelay}): ReactElement | null {
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(() => {
    // A failed poll means that the app is offline, and the next one catches up.
    const timer = setInterval(() => push.poll().catch(() => {}), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [push]);

  useEffect(() => push.onRelayedMessage(setMessage), [push]);

  if (!message || message.wasOpened) {
    return null;
  }
  return (
    <View style={{pointerEvents: 'box-none'}} className="absolute inset-x-3 top-14 items-center">
      <View className="w-full max-w-[430px] flex-row items-center rounded-3xl bg-yellow">
        <Pressable
          role="button"
          aria-label={`Push: ${message.title}`}
          onPress={() => push.emit({...message, wasOpened: true})}
          className="flex-1 p-4 active:opacity-70">
          <AppText variant="label" tone="ink">
            {message.title}
          </AppText>
          <AppText tone="ink">{message.body}</AppText>
        </Pressable>
        <Pressable role="button" onPress={() => setMessage(null)} className="p-4 active:opacity-70">
          <AppText variant="label" tone="ink">
            Clear
          </AppText>
        </Pressable>
      </View>
    </View>
  );
}
