import type {Level} from '../models/account';
import type {LocalDate} from '../models/calendar';
import {type Area, AREAS, type CheckIn, getLogId, type RecordReader} from '../models/records';
import {averageArea, listCheckIns} from './areaTrend';
import {isAwayDate} from './away';
import {addDaysToDate, DAYS_PER_WEEK, getIsoWeekday, getWeekStart, listWeekDates} from './calendar';
import {roundToTenths} from './decimal';
import {isHorizonVisible} from './levels';
import {findObservation, type Observation} from './observation';
import {getPaceStatus} from './pace';
import {isItemDue} from './schedule';
import {calculateWeeklyScore, type DaySummary, type ScoringRange} from './score';

/** Wednesday, so that an athlete who skips Monday still meets the review. */
const LAST_PROMPT_WEEKDAY = 3;

export interface WeekComparison {
  score: number | null;
  /** `score` minus that of the week before, as both are shown. Null unless both exist. */
  change: number | null;
  days: DaySummary[];
}

export interface AreaAverage {
  area: Area;
  average: number;
}

export interface HabitTally {
  title: string;
  doneCount: number;
  dueCount: number;
}

export interface GoalTally {
  onPaceCount: number;
  activeCount: number;
}

export interface WeeklyReview extends WeekComparison {
  checkInCount: number;
  /** Null without a check-in, or when all five areas are level. */
  areas: {strongest: AreaAverage; weakest: AreaAverage} | null;
  bestHabit: HabitTally | null;
  /** Null without an active goal, and for earlier weeks, because goals keep no past values. */
  goals: GoalTally | null;
  observation: Observation | null;
}

/** Returns the Monday of the latest finished week. */
export function getLastWeekStart(today: LocalDate): LocalDate {
  return addDaysToDate(getWeekStart(today), -DAYS_PER_WEEK);
}

export function isReviewPromptDay(today: LocalDate): boolean {
  return getIsoWeekday(today) <= LAST_PROMPT_WEEKDAY;
}

export function compareWeek(
  reader: RecordReader,
  weekStart: LocalDate,
  range: ScoringRange,
): WeekComparison {
  const {score, days} = calculateWeeklyScore(reader, weekStart, range);
  const previousWeekStart = addDaysToDate(weekStart, -DAYS_PER_WEEK);
  const previousScore = calculateWeeklyScore(reader, previousWeekStart, range).score;
  const change =
    score === null || previousScore === null
      ? null
      : roundToTenths(roundToTenths(score) - roundToTenths(previousScore));
  return {score, change, days};
}

function rankAreas(checkIns: CheckIn[]): WeeklyReview['areas'] {
  if (checkIns.length === 0) {
    return null;
  }
  const averages = AREAS.map(area => ({area, average: averageArea(checkIns, area)}));
  const strongest = averages.reduce((best, next) => (next.average > best.average ? next : best));
  const weakest = averages.reduce((worst, next) => (next.average < worst.average ? next : worst));
  return strongest.average > weakest.average ? {strongest, weakest} : null;
}

/** The best habit has the highest share of its due days done, and then the most days. */
function findBestHabit(reader: RecordReader, dates: LocalDate[]): HabitTally | null {
  const tallies = reader.list('routineItems').map(item => {
    const isDone = (date: LocalDate): boolean =>
      reader.get('routineLogs', getLogId(item.id, date))?.done === true;
    const dueDates = dates.filter(
      date => isItemDue(item, date) && (isDone(date) || !isAwayDate(reader, date)),
    );
    return {
      title: item.title,
      doneCount: dueDates.filter(isDone).length,
      dueCount: dueDates.length,
    };
  });
  const [best] = tallies
    .filter(tally => tally.doneCount > 0)
    .sort(
      (first, second) =>
        second.doneCount / second.dueCount - first.doneCount / first.dueCount ||
        second.doneCount - first.doneCount,
    );
  return best ?? null;
}

function tallyGoals(reader: RecordReader, level: Level, today: LocalDate): GoalTally | null {
  const statuses = reader
    .list('goals')
    .filter(goal => goal.status === 'active' && isHorizonVisible(level, goal.horizon))
    .map(goal => getPaceStatus(goal, today))
    .filter(status => status !== 'done');
  const onPaceCount = statuses.filter(status => status === 'on_pace').length;
  return statuses.length > 0 ? {onPaceCount, activeCount: statuses.length} : null;
}

/** Reviews the finished week that starts on `weekStart`. */
export function reviewWeek(
  reader: RecordReader,
  weekStart: LocalDate,
  range: ScoringRange,
  level: Level,
): WeeklyReview {
  const dates = listWeekDates(weekStart);
  const checkIns = listCheckIns(reader, dates);
  const isLastWeek = weekStart === getLastWeekStart(range.today);
  return {
    ...compareWeek(reader, weekStart, range),
    checkInCount: checkIns.length,
    areas: rankAreas(checkIns),
    bestHabit: findBestHabit(reader, dates),
    goals: isLastWeek ? tallyGoals(reader, level, range.today) : null,
    observation: findObservation(reader, addDaysToDate(weekStart, DAYS_PER_WEEK - 1)),
  };
}
