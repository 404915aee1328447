import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createTestServices} from '../../../test/createTestServices';
import {createAccount, createProfile} from '../../../test/factories';
import {READ_ONLY_ROUTES} from '../../../test/fakeApi';
import {createDailyEntries, createEntryChange} from '../../../test/journalEntries';
import {renderApp, resumeApp} from '../../../test/renderApp';
import {flushDeferredUpdates, openTab, pressButton} from '../../../test/userActions';
import * as cipher from '../../services/journal/cipher';
import {formatRecoveryCode} from '../../services/journal/recoveryCode';

const SECRET = cipher.generateJournalSecret();
const OTHER_SECRET = cipher.generateJournalSecret();

function createAthlete(journalKeyId: string | null = cipher.deriveJournalKey(SECRET).id) {
  return createAccount({profile: createProfile({journalKeyId})});
}

async function openJournal(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({account: createAthlete(), journalSecret: SECRET, ...options});
  await openTab('Mindset');
  await pressButton(/for your eyes only/i);
  await flushDeferredUpdates();
  return app;
}

function getEntryField() {
  return screen.getByLabelText(/^Your entry/);
}

async function writeEntry(text: string, typeName = 'Daily Download') {
  await pressButton(`New ${typeName}`);
  fireEvent.changeText(getEntryField(), text);
  await pressButton('Save entry');
}

async function enterCode(code: string) {
  await pressButton('Enter recovery code');
  fireEvent.changeText(screen.getByLabelText('Recovery code'), code);
  await pressButton('Unlock');
}

describe('entries', () => {
  it('offers the recovery code after the first entry', async () => {
    const {services} = await openJournal();
    expect(screen.queryByText('Save your recovery code')).toBeNull();

    await writeEntry('Good practice');
    await pressButton('Show my code');
    await pressButton('Save a copy');

    expect(services.sharing.shareText).toHaveBeenCalledWith(formatRecoveryCode(SECRET));
  });

  it('edits an entry in place', async () => {
    const {readStoredRecords} = await openJournal({records: [createEntryChange(SECRET, 'Lost')]});
    await pressButton(/Lost/);
    await pressButton('Edit');
    fireEvent.changeText(getEntryField(), 'Lost, but learned');
    await pressButton('Save entry');

    expect(await screen.findByText('Lost, but learned')).toBeOnTheScreen();
    expect((await readStoredRecords()).list('journalEntries')).toHaveLength(1);
  });

  it('restores a deleted entry on Undo', async () => {
    await openJournal({records: [createEntryChange(SECRET, 'Keep me')]});
    await pressButton(/Keep me/);
    await pressButton('Delete entry');
    await screen.findByText('Your first page is waiting');

    await pressButton('Undo');

    expect(await screen.findByText('Keep me')).toBeOnTheScreen();
  });

  it('keeps a draft across a restart', async () => {
    const {services} = await openJournal();
    await pressButton('New Daily Download');
    fireEvent.changeText(getEntryField(), 'Half a thought');
    screen.unmount();

    await openJournal({services});
    await pressButton('Continue Daily Download draft');

    expect(getEntryField()).toHaveDisplayValue('Half a thought');
  });

  it('keeps the text when storage is full', async () => {
    const {services} = await openJournal();
    services.storage.isFull = true;

    await writeEntry('Do not lose this');

    expect(await screen.findByText(/couldn’t save that/)).toBeOnTheScreen();
    expect(getEntryField()).toHaveDisplayValue('Do not lose this');
  });

  it('refuses a text over the limit', async () => {
    await openJournal();

    await writeEntry('a'.repeat(10_001));

    expect(await screen.findByText(/1 character too many/)).toBeOnTheScreen();
  });

  it('writes gratitude without an entitlement', async () => {
    await openJournal({routes: READ_ONLY_ROUTES});
    await screen.findByText(/You can always read your journal/);

    await writeEntry('Pancakes', 'Gratitude');

    expect(await screen.findByRole('button', {name: /Pancakes/})).toBeOnTheScreen();
  });
});

