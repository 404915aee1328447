import {addDaysToDate, getLocalDate} from '../domain/calendar';
import type {LocalDate} from '../models/calendar';
import {DATED_RECORD_TYPES, RECORD_TYPES, type RecordType} from '../models/records';
import {fetchRecordPage, type StoredRecord, type SyncState} from '../services/api/records';
import {findRecord, type RecordEntry, type Tables} from '../store/recordTables';
import type {SyncContext} from './syncContext';

const RECENT_DAY_COUNT = 14;
/** The undated types without which Today cannot show the recent days. */
const TODAY_TYPES: RecordType[] = ['routineItems', 'trainingItems', 'awayPeriods', 'badges'];

type Versions = SyncState['versions'];

function mergeRecord(tables: Tables, type: RecordType, remote: StoredRecord): RecordEntry[] {
  const local = findRecord(tables, type, remote.id);
  const isLocalNewer = local?.mutationId && local.updatedAt >= remote.updatedAt;
  const isSameVersion = local && !local.mutationId && local.updatedAt === remote.updatedAt;
  return isLocalNewer || isSameVersion
    ? []
    : [{type, id: remote.id, record: {updatedAt: remote.updatedAt, data: remote.data}}];
}

/** Stores every page after `since`, and calls `onPage` with the version that each one reached. */
async function downloadPages(
  {apiClient, recordStore}: SyncContext,
  type: RecordType,
  query: {since: number; fromDate?: LocalDate},
  onPage?: (version: number) => Promise<void>,
): Promise<void> {
  let {since} = query;
  let hasMore = true;
  while (hasMore) {
    const page = await fetchRecordPage(apiClient, type, {...query, since});
    await recordStore
      .getState()
      .commit(tables => page.records.flatMap(record => mergeRecord(tables, type, record)));
    since = page.records[page.records.length - 1]?.version ?? since;
    await onPage?.(since);
    hasMore = page.hasMore;
  }
}

function getCursor({syncStore}: SyncContext, type: RecordType): number {
  return syncStore.getState().checkpoint.cursors[type] ?? 0;
}

/** Estimates progress as the mean share of each type's versions that has arrived. */
function estimateProgress(context: SyncContext, versions: Versions): number {
  const shares = RECORD_TYPES.filter(type => versions[type] > 0).map(type =>
    Math.min(1, getCursor(context, type) / versions[type]),
  );
  return shares.reduce((sum, share) => sum + share, 0) / shares.length;
}

async function downloadTypes(
  context: SyncContext,
  types: readonly RecordType[],
  versions: Versions,
): Promise<void> {
  const {syncStore} = context;
  for (const type of types.filter(name => versions[name] > getCursor(context, name))) {
    await downloadPages(context, type, {since: getCursor(context, type)}, async version => {
      const {checkpoint, saveCheckpoint} = syncStore.getState();
      await saveCheckpoint({cursors: {...checkpoint.cursors, [type]: version}});
      if (!checkpoint.hasFullHistory) {
        syncStore.setState({downloadProgress: estimateProgress(context, versions)});
      }
    });
  }
}

/** Fetches what Today shows ahead of older history. Cursors of dated types do not advance. */
async function downloadRecentDays(context: SyncContext, versions: Versions): Promise<void> {
  const {clock} = context;
  const today = getLocalDate(clock.getNow(), clock.getTimeZone());
  const query = {since: 0, fromDate: addDaysToDate(today, -RECENT_DAY_COUNT)};
  for (const type of DATED_RECORD_TYPES.filter(name => versions[name] > 0)) {
    await downloadPages(context, type, query);
  }
  await downloadTypes(context, TODAY_TYPES, versions);
}

/** Downloads every record whose version lies beyond this phone's cursors. */
export async function downloadChanges(context: SyncContext, versions: Versions): Promise<void> {
  const {syncStore} = context;
  if (syncStore.getState().checkpoint.hasFullHistory) {
    // Badges come first, or the records that earned one on another phone would earn it here again.
    await downloadTypes(context, ['badges'], versions);
    return downloadTypes(context, RECORD_TYPES, versions);
  }
  try {
    if (RECORD_TYPES.some(type => versions[type] > 0)) {
      syncStore.setState({downloadProgress: estimateProgress(context, versions)});
    }
    await downloadRecentDays(context, versions);
    await downloadTypes(context, RECORD_TYPES, versions);
    await syncStore.getState().saveCheckpoint({hasFullHistory: true});
  } finally {
    syncStore.setState({downloadProgress: null});
  }
}
