import {t} from 'i18next';
import {countDaysBetween} from '../../domain/calendar';
import {formatDate} from '../../domain/dateFormats';
import type {LocalDate} from '../../models/calendar';
import type {OpenAlert, RosterAthlete} from '../../models/reports';

/**
 * Returns "today", or names `reportDate` when it is earlier: the report is from the cache, or the
 * athlete is in a time zone where the day has not turned yet.
 */
export function describeReportDay(reportDate: LocalDate, today: LocalDate): string {
  return reportDate >= today
    ? t('roster.day.today')
    : t('roster.day.onDate', {date: formatDate(reportDate, 'shortWithWeekday')});
}

export function describeAlert({date, missedDayCount}: OpenAlert, today: LocalDate): string {
  const isYesterday = countDaysBetween(date, today) === 1;
  return t(isYesterday ? 'roster.alert.throughYesterday' : 'roster.alert.throughDate', {
    count: missedDayCount,
    date: formatDate(date, 'shortWithWeekday'),
  });
}

export function describeProfile({sport, level}: Pick<RosterAthlete, 'sport' | 'level'>): string {
  return t('roster.profile', {sport, level: t(`common.levels.${level}`)});
}

export function describeCheckIn({summary, uploadsPaused}: RosterAthlete, today: LocalDate): string {
  const day = describeReportDay(summary.today, today);
  if (summary.checkedInToday) {
    return t('roster.checkIn.done', {day});
  }
  if (summary.awayUntil) {
    return t('roster.checkIn.away', {date: formatDate(summary.awayUntil, 'shortWithWeekday')});
  }
  return uploadsPaused ? t('roster.checkIn.paused') : t('roster.checkIn.pending', {day});
}

export function describeStreak({summary}: RosterAthlete): string {
  const count = summary.currentStreak;
  return count > 0 ? t('common.streak', {count}) : t('roster.noStreak');
}

export function roundScore(score: number | null): number | null {
  return score === null ? null : Math.round(score);
}

/** The accessible name of a row or card that opens the athlete. */
export function describeAthlete(athlete: RosterAthlete, today: LocalDate): string {
  const {displayName, alert, summary} = athlete;
  const score = roundScore(summary.weeklyScore);
  return [
    displayName,
    alert && describeAlert(alert, today),
    describeCheckIn(athlete, today),
    summary.dayStatus && t(`seasons.statuses.${summary.dayStatus}`),
    describeStreak(athlete),
    score === null ? t('roster.noWeeklyScore') : t('roster.weeklyScore', {score}),
  ]
    .filter(Boolean)
    .join('. ');
}
