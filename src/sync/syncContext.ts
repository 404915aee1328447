import type {AxiosInstance} from 'axios';
import type {Clock} from '../services/interfaces';
import type {RecordStore} from '../store/recordStore';
import type {SyncStore} from '../store/syncStore';

/** What one athlete's sync reads and writes. */
export interface SyncContext {
  apiClient: AxiosInstance;
  clock: Clock;
  recordStore: RecordStore;
  syncStore: SyncStore;
}

/** Returns the phone's time in epoch milliseconds, corrected by the server's clock. */
export function getCorrectedTime({clock, syncStore}: SyncContext): number {
  return clock.getNow().getTime() + syncStore.getState().checkpoint.clockOffsetMs;
}
