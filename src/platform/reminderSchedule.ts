import {Mutex} from 'async-mutex';
import {parseISO} from 'date-fns/parseISO';
import {t} from 'i18next';
import notifee, {AlarmType, AndroidImportance, TriggerType} from 'react-native-notify-kit';
import type {Reminder} from '../models/reminder';

export const REMINDER_CHANNEL_ID = 'reminders';

/** Below the 64 pending notifications that iOS keeps per app, and Android's 500 alarms. */
const MAX_PENDING_COUNT = 50;

const scheduleMutex = new Mutex();

function getDueTimestamp({date, time}: Reminder): number {
  // Without an offset, parseISO uses the phone's time zone and its offset on that date.
  return parseISO(`${date}T${time}`).getTime();
}

/** notify-kit throws on a timestamp in the past. The margin covers the time until it checks. */
function isUpcoming(reminder: Reminder): boolean {
  return getDueTimestamp(reminder) > Date.now() + 1000;
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id: reminder.id,
      title: reminder.title,
      body: reminder.body,
      android: {channelId: REMINDER_CHANNEL_ID, smallIcon: 'ic_notification'},
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: getDueTimestamp(reminder),
      // Fires in Doze mode and needs no exact-alarm permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const nextReminders = reminders
    .filter(isUpcoming)
    .sort((first, second) => getDueTimestamp(first) - getDueTimestamp(second))
    .slice(0, MAX_PENDING_COUNT);

  // Reminders that stay are overwritten by id, so an interrupted call does not lose them.
  const nextIds = new Set(nextReminders.map(reminder => reminder.id));
  const pendingIds = await notifee.getTriggerNotificationIds();
  for (const obsoleteId of pendingIds.filter(id => !nextIds.has(id))) {
    await notifee.cancelTriggerNotification(obsoleteId);
  }

  await notifee.createChannel({
    id: REMINDER_CHANNEL_ID,
    name: t('phone.reminderChannel.name'),
    description: t('phone.reminderChannel.description'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  for (const reminder of nextReminders) {
    // The reminder can have become due during the preceding calls.
    if (isUpcoming(reminder)) {
      await scheduleReminder(reminder);
    }
  }
}

/** Replaces the pending reminders with the earliest upcoming ones. Overlapping calls run in order. */
export function scheduleReminders(reminders: Reminder[]): Promise<void> {
  return scheduleMutex.runExclusive(() => replaceReminders(reminders));
}
