import {t} from 'i18next';
import {z} from 'zod';
import {getAgeGroup, listAvailableLevels} from '../../domain/levels';
import {
  createBirthYearSchema,
  displayNameSchema,
  isAgeUnder13,
  sportSchema,
} from '../../domain/profile';
import type {ReminderTimes} from '../../domain/reminders';
import type {AthleteDetails} from '../../hooks/onboarding/useOnboarding';
import type {Level} from '../../models/account';
import type {LocalDate} from '../../models/calendar';

export interface AthleteFormValues {
  displayName: string;
  birthYear: string;
  hasHadBirthday: boolean | null;
  sport: string;
  level: Level | null;
  reminderTimes: ReminderTimes;
}

export const DEFAULT_VALUES: AthleteFormValues = {
  displayName: '',
  birthYear: '',
  hasHadBirthday: null,
  sport: '',
  level: null,
  reminderTimes: {morningReminder: '07:00', nightReminder: '20:30'},
};

/** Each step, with the fields that must be valid to leave it. */
export const PROFILE_STEPS = [
  {name: 'name', fields: ['displayName']},
  {name: 'birthYear', fields: ['birthYear', 'hasHadBirthday']},
  {name: 'sport', fields: ['sport']},
  {name: 'level', fields: ['level']},
  {name: 'reminders', fields: []},
] as const;

export const STEPS = [...PROFILE_STEPS, {name: 'permission', fields: []}] as const;

export type StepName = (typeof STEPS)[number]['name'];

export interface AgeStatus {
  needsBirthday: boolean;
  isUnder13: boolean;
}

/** Both flags are false while `birthYear` is not a valid year. */
export function getAgeStatus(values: AthleteFormValues, today: LocalDate): AgeStatus {
  const {data: birthYear} = createBirthYearSchema(today).safeParse(values.birthYear);
  if (birthYear === undefined) {
    return {needsBirthday: false, isUnder13: false};
  }
  return {
    needsBirthday: getAgeGroup(birthYear, today) === 'undecided',
    isUnder13: isAgeUnder13(birthYear, values.hasHadBirthday, today),
  };
}

export function createAthleteSchema(
  {needsBirthday, isUnder13}: AgeStatus,
  today: LocalDate,
  birthYearSchema = createBirthYearSchema(today),
): z.ZodType<AthleteDetails, AthleteFormValues> {
  const levelSchema = z.enum(listAvailableLevels(isUnder13), t('onboarding.level.required'));
  return z
    .object({
      displayName: displayNameSchema,
      birthYear: birthYearSchema,
      hasHadBirthday: z
        .boolean()
        .nullable()
        .refine(answer => !needsBirthday || answer !== null, t('onboarding.birthday.required'))
        .transform(answer => (needsBirthday ? answer : null)),
      sport: sportSchema,
      level: z.custom<Level | null>().pipe(levelSchema),
      reminderTimes: z.custom<ReminderTimes>(),
    })
    .transform(({reminderTimes, ...details}) => ({...details, ...reminderTimes}));
}
