import notifee, {type TimestampTrigger} from 'react-native-notify-kit';
import {addDaysToDate} from '../domain/calendar';
import {scheduleReminders} from './reminderSchedule';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const pendingTimestamps = new Map<string, number>();

function createReminder(date: string, time = '20:00') {
  return {id: `${date} ${time}`, date, time, title: 'Check in', body: 'How was today?'};
}

function getPendingIds() {
  return [...pendingTimestamps.keys()];
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 0, 10, 12)});
  pendingTimestamps.clear();
  jest.mocked(notifee.getTriggerNotificationIds).mockImplementation(async () => getPendingIds());
  jest.mocked(notifee.cancelTriggerNotification).mockImplementation(async id => {
    pendingTimestamps.delete(id);
  });
  jest.mocked(notifee.createTriggerNotification).mockImplementation(async ({id = ''}, trigger) => {
    pendingTimestamps.set(id, (trigger as TimestampTrigger).timestamp);
    return id;
  });
});

afterEach(() => jest.useRealTimers());

it('schedules at the wall-clock time in winter and in summer', async () => {
  await scheduleReminders([createReminder('2027-01-11'), createReminder('2027-07-11')]);

  expect([...pendingTimestamps.values()]).toEqual([
    new Date(2027, 0, 11, 20).getTime(),
    new Date(2027, 6, 11, 20).getTime(),
  ]);
});

it('skips a reminder whose time has passed', async () => {
  await scheduleReminders([createReminder('2027-01-10', '07:00'), createReminder('2027-01-10')]);

  expect(getPendingIds()).toEqual(['2027-01-10 20:00']);
});

it('cancels the reminders that the new list omits', async () => {
  await scheduleReminders([createReminder('2027-01-10'), createReminder('2027-01-11')]);

  await scheduleReminders([createReminder('2027-01-11')]);

  expect(getPendingIds()).toEqual(['2027-01-11 20:00']);
});

it('keeps the earliest 50 reminders', async () => {
  const reminders = Array.from({length: 70}, (_, index) =>
    createReminder(addDaysToDate('2027-01-11', index)),
  );

  await scheduleReminders([...reminders].reverse());

  expect(getPendingIds()).toEqual(reminders.slice(0, 50).map(reminder => reminder.id));
});

it('applies the last of two overlapping calls', async () => {
  await Promise.all([scheduleReminders([createReminder('2027-01-11')]), scheduleReminders([])]);

  expect(getPendingIds()).toEqual([]);
});

it('keeps a pending reminder when rescheduling it fails', async () => {
  const reminders = [createReminder('2027-01-11')];
  await scheduleReminders(reminders);
  jest.mocked(notifee.createTriggerNotification).mockRejectedValueOnce(new Error('Disk is full'));

  await expect(scheduleReminders(reminders)).rejects.toThrow('Disk is full');

  expect(getPendingIds()).toEqual(['2027-01-11 20:00']);
});
