import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createCheckInRecords} from '../../../test/checkInRecords';
import {createTestServices} from '../../../test/createTestServices';
import {createAccount, createProfile} from '../../../test/factories';
import {type FakeApi, type FakeRoutes, Refusal, refuseOtherRoutes} from '../../../test/fakeApi';
import {createSyncRoutes} from '../../../test/fakeSyncRoutes';
import {flushTabNavigator, renderApp, resumeApp} from '../../../test/renderApp';
import type {Account} from '../../models/account';
import {createUserStorage} from '../../services/storage/userStorage';
import {openRecordStore} from '../../store/recordStore';

const QUEUED_DATES = ['2027-01-11', '2027-01-12', '2027-01-14'];

function createSignInRoutes(account: Account): FakeRoutes {
  return refuseOtherRoutes({
    ...createSyncRoutes(),
    'POST /auth/request-code': () => null,
    'POST /auth/verify': () => ({token: 'new-token', account}),
    'GET /account': () => account,
  });
}

async function submitEmail(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await userEvent.press(screen.getByRole('button', {name: 'Send my code'}));
}

async function submitEmailAndCode() {
  await submitEmail('jordan@example.com');
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123 456');
}

async function signInToToday() {
  await submitEmailAndCode();
  await screen.findByText('Daily Standard');
  await flushTabNavigator();
}

function listUploadedIds(api: FakeApi) {
  return api.requests
    .filter(({route}) => route.startsWith('PUT /records/'))
    .flatMap(({body}) => body.records.map(({id}: {id: string}) => id));
}

/** Opens the app with three queued check-ins and scheduled reminders, then answers with a 401. */
async function expireSessionWithQueue() {
  const services = createTestServices();
  const store = await openRecordStore(createUserStorage(services.storage, createAccount().id));
  await store.getState().write(() => createCheckInRecords(QUEUED_DATES), 1);
  const {api} = await renderApp({services});
  await waitFor(() => expect(services.push.scheduledReminders).not.toEqual([]));
  api.routes = {'GET /account': () => Promise.reject(new Refusal('unauthenticated'))};
  await resumeApp();
  await screen.findByText('You’ve been signed out');
  return {api, services};
}

describe('signing in', () => {
  it('refuses a malformed email without a request', async () => {
    const {api} = await renderApp({account: null});

    await submitEmail('jordan@');

    expect(await screen.findByText(/doesn’t look like an email address/)).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  it('reports an email that could not be sent', async () => {
    const routes = {'POST /auth/request-code': () => Promise.reject(new Refusal('mail_failed'))};
    await renderApp({account: null, routes});

    await submitEmail('jordan@example.com');

    expect(await screen.findByText(/We couldn’t send the email/)).toBeOnTheScreen();
  });

  it('stays on the code screen after a wrong code', async () => {
    const routes = {
      'POST /auth/request-code': () => null,
      'POST /auth/verify': () => Promise.reject(new Refusal('invalid_code')),
    };
    await renderApp({account: null, routes});

    await submitEmailAndCode();

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('123456');
  });
});

describe('after a 401', () => {
  it('cancels the reminders', async () => {
    const {services} = await expireSessionWithQueue();

    expect(services.push.scheduledReminders).toEqual([]);
  });

  it('uploads the three queued writes when the same account signs in', async () => {
    const {api} = await expireSessionWithQueue();
    api.routes = createSignInRoutes(createAccount());

    await signInToToday();

    await waitFor(() => expect(listUploadedIds(api)).toEqual(QUEUED_DATES));
  });

  it('gives another account none of the records, uploads or reminders', async () => {
    const {api, services} = await expireSessionWithQueue();
    const profile = createProfile({morningReminder: '06:15', nightReminder: '21:45'});
    api.routes = createSignInRoutes(createAccount({id: 'other-athlete', profile}));

    await signInToToday();
    await waitFor(() =>
      expect(api.requests).toContainEqual(expect.objectContaining({route: 'GET /sync/state'})),
    );
    await waitFor(() => expect(services.push.scheduledReminders).not.toEqual([]));

    expect(screen.getByRole('img', {name: '0-day streak'})).toBeOnTheScreen();
    expect(listUploadedIds(api)).toEqual([]);
    expect(new Set(services.push.scheduledReminders.map(({time}) => time))).toEqual(
      new Set(['06:15', '21:45']),
    );
  });
});
