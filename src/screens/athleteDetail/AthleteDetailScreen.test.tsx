import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createAdultAccount,
  createAdultRoutes,
  createAthleteDetail,
  createRosterAthlete,
} from '../../../test/adultFactories';
import {createTestServices} from '../../../test/createTestServices';
import {createEntitlement, NOW} from '../../../test/factories';
import {type FakeRequest, type FakeRoutes, Refusal} from '../../../test/fakeApi';
import {renderApp, resumeApp} from '../../../test/renderApp';
import {flushDeferredUpdates, pressButton} from '../../../test/userActions';

const COACH = createAdultAccount('coach');
const ATHLETE = createRosterAthlete();
const DETAIL_ROUTE = `GET /athletes/${ATHLETE.athleteId}`;

async function openDetail(routes: FakeRoutes = {}, services = createTestServices()) {
  const app = await renderApp({
    account: COACH,
    services,
    routes: {...createAdultRoutes(COACH, [ATHLETE]), ...routes},
  });
  await pressButton(/^Jordan R/);
  await screen.findByText('Last 14 days');
  await flushDeferredUpdates();
  return app;
}

function getNoteField() {
  return screen.getByLabelText('Note to Jordan R');
}

async function sendNote(body: string) {
  fireEvent.changeText(getNoteField(), body);
  await pressButton('Send note');
}

function createRefusingRoute(code: Refusal['code']) {
  return jest.fn((_request: FakeRequest) => Promise.reject(new Refusal(code)));
}

describe('the composer', () => {
  it('sends 279 letters and an emoji', async () => {
    const postNote = jest.fn();
    await openDetail({'POST /notes': postNote});

    await sendNote(`${'a'.repeat(279)}\u{1F600}`);

    await screen.findByText('Note sent to Jordan R.');
    expect(getNoteField()).toHaveDisplayValue('');
  });

  it('refuses one more letter and keeps the draft', async () => {
    const postNote = jest.fn();
    const body = `${'a'.repeat(280)}\u{1F600}`;
    await openDetail({'POST /notes': postNote});

    await sendNote(body);

    expect(screen.getByText(/1 character too many/)).toBeOnTheScreen();
    expect(getNoteField()).toHaveDisplayValue(body);
    expect(postNote).not.toHaveBeenCalled();
  });

  it('starts the draft with a chosen opener', async () => {
    await openDetail();

    await pressButton('I noticed…');

    expect(getNoteField()).toHaveDisplayValue('I noticed ');
  });

  it('retries with the same note id after a restart', async () => {
    const postNote = createRefusingRoute('service_unavailable');
    const {services} = await openDetail({'POST /notes': postNote});
    await sendNote('Great week');
    await screen.findByText(/taking a short break/);
    screen.unmount();

    await openDetail({'POST /notes': postNote}, services);
    await pressButton('Send note');

    await screen.findByText(/taking a short break/);
    const [first, second] = postNote.mock.calls.map(([request]) => request.body);
    expect(second).toEqual(first);
  });

  it('takes a new note id once an earlier wording was delivered', async () => {
    const postNote = createRefusingRoute('note_id_conflict');
    await openDetail({'POST /notes': postNote});
    await sendNote('Great week');
    await screen.findByText(/earlier wording was delivered/);

    await pressButton('Send note');

    await waitFor(() => expect(postNote).toHaveBeenCalledTimes(2));
    const [first, second] = postNote.mock.calls.map(([request]) => request.body);
    expect(second.id).not.toBe(first.id);
  });

  it('disables sending offline and keeps the draft', async () => {
    const {api} = await openDetail();
    fireEvent.changeText(getNoteField(), 'Great week');

    api.routes = {};
    await resumeApp();

    await screen.findByText(/Your draft is saved/);
    expect(screen.getByRole('button', {name: 'Send note'})).toBeDisabled();
    expect(getNoteField()).toHaveDisplayValue('Great week');
  });

  it('sends nothing for an uncovered adult', async () => {
    const postNote = jest.fn();
    await openDetail({
      'GET /entitlements': () => createEntitlement({active: false}),
      'GET /entitlements/plans': () => ({plans: []}),
      'POST /notes': postNote,
    });

    await sendNote('Great week');

    await waitFor(() => expect(screen.queryByText('Last 14 days')).toBeNull());
    expect(postNote).not.toHaveBeenCalled();
  });

  it('tells a minor’s coach that parents can read the notes', async () => {
    await openDetail({
      [DETAIL_ROUTE]: () => createAthleteDetail(ATHLETE, {notesVisibleToParents: true}),
    });

    expect(screen.getByText(/parents can read your notes/)).toBeOnTheScreen();
  });

  it('is absent once a parent has stopped the notes', async () => {
    await openDetail({[DETAIL_ROUTE]: () => createAthleteDetail(ATHLETE, {notesStopped: true})});

    expect(screen.queryByRole('button', {name: 'Send note'})).toBeNull();
  });
});

it('lists older notes on a screen of their own', async () => {
  const notes = [1, 2, 3, 4].map(index => ({
    id: `note-${index}`,
    fromAdultId: COACH.id,
    body: `Note ${index}`,
    sentAt: NOW,
    readAt: null,
  }));
  await openDetail({[`${DETAIL_ROUTE}/notes`]: () => ({notes, nextCursor: null})});

  await pressButton('See all notes');

  expect(await screen.findByText('Note 4')).toBeOnTheScreen();
});

it('mutes the athlete’s alerts', async () => {
  const patchLink = jest.fn();
  await openDetail({[`PATCH /links/${ATHLETE.linkId}`]: ({body}) => patchLink(body)});

  fireEvent.press(screen.getByRole('switch', {name: 'Mute alerts'}));

  await waitFor(() => expect(patchLink).toHaveBeenCalledWith({muted: true}));
});

describe('when the link ends', () => {
  async function expectAthleteEvicted({storage}: ReturnType<typeof createTestServices>) {
    await waitFor(async () => {
      const entries = await storage.getMany(await storage.getAllKeys());
      expect(JSON.stringify(entries)).not.toContain(ATHLETE.athleteId);
    });
  }

  it('stores nothing of an athlete whom the adult unlinked', async () => {
    const {api, services} = await openDetail();
    api.routes[`DELETE /links/${ATHLETE.linkId}`] = () => {
      api.routes['GET /athletes'] = () => ({athletes: []});
    };

    await pressButton('Unlink athlete');
    await pressButton('Unlink');

    await screen.findByText('Bring your athletes in');
    await expectAthleteEvicted(services);
  });

  it('stores nothing of an athlete who removed the link', async () => {
    const {api, services} = await openDetail();
    fireEvent.changeText(getNoteField(), 'Great week');

    api.routes['GET /athletes'] = () => ({athletes: []});
    await resumeApp();

    await screen.findByText('No longer linked');
    await expectAthleteEvicted(services);
  });
});
