import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createAdultAccount,
  createAdultRoutes,
  createRosterAthlete,
} from '../../../test/adultFactories';
import {createAccount, createProfile, NOW} from '../../../test/factories';
import {type FakeRequest, type FakeRoutes, Refusal, refuseOtherRoutes} from '../../../test/fakeApi';
import {createFamily} from '../../../test/familyFactories';
import {renderApp} from '../../../test/renderApp';
import {flushDeferredUpdates, pressButton, pressButtons} from '../../../test/userActions';
import type {Family, OtherAdult} from '../../models/families';

const PARENT = createAdultAccount('parent');
const NINA = createRosterAthlete({displayName: 'Nina', level: 'rookie'});
const CHILD_PATH = `/children/${NINA.athleteId}`;
const CHILD_ACCOUNT = createAccount({email: null, displayName: 'Nina'});
const COACH: OtherAdult = {
  linkId: 'coach-link',
  displayName: 'Coach Diaz',
  role: 'coach',
  notesStopped: false,
  canRemove: true,
};

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function createRoute(response?: unknown) {
  return jest.fn((_request: FakeRequest) => response);
}

function renderParentHome(routes: FakeRoutes = {}, overrides: Partial<Family> = {}) {
  const family = createFamily(NINA, {
    isUnder13: true,
    birthYear: 2018,
    account: {email: null, phones: []},
    ...overrides,
  });
  return renderApp({
    account: PARENT,
    routes: {
      ...createAdultRoutes(PARENT, [NINA]),
      'GET /children': () => ({children: [family]}),
      [`GET /athletes/${NINA.athleteId}/family`]: () => family,
      ...routes,
    },
  });
}

async function openDetail(routes: FakeRoutes = {}, overrides: Partial<Family> = {}) {
  await renderParentHome(routes, overrides);
  await pressButton(/^Nina/);
  await screen.findByText('Nina’s account');
}

describe('adding a child', () => {
  async function enterBirthYear(birthYear: string) {
    await renderParentHome();
    await pressButton(/^Add a child/);
    await typeText('Child’s name', 'Theo');
    await pressButton('Continue');
    await typeText('Birth year', birthYear);
    await pressButton('Continue');
  }

  it('refuses a child over 18', async () => {
    await enterBirthYear('2005');

    expect(await screen.findByText(/You can add a child up to 18/)).toBeOnTheScreen();
  });

  it('offers no Pro level to a teenager', async () => {
    await enterBirthYear('2011');
    await typeText('Sport', 'Judo');
    await pressButton('Continue');

    expect(await screen.findByRole('radio', {name: /^Elite/})).toBeOnTheScreen();
    expect(screen.queryByRole('radio', {name: /^Pro/})).toBeNull();
  });
});

describe('a parent', () => {
  it('cannot consent before ticking the statement', async () => {
    await openDetail({}, {needsConsent: true});

    await pressButton('Review and consent');

    expect(await screen.findByRole('button', {name: 'Give consent'})).toBeDisabled();
  });

  it('is told that a sign-in code has expired', async () => {
    await openDetail({[`POST ${CHILD_PATH}/sign-in-code`]: () => ({code: 'A', expiresAt: NOW})});
    await pressButton(/^Nina’s account/);
    await pressButton(/^Sign in a phone/);

    await pressButton('Make a sign-in code');

    expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
  });

  it('removes a coach', async () => {
    const removeLink = createRoute();
    await openDetail({'DELETE /links/coach-link': removeLink}, {adults: [COACH]});

    await pressButton('Remove Coach Diaz');
    await pressButton('Remove link');

    await waitFor(() => expect(removeLink).toHaveBeenCalled());
  });

  it('confirms the 13th birthday', async () => {
    const putAge = createRoute();
    await openDetail({[`PUT /athletes/${NINA.athleteId}/age`]: putAge}, {birthYear: 2014});
    await pressButton(/^Born in 2014/);

    fireEvent.press(await screen.findByRole('radio', {name: 'Yes, they’re 13'}));
    await pressButton('Save');
    await pressButton('Confirm');

    await waitFor(() => expect(screen.queryByLabelText('Birth year')).toBeNull());
    expect(putAge.mock.calls[0]?.[0].body).toEqual({birthYear: 2014, hasHadBirthday: true});
  });
});

