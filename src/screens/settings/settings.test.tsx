import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {createTestServices} from '../../../test/createTestServices';
import {createAccount, createProfile, NOW, TODAY} from '../../../test/factories';
import {type FakeApi, Refusal} from '../../../test/fakeApi';
import {renderApp, resumeApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import type {RecordChange} from '../../models/records';
import {deriveJournalKey, encryptText} from '../../services/journal/cipher';
import {getUserNamespace} from '../../services/storage/userStorage';

const JOURNAL_SECRET = '01'.repeat(16);
const PARENT = createAccount({role: 'parent', profile: null});
const NAMESPACE = getUserNamespace(createAccount().id);

async function openSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const account = options.account ?? createAccount();
  const app = await renderApp({routes: {'PATCH /account': () => account}, ...options});
  await pressButton('Settings');
  return app;
}

function listUpdates(api: FakeApi) {
  return api.requests.filter(({route}) => route === 'PATCH /account').map(({body}) => body);
}

function createEntry(id: string, secret: string): RecordChange {
  const key = deriveJournalKey(secret);
  const ciphertext = encryptText(key, id, 'Proud of today');
  return {
    type: 'journalEntries',
    id,
    data: {type: 'download', date: TODAY, keyId: key.id, ciphertext, createdAt: NOW},
  };
}

describe('the profile', () => {
  it('saves a name without revalidating an unchanged birth year', async () => {
    const {api} = await openSettings({
      account: createAccount({profile: createProfile({birthYear: 1990})}),
    });
    await pressButton(/Edit profile/);
    await userEvent.paste(screen.getByLabelText('Your name'), ' José R ');
    await pressButton('Save');
    await waitFor(() =>
      expect(listUpdates(api)).toEqual([{displayName: 'José R', sport: 'Soccer'}]),
    );
  });

  it('keeps the draft when the server is unreachable', async () => {
    await openSettings({account: PARENT, routes: {}});
    await pressButton(/Edit profile/);
    await userEvent.paste(screen.getByLabelText('Your name'), 'Mom');
    await pressButton('Save');
    expect(await screen.findByText(/We can’t reach Fivefold/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Mom');
  });

  it('asks before saving a birth year under 13', async () => {
    const {api} = await openSettings();
    await pressButton(/Edit profile/);
    await userEvent.paste(screen.getByLabelText('Birth year'), '2019');
    await pressButton('Save');
    expect(await screen.findByText('Born in 2019?')).toBeOnTheScreen();
    expect(listUpdates(api)).toEqual([]);
  });
});

describe('the level', () => {
  it('changes to Pro only after the removal of links is confirmed', async () => {
    const {api} = await openSettings();
    await pressButton(/^Level/);
    await userEvent.press(screen.getByRole('radio', {name: /^Pro/}));
    await pressButton('Save');
    expect(listUpdates(api)).toEqual([]);
    await pressButton('Remove and go Pro');
    await waitFor(() => expect(listUpdates(api)).toEqual([{level: 'pro'}]));
  });

  it('omits Pro under 13', async () => {
    await openSettings({account: createAccount({profile: createProfile({isUnder13: true})})});
    await pressButton(/^Level/);
    expect(screen.getByRole('radio', {name: /^Elite/})).toBeOnTheScreen();
    expect(screen.queryByRole('radio', {name: /^Pro/})).toBeNull();
  });
});

it('offers to turn notifications on beside the reminder times', async () => {
  const services = createTestServices();
  services.push.permission = 'denied';
  await openSettings({services});
  await pressButton(/^Reminders/);
  await pressButton('Open phone settings');
  await waitFor(() => expect(screen.queryByText('Reminders are off')).toBeNull());
});

it('saves a time zone that was found by search', async () => {
  const {api} = await openSettings();
  await pressButton(/^Time zone/);
  await userEvent.paste(screen.getByLabelText('City or country'), 'chicago');
  await userEvent.press(await screen.findByRole('radio', {name: /Chicago/}));
  await pressButton('Save');
  await waitFor(() => expect(listUpdates(api)).toEqual([{timezone: 'America/Chicago'}]));
});

it('turns off an adult’s alert emails', async () => {
  const {api} = await openSettings({account: PARENT});
  await userEvent.press(screen.getByRole('switch', {name: 'Alert emails'}));
  await waitFor(() => expect(listUpdates(api)).toEqual([{alertEmailsEnabled: false}]));
});

it('says on the privacy page that a parent can sign a child’s phone in', async () => {
  await openSettings();
  await pressButton('Privacy');
  expect(
    screen.getByText(/can sign a phone in.*journal still needs the child’s key/),
  ).toBeOnTheScreen();
});

it('warns of unsynced writes at sign-out, and keeps them', async () => {
  const {readStoredRecords} = await renderApp();
  for (const area of ['Physical', 'Mental', 'Spiritual', 'Emotional', 'Future']) {
    await userEvent.press(await screen.findByRole('radio', {name: `${area} 4 of 5`}));
  }
  await pressButton('Save check-in');
  await pressButton('Done');
  await pressButton('Settings');
  await pressButton('Sign out');
  expect(await screen.findByText(/1 change isn’t backed up yet/)).toBeOnTheScreen();
  await userEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).pop()!);
  await screen.findByRole('button', {name: 'Send my code'});
  expect((await readStoredRecords()).get('checkIns', TODAY)).toBeDefined();
});

