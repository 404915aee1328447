import {createFakeClock, type FakeClock} from '../dev/fakes/fakeClock';
import {createFakePush, type FakePush} from '../dev/fakes/fakePush';
import {createKeystoreOnStorage} from '../dev/fakes/keystoreOnStorage';
import {createServerBillingService} from '../src/services/billing';
import type {Services} from '../src/services/interfaces';
import {NOW} from './factories';
import {createMemoryStorage, type MemoryStorage} from './memoryStorage';

export interface TestServices extends Services {
  clock: FakeClock;
  storage: MemoryStorage;
  push: FakePush;
}

/** Creates a phone with empty storage whose clock stands still at `now`. */
export function createTestServices(now = NOW): TestServices {
  return {
    apiUrl: 'https://api.example.com',
    deviceName: 'Test phone',
    clock: createFakeClock({getNow: () => new Date(now), getTimeZone: () => 'America/New_York'}),
    storage: createMemoryStorage(),
    keystore: createKeystoreOnStorage(createMemoryStorage()),
    network: {
      subscribe(listener) {
        listener(true);
        return () => {};
      },
    },
    haptics: {playTap: jest.fn(), playSuccess: jest.fn()},
    sharing: {shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {})},
    display: {hideLaunchScreen: jest.fn(), keepAwake: jest.fn(() => jest.fn())},
    push: createFakePush('test-device-token'),
    createBillingService: createServerBillingService,
    DateTimePicker: () => null,
  };
}
