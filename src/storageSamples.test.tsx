import {screen, waitFor} from '@testing-library/react-native';
import {createKeystoreOnStorage} from '../dev/fakes/keystoreOnStorage';
import {createTestServices} from '../test/createTestServices';
import {createAccount} from '../test/factories';
import {createSyncRoutes} from '../test/fakeSyncRoutes';
import {createMemoryStorage} from '../test/memoryStorage';
import {renderApp} from '../test/renderApp';
import version1 from '../test/samples/storage-1.json';
import {flushDeferredUpdates, openTab, pressButton} from '../test/userActions';
import type {RecordType} from './models/records';

describe.each([{version: 1, sample: version1}])(
  'storage of format version $version',
  ({sample}) => {
    function openSample(routes = {}) {
      const services = {
        ...createTestServices(),
        storage: createMemoryStorage(sample.storage),
        keystore: createKeystoreOnStorage(createMemoryStorage(sample.keystore)),
      };
      return renderApp({account: null, services, routes});
    }

    async function openJournal() {
      await openSample();
      await openTab('Mindset');
      await pressButton(/for your eyes only/i);
      await flushDeferredUpdates();
    }

    it('keeps every record', async () => {
      const {readStoredRecords} = await openSample();

      const records = await readStoredRecords();
      const expected = [...sample.syncedRecords, ...sample.queuedWrites];
      expect(
        expected.map(({type, id}) => ({
          type,
          id,
          data: records.get(type as RecordType, id) ?? null,
        })),
      ).toMatchObject(expected);
    });

    it('uploads the queued writes with the stored session', async () => {
      const {api} = await openSample({
        ...createSyncRoutes(),
        'GET /account': () => createAccount(),
      });

      const listUploads = () =>
        api.requests
          .filter(({route, token}) => route.startsWith('PUT /records/') && token === 'sample-token')
          .flatMap(({body}) => body.records);
      const expected = sample.queuedWrites.map(({id, data}) => ({id, data}));
      await waitFor(() => expect(listUploads()).toMatchObject(expected));
    });

    it('decrypts the journal entry', async () => {
      await openJournal();

      expect(screen.getByText('Proud of how I answered that mistake.')).toBeOnTheScreen();
    });

    it('restores the journal draft', async () => {
      await openJournal();

      await pressButton('Continue Daily Download draft');

      expect(screen.getByLabelText(/^Your entry/)).toHaveDisplayValue('Half a thought');
    });

    it('restores the check-in draft', async () => {
      await openSample();

      expect(screen.getByRole('radio', {name: 'Physical 4 of 5'})).toBeChecked();
    });
  },
);
