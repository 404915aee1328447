import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createAccount, createProfile, NOW} from '../../../test/factories';
import {type FakeRoutes, Refusal, refuseOtherRoutes} from '../../../test/fakeApi';
import {renderApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';

const INVITE = {id: 'invite', code: 'K7M2QX', expiresAt: '2027-01-17T17:00:00.000Z'};
const PARENT_LINK = {id: 'link', adultName: 'Mom', adultRole: 'parent'};
const TEAM = {teamId: 'team', teamName: 'Hawks', coachName: 'Coach Diaz', requestId: null};
const NOTE = {
  id: 'note',
  fromName: 'Coach Diaz',
  fromRole: 'coach',
  body: 'Great effort today.',
  sentAt: NOW,
  readAt: null,
  visibleToParents: true,
};
const UNREAD_PAGE = {notes: [NOTE], nextCursor: null, unreadCount: 1};

function renderToday(routes: FakeRoutes, account = createAccount()) {
  return renderApp({
    account,
    routes: refuseOtherRoutes({'GET /links': () => ({links: []}), ...routes}),
  });
}

async function openConnections(routes: FakeRoutes, account = createAccount()) {
  const app = await renderToday(routes, account);
  await pressButton('Settings');
  await pressButton(/^Connections/);
  return app;
}

describe('Connections', () => {
  it('shows an open code with its time left', async () => {
    await openConnections({'GET /invites': () => ({invites: [INVITE]})});

    expect(await screen.findByText('K7M2QX')).toBeOnTheScreen();
    expect(screen.getByText('48 hours left')).toBeOnTheScreen();
  });

  it('shares the code', async () => {
    const {services} = await openConnections({'GET /invites': () => ({invites: [INVITE]})});

    await pressButton('Share');

    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('K7M2QX'));
  });

  it('warns a child that removing the last parent pauses uploads', async () => {
    const account = createAccount({profile: createProfile({birthYear: 2016, isUnder13: true})});
    await openConnections({'GET /links': () => ({links: [PARENT_LINK]})}, account);

    await pressButton('Remove Mom');

    expect(await screen.findByText(/won’t be backed up until a parent links/)).toBeOnTheScreen();
  });

  it('offers no code to a Pro', async () => {
    await openConnections({}, createAccount({profile: createProfile({level: 'pro'})}));

    expect(await screen.findByText('Pro is just you')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Make a code'})).toBeNull();
  });

  it('says that a low rating changes the evening question', async () => {
    await openConnections({});

    await pressButton(/^What they see/);

    expect(await screen.findByText(/rate an area 2 or lower/)).toBeOnTheScreen();
  });
});

describe('joining a team', () => {
  async function enterTeamCode(routes: FakeRoutes) {
    await openConnections(routes);
    await pressButton(/^Join a team/);
    fireEvent.changeText(await screen.findByLabelText('Team code'), 'hawk-s234');
  }

  it('shows the request as pending', async () => {
    const memberships: object[] = [];
    const pending = {...TEAM, requestId: 'request'};
    await enterTeamCode({
      'GET /memberships': () => ({memberships: [...memberships]}),
      'POST /join-requests/preview': () => TEAM,
      'POST /join-requests'() {
        memberships.push(pending);
        return pending;
      },
    });

    await pressButton('Ask to join');

    expect(await screen.findByText('Waiting for Coach Diaz to approve')).toBeOnTheScreen();
  });

  it('explains that a parent links first', async () => {
    await enterTeamCode({
      'POST /join-requests/preview': () => Promise.reject(new Refusal('parent_required')),
    });

    expect(await screen.findByText(/A parent needs to link before a coach/)).toBeOnTheScreen();
  });
});

describe('Today', () => {
  it('hides the invitation once dismissed', async () => {
    await renderToday({});

    await pressButton('Hide this suggestion');

    await waitFor(() => expect(screen.queryByText('Who’s in your corner?')).toBeNull());
  });

  it('says that parents can read a coach’s note', async () => {
    await renderToday({'GET /notes': () => UNREAD_PAGE});

    await pressButton('New note from Coach Diaz');

    expect(await screen.findByText(/parents can read this note/)).toBeOnTheScreen();
  });

  it('sends a read receipt that was queued before a restart', async () => {
    const {services} = await renderToday({'GET /notes': () => UNREAD_PAGE});
    await pressButton('New note from Coach Diaz');
    await screen.findByText('Great effort today.');
    screen.unmount();
    const markRead = jest.fn();

    await renderApp({services, routes: refuseOtherRoutes({'POST /notes/note/read': markRead})});

    await waitFor(() => expect(markRead).toHaveBeenCalled());
  });

  it('pages through earlier notes', async () => {
    const earlierNote = {...NOTE, id: 'earlier', body: 'Welcome aboard.', readAt: NOW};
    await openConnections({
      'GET /notes': ({params}) =>
        params.cursor ? {...UNREAD_PAGE, notes: [earlierNote]} : {...UNREAD_PAGE, nextCursor: 7},
    });
    await pressButton(/^Your notes/);

    await pressButton('Show earlier notes');

    expect(await screen.findByText('Welcome aboard.')).toBeOnTheScreen();
  });
});
