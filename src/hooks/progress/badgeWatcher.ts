import {listKindsFromBestStreaks, listKindsFromCurrentStreaks} from '../../domain/badgeAwards';
import {addDaysToDate} from '../../domain/calendar';
import type {LocalDate} from '../../models/calendar';
import type {RecordReader, RecordType} from '../../models/records';
import type {Clock} from '../../services/interfaces';
import {listChangedRecords} from '../../store/recordChanges';
import type {RecordState, RecordStore} from '../../store/recordStore';
import type {RecordEntry} from '../../store/recordTables';
import type {ValueStore} from '../../store/valueStore';
import type {WriteRecords} from '../records/useWriteRecords';

/** The stored value that lists the badge kinds awaiting their celebration, oldest first. */
export const UNCELEBRATED_KINDS_NAME = 'uncelebratedBadgeKinds';
const IS_HISTORY_SCANNED_NAME = 'isBadgeHistoryScanned';
const STREAK_RECORD_TYPES: RecordType[] = ['checkIns', 'routineLogs', 'awayPeriods'];

export interface BadgeContext {
  recordStore: RecordStore;
  valueStore: ValueStore;
  writeRecords: WriteRecords;
  clock: Clock;
  today: LocalDate;
  hasFullHistory: boolean;
}

/** Stores those of `kinds` that are not yet held, and returns them. Returns null if storage fails. */
async function storeBadges(context: BadgeContext, kinds: string[]): Promise<string[] | null> {
  if (kinds.length === 0) {
    return [];
  }
  const earnedAt = context.clock.getNow().toISOString();
  let newKinds: string[] = [];
  const isStored = await context.writeRecords(records => {
    newKinds = kinds.filter(kind => !records.get('badges', kind));
    return newKinds.map(kind => ({type: 'badges', id: kind, data: {kind, earnedAt}}));
  });
  return isStored ? newKinds : null;
}

async function awardBadges(context: BadgeContext, kinds: string[]): Promise<void> {
  const newKinds = await storeBadges(context, kinds);
  if (newKinds?.length) {
    const {values, setValue} = context.valueStore.getState();
    const uncelebratedKinds = (values[UNCELEBRATED_KINDS_NAME] ?? []) as string[];
    await setValue(UNCELEBRATED_KINDS_NAME, [...uncelebratedKinds, ...newKinds]);
  }
}

/** A phone scans the whole history once. What it finds there is old, so it is not celebrated. */
async function awardMissingBadges(context: BadgeContext): Promise<void> {
  const {records} = context.recordStore.getState();
  const {values, setValue} = context.valueStore.getState();
  if (values[IS_HISTORY_SCANNED_NAME]) {
    await awardBadges(context, listKindsFromCurrentStreaks(records, context.today));
  } else if (await storeBadges(context, listKindsFromBestStreaks(records, context.today))) {
    await setValue(IS_HISTORY_SCANNED_NAME, true);
  }
}

/** Today and yesterday belong to the current streak. An earlier day can repair one that has ended. */
function canRepairEndedStreak({type, record}: RecordEntry, today: LocalDate): boolean {
  const {data} = record;
  const isBeforeYesterday = data !== null && 'date' in data && data.date < addDaysToDate(today, -1);
  return isBeforeYesterday || type === 'awayPeriods';
}

function listJustEarnedKinds(
  previous: RecordReader,
  next: RecordReader,
  today: LocalDate,
): string[] {
  const previousKinds = listKindsFromCurrentStreaks(previous, today);
  return listKindsFromCurrentStreaks(next, today).filter(kind => !previousKinds.includes(kind));
}

function listKindsAfterCommit(
  {today, hasFullHistory}: BadgeContext,
  previous: RecordState,
  next: RecordState,
): string[] {
  const changes = STREAK_RECORD_TYPES.flatMap(type =>
    listChangedRecords(previous.tables, next.tables, type),
  );
  if (changes.length === 0) {
    return [];
  }
  if (!hasFullHistory) {
    // Older badges may still be downloading, so only what a write on this phone earns is certain.
    const isLocalWrite = changes.some(change => change.record.mutationId);
    return isLocalWrite ? listJustEarnedKinds(previous.records, next.records, today) : [];
  }
  return changes.some(change => canRepairEndedStreak(change, today))
    ? listKindsFromBestStreaks(next.records, today)
    : listKindsFromCurrentStreaks(next.records, today);
}

/** Awards badges as records change, whether by a tap or a sync. Returns a function that stops. */
export function watchBadges(context: BadgeContext): () => void {
  // A stored value that fails to save costs at most a celebration or a second scan.
  if (context.hasFullHistory) {
    awardMissingBadges(context).catch(console.warn);
  }
  return context.recordStore.subscribe((next, previous) => {
    awardBadges(context, listKindsAfterCommit(context, previous, next)).catch(console.warn);
  });
}