describe('morning gratitude', () => {
  async function typeGratitude(text: string) {
    const app = await renderApp({account: createAthlete(), journalSecret: SECRET});
    fireEvent.changeText(screen.getByLabelText('One thing I’m grateful for'), text);
    return app;
  }

  it('keeps its date when it is saved after midnight', async () => {
    const {services, readStoredRecords} = await typeGratitude('A late win');
    services.clock.offsetMs = 13 * 3_600_000;
    await resumeApp();

    await pressButton('Save gratitude');

    await waitFor(async () =>
      expect((await readStoredRecords()).list('journalEntries')).toMatchObject([
        {type: 'gratitude', date: '2027-01-15'},
      ]),
    );
  });

  it('opens the saved text for editing', async () => {
    await typeGratitude('My team');
    await pressButton('Save gratitude');

    await pressButton('Edit gratitude: My team');

    expect(getEntryField()).toHaveDisplayValue('My team');
  });

  it('becomes writable once the recovery code is entered', async () => {
    await renderApp({account: createAthlete()});

    await enterCode(formatRecoveryCode(SECRET));

    expect(await screen.findByLabelText('One thing I’m grateful for')).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('filters by type', async () => {
    const gratitude = createEntryChange(SECRET, 'Pancakes', {type: 'gratitude'});
    await openJournal({records: [gratitude, createEntryChange(SECRET, 'Long day')]});

    await userEvent.press(screen.getByRole('radio', {name: 'Daily Download'}));
    await flushDeferredUpdates();

    expect(screen.getByText('Long day')).toBeOnTheScreen();
    expect(screen.queryByText('Pancakes')).toBeNull();
  });

  it('finds an entry far below the mounted rows', async () => {
    await openJournal({records: createDailyEntries(SECRET, 300)});

    fireEvent.changeText(screen.getByLabelText('Search your journal'), '299');

    expect(await screen.findByText('Entry 299.')).toBeOnTheScreen();
  });

  it('shows the other entries beside a damaged one', async () => {
    const damaged = createEntryChange(SECRET, '', {ciphertext: 'AAAA'});
    await openJournal({records: [damaged, createEntryChange(SECRET, 'Still here')]});

    expect(screen.getByText('This entry can’t be opened')).toBeOnTheScreen();
    expect(screen.getByText('Still here')).toBeOnTheScreen();
  });

  it('decrypts as many entries to open a journal of 3,000 as one of 30', async () => {
    async function countDecryptions(entryCount: number) {
      const decryptText = jest.spyOn(cipher, 'decryptText');
      await openJournal({records: createDailyEntries(SECRET, entryCount)});
      await screen.findByText('Entry 0.');
      const decryptionCount = decryptText.mock.calls.length;
      decryptText.mockRestore();
      screen.unmount();
      return decryptionCount;
    }

    const smallJournalCount = await countDecryptions(30);

    expect(smallJournalCount).toBeGreaterThan(0);
    expect(await countDecryptions(3000)).toBe(smallJournalCount);
  });
});

describe('recovery', () => {
  it.each([
    ['a typo', formatRecoveryCode(SECRET).replace(/^./, '?'), /There’s a typo/],
    ['another journal’s code', formatRecoveryCode(OTHER_SECRET), /different journal/],
  ])('names %s', async (_description, code, expectedMessage) => {
    await openJournal({journalSecret: undefined});

    await enterCode(code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('opens earlier entries with the earlier code', async () => {
    await openJournal({records: [createEntryChange(OTHER_SECRET, 'From before')]});
    await pressButton(/Locked entry/);

    await enterCode(formatRecoveryCode(OTHER_SECRET));

    expect(await screen.findByText('From before')).toBeOnTheScreen();
  });

  it('reads an unreadable keystore again on Retry, and makes no key', async () => {
    const services = createTestServices();
    const records = [createEntryChange(SECRET, 'Safe')];
    await renderApp({services, records, account: createAthlete(), journalSecret: SECRET});
    screen.unmount();
    const {getSecret} = services.keystore;
    services.keystore.getSecret = name =>
      name.endsWith('journalSecrets') ? Promise.reject(new Error('Locked')) : getSecret(name);
    const setSecret = jest.spyOn(services.keystore, 'setSecret');
    await openJournal({services, account: null});
    services.keystore.getSecret = getSecret;

    await pressButton('Retry');

    expect(await screen.findByText('Safe')).toBeOnTheScreen();
    expect(setSecret).not.toHaveBeenCalled();
  });

  it('sets up a journal for an account that has no key', async () => {
    await openJournal({
      account: createAthlete(null),
      journalSecret: undefined,
      routes: {'PUT /account/journal-key': ({body}) => createAthlete(body.keyId)},
    });

    await pressButton('Set up my journal');

    expect(await screen.findByRole('button', {name: 'New Gratitude'})).toBeOnTheScreen();
  });

  it('stays locked when a new journal cannot be registered', async () => {
    await openJournal({journalSecret: undefined});
    await pressButton('Enter recovery code');
    await pressButton('Start a new journal');
    await pressButton('Start new');
    await screen.findByText(/We can’t reach Fivefold/);

    await pressButton('Back');

    expect(await screen.findByText('Your journal is locked')).toBeOnTheScreen();
  });
});
