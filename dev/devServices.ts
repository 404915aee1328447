import type {AxiosInstance} from 'axios';
import {createApiClient} from '../src/services/api/client';
import type {Services} from '../src/services/interfaces';
import {fetchClockOffset} from './devApi';
import {createFakeBilling, type FakeBilling} from './fakes/fakeBilling';
import {createFakeClock, type FakeClock} from './fakes/fakeClock';

const CLOCK_OFFSET_KEY = 'dev/clockOffsetMs';

/** The services of the phone or the browser, to which the dev stand-ins are added. */
export type BaseServices = Omit<Services, 'createBillingService'>;

export interface DevServices extends Services {
  clock: FakeClock;
  fakeBilling: FakeBilling;
  /** An anonymous client, for the functions of devApi.ts. */
  devClient: AxiosInstance;
}

export function createDevServices(baseServices: BaseServices): DevServices {
  const fakeBilling = createFakeBilling(baseServices.storage);
  return {
    ...baseServices,
    clock: createFakeClock(baseServices.clock),
    devClient: createApiClient({apiUrl: baseServices.apiUrl}),
    fakeBilling,
    createBillingService: fakeBilling.createService,
  };
}

/** Sets the app's clock to the dev server's, or to its last known offset while offline. */
export async function followServerClock({clock, devClient, storage}: DevServices): Promise<void> {
  clock.offsetMs = await fetchClockOffset(devClient).catch(async () =>
    Number(await storage.getItem(CLOCK_OFFSET_KEY)),
  );
  await storage.setItem(CLOCK_OFFSET_KEY, String(clock.offsetMs));
}
