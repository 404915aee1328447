import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {saveCheckIn} from '../../../test/checkInActions';
import {createTestServices, type TestServices} from '../../../test/createTestServices';
import {createAccount, createDailyContent, createProfile, TODAY} from '../../../test/factories';
import {refuseOtherRoutes} from '../../../test/fakeApi';
import {createSyncRoutes} from '../../../test/fakeSyncRoutes';
import {flushTabNavigator, renderApp, resumeApp} from '../../../test/renderApp';
import {listDates} from '../../domain/calendar';
import type {RecordWrite} from '../../services/api/records';
import {deriveJournalKey, generateJournalSecret} from '../../services/journal/cipher';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const CONTENT_ROUTES = refuseOtherRoutes({
  'GET /content': ({params}) => ({
    days: listDates(String(params.startDate), String(params.endDate)).map(createDailyContent),
  }),
});

/** Caches today's content, then restarts the app offline `dayCount` days later. */
async function reopenOfflineAfterDays(dayCount: number) {
  const {services} = await renderApp({routes: CONTENT_ROUTES});
  await screen.findByText(`Verse of ${TODAY}`);
  screen.unmount();
  services.clock.offsetMs = dayCount * DAY_MS;
  await renderApp({account: null, services});
}

function listReminderIds({push}: TestServices) {
  return push.scheduledReminders.map(reminder => reminder.id);
}

describe('Morning Start', () => {
  it('shows the verse, message, prayer and quote', async () => {
    const {verse, message, prayer, quote} = createDailyContent();

    await renderApp({routes: CONTENT_ROUTES});

    for (const text of [verse, message, prayer, quote]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('has the day’s own content after two weeks offline', async () => {
    await reopenOfflineAfterDays(14);

    expect(screen.getByText('Verse of 2027-01-29')).toBeOnTheScreen();
    expect(screen.queryByText(/^Earlier/)).toBeNull();
  });

  it('marks the most recent cached day as earlier', async () => {
    await reopenOfflineAfterDays(15);

    expect(screen.getByText('Earlier · January 29')).toBeOnTheScreen();
  });

  it('loads on request after a failure with nothing cached', async () => {
    const {api} = await renderApp();
    const retryButton = await screen.findByRole('button', {name: 'Load the verse'});
    api.routes = CONTENT_ROUTES;

    await userEvent.press(retryButton);

    expect(await screen.findByText(`Verse of ${TODAY}`)).toBeOnTheScreen();
  });

  it('moves below the check-in at 17:00 and keeps a gratitude in progress', async () => {
    const listTitles = () =>
      screen.getAllByText(/^(Morning Start|Daily Standard)$/).map(title => title.props.children);
    const findField = () => screen.findByLabelText('One thing I’m grateful for');
    const journalSecret = generateJournalSecret();
    const profile = createProfile({journalKeyId: deriveJournalKey(journalSecret).id});
    const {services} = await renderApp({account: createAccount({profile}), journalSecret});
    await userEvent.paste(await findField(), 'My team');
    expect(listTitles()).toEqual(['Morning Start', 'Daily Standard']);

    services.clock.offsetMs = 5 * HOUR_MS;
    await resumeApp();

    expect(listTitles()).toEqual(['Daily Standard', 'Morning Start']);
    expect(await findField()).toHaveDisplayValue('My team');
  });

  it('is folded when the day’s gratitude is written', async () => {
    const data = {
      type: 'gratitude',
      date: TODAY,
      keyId: '',
      ciphertext: '',
      createdAt: '',
    } as const;

    await renderApp({records: [{type: 'journalEntries', id: 'entry', data}]});

    expect(screen.getByRole('button', {name: 'Open Morning Start'})).toBeOnTheScreen();
  });
});

describe('time zone', () => {
  it('offers to switch to the phone’s zone', async () => {
    const {api} = await renderApp({
      account: createAccount({profile: createProfile({timezone: 'America/Los_Angeles'})}),
      routes: refuseOtherRoutes({'PATCH /account': () => createAccount()}),
    });

    await userEvent.press(screen.getByRole('button', {name: 'Switch to New York time'}));

    await waitFor(() => expect(screen.queryByText('New time zone?')).toBeNull());
    expect(api.requests.find(({route}) => route === 'PATCH /account')?.body).toEqual({
      timezone: 'America/New_York',
    });
  });

  it('offers nothing for another name of the same zone', async () => {
    await renderApp({account: createAccount({profile: createProfile({timezone: 'US/Eastern'})})});

    expect(screen.queryByText('New time zone?')).toBeNull();
  });
});

it('reports a rejected record until a retry succeeds', async () => {
  const rejectWrite = ({id, mutationId}: RecordWrite) => ({
    id,
    mutationId,
    record: null,
    error: {code: 'validation_failed', message: 'Invalid record'},
  });
  const {api} = await renderApp({
    routes: refuseOtherRoutes({
      ...createSyncRoutes(),
      'GET /account': () => createAccount(),
      'PUT /records/checkIns': ({body}) => ({results: body.records.map(rejectWrite)}),
    }),
  });
  await saveCheckIn(4);
  await userEvent.press(screen.getByRole('button', {name: 'Done'}));
  await screen.findByText(/1 change couldn’t be backed up/);
  Object.assign(api.routes, createSyncRoutes());

  await userEvent.press(screen.getByRole('button', {name: 'Retry backup'}));

  await waitFor(() => expect(screen.queryByText(/couldn’t be backed up/)).toBeNull());
});

describe('reminders', () => {
  it('cancels tonight’s after a check-in and keeps tomorrow’s', async () => {
    const {services} = await renderApp({services: createTestServices('2027-01-15T23:00:00Z')});
    await waitFor(() => expect(listReminderIds(services)).toContain(`night:${TODAY}`));

    await saveCheckIn(4);

    expect(listReminderIds(services).slice(0, 2)).toEqual([
      'morning:2027-01-16',
      'night:2027-01-16',
    ]);
  });

  it('stay off behind a banner while permission is refused', async () => {
    const services = createTestServices();
    services.push.permission = 'denied';

    await renderApp({services});

    expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
    expect(listReminderIds(services)).toEqual([]);
  });

  it('start when permission is granted in the system settings', async () => {
    const services = createTestServices();
    services.push.permission = 'denied';
    await renderApp({services});
    await screen.findByText('Reminders are off');

    services.push.permission = 'granted';
    await resumeApp();

    await waitFor(() => expect(listReminderIds(services)).toContain(`night:${TODAY}`));
    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  it('stay scheduled when the app closes', async () => {
    const {services} = await renderApp();
    await waitFor(() => expect(listReminderIds(services)).not.toEqual([]));

    screen.unmount();

    expect(listReminderIds(services)).not.toEqual([]);
  });

  it('open Today when tapped', async () => {
    const {services} = await renderApp();
    await userEvent.press(screen.getByRole('tab', {name: 'Goals'}));

    await act(async () =>
      services.push.emit({kind: 'reminder', title: '', body: '', wasOpened: true}),
    );
    await flushTabNavigator();

    expect(screen.getByRole('tab', {name: 'Today'})).toBeSelected();
  });
});
