import {setServerClock} from '../../dev/devApi';
import {NOW} from '../../test/factories';
import type {DevServer} from './devServer';
import {createAthlete, type TestUser} from './users';

/** Onboards an athlete eight days before NOW, so that the trial has ended. */
export async function createExpiredAthlete(server: DevServer): Promise<TestUser> {
  await setServerClock(server.client, '2027-01-07T17:00:00Z');
  const athlete = await createAthlete(server);
  await setServerClock(server.client, NOW);
  return athlete;
}
