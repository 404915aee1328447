import {Linking, Platform} from 'react-native';
import notifee, {AuthorizationStatus} from 'react-native-notify-kit';
import type {PushPermission, PushService} from '../services/push';
import {observeNotifications} from './notificationEvents';
import {REMINDER_CHANNEL_ID, scheduleReminders} from './reminderSchedule';

async function getPermission(): Promise<PushPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  // Android itself reports "never asked" as denied; notify-kit records the first request.
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return 'denied';
  }
  // Android users can turn off one channel while the app keeps its permission.
  return (await notifee.isChannelBlocked(REMINDER_CHANNEL_ID)) ? 'denied' : 'granted';
}

async function requestPermission(): Promise<PushPermission> {
  await notifee.requestPermission();
  return getPermission();
}

function openSettings(): Promise<void> {
  // openNotificationSettings does nothing on iOS.
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}

export function createPushService(): PushService {
  return {
    getPermission,
    requestPermission,
    openSettings,
    // A token comes from a push vendor, and the app has none.
    registerDevice: async () => null,
    onMessage: observeNotifications(),
    scheduleReminders,
  };
}
