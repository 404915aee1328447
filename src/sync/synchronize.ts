import {hasErrorCode} from '../services/api/client';
import {fetchSyncState} from '../services/api/records';
import {downloadChanges} from './download';
import type {SyncContext} from './syncContext';
import {queueAllRecords, uploadQueue} from './upload';

/** Runs one pass: asks for the server's state, uploads the queue, then downloads what is new. */
export async function synchronize(context: SyncContext): Promise<void> {
  const {apiClient, clock, syncStore} = context;
  const {syncEpoch, serverTime, versions} = await fetchSyncState(apiClient);
  const clockOffsetMs = serverTime - clock.getNow().getTime();

  const {checkpoint, saveCheckpoint} = syncStore.getState();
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

  try {
    await uploadQueue(context);
  } catch (error) {
    // Without a parent's consent the queue waits. The `account` event that grants it syncs again.
    if (!hasErrorCode(error, 'consent_required')) {
      throw error;
    }
  }
  await downloadChanges(context, versions);
}
