import {createStore, type StoreApi} from 'zustand/vanilla';
import type {RecordType} from '../models/records';
import type {UserStorage} from '../services/storage/userStorage';

const CHECKPOINT_KEY = 'sync';

/** What sync must remember across restarts. */
export interface SyncCheckpoint {
  syncEpoch: string | null;
  /** The highest version downloaded for each type. */
  cursors: Partial<Record<RecordType, number>>;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** False until this phone has downloaded the athlete's whole history once. */
  hasFullHistory: boolean;
}

export interface SyncStoreState {
  checkpoint: SyncCheckpoint;
  /** From 0 to 1 while the first download runs, otherwise null. */
  downloadProgress: number | null;
  saveCheckpoint(update: Partial<SyncCheckpoint>): Promise<void>;
}

export type SyncStore = StoreApi<SyncStoreState>;

const INITIAL_CHECKPOINT: SyncCheckpoint = {
  syncEpoch: null,
  cursors: {},
  clockOffsetMs: 0,
  hasFullHistory: false,
};

export async function openSyncStore(storage: UserStorage): Promise<SyncStore> {
  const storedCheckpoint = await storage.read<SyncCheckpoint>(CHECKPOINT_KEY);
  return createStore<SyncStoreState>((set, get) => ({
    checkpoint: storedCheckpoint ?? INITIAL_CHECKPOINT,
    downloadProgress: null,
    async saveCheckpoint(update) {
      const checkpoint = {...get().checkpoint, ...update};
      await storage.write({[CHECKPOINT_KEY]: checkpoint});
      set({checkpoint});
    },
  }));
}
