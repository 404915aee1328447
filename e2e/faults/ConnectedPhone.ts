import {createKeystoreOnStorage} from '../../dev/fakes/keystoreOnStorage';
import type {Session} from '../../src/models/account';
import type {
  Identified,
  RecordChange,
  RecordDataByType,
  RecordType,
} from '../../src/models/records';
import {createServerBillingService} from '../../src/services/billing';
import {listAllRecords} from '../../src/store/recordTables';
import {openSessionStore, type SessionStore} from '../../src/store/sessionStore';
import {getCorrectedTime} from '../../src/sync/syncContext';
import {openUserScope, type ScopeServices, type UserScope} from '../../src/sync/userScope';
import {createMemoryStorage} from '../../test/memoryStorage';

/** The app without its screens. It syncs, retries and listens for live events by itself. */
export class ConnectedPhone {
  scope!: UserScope;
  sessionStore!: SessionStore;

  private readonly services: ScopeServices;
  private controller = new AbortController();

  constructor(apiUrl: string) {
    this.services = {
      apiUrl,
      clock: {getNow: () => new Date(), getTimeZone: () => 'UTC'},
      storage: createMemoryStorage(),
      keystore: createKeystoreOnStorage(createMemoryStorage()),
      network: {
        subscribe(listener) {
          listener(true);
          return () => {};
        },
      },
      createBillingService: createServerBillingService,
    };
  }

  async signIn(session: Session): Promise<void> {
    this.stop();
    this.controller = new AbortController();
    const {services, controller} = this;
    this.sessionStore = await openSessionStore(services);
    await this.sessionStore.getState().start(session);
    this.scope = await openUserScope(services, this.sessionStore, session, controller.signal);
  }

  stop(): void {
    this.controller.abort();
  }

  async write(...changes: RecordChange[]): Promise<void> {
    await this.scope.recordStore.getState().write(() => changes, getCorrectedTime(this.scope));
    this.scope.connection.requestSync();
  }

  listRecords<Type extends RecordType>(type: Type): readonly Identified<RecordDataByType[Type]>[] {
    return this.scope.recordStore.getState().records.list(type);
  }

  countQueuedWrites(): number {
    const entries = listAllRecords(this.scope.recordStore.getState().tables);
    return entries.filter(({record}) => record.mutationId).length;
  }
}
