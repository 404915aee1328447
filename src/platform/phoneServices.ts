import type {Services} from '../services/interfaces';
import {clock} from './clock';
import {DateTimePicker} from './DateTimePicker';
import {getDeviceName} from './deviceName';
import {display} from './display';
import {haptics} from './haptics';
import {keystore} from './keystore';
import {network} from './network';
import {createPushService} from './push';
import {sharing} from './sharing';
import {storage} from './storage';

/** Call once, at the top level of an entry point: it registers the notification handlers. */
export function createPhoneServices(apiUrl: string): Omit<Services, 'createBillingService'> {
  return {
    apiUrl,
    deviceName: getDeviceName(),
    clock,
    storage,
    keystore,
    network,
    haptics,
    sharing,
    display,
    push: createPushService(),
    DateTimePicker,
  };
}
