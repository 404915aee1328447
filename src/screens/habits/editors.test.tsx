import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {configureReanimatedLogger, ReanimatedLogLevel} from 'react-native-reanimated';
import {createAccount, createProfile, createRoutineItem, TODAY} from '../../../test/factories';
import {READ_ONLY_ROUTES} from '../../../test/fakeApi';
import {createRoutineRecords, createTrainingRecords} from '../../../test/habitRecords';
import {receiveChange} from '../../../test/receiveChange';
import {renderApp} from '../../../test/renderApp';
import {pressButtons} from '../../../test/userActions';
import {listDates} from '../../domain/calendar';
import {listActiveItems} from '../../domain/items';
import {MAX_ITEM_COUNTS} from '../../domain/limits';
import {calculateDailyScore} from '../../domain/score';
import type {RecordReader} from '../../models/records';

// The sortable list warns that its scroll view has no native tag, which no view has under Jest.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

const RECORDS = [
  ...createRoutineRecords({title: 'Make my bed', order: 0}, ['2027-01-13', '2027-01-14']),
  ...createRoutineRecords({title: 'Stretch', order: 1}, ['2027-01-12']),
  ...createTrainingRecords({name: 'Push-ups'}, {'2027-01-13': 25, '2027-01-14': 50}),
];

async function replaceText(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

const openHabit = () => pressButtons('Edit morning routine', /^Make my bed/);
const openTrainingItem = () => pressButtons('Edit training', /^Push-ups/);
const pressChoice = (role: string, name: string) => userEvent.press(screen.getByRole(role, {name}));
const listTitles = (records: RecordReader) =>
  listActiveItems(records, 'routineItems').map(item => item.title);

describe('the routines editor', () => {
  it('adds only the suggestion that is tapped, from the athlete’s level', async () => {
    const account = createAccount({profile: createProfile({level: 'rookie'})});
    const {readStoredRecords} = await renderApp({account});

    await pressButtons('Build my routines', 'Add Brush my teeth');

    expect(listTitles(await readStoredRecords())).toEqual(['Brush my teeth']);
  });

  it('adds a suggestion once on a double tap', async () => {
    const {readStoredRecords} = await renderApp();
    await pressButtons('Build my routines');
    const suggestion = screen.getByRole('button', {name: 'Add Make my bed'});

    fireEvent.press(suggestion);
    fireEvent.press(suggestion);

    await screen.findByRole('button', {name: /^Make my bed/});
    expect(listTitles(await readStoredRecords())).toEqual(['Make my bed']);
  });

  it('renames a habit', async () => {
    const {readStoredRecords} = await renderApp({records: RECORDS});
    await openHabit();

    await replaceText('Habit', ' Tidy my room ');
    await pressButtons('Save');

    expect(listTitles(await readStoredRecords())).toEqual(['Tidy my room', 'Stretch']);
  });

  it('follows a habit that moves to the night routine', async () => {
    await renderApp({records: RECORDS});
    await openHabit();

    await pressChoice('radio', 'Night');
    await pressButtons('Save');

    expect(await screen.findByRole('button', {name: /^Make my bed/})).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: 'Night'})).toBeChecked();
  });

  it('reorders without dragging', async () => {
    const {readStoredRecords} = await renderApp({records: RECORDS});

    await pressButtons('Edit morning routine', 'Reorder', 'Move Stretch up');

    expect(listTitles(await readStoredRecords())).toEqual(['Stretch', 'Make my bed']);
  });

  it('restores a deleted habit on Undo', async () => {
    const {readStoredRecords} = await renderApp({records: RECORDS});
    await openHabit();
    await pressButtons('Delete');
    expect(listTitles(await readStoredRecords())).toEqual(['Stretch']);

    await pressButtons('Undo');

    expect(listTitles(await readStoredRecords())).toEqual(['Make my bed', 'Stretch']);
  });

  it('shows how far a habit is from its next badge', async () => {
    await renderApp({records: RECORDS});

    await openHabit();

    expect(screen.getByText('1 more day to the 3-day badge')).toBeOnTheScreen();
  });

  it('needs at least one day', async () => {
    await renderApp({
      records: createRoutineRecords({schedules: [{effectiveFrom: TODAY, weekdays: [5]}]}),
    });
    await openHabit();

    await pressChoice('checkbox', 'Friday');
    await pressButtons('Save');

    expect(await screen.findByText('Pick at least one day.')).toBeOnTheScreen();
  });

  it('keeps the form when storage fails', async () => {
    const {services} = await renderApp();
    await pressButtons('Build my routines', 'Add a habit');
    await replaceText('Habit', 'Read');
    services.storage.isFull = true;

    await pressButtons('Save');

    expect(await screen.findByText(/^Your phone couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Habit')).toHaveDisplayValue('Read');
  });
});

