import {createRecordReader} from '../../test/createRecordReader';
import {createRoutineItem, createTrainingItem, TODAY} from '../../test/factories';
import {addDaysToDate} from './calendar';
import {createPatchChanges, createReorderChanges, findExceededLimit} from './items';
import {MAX_ITEM_COUNTS, MAX_SCHEDULE_COUNT} from './limits';
import {createRoutineChange, listSlotsByTime} from './routines';
import {SPORTS} from './sports';
import {createTrainingChanges, getQuickAddAmount} from './training';
import {listTrainingSuggestions} from './trainingSuggestions';

const DRAFT = {title: 'Stretch', slot: 'morning' as const, weekdays: [1]};

function createReaderWithItems(count: number) {
  const entries = Array.from({length: count}, (_, order) => [
    `id${order}`,
    createRoutineItem({order}),
  ]);
  return createRecordReader({routineItems: Object.fromEntries(entries)});
}

it('writes only the items whose order changes', () => {
  const changes = createReorderChanges(createReaderWithItems(3), 'routineItems', [
    'id0',
    'id2',
    'id1',
  ]);

  expect(changes.map(({id, data}) => [id, data.order])).toEqual([
    ['id2', 1],
    ['id1', 2],
  ]);
});

it('puts an item that moves to the other slot last', () => {
  const change = createRoutineChange(
    createReaderWithItems(3),
    'id0',
    {...DRAFT, slot: 'night'},
    TODAY,
  );

  expect(change.data).toMatchObject({slot: 'night', order: 3});
});

it('refuses a new item at the limit', () => {
  const reader = createReaderWithItems(MAX_ITEM_COUNTS.routineItems);
  const change = createRoutineChange(reader, 'new', DRAFT, TODAY);

  expect(findExceededLimit(reader, 'routineItems', [change])).toBe('itemCount');
});

it('accepts an edit when two phones have together exceeded the limit', () => {
  const reader = createReaderWithItems(MAX_ITEM_COUNTS.routineItems + 2);
  const changes = createPatchChanges(reader, 'routineItems', 'id0', {order: 5});

  expect(findExceededLimit(reader, 'routineItems', changes)).toBeNull();
});

it('refuses more schedules than the server stores', () => {
  const schedules = Array.from({length: MAX_SCHEDULE_COUNT}, (_, index) => ({
    effectiveFrom: addDaysToDate('2020-01-01', index),
    weekdays: [2],
  }));
  const reader = createRecordReader({routineItems: {old: createRoutineItem({schedules})}});
  const change = createRoutineChange(reader, 'old', DRAFT, TODAY);

  expect(findExceededLimit(reader, 'routineItems', [change])).toBe('scheduleCount');
});

it('continues a training item with a new unit as a new item', () => {
  const item = createTrainingItem({order: 4});
  const reader = createRecordReader({trainingItems: {old: item}});
  const draft = {name: 'Push-ups', unit: 'minutes' as const, dailyTarget: 5, weekdays: [5]};

  const changes = createTrainingChanges(reader, {id: 'old', replacementId: 'new'}, draft, TODAY);

  expect(changes).toMatchObject([
    {id: 'old', data: {...item, archivedOn: TODAY}},
    {id: 'new', data: {unit: 'minutes', order: 4, schedules: [{effectiveFrom: TODAY}]}},
  ]);
});

it.each([
  ['00:10', 'morning'],
  ['16:59', 'morning'],
  ['17:00', 'night'],
])('at %s lists the %s routine first', (localTime, expected) => {
  expect(listSlotsByTime(localTime)[0]).toBe(expected);
});

it.each([
  [0.5, 1],
  [15, 5],
  [50, 10],
  [100, 25],
])('quick-adds to a target of %d in steps of %d', (dailyTarget, expected) => {
  expect(getQuickAddAmount(dailyTarget)).toBe(expected);
});

it.each(['rookie', 'varsity', 'elite', 'pro'] as const)(
  'suggests whole targets to %s athletes',
  level => {
    const drafts = [...SPORTS, 'general' as const].flatMap(group =>
      listTrainingSuggestions(group, level),
    );

    expect(drafts.filter(draft => !Number.isInteger(draft.dailyTarget))).toEqual([]);
  },
);
