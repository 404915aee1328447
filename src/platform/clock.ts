import type {Clock} from '../services/interfaces';

export const clock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
