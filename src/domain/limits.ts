/** Bounds of a numeric field, both included. Values are multiples of `step` where it is given. */
export interface NumberRange {
  min: number;
  max: number;
  step?: number;
}

// Text lengths count code points, as on the server.
export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_SPORT_LENGTH = 40;
export const MAX_AREA_NOTE_LENGTH = 500;
export const MAX_ROUTINE_TITLE_LENGTH = 80;
export const MAX_TRAINING_NAME_LENGTH = 80;
export const MAX_GOAL_TITLE_LENGTH = 120;
export const MAX_GOAL_WHY_LENGTH = 1000;
export const MAX_GOAL_UNIT_LENGTH = 30;
export const MAX_COURSE_NAME_LENGTH = 80;
export const MAX_TERM_NAME_LENGTH = 60;
export const MAX_JOURNAL_TEXT_LENGTH = 10_000;
export const MAX_NOTE_LENGTH = 280;
export const MAX_TEAM_NAME_LENGTH = 60;

export const MAX_AWAY_DAY_COUNT = 30;
export const MAX_COURSE_COUNT = 100;
export const MAX_SCHEDULE_COUNT = 1000;
/** Archived items do not count. */
export const MAX_ITEM_COUNTS = {routineItems: 40, trainingItems: 20} as const;

export const AGE_RANGE = {min: 5, max: 30, step: 1} satisfies NumberRange;
export const RATING_RANGE = {min: 1, max: 5, step: 1} satisfies NumberRange;
export const WATER_CUPS_RANGE = {min: 0, max: 30, step: 1} satisfies NumberRange;
export const MEALS_RANGE = {min: 0, max: 5, step: 1} satisfies NumberRange;
export const SLEEP_HOURS_RANGE = {min: 0, max: 16, step: 0.25} satisfies NumberRange;
export const TRAINING_TARGET_RANGE = {min: 0.01, max: 100_000} satisfies NumberRange;
export const TRAINING_AMOUNT_RANGE = {min: 0, max: 100_000} satisfies NumberRange;
export const GOAL_TARGET_RANGE = {min: 0.01, max: 1_000_000_000} satisfies NumberRange;
export const GOAL_VALUE_RANGE = {min: 0, max: 1_000_000_000} satisfies NumberRange;
export const CREDITS_RANGE = {min: 0.25, max: 2} satisfies NumberRange;
export const BREATHING_MINUTES_RANGE = {min: 1, max: 10, step: 1} satisfies NumberRange;
