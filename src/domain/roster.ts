import type {LocalDate} from '../models/calendar';
import type {RosterAthlete} from '../models/reports';
import {addDaysToDate} from './calendar';

export const ATTENTION_GROUPS = ['alerted', 'pending', 'onTrack'] as const;
export type AttentionGroup = (typeof ATTENTION_GROUPS)[number];

export interface RosterFilter {
  teamId: string | null;
  searchText: string;
}

export interface CheckInTally {
  checkedInCount: number;
  /** Everyone but those in `awayCount`. */
  expectedCount: number;
  /** Away and not checked in. */
  awayCount: number;
}

/** Latin letters that Unicode normalization does not split into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
};
const IGNORED_CHARACTERS = /[\p{M}'‘’.]/gu;

function normalizeSearchText(text: string): string {
  const letters = text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
  return Array.from(letters, letter => BASE_LETTERS[letter] ?? letter).join('');
}

/** Keeps the team's members whose name holds every word of `searchText`, in any case or accent. */
export function filterRoster(
  athletes: readonly RosterAthlete[],
  {teamId, searchText = ''}: Partial<RosterFilter>,
): RosterAthlete[] {
  const words = normalizeSearchText(searchText).split(/[\s-]+/);
  return athletes.filter(({teamIds, displayName}) => {
    const name = normalizeSearchText(displayName);
    return (!teamId || teamIds.includes(teamId)) && words.every(word => name.includes(word));
  });
}

export function sortByName(athletes: readonly RosterAthlete[]): RosterAthlete[] {
  const collator = new Intl.Collator();
  return [...athletes].sort((first, second) =>
    collator.compare(first.displayName, second.displayName),
  );
}

export function isAway({summary}: RosterAthlete): boolean {
  return summary.awayUntil !== null && !summary.checkedInToday;
}

export function getAttentionGroup(athlete: RosterAthlete): AttentionGroup {
  if (athlete.alert) {
    return 'alerted';
  }
  return athlete.summary.checkedInToday || isAway(athlete) ? 'onTrack' : 'pending';
}

export function tallyCheckIns(athletes: readonly RosterAthlete[]): CheckInTally {
  const awayCount = athletes.filter(isAway).length;
  return {
    checkedInCount: athletes.filter(({summary}) => summary.checkedInToday).length,
    expectedCount: athletes.length - awayCount,
    awayCount,
  };
}

/** Returns the athlete's recent daily scores by date, oldest first. */
export function getScoresByDate({summary}: RosterAthlete): Map<LocalDate, number | null> {
  const {today, recentScores} = summary;
  return new Map(
    recentScores.map((score, index) => [
      addDaysToDate(today, index + 1 - recentScores.length),
      score,
    ]),
  );
}
