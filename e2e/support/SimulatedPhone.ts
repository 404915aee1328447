import type {RecordChange} from '../../src/models/records';
import {ApiError, createApiClient, hasErrorCode} from '../../src/services/api/client';
import type {StoredRecord, WriteResult} from '../../src/services/api/records';
import {createUserStorage} from '../../src/services/storage/userStorage';
import {openRecordStore} from '../../src/store/recordStore';
import type {Tables} from '../../src/store/recordTables';
import {openSyncStore} from '../../src/store/syncStore';
import {getCorrectedTime, type SyncContext} from '../../src/sync/syncContext';
import {synchronize} from '../../src/sync/synchronize';
import {createMemoryStorage} from '../../test/memoryStorage';
import type {TestUser} from './users';

/** The app's real store and sync, without screens, over memory storage and a faulty network. */
export class SimulatedPhone {
  clockSkewMs = 0;
  /** The number of requests in the latest sync. */
  requestCount = 0;
  /** What the server reported holding in each upload response that arrived. */
  readonly acknowledgedRecords: StoredRecord[] = [];

  private readonly storage = createMemoryStorage();
  private lostRequestIndex: number | null = null;
  private context!: SyncContext;

  private constructor(
    private readonly apiUrl: string,
    private readonly user: Pick<TestUser, 'session'>,
  ) {}

  static async start(
    server: {url: string},
    user: Pick<TestUser, 'session'>,
  ): Promise<SimulatedPhone> {
    const phone = new SimulatedPhone(server.url, user);
    await phone.restart();
    return phone;
  }

  /** Drops everything in memory and opens storage again. */
  async restart(): Promise<void> {
    const {token, account} = this.user.session;
    const storage = createUserStorage(this.storage, account.id);
    const apiClient = createApiClient({apiUrl: this.apiUrl, token});
    apiClient.interceptors.response.use(response => {
      if (this.requestCount++ === this.lostRequestIndex) {
        throw new ApiError('unreachable', 'The response was lost.');
      }
      const results: WriteResult[] = response.data.results ?? [];
      this.acknowledgedRecords.push(...results.flatMap(result => result.record ?? []));
      return response;
    });
    this.context = {
      apiClient,
      clock: {getNow: () => new Date(Date.now() + this.clockSkewMs), getTimeZone: () => 'UTC'},
      recordStore: await openRecordStore(storage),
      syncStore: await openSyncStore(storage),
    };
  }

  getTables(): Tables {
    return this.context.recordStore.getState().tables;
  }

  write(...changes: RecordChange[]): Promise<void> {
    return this.context.recordStore.getState().write(() => changes, getCorrectedTime(this.context));
  }

  sync(): Promise<void> {
    this.requestCount = 0;
    return synchronize(this.context);
  }

  /** Syncs, but loses the response to one request after the server has processed it. */
  async syncLosingResponse(requestIndex: number): Promise<void> {
    this.lostRequestIndex = requestIndex;
    try {
      await this.sync();
    } catch (error) {
      if (!hasErrorCode(error, 'unreachable')) {
        throw error;
      }
    } finally {
      this.lostRequestIndex = null;
    }
  }
}
