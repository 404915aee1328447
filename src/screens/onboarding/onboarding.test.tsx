import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createAccount} from '../../../test/factories';
import {type FakeApi, Refusal, refuseOtherRoutes} from '../../../test/fakeApi';
import {renderApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import {openJournalKeyStore} from '../../store/journalKeyStore';

const NEW_ACCOUNT = createAccount({role: null, displayName: '', profile: null});
const ATHLETE_ROUTES = refuseOtherRoutes({'POST /account/athlete': () => createAccount()});

async function answerStep(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton('Continue');
}

async function answerUntilBirthYear(birthYear: string) {
  await pressButton(/^Athlete/);
  await answerStep('Your name', ' José ');
  await answerStep('Birth year', birthYear);
}

async function answerFromSport() {
  await answerStep('Sport', 'Water polo');
  await userEvent.press(await screen.findByRole('radio', {name: /^Varsity/}));
  await pressButton('Continue');
  await pressButton('Continue');
}

async function answerUntilPermission() {
  await answerUntilBirthYear('2010');
  await answerFromSport();
}

function listPostedBodies(api: FakeApi) {
  return api.requests.filter(({route}) => route.startsWith('POST /account/')).map(({body}) => body);
}

it('registers the answers with the id of the key in the keystore', async () => {
  const {api, services} = await renderApp({account: NEW_ACCOUNT, routes: ATHLETE_ROUTES});
  await answerUntilPermission();

  await pressButton('Allow notifications');
  await screen.findByText('Daily Standard');

  const {keys} = (await openJournalKeyStore(services.keystore, NEW_ACCOUNT.id)).getState();
  expect(listPostedBodies(api)).toEqual([
    {
      displayName: 'José',
      birthYear: 2010,
      hasHadBirthday: null,
      sport: 'Water polo',
      level: 'varsity',
      morningReminder: '07:00',
      nightReminder: '20:30',
      timezone: 'America/New_York',
      journalKeyId: Object.keys(keys)[0],
    },
  ]);
});

it('registers no key when the keystore fails', async () => {
  const {api, services} = await renderApp({account: NEW_ACCOUNT, routes: ATHLETE_ROUTES});
  await answerUntilPermission();
  jest.spyOn(services.keystore, 'setSecret').mockRejectedValue(new Error('Keystore locked'));

  await pressButton('Not now');

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(listPostedBodies(api)).toEqual([]);
});

it('reaches Today with the same key when a retry finds the account onboarded', async () => {
  const {api} = await renderApp({account: NEW_ACCOUNT, routes: refuseOtherRoutes({})});
  await answerUntilPermission();
  await pressButton('Not now');
  await screen.findByRole('button', {name: 'Retry'});
  api.routes['POST /account/athlete'] = () => {
    api.routes['GET /account'] = () => createAccount();
    throw new Refusal('already_onboarded');
  };

  await pressButton('Retry');

  expect(await screen.findByText('Daily Standard')).toBeOnTheScreen();
  const [firstBody, retryBody] = listPostedBodies(api);
  expect(retryBody.journalKeyId).toBe(firstBody.journalKeyId);
});

it('shows the banner on Today when notifications are refused', async () => {
  const {services} = await renderApp({account: NEW_ACCOUNT, routes: ATHLETE_ROUTES});
  services.push.permissionAnswer = 'denied';
  await answerUntilPermission();

  await pressButton('Allow notifications');

  expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
});

it('keeps an answer when going back', async () => {
  await renderApp({account: NEW_ACCOUNT});
  await answerUntilBirthYear('2010');

  await pressButton('Back');

  expect(await screen.findByLabelText('Birth year')).toHaveDisplayValue('2010');
});

it('names the accepted birth years', async () => {
  await renderApp({account: NEW_ACCOUNT});

  await answerUntilBirthYear('10');

  expect(await screen.findByText('Enter a number from 1997 to 2022.')).toBeOnTheScreen();
});

describe('in the year of the 13th birthday', () => {
  it('requires an answer about the birthday', async () => {
    await renderApp({account: NEW_ACCOUNT});

    await answerUntilBirthYear('2014');

    expect(await screen.findByText('Choose one to continue.')).toBeOnTheScreen();
  });

  it.each([
    ['Not yet', 0],
    ['Yes, I’m 13', 1],
  ])('answering "%s" offers %i Pro level', async (answer, proCount) => {
    await renderApp({account: NEW_ACCOUNT});
    await answerUntilBirthYear('2014');

    await userEvent.press(screen.getByRole('radio', {name: answer}));
    await pressButton('Continue');
    await answerStep('Sport', 'Soccer');

    await screen.findByText('Pick your level');
    expect(screen.queryAllByRole('radio', {name: /^Pro/})).toHaveLength(proCount);
  });
});

it('registers a parent by name', async () => {
  const parent = createAccount({role: 'parent', profile: null});
  const routes = refuseOtherRoutes({'POST /account/adult': () => parent});
  const {api} = await renderApp({account: NEW_ACCOUNT, routes});
  await pressButton(/^Parent/);
  await answerStep('Your name', 'Dana R');

  await pressButton('Not now');

  await waitFor(() => expect(screen.queryByText('Know when to reach out')).toBeNull());
  expect(listPostedBodies(api)).toEqual([{displayName: 'Dana R', role: 'parent'}]);
});
