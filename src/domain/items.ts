import type {LocalDate} from '../models/calendar';
import type {
  Identified,
  RecordChange,
  RecordDataByType,
  RecordReader,
  RoutineItem,
  RoutineSchedule,
} from '../models/records';
import {MAX_ITEM_COUNTS, MAX_SCHEDULE_COUNT} from './limits';
import {doesItemExist, type ScheduledItem} from './schedule';

export type ItemType = 'routineItems' | 'trainingItems';
export type ItemOfType<Type extends ItemType> = Identified<RecordDataByType[Type]>;
export type ItemChange = {
  [Type in ItemType]: {type: Type; id: string; data: RecordDataByType[Type]};
}[ItemType] &
  RecordChange;

function compareOrder(first: {order: number}, second: {order: number}): number {
  return first.order - second.order;
}

/** Lists the items that are not archived, in the athlete's order. */
export function listActiveItems<Type extends ItemType>(
  reader: RecordReader,
  type: Type,
): ItemOfType<Type>[] {
  return reader
    .list(type)
    .filter(item => item.archivedOn === null)
    .sort(compareOrder);
}

/** Lists the items that exist on `date`, due or not, in the athlete's order. */
export function listItemsOnDate<Type extends ItemType>(
  reader: RecordReader,
  type: Type,
  date: LocalDate,
): ItemOfType<Type>[] {
  return reader
    .list(type)
    .filter(item => doesItemExist(item, date))
    .sort(compareOrder);
}

export function getItemName(item: RecordDataByType[ItemType]): string {
  return 'title' in item ? item.title : item.name;
}

export function getLatestSchedule<Schedule extends RoutineSchedule>({
  schedules,
}: ScheduledItem<Schedule>): Schedule {
  const schedule = schedules[schedules.length - 1];
  if (!schedule) {
    throw new RangeError('Expected at least one entry in schedules, got none.');
  }
  return schedule;
}

/** Returns the `order` that puts an item after every other. */
export function getNextOrder(reader: RecordReader, type: ItemType): number {
  return Math.max(-1, ...listActiveItems(reader, type).map(item => item.order)) + 1;
}

/**
 * Returns the id to save an edit of `id` under. An item that another phone archived meanwhile
 * continues as `replacementId`, because restoring it would change the scores of the days between.
 */
export function resolveEditedId(
  reader: RecordReader,
  type: ItemType,
  id: string,
  replacementId: string,
): string {
  return reader.get(type, id)?.archivedOn ? replacementId : id;
}

/** Sets the fields that both item types have. An unknown `id` gives no change. */
export function createPatchChanges(
  reader: RecordReader,
  type: ItemType,
  id: string,
  patch: Partial<Pick<RoutineItem, 'order' | 'archivedOn'>>,
): ItemChange[] {
  const item = reader.get(type, id);
  // TypeScript does not relate the `type` parameter to the type of `item`.
  return item ? [{type, id, data: {...item, ...patch}} as ItemChange] : [];
}

/** Puts the items in the order of `ids`, and writes only those whose `order` differs. */
export function createReorderChanges(
  reader: RecordReader,
  type: ItemType,
  ids: readonly string[],
): ItemChange[] {
  return ids.flatMap((id, order) =>
    reader.get(type, id)?.order === order ? [] : createPatchChanges(reader, type, id, {order}),
  );
}

/**
 * Names the limit that `changes` would exceed. Two offline phones can exceed the item limit
 * together, so only changes that raise the item count are refused for it.
 */
export function findExceededLimit(
  reader: RecordReader,
  type: ItemType,
  changes: readonly ItemChange[],
): 'itemCount' | 'scheduleCount' | null {
  if (changes.some(({data}) => data.schedules.length > MAX_SCHEDULE_COUNT)) {
    return 'scheduleCount';
  }
  const activeIds = listActiveItems(reader, type).map(item => item.id);
  const nextCount =
    activeIds.filter(id => changes.every(change => change.id !== id)).length +
    changes.filter(({data}) => data.archivedOn === null).length;
  return nextCount > Math.max(MAX_ITEM_COUNTS[type], activeIds.length) ? 'itemCount' : null;
}
