import {listDates} from '../domain/calendar';
import {roundToMillionths} from '../domain/decimal';
import {buildGoalTree} from '../domain/goalTree';
import {calculateDailyScore, type ScoringRange, summarizeDay} from '../domain/score';
import type {Account} from '../models/account';
import {AREAS, type JournalEntry, RECORD_TYPES, type RecordReader} from '../models/records';
import type {ServerData} from './api/serverData';
import {type CsvCell, formatCsv} from './csv';
import {decryptEntry, type JournalKeys} from './journal/entries';

export interface ExportedJournalEntry extends Pick<JournalEntry, 'type' | 'date' | 'createdAt'> {
  /** Null when this phone cannot decrypt the entry. */
  text: string | null;
}

interface JsonExport {
  exportedAt: Date;
  account: Account;
  records: RecordReader;
  hasFullHistory: boolean;
  /** Null when the athlete did not ask for it. */
  journal: ExportedJournalEntry[] | null;
  /** Null when the server could not be reached. */
  serverData: ServerData | null;
}

const SCORE_COLUMNS = [
  'date',
  'state',
  'score',
  'check_in_points',
  'routine_points',
  'training_points',
  'fuel_points',
  ...AREAS,
  'day_status',
];

export function decryptJournal(records: RecordReader, keys: JournalKeys): ExportedJournalEntry[] {
  return records.list('journalEntries').map(entry => {
    const content = decryptEntry(keys, entry);
    const text = content.status === 'readable' ? content.text : null;
    return {type: entry.type, date: entry.date, createdAt: entry.createdAt, text};
  });
}

export function formatJsonExport({records, serverData, journal, ...details}: JsonExport): string {
  const recordLists = RECORD_TYPES.filter(type => type !== 'journalEntries').map(type => [
    type,
    records.list(type),
  ]);
  const content = {
    ...details,
    ...Object.fromEntries(recordLists),
    goals: [...buildGoalTree(records.list('goals')).values()],
    journal,
    links: serverData?.links ?? null,
    notes: serverData?.notes ?? null,
  };
  return JSON.stringify(content, null, 2);
}

/** Formats one row for each date of `range`. A date without a score has empty point cells. */
export function formatScoreCsv(records: RecordReader, range: ScoringRange): string {
  const rows = listDates(range.startDate, range.today).map((date): CsvCell[] => {
    const {state, score} = summarizeDay(records, date, range);
    const {checkIn, routines, training, fuel} = calculateDailyScore(records, date);
    const points = [checkIn, routines, training, fuel].map(part =>
      score === null ? null : roundToMillionths(part.points),
    );
    const ratings = AREAS.map(area => records.get('checkIns', date)?.[area] ?? null);
    return [
      date,
      state,
      score,
      ...points,
      ...ratings,
      records.get('dayStatuses', date)?.status ?? null,
    ];
  });
  return formatCsv(SCORE_COLUMNS, rows);
}
