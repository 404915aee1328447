import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {Pressable} from 'react-native';
import {createCheckInRecords} from '../../../test/checkInRecords';
import {createTestServices} from '../../../test/createTestServices';
import {TODAY} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import {listDates} from '../../domain/calendar';
import type {DateTimePickerProps} from '../../models/picker';
import type {RecordChange} from '../../models/records';

const MONDAY_NOON = '2027-01-18T17:00:00.000Z';

function createAwayChange(startDate: string, endDate: string): RecordChange {
  return {type: 'awayPeriods', id: 'trip', data: {startDate, endDate}};
}

describe('day status', () => {
  it('counts training as met', async () => {
    await renderApp();

    await userEvent.press(screen.getByRole('checkbox', {name: 'Rest day'}));

    expect(await screen.findByRole('button', {name: /^Today’s score: 12.5 /})).toBeOnTheScreen();
  });

  it('is cleared by a second tap', async () => {
    await renderApp({
      records: [{type: 'dayStatuses', id: TODAY, data: {date: TODAY, status: 'game'}}],
    });

    await userEvent.press(screen.getByRole('checkbox', {name: 'Game day'}));

    expect(await screen.findByRole('button', {name: /^Today’s score: 0 /})).toBeOnTheScreen();
  });
});

describe('time away', () => {
  async function pickLastDay(date: string, records: RecordChange[] = []) {
    function DateTimePicker({isVisible, onConfirm}: DateTimePickerProps) {
      return isVisible ? (
        <Pressable role="button" aria-label="Pick" onPress={() => onConfirm(date)} />
      ) : null;
    }
    const app = await renderApp({records, services: {...createTestServices(), DateTimePicker}});
    await pressButton(/^Time away/);
    await pressButton('Plan time away');
    await pressButton(/^Last day/);
    await pressButton('Pick');
    return app;
  }

  it('saves a period of 30 days', async () => {
    const app = await pickLastDay('2027-02-13');

    await pressButton('Save time away');

    expect(await screen.findByText('Away now · 30 days')).toBeOnTheScreen();
    expect((await app.readStoredRecords()).list('awayPeriods')).toMatchObject([
      {startDate: TODAY, endDate: '2027-02-13'},
    ]);
  });

  it('refuses a period of 31 days', async () => {
    await pickLastDay('2027-02-14');

    expect(screen.getByText('That’s 31 days. Time away can last up to 30.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save time away'})).toBeDisabled();
  });

  it('refuses a period that overlaps another', async () => {
    await pickLastDay('2027-01-20', [createAwayChange('2027-01-20', '2027-01-22')]);

    expect(
      screen.getByText('You’re already away Jan 20 – Jan 22. Pick other days.'),
    ).toBeOnTheScreen();
  });

  it('keeps the past days of a period that ends early', async () => {
    const app = await renderApp({records: [createAwayChange('2027-01-12', '2027-01-20')]});
    await pressButton('Manage time away');

    await pressButton(/^End early/);
    await pressButton('End it today');

    await screen.findByText('Earlier');
    expect((await app.readStoredRecords()).get('awayPeriods', 'trip')).toEqual({
      startDate: '2027-01-12',
      endDate: '2027-01-14',
    });
  });

  it('deletes a planned period that is cancelled', async () => {
    const app = await renderApp({records: [createAwayChange('2027-01-20', '2027-01-22')]});
    await pressButton(/^Time away/);

    await pressButton(/^Cancel, Jan 20/);
    await pressButton('Yes, cancel it');

    await screen.findByText('Taking a break?');
    expect((await app.readStoredRecords()).list('awayPeriods')).toEqual([]);
  });
});

describe('weekly review', () => {
  const records = [
    ...createCheckInRecords(listDates('2027-01-04', '2027-01-10')),
    ...createCheckInRecords(listDates('2027-01-11', '2027-01-17'), {mental: 5}),
  ];

  it('opens from Today on Monday', async () => {
    await renderApp({records, services: createTestServices(MONDAY_NOON)});

    await pressButton('See your review');

    expect(screen.getByText('Up 5 from the week before')).toBeOnTheScreen();
    expect(screen.getByText('5.0 of 5')).toBeOnTheScreen();
  });

  it('is not offered for a week without points', async () => {
    await renderApp({services: createTestServices(MONDAY_NOON)});

    expect(screen.queryByText('Week in review')).toBeNull();
  });

  it('stays reachable from Progress once dismissed', async () => {
    await renderApp({records, services: createTestServices(MONDAY_NOON)});
    await pressButton('Dismiss the weekly review');
    await waitFor(() => expect(screen.queryByText('Week in review')).toBeNull());

    await pressButton(/Open Progress$/);
    await pressButton(/^Weekly review/);

    expect(screen.getByRole('heading', {name: 'Jan 11 – Jan 17'})).toBeOnTheScreen();
  });
});
