import type {AxiosInstance} from 'axios';
import {createApiClient} from '../src/services/api/client';
import {createServerBillingService} from '../src/services/billing';
import type {Services} from '../src/services/interfaces';
import {fetchClockOffset} from './devApi';
import {createFakeBilling, type FakeBilling} from './fakes/fakeBilling';
import {createFakeClock, type FakeClock} from './fakes/fakeClock';
import {createPushRelay, type PushRelay} from './fakes/pushRelay';

const CLOCK_OFFSET_KEY = 'dev/clockOffsetMs';

/** The services of the phone or the browser, to which the dev stand-ins are added. */
export type BaseServices = Omit<Services, 'createBillingService'>;

export interface DevServices extends Services {
  clock: FakeClock;
  push: PushRelay;
  fakeBilling: FakeBilling;
  /** An anonymous client, for the functions of devApi.ts. */
  devClient: AxiosInstance;
}

export function createDevServices(
  baseServices: BaseServices,
  {hasFakeStore = true} = {},
): DevServices {
  const devClient = createApiClient({apiUrl: baseServices.apiUrl});
  const fakeBilling = createFakeBilling(baseServices.storage);
  return {
    ...baseServices,
    clock: createFakeClock(baseServices.clock),
    push: createPushRelay(baseServices, devClient),
    devClient,
    fakeBilling,
    createBillingService: hasFakeStore ? fakeBilling.createService : createServerBillingService,
  };
}

/** Sets the app's clock to the dev server's, or to its last known offset while offline. */
export async function followServerClock({clock, devClient, storage}: DevServices): Promise<void> {
  clock.offsetMs = await fetchClockOffset(devClient).catch(async () =>
    Number(await storage.getItem(CLOCK_OFFSET_KEY)),
  );
  await storage.setItem(CLOCK_OFFSET_KEY, String(clock.offsetMs));
}
