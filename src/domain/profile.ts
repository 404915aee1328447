import type {z} from 'zod';
import type {LocalDate} from '../models/calendar';
import {createDecimalSchema, createTextSchema} from './fields';
import {getAgeGroup, getBirthYearRange} from './levels';
import {MAX_DISPLAY_NAME_LENGTH, MAX_SPORT_LENGTH} from './limits';

export const displayNameSchema = createTextSchema({maxLength: MAX_DISPLAY_NAME_LENGTH});
export const sportSchema = createTextSchema({maxLength: MAX_SPORT_LENGTH});

export function createBirthYearSchema(today: LocalDate): z.ZodType<number, string> {
  return createDecimalSchema(getBirthYearRange(today));
}

/** In the year of the 13th birthday, a null `hasHadBirthday` counts as under 13. */
export function isAgeUnder13(
  birthYear: number,
  hasHadBirthday: boolean | null,
  today: LocalDate,
): boolean {
  const ageGroup = getAgeGroup(birthYear, today);
  return ageGroup === 'undecided' ? !hasHadBirthday : ageGroup === 'under13';
}