describe('a child’s only way to sign in', () => {
  async function attemptUnlink(routes: FakeRoutes = {}) {
    await openDetail(routes);
    await pressButton('Unlink athlete');
  }

  it('is asked to invite another parent to hand over to', async () => {
    await attemptUnlink();

    await pressButton(/^Hand to another parent/);

    expect(await screen.findByText('No other parent is linked')).toBeOnTheScreen();
  });

  it('stays on the screen that they went back to while a hand-over finishes', async () => {
    let finishRequest = () => {};
    const response = new Promise<void>(resolve => (finishRequest = resolve));
    const otherParent: OtherAdult = {...COACH, displayName: 'Sam R', role: 'parent'};
    await openDetail({[`POST ${CHILD_PATH}/hand-over`]: () => response}, {adults: [otherParent]});
    await pressButtons('Unlink athlete', /^Hand to another parent/, /^Sam R/, 'Hand over', 'Back');

    finishRequest();

    await screen.findByText('Sam R now manages Nina’s account.');
    expect(screen.getByRole('button', {name: /^Hand to another parent/})).toBeOnTheScreen();
  });

  it('adds the child’s email with the code sent to it', async () => {
    const putEmail = createRoute();
    await attemptUnlink({
      [`POST ${CHILD_PATH}/email-code`]: createRoute(),
      [`PUT ${CHILD_PATH}/email`]: putEmail,
    });
    await pressButton(/^Add their email/);

    await typeText('Child’s email', 'nina@example.com');
    await pressButton('Send a code');
    await typeText('Six-digit code', '123456');

    await screen.findByText('Nina can now sign in by email.');
    expect(putEmail.mock.calls[0]?.[0].body).toEqual({email: 'nina@example.com', code: '123456'});
  });

  it('deletes the child’s account', async () => {
    await attemptUnlink({[`DELETE ${CHILD_PATH}`]: createRoute()});

    await pressButton(/^Delete their account/);
    await pressButton('Delete for good');

    expect(await screen.findByText('Nina’s account was deleted.')).toBeOnTheScreen();
  });

  it('is led to the options before deleting their own account', async () => {
    await renderParentHome();
    await pressButton('Settings');
    await pressButton(/^Delete (my )?account/);

    await pressButton('See options for Nina');

    expect(await screen.findByText('Hand to another parent')).toBeOnTheScreen();
  });
});

describe('a child', () => {
  it('is told to ask for a new code', async () => {
    await renderApp({
      account: null,
      routes: {'POST /auth/verify-child-code': () => Promise.reject(new Refusal('invalid_code'))},
    });
    await pressButton('I have a code from my parent');

    await typeText('Code from your parent', 'abcd-efgh');

    expect(await screen.findByText(/Ask your parent for a new one/)).toBeOnTheScreen();
  });

  it('registers a journal key when setting up their phone', async () => {
    const putKey = jest.fn(({body}: FakeRequest) => ({
      ...CHILD_ACCOUNT,
      profile: createProfile({journalKeyId: body.keyId}),
    }));
    await renderApp({
      account: CHILD_ACCOUNT,
      routes: refuseOtherRoutes({'PUT /account/journal-key': putKey}),
    });

    await pressButton('Set up my phone');
    await screen.findByRole('button', {name: 'Settings'});
    await flushDeferredUpdates();

    expect(putKey.mock.calls[0]?.[0].body).toMatchObject({previousKeyId: null});
  });

  it('leaves no journal key on a phone that is not theirs', async () => {
    const {api} = await renderApp({account: CHILD_ACCOUNT});

    await pressButton('This isn’t my phone');
    await screen.findByRole('button', {name: 'Settings'});
    await flushDeferredUpdates();

    expect(api.requests.map(({route}) => route)).not.toContain('PUT /account/journal-key');
  });

  it('signs out another phone', async () => {
    const revokeSession = createRoute();
    const phone = {id: 'tablet', deviceName: 'iPad', signedInAt: NOW, isCurrent: false};
    await renderApp({
      routes: refuseOtherRoutes({
        'GET /auth/sessions': () => ({phones: [phone]}),
        'DELETE /auth/sessions/tablet': revokeSession,
      }),
    });
    await pressButton('Settings');
    await pressButton('Signed-in phones');

    await pressButton('Sign out iPad');
    await pressButton('Sign phone out');

    await waitFor(() => expect(revokeSession).toHaveBeenCalled());
  });
});
