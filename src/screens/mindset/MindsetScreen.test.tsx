import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createTestServices} from '../../../test/createTestServices';
import {createAccount, createCheckIn, createProfile} from '../../../test/factories';
import {READ_ONLY_ROUTES} from '../../../test/fakeApi';
import {renderApp, resumeApp} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';
import type {RecordChange} from '../../models/records';

async function openMindset(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await openTab('Mindset');
  return {
    ...app,
    /** Spends `seconds` in the background, where no timer fires. */
    async resumeAfter(seconds: number) {
      app.services.clock.offsetMs += seconds * 1000;
      await resumeApp();
    },
  };
}

describe('box breathing', () => {
  it('continues at the phase that the clock gives after time in the background', async () => {
    const {resumeAfter} = await openMindset();
    await pressButton('Start breathing');

    await resumeAfter(25);

    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
    expect(screen.getByText('1:35 left')).toBeOnTheScreen();
  });

  it('plays one haptic at each phase', async () => {
    const {resumeAfter, services} = await openMindset();
    await pressButton('Start breathing');
    jest.mocked(services.haptics.playTap).mockClear();

    for (let halfPhaseCount = 0; halfPhaseCount < 8; halfPhaseCount++) {
      await resumeAfter(2);
    }

    expect(services.haptics.playTap).toHaveBeenCalledTimes(4);
  });

  it('does not count paused time', async () => {
    const {resumeAfter} = await openMindset();
    await pressButton('Start breathing');
    await resumeAfter(10);
    await pressButton('Pause');
    await resumeAfter(600);
    await pressButton('Resume');
    await resumeAfter(5);

    expect(screen.getByText('1:45 left')).toBeOnTheScreen();
  });

  it('keeps the screen awake until the run ends', async () => {
    const allowSleep = jest.fn();
    const services = createTestServices();
    jest.mocked(services.display.keepAwake).mockReturnValue(allowSleep);
    const {resumeAfter} = await openMindset({services});
    await pressButton('Start breathing');
    await resumeAfter(119);
    expect(allowSleep).not.toHaveBeenCalled();

    await resumeAfter(1);

    expect(allowSleep).toHaveBeenCalledTimes(1);
  });

  it('saves one session of the chosen length when the run ends', async () => {
    const {resumeAfter, readStoredRecords} = await openMindset();
    await pressButton('Decrease length');
    await pressButton('Start breathing');
    await resumeAfter(60);
    await pressButton('Done');

    expect(await screen.findByText('1 min this week')).toBeOnTheScreen();
    expect((await readStoredRecords()).list('breathingSessions')).toMatchObject([{minutes: 1}]);
  });

  it('saves nothing when the run is closed early', async () => {
    const {resumeAfter, readStoredRecords} = await openMindset();
    await pressButton('Start breathing');
    await resumeAfter(30);
    await pressButton('Close');

    expect((await readStoredRecords()).list('breathingSessions')).toEqual([]);
  });

  it('does not start without an entitlement', async () => {
    const {services} = await openMindset({routes: READ_ONLY_ROUTES});
    await screen.findByText('Breathing and guided sessions need a membership.');

    await pressButton('Start breathing');

    expect(services.display.keepAwake).not.toHaveBeenCalled();
  });
});

describe('guided sessions', () => {
  it('moves to the next step when its time is up', async () => {
    const {resumeAfter} = await openMindset();
    await pressButton(/^After a mistake/);

    await resumeAfter(10);

    expect(screen.getByText(/^Say what happened/)).toBeOnTheScreen();
  });

  it('finishes when the last step is skipped', async () => {
    const {resumeAfter} = await openMindset();
    await pressButton(/^After a mistake/);
    await resumeAfter(51);

    await pressButton('Skip step');

    expect(screen.getByRole('heading', {name: 'Session complete'})).toBeOnTheScreen();
  });

  it('shows a Rookie the simple sessions first', async () => {
    await openMindset({account: createAccount({profile: createProfile({level: 'rookie'})})});

    expect(screen.getByRole('button', {name: /^Butterflies/})).toBeOnTheScreen();
  });
});

describe('support', () => {
  const lowDays = ['2027-01-11', '2027-01-13', '2027-01-14'].map((date): RecordChange => ({
    type: 'checkIns',
    id: date,
    data: createCheckIn({date, emotional: 2}),
  }));

  it('offers a call to 988 on Today without an entitlement', async () => {
    await renderApp({records: lowDays, routes: READ_ONLY_ROUTES});
    jest.mocked(Linking.openURL).mockResolvedValue(true);

    await pressButton('Call 988');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:988');
  });

  it('hides the card when it is dismissed', async () => {
    await renderApp({records: lowDays});

    await pressButton('Hide this card');

    await waitFor(() => expect(screen.queryByText('Heavy few days?')).toBeNull());
  });

  it('gives the number when the phone cannot send a text', async () => {
    await openMindset();
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler for sms:'));
    await pressButton(/Need to talk/);

    await pressButton('Text 988');

    expect(await screen.findByText(/Call or text 988 from any phone/)).toBeOnTheScreen();
  });
});
