/** A calendar date without a time zone, spelled `YYYY-MM-DD`. Such strings sort chronologically. */
export type LocalDate = string;

/** A wall-clock time, spelled `HH:mm`. */
export type LocalTime = string;
