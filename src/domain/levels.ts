import type {Level} from '../models/account';
import type {LocalDate} from '../models/calendar';
import type {Goal} from '../models/records';
import {AGE_RANGE, type NumberRange} from './limits';

export const LEVELS: readonly Level[] = ['rookie', 'varsity', 'elite', 'pro'];
/** Longest first. */
export const HORIZONS: readonly Goal['horizon'][] = ['year', 'q90', 'd30', 'week'];

/** `undecided` is the year of the 13th birthday, in which the birth year alone cannot tell. */
export type AgeGroup = 'under13' | 'undecided' | 'older';

const CONSENT_AGE = 13;
const ADULT_AGE = 18;

export function isGpaVisible(level: Level): boolean {
  return level !== 'rookie';
}

export function isHorizonVisible(level: Level, horizon: Goal['horizon']): boolean {
  return level !== 'rookie' || horizon !== 'q90';
}

export function hasSimpleCheckIn(level: Level): boolean {
  return level === 'rookie';
}

export function canLinkAdults(level: Level): boolean {
  return level !== 'pro';
}

function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getAgeGroup(birthYear: number, today: LocalDate): AgeGroup {
  const ageAtYearEnd = getYear(today) - birthYear;
  if (ageAtYearEnd === CONSENT_AGE) {
    return 'undecided';
  }
  return ageAtYearEnd < CONSENT_AGE ? 'under13' : 'older';
}

/** True through the whole year of the 18th birthday. */
export function mayBeUnder18(birthYear: number, today: LocalDate): boolean {
  return getYear(today) - birthYear <= ADULT_AGE;
}

/** Returns the birth years that an athlete's profile accepts. */
export function getBirthYearRange(today: LocalDate): NumberRange {
  return {min: getYear(today) - AGE_RANGE.max, max: getYear(today) - AGE_RANGE.min, step: 1};
}

/** Pro allows no linked parent, so it is not offered to an athlete under 13. */
export function listAvailableLevels(isUnder13: boolean): Level[] {
  return LEVELS.filter(level => !isUnder13 || canLinkAdults(level));
}
