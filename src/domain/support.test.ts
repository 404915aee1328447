import {createRecordReader} from '../../test/createRecordReader';
import {createCheckIn, TODAY} from '../../test/factories';
import {addDaysToDate} from './calendar';
import {shouldOfferSupport} from './support';

/** `ratings` runs back from today. Null is a day without a check-in. */
function createRatings(ratings: (number | null)[]) {
  const checkIns = ratings.flatMap((emotional, index) =>
    emotional ? [createCheckIn({date: addDaysToDate(TODAY, -index), emotional})] : [],
  );
  return createRecordReader({
    checkIns: Object.fromEntries(checkIns.map(checkIn => [checkIn.date, checkIn])),
  });
}

it.each([
  ['three low days among five', [2, 4, 1, 5, 2], true],
  ['two low days', [2, 3, 3, 3, 1], false],
  ['a third low day that is six days old', [2, 2, 3, 3, 3, 2], false],
  ['days without a check-in', [2, null, null, null, 2], false],
])('decides on %s', (_description, ratings, expected) => {
  expect(shouldOfferSupport(createRatings(ratings), TODAY)).toBe(expected);
});

it('stays dismissed for the days that caused the offer', () => {
  expect(shouldOfferSupport(createRatings([2, 2, 2, 2, 2]), TODAY, '2027-01-13')).toBe(false);
});

it('returns after three low days since the dismissal', () => {
  expect(shouldOfferSupport(createRatings([2, 2, 2, 2, 2]), TODAY, '2027-01-12')).toBe(true);
});
