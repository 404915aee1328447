import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {rateAllAreas, saveCheckIn} from '../../../test/checkInActions';
import {createCheckInRecords} from '../../../test/checkInRecords';
import {createTestServices, type TestServices} from '../../../test/createTestServices';
import {createAccount, createCheckIn, createProfile, NOW, TODAY} from '../../../test/factories';
import {renderApp, resumeApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';

const YESTERDAY = '2027-01-14';
const THURSDAY_23_50 = '2027-01-15T04:50:00Z';
const FRIDAY_09_59 = '2027-01-15T14:59:00Z';

function resumeAfterMinutes(services: TestServices, minutes: number) {
  services.clock.offsetMs += minutes * 60_000;
  return resumeApp();
}

describe('the form', () => {
  it('saves in six taps while every request hangs', async () => {
    const routes = new Proxy({}, {get: () => () => new Promise(() => {})});
    const {readStoredRecords} = await renderApp({routes});

    await saveCheckIn(3);

    expect(screen.getByRole('img', {name: '1-day streak'})).toBeOnTheScreen();
    expect((await readStoredRecords()).get('checkIns', TODAY)).toEqual(createCheckIn());
  });

  it('saves a Rookie’s check-in in six taps', async () => {
    const account = createAccount({profile: createProfile({level: 'rookie'})});
    const {readStoredRecords} = await renderApp({account});

    for (const name of [
      'Body: Great',
      'Mind: Good',
      'Faith: Okay',
      'Feelings: Low',
      'Dreams: Rough',
    ]) {
      await userEvent.press(screen.getByRole('radio', {name}));
    }
    await pressButton('Save check-in');

    expect((await readStoredRecords()).get('checkIns', TODAY)).toEqual(
      createCheckIn({physical: 5, mental: 4, spiritual: 3, emotional: 2, future: 1}),
    );
  });

  it('plays a haptic for a rating', async () => {
    const {services} = await renderApp();

    await userEvent.press(screen.getByLabelText('Mental 4 of 5'));

    expect(services.haptics.playTap).toHaveBeenCalledTimes(1);
  });

  it('cannot be saved before all five areas are rated', async () => {
    await renderApp();

    await userEvent.press(screen.getByLabelText('Mental 4 of 5'));

    expect(screen.getByRole('button', {name: 'Save check-in'})).toBeDisabled();
  });

  it('saves a note trimmed', async () => {
    const {readStoredRecords} = await renderApp();
    await pressButton('Add a note to Mental');
    fireEvent.changeText(screen.getByLabelText('Mental note'), ' Tough exam ');

    await saveCheckIn(3);

    expect((await readStoredRecords()).get('checkIns', TODAY)?.notes).toEqual({
      mental: 'Tough exam',
    });
  });

  it('refuses a note over the limit', async () => {
    await renderApp();
    await rateAllAreas(3);
    await pressButton('Add a note to Mental');

    fireEvent.changeText(screen.getByLabelText('Mental note'), 'a'.repeat(501));

    expect(screen.getByText(/1 character too many/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save check-in'})).toBeDisabled();
  });

  it('keeps the draft across a restart', async () => {
    const {services} = await renderApp();
    await userEvent.press(screen.getByLabelText('Mental 4 of 5'));
    screen.unmount();

    await renderApp({account: null, services});

    expect(screen.getByLabelText('Mental 4 of 5')).toBeChecked();
  });

  it('shows an error and keeps the draft when storage fails', async () => {
    const {services} = await renderApp();
    await rateAllAreas(4);
    services.storage.isFull = true;

    await pressButton('Save check-in');

    expect(await screen.findByText(/Your phone couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Future 4 of 5')).toBeChecked();
  });
});

describe('editing', () => {
  it('changes a rating and keeps the completion time', async () => {
    const services = createTestServices('2027-01-15T23:00:00Z');
    const {readStoredRecords} = await renderApp({records: createCheckInRecords([TODAY]), services});
    await pressButton(/^Edit check-in/);

    await userEvent.press(screen.getByLabelText('Mental 5 of 5'));
    await pressButton('Save changes');

    expect((await readStoredRecords()).get('checkIns', TODAY)).toEqual(
      createCheckIn({mental: 5, completedAt: NOW}),
    );
  });

  it('asks before discarding a change', async () => {
    await renderApp({records: createCheckInRecords([TODAY])});
    await pressButton(/^Edit check-in/);
    await userEvent.press(screen.getByLabelText('Mental 5 of 5'));

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(await screen.findByLabelText(/^Edit check-in.*Mental 3/)).toBeOnTheScreen();
  });
});

describe('at midnight', () => {
  it('turns the day on resume, with nothing rated', async () => {
    const {services} = await renderApp({
      services: createTestServices(THURSDAY_23_50),
      records: createCheckInRecords([YESTERDAY]),
    });

    await resumeAfterMinutes(services, 20);

    expect(screen.getByText('Friday, January 15')).toBeOnTheScreen();
    expect(screen.getByText('0 of 5')).toBeOnTheScreen();
  });

  it('keeps the date of a form in progress', async () => {
    const services = createTestServices(THURSDAY_23_50);
    const {readStoredRecords} = await renderApp({services});
    await userEvent.press(screen.getByLabelText('Mental 4 of 5'));
    await resumeAfterMinutes(services, 20);

    await saveCheckIn(4);

    expect((await readStoredRecords()).list('checkIns')).toMatchObject([{date: YESTERDAY}]);
  });

  it('turns the day when yesterday’s check-in was reopened but not changed', async () => {
    const {services} = await renderApp({
      services: createTestServices(THURSDAY_23_50),
      records: createCheckInRecords([YESTERDAY]),
    });
    await pressButton(/^Edit check-in/);

    await resumeAfterMinutes(services, 20);

    expect(screen.getByText('0 of 5')).toBeOnTheScreen();
  });

  it('lets the athlete leave yesterday’s form for today’s', async () => {
    const {services} = await renderApp({services: createTestServices(THURSDAY_23_50)});
    await userEvent.press(screen.getByLabelText('Mental 4 of 5'));
    await resumeAfterMinutes(services, 20);

    await pressButton('Switch to today');

    expect(screen.getByText('0 of 5')).toBeOnTheScreen();
  });
});

describe('yesterday', () => {
  it('can be finished until 10:00', async () => {
    const {readStoredRecords} = await renderApp({services: createTestServices(FRIDAY_09_59)});

    await pressButton(/^Finish yesterday/);
    await saveCheckIn(4);

    expect((await readStoredRecords()).list('checkIns')).toMatchObject([{date: YESTERDAY}]);
  });

  it('closes at 10:00 while its screen is open', async () => {
    const {services} = await renderApp({services: createTestServices(FRIDAY_09_59)});
    await pressButton(/^Finish yesterday/);

    await resumeAfterMinutes(services, 1);

    expect(screen.getByText('Thursday has closed')).toBeOnTheScreen();
  });

  it('is not offered on the day of onboarding', async () => {
    const account = createAccount({profile: createProfile({startDate: TODAY})});

    await renderApp({account, services: createTestServices(FRIDAY_09_59)});

    expect(screen.queryByText('Finish yesterday')).toBeNull();
  });
});
