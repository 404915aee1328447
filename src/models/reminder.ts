import type {LocalDate, LocalTime} from './calendar';

/** One local notification, due at a wall-clock time in the phone's own time zone. */
export interface Reminder {
  id: string;
  date: LocalDate;
  time: LocalTime;
  title: string;
  body: string;
}
