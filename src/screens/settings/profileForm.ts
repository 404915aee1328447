import {t} from 'i18next';
import {z} from 'zod';
import {getAgeGroup} from '../../domain/levels';
import {createBirthYearSchema, displayNameSchema, sportSchema} from '../../domain/profile';
import type {Account, AthleteProfile} from '../../models/account';
import type {LocalDate} from '../../models/calendar';
import type {AccountUpdate} from '../../services/api/account';

/** An adult's form uses only `displayName`. */
export interface ProfileFormValues {
  displayName: string;
  sport: string;
  birthYear: string;
  hasHadBirthday: boolean | null;
}

export function createDefaultValues({displayName, profile}: Account): ProfileFormValues {
  return {
    displayName,
    sport: profile?.sport ?? '',
    birthYear: String(profile?.birthYear ?? ''),
    hasHadBirthday: null,
  };
}

/** True when `birthYearText` changes the birth year to the one of this year's 13th birthdays. */
export function needsBirthday(
  birthYearText: string,
  profile: AthleteProfile,
  today: LocalDate,
): boolean {
  const {data: birthYear} = createBirthYearSchema(today).safeParse(birthYearText);
  return (
    birthYear !== undefined &&
    birthYear !== profile.birthYear &&
    getAgeGroup(birthYear, today) === 'undecided'
  );
}

function omitField<Input>(): z.ZodType<undefined, Input> {
  return z.custom<Input>().transform(() => undefined);
}

/** The output omits an unchanged birth year, which stays valid past the age limit. */
export function createProfileSchema(
  {birthYear}: ProfileFormValues,
  profile: AthleteProfile | null,
  today: LocalDate,
): z.ZodType<AccountUpdate, ProfileFormValues> {
  const isYearChanged = profile !== null && birthYear !== String(profile.birthYear);
  return z.object({
    displayName: displayNameSchema,
    sport: profile ? sportSchema : omitField<string>(),
    birthYear: isYearChanged ? createBirthYearSchema(today) : omitField<string>(),
    hasHadBirthday:
      profile && needsBirthday(birthYear, profile, today)
        ? z.custom<boolean | null>().pipe(z.boolean(t('onboarding.birthday.required')))
        : omitField<boolean | null>(),
  });
}
