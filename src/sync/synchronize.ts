import {hasErrorCode} from '../services/api/client';
import {fetchSyncState, type SyncState} from '../services/api/records';
import {downloadChanges} from './download';
import type {SyncContext} from './syncContext';
import {queueAllRecords, uploadQueue} from './upload';

async function adoptServerState(context: SyncContext, state: SyncState): Promise<void> {
  const {syncEpoch, serverTime} = state;
  const clockOffsetMs = serverTime - context.clock.getNow().getTime();

  const {checkpoint, saveCheckpoint} = context.syncStore.getState();
  const wasServerRestored = checkpoint.syncEpoch !== null && checkpoint.syncEpoch !== syncEpoch;
  if (wasServerRestored) {
    // Queue before saving the new epoch: a crash in between then repeats this step.
    await queueAllRecords(context);
  }
  await saveCheckpoint({
    syncEpoch,
    clockOffsetMs,
    cursors: wasServerRestored ? {} : checkpoint.cursors,
  });
}

/** Without a parent's consent the queue waits. The `account` event that grants it syncs again. */
function ignoreMissingConsent(error: unknown): void {
  if (!hasErrorCode(error, 'consent_required')) {
    throw error;
  }
}

/** Runs one pass: asks for the server's state, uploads the queue, then downloads what is new. */
export async function synchronize(context: SyncContext): Promise<void> {
  const state = await fetchSyncState(context.apiClient);
  try {
    await adoptServerState(context, state);
  } finally {
    // Also runs when storage is full: the user may delete the app next, to free space.
    await uploadQueue(context).catch(ignoreMissingConsent);
  }
  await downloadChanges(context, state.versions);
}