describe('the training editor', () => {
  it('suggests work for the sport as the athlete typed it', async () => {
    await renderApp({account: createAccount({profile: createProfile({sport: 'JV bball'})})});

    await pressButtons('Set my standard');

    expect(screen.getByRole('button', {name: 'Add Free throws made'})).toBeOnTheScreen();
  });

  it('keeps the form when the target is out of range', async () => {
    await renderApp();
    await pressButtons('Set my standard', 'Add extra work');
    await replaceText('Name', 'Sprints');

    await replaceText('Daily target', '0');
    await pressButtons('Save');

    expect(await screen.findByText('Enter a number from 0.01 to 100000.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sprints');
  });

  it('states the limit once it is reached', async () => {
    const records = Array.from({length: MAX_ITEM_COUNTS.trainingItems}, () =>
      createTrainingRecords(),
    );
    await renderApp({records: records.flat()});

    await pressButtons('Edit training');

    expect(screen.getByText(/^You’re at the limit of 20/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add extra work'})).toBeDisabled();
  });
});

describe('a habit that another phone deleted while its form is open', () => {
  const id = RECORDS[0]!.id;

  async function openDeletedHabit() {
    const app = await renderApp({records: RECORDS});
    await openHabit();
    const data = createRoutineItem({archivedOn: '2027-01-13'});
    await receiveChange(app, {type: 'routineItems', id, data});
    return app;
  }

  it('is saved as a new habit', async () => {
    const {readStoredRecords} = await openDeletedHabit();

    await replaceText('Habit', 'Tidy my room');
    await pressButtons('Save');

    expect(listTitles(await readStoredRecords())).toEqual(['Stretch', 'Tidy my room']);
  });

  it('keeps its archive date when it is deleted again', async () => {
    const {readStoredRecords} = await openDeletedHabit();

    await pressButtons('Delete');

    expect((await readStoredRecords()).get('routineItems', id)?.archivedOn).toBe('2027-01-13');
  });
});

describe('without an entitlement', () => {
  it('adds no suggestion', async () => {
    const {readStoredRecords} = await renderApp({routes: READ_ONLY_ROUTES});
    await pressButtons('Build my routines');
    await screen.findByRole('button', {name: 'See plans'});

    await pressButtons('Add Make my bed');

    expect(listTitles(await readStoredRecords())).toEqual([]);
  });

  it('still deletes a habit', async () => {
    const {readStoredRecords} = await renderApp({records: RECORDS, routes: READ_ONLY_ROUTES});
    await openHabit();
    await screen.findByRole('button', {name: 'See plans'});

    await pressButtons('Delete');

    expect(listTitles(await readStoredRecords())).toEqual(['Stretch']);
  });
});

describe('past scores', () => {
  const EDITS = {
    'adding a habit': () => pressButtons('Edit morning routine', 'Add Drink a glass of water'),
    'deleting a habit': async () => {
      await openHabit();
      await pressButtons('Delete');
    },
    'changing a habit’s days': async () => {
      await openHabit();
      await pressChoice('checkbox', 'Thursday');
      await pressButtons('Save');
    },
    'adding a training item': () => pressButtons('Edit training', 'Add Juggling touches'),
    'deleting a training item': async () => {
      await openTrainingItem();
      await pressButtons('Delete');
    },
    'raising a target': async () => {
      await openTrainingItem();
      await replaceText('Daily target', '100');
      await pressButtons('Save');
    },
    'changing a training item’s days': async () => {
      await openTrainingItem();
      await pressChoice('checkbox', 'Wednesday');
      await pressButtons('Save');
    },
    'changing a unit': async () => {
      await openTrainingItem();
      await pressChoice('radio', 'Minutes');
      await pressButtons('Save');
    },
  };
  const listItems = (records: RecordReader) => [
    records.list('routineItems'),
    records.list('trainingItems'),
  ];
  const listPastScores = (records: RecordReader) =>
    listDates('2027-01-11', '2027-01-14').map(date => calculateDailyScore(records, date).score);

  it.each(Object.entries(EDITS))('stay the same after %s', async (_name, applyEdit) => {
    const {readStoredRecords} = await renderApp({records: RECORDS});
    const initialItems = listItems(await readStoredRecords());

    await applyEdit();

    await waitFor(async () =>
      expect(listItems(await readStoredRecords())).not.toEqual(initialItems),
    );
    expect(listPastScores(await readStoredRecords())).toEqual([0, 12.5, 18.75, 25]);
  });
});
