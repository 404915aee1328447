import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createAdultAccount,
  createAdultRoutes,
  createRosterAthlete,
  createTeam,
} from '../../../test/adultFactories';
import {createTestServices} from '../../../test/createTestServices';
import {NOW} from '../../../test/factories';
import {type FakeRoutes, Refusal} from '../../../test/fakeApi';
import {renderApp} from '../../../test/renderApp';
import {flushDeferredUpdates, pressButton} from '../../../test/userActions';
import type {RosterAthlete} from '../../models/reports';
import type {Team} from '../../models/teams';

const ALERT = {id: 'alert', kind: 'missed2plus', date: '2027-01-14', missedDayCount: 2} as const;
const REQUEST = {
  requestId: 'request',
  displayName: 'Avery K',
  sport: 'Soccer',
  level: 'rookie',
  requestedAt: NOW,
} as const;

async function renderRoster(
  role: 'parent' | 'coach',
  athletes: RosterAthlete[],
  {teams = [] as Team[], routes = {} as FakeRoutes, services = createTestServices()} = {},
) {
  const account = createAdultAccount(role);
  const allRoutes = {...createAdultRoutes(account, athletes, teams), ...routes};
  const app = await renderApp({account, services, routes: allRoutes});
  await flushDeferredUpdates();
  return app;
}

async function enterInviteCode(code: string) {
  await pressButton('Link an athlete');
  fireEvent.changeText(await screen.findByLabelText('Invite code'), code);
}

describe('a coach’s roster', () => {
  it('lists an athlete with an alert before the others', async () => {
    await renderRoster('coach', [
      createRosterAthlete({displayName: 'Avery K'}),
      createRosterAthlete({displayName: 'Sam P', alert: ALERT}, {checkedInToday: false}),
    ]);

    const [firstRow] = await screen.findAllByRole('button', {name: /Weekly score/});
    expect(firstRow).toHaveAccessibleName(/^Sam P. No check-in for 2 days/);
  });

  it('mounts only the first rows of 200', async () => {
    await renderRoster(
      'coach',
      Array.from({length: 200}, () => createRosterAthlete()),
    );

    await screen.findByText('200 of 200');
    expect(screen.getAllByText('Jordan R').length).toBeLessThan(30);
  });

  it('narrows the rows to a search', async () => {
    await renderRoster('coach', [createRosterAthlete({displayName: 'Zoë'}), createRosterAthlete()]);

    fireEvent.changeText(await screen.findByLabelText('Search athletes'), 'zoe');
    await flushDeferredUpdates();

    expect(screen.getByText('Zoë')).toBeOnTheScreen();
    expect(screen.queryByText('Jordan R')).toBeNull();
  });

  it('names the day of a report that predates midnight', async () => {
    await renderRoster('coach', [createRosterAthlete({}, {today: '2027-01-14'})]);

    expect(await screen.findByText('checked in on Thu, Jan 14')).toBeOnTheScreen();
  });

  it('exports the chosen team with a column for each date', async () => {
    const team = createTeam();
    const member = createRosterAthlete(
      {displayName: '=Sam', teamIds: [team.id]},
      {weeklyScore: 66.666, recentScores: [null, 87.5]},
    );
    const {services} = await renderRoster('coach', [member, createRosterAthlete()], {
      teams: [team],
    });

    fireEvent.press(await screen.findByRole('radio', {name: 'Varsity'}));
    await flushDeferredUpdates();
    await pressButton('Export scores');

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
    const [file] = jest.mocked(services.sharing.shareFile).mock.lastCall!;
    expect(file.content.trim().split('\r\n')).toEqual([
      'Name,Sport,Level,Teams,Week so far,Streak,Best streak,2027-01-14,2027-01-15',
      `"'=Sam",Soccer,Varsity,Varsity,66.7,8,21,,87.5`,
    ]);
  });
});

describe('a parent’s home', () => {
  it('shows tonight’s prompt for an only athlete', async () => {
    await renderRoster('parent', [createRosterAthlete()]);

    expect(await screen.findByText('What was the hardest rep today?')).toBeOnTheScreen();
  });

  it('tells the parent of a removed link', async () => {
    const notice = {id: 'notice', kind: 'link_removed', personName: 'Jordan R'};
    await renderRoster('parent', [], {routes: {'GET /notices': () => ({notices: [notice]})}});

    expect(await screen.findByText(/Your link with Jordan R was removed/)).toBeOnTheScreen();
  });

  it('explains why a coach’s code was refused', async () => {
    const refuse = () => Promise.reject(new Refusal('parent_required'));
    await renderRoster('coach', [], {routes: {'POST /invites/preview': refuse}});

    await enterInviteCode('abc-234');

    expect(await screen.findByText(/A parent needs to link/)).toBeOnTheScreen();
  });

  it('leaves the code unused while consent is required', async () => {
    const preview = {athleteName: 'Nina', sport: 'Soccer', requiresConsent: true};
    const {api} = await renderRoster('parent', [], {
      routes: {'POST /invites/preview': () => preview},
    });

    await enterInviteCode('ABC234');

    await screen.findAllByText(/Nina/);
    expect(api.requests.map(request => request.route)).not.toContain('POST /links');
  });
});

describe('pushes', () => {
  it('stores the device token on the server', async () => {
    const storeToken = jest.fn();
    await renderRoster('parent', [], {routes: {'PUT /device': ({body}) => storeToken(body)}});

    await waitFor(() => expect(storeToken).toHaveBeenCalledWith({token: 'test-device-token'}));
  });

  it('returns to the roster when an alert is tapped', async () => {
    const {services} = await renderRoster('coach', [createRosterAthlete()]);
    await pressButton(/^Jordan R/);
    await screen.findByText('Last 14 days');

    act(() => services.push.emit({kind: 'alert', title: '', body: '', wasOpened: true}));

    await waitFor(() => expect(screen.queryByText('Last 14 days')).toBeNull());
  });
});

describe('teams', () => {
  it('shares the join code', async () => {
    const {services} = await renderRoster('coach', [], {teams: [createTeam()]});

    await pressButton(/Set up a team/);
    await pressButton(/Varsity/);
    await pressButton('Share');

    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('HAWK-S234'));
  });

  it('explains an approval that needs a parent first', async () => {
    const team = createTeam({requests: [REQUEST]});
    const refused = [{requestId: REQUEST.requestId, error: {code: 'parent_required'}}];
    await renderRoster('coach', [], {
      teams: [team],
      routes: {[`POST /teams/${team.id}/approve`]: () => ({approvedCount: 0, refused})},
    });

    await pressButton('Review');
    await pressButton('Approve Avery K');

    expect(await screen.findByText(/only after a parent links/)).toBeOnTheScreen();
  });
});
