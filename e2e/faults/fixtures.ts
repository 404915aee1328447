import {test as base} from '@playwright/test';
import type {Session} from '../../src/models/account';
import {type DevServer, startDevServer} from '../support/devServer';
import {getApiPort} from '../support/ports';
import {ConnectedPhone} from './ConnectedPhone';
import {TemporaryCluster} from './TemporaryCluster';

interface Fixtures {
  cluster: TemporaryCluster;
  /** Every server of a test has the same address, so that phones find its successor. */
  startServer(databaseUrl: string): Promise<DevServer>;
  startPhone(server: DevServer, session: Session): Promise<ConnectedPhone>;
}

export const test = base.extend<Fixtures>({
  async cluster({}, provide) {
    const cluster = await TemporaryCluster.start();
    await provide(cluster);
    await cluster.remove();
  },

  async startServer({}, provide) {
    const servers: DevServer[] = [];
    await provide(async databaseUrl => {
      const server = await startDevServer(getApiPort(0), {databaseUrl});
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
  },

  async startPhone({}, provide) {
    const phones: ConnectedPhone[] = [];
    await provide(async (server, session) => {
      const phone = new ConnectedPhone(server.url);
      phones.push(phone);
      await phone.signIn(session);
      return phone;
    });
    phones.forEach(phone => phone.stop());
  },
});

export {expect} from '@playwright/test';
