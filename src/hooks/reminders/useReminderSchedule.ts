import {t} from 'i18next';
import {useCallback, useEffect} from 'react';
import {getIsoWeekday, getLocalDate, getLocalTime} from '../../domain/calendar';
import {type PlannedReminder, planReminders} from '../../domain/reminders';
import type {Reminder} from '../../models/reminder';
import {useProfile} from '../account/useAccount';
import {useCurrentMinute} from '../clock/useClock';
import {useRecords} from '../records/useRecords';
import {useOnForeground} from '../session/useOnForeground';
import {useServices} from '../session/useServices';
import {usePushPermission} from './usePushPermission';

function createReminder({kind, date, time}: PlannedReminder): Reminder {
  const weekdayBodies = t(`reminders.${kind}.weekdayBodies`, {returnObjects: true});
  const body = weekdayBodies[getIsoWeekday(date) - 1] ?? '';
  return {id: `${kind}:${date}`, date, time, title: t(`reminders.${kind}.title`), body};
}

/** Keeps the phone's scheduled reminders equal to the signed-in athlete's plan. */
export function useReminderSchedule(): void {
  const {clock, push} = useServices();
  const profile = useProfile();
  const {permission} = usePushPermission();
  const {now} = useCurrentMinute();
  const timeZone = clock.getTimeZone();
  const phoneTime = {date: getLocalDate(now, timeZone), time: getLocalTime(now, timeZone)};
  const plan = useRecords(records => planReminders(records, profile, phoneTime));

  const applyPlan = useCallback(() => {
    if (permission) {
      const reminders = permission === 'granted' ? plan.map(createReminder) : [];
      push.scheduleReminders(reminders).catch(console.warn);
    }
  }, [permission, plan, push]);

  useEffect(applyPlan, [applyPlan]);
  // The system stores instants, which a change of the phone's time zone makes obsolete.
  useOnForeground(applyPlan);
}
