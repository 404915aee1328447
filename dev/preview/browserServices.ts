import type {NetworkMonitor, Sharing} from '../../src/services/interfaces';
import type {BaseServices} from '../devServices';
import {createKeystoreOnStorage} from '../fakes/keystoreOnStorage';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {createBrowserStorage} from './browserStorage';

const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const notify = (): void => listener(navigator.onLine);
    window.addEventListener('online', notify, {signal: controller.signal});
    window.addEventListener('offline', notify, {signal: controller.signal});
    notify();
    return () => controller.abort();
  },
};

/** Copies text to the clipboard and downloads files, in place of the phone's share sheet. */
const browserSharing: Sharing = {
  shareText: text => navigator.clipboard.writeText(text),
  async shareFile({fileName, mimeType, content}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
    link.download = fileName;
    link.click();
  },
};

export function createBrowserServices(apiUrl: string, push: BaseServices['push']): BaseServices {
  return {
    apiUrl,
    push,
    deviceName: 'Browser preview',
    clock: {
      getNow: () => new Date(),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    storage: createBrowserStorage('fivefold'),
    keystore: createKeystoreOnStorage(createBrowserStorage('fivefold-keystore')),
    network: browserNetwork,
    sharing: browserSharing,
    haptics: {playTap() {}, playSuccess() {}},
    display: {hideLaunchScreen() {}, keepAwake: () => () => {}},
    DateTimePicker: BrowserDateTimePicker,
  };
}