describe('the export', () => {
  const records = [createEntry('first', JOURNAL_SECRET), createEntry('second', '02'.repeat(16))];

  async function shareEverything({includesJournal}: {includesJournal: boolean}) {
    const {services} = await openSettings({records, journalSecret: JOURNAL_SECRET});
    await pressButton('Export your data');
    if (includesJournal) {
      await userEvent.press(screen.getByRole('switch', {name: 'Include my journal'}));
    }
    await pressButton('Share everything');
    await screen.findByText(/the file lacks your notes and connections/);
    return jest.mocked(services.sharing.shareFile).mock.lastCall![0].content;
  }

  it('omits the journal by default', async () => {
    expect(await shareEverything({includesJournal: false})).not.toContain('Proud of today');
  });

  it('decrypts the journal on request, and counts the entries that it cannot open', async () => {
    expect(await shareEverything({includesJournal: true})).toContain('Proud of today');
    expect(screen.getByText(/couldn’t open 1 journal entry/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  async function confirmDeletion() {
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete for good');
  }

  it('clears the user’s storage, keystore and reminders, and no one else’s', async () => {
    const services = createTestServices();
    await services.storage.setItem('users/other/sync', '{}');
    await services.keystore.setSecret('users/other/journalSecrets', '[]');
    await openSettings({
      services,
      journalSecret: JOURNAL_SECRET,
      routes: {'DELETE /account': () => null},
    });
    await confirmDeletion();
    await screen.findByRole('button', {name: 'Send my code'});

    const userKeys = (await services.storage.getAllKeys()).filter(key => key.startsWith('users/'));
    expect(userKeys).toEqual(['users/other/sync']);
    expect(await services.keystore.getSecret(`${NAMESPACE}journalSecrets`)).toBeNull();
    expect(await services.keystore.getSecret('users/other/journalSecrets')).toBe('[]');
    expect(services.push.scheduledReminders).toEqual([]);
  });

  it('clears the phone when a 401 ends the session before the answer arrives', async () => {
    const {api, services} = await openSettings();
    let sendAnswer = (_body: null) => {};
    api.routes['DELETE /account'] = () => new Promise(resolve => (sendAnswer = resolve));
    await confirmDeletion();
    api.routes['GET /account'] = () => {
      throw new Refusal('unauthenticated');
    };
    await resumeApp();
    await screen.findByRole('button', {name: 'Send my code'});

    sendAnswer(null);
    await screen.findByText('Your account is deleted.');
    expect((await services.storage.getAllKeys()).join()).not.toContain(NAMESPACE);
  });

  it('shows the refusal to a parent who is a child’s only way to sign in', async () => {
    const {api} = await openSettings({account: PARENT});
    api.routes['DELETE /account'] = () => {
      throw new Refusal('child_depends_on_parent');
    };
    await confirmDeletion();
    expect(await screen.findByText(/Your child signs in only through you/)).toBeOnTheScreen();
  });
});
