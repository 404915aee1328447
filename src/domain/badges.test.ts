import {createRecordReader} from '../../test/createRecordReader';
import {CHECK_IN_SUBJECT, getNextBadge, listNewBadgeKinds, parseBadgeKind} from './badges';

const ITEM_ID = '0193a1c2-7b1e-7c3a-9f00-5d2e8a6b4c10';

function createReader(...kinds: string[]) {
  const entries = kinds.map(kind => [kind, {kind, earnedAt: '2027-01-04T12:00:00Z'}]);
  return createRecordReader({badges: Object.fromEntries(entries)});
}

describe('parseBadgeKind', () => {
  it.each([
    ['checkIn:3', {subject: CHECK_IN_SUBJECT, threshold: 3}],
    [`${ITEM_ID}:100`, {subject: ITEM_ID, threshold: 100}],
  ])('splits %s', (kind, expected) => {
    expect(parseBadgeKind(kind)).toEqual(expected);
  });

  it.each(['checkIn:4', 'checkIn', ':3', 'checkIn:3:7'])('returns null for %s', kind => {
    expect(parseBadgeKind(kind)).toBeNull();
  });
});

describe('listNewBadgeKinds', () => {
  it.each([
    [2, []],
    [3, ['checkIn:3']],
    [100, ['checkIn:3', 'checkIn:7', 'checkIn:30', 'checkIn:100']],
  ])('lists what a best streak of %d earns', (bestStreak, expected) => {
    expect(listNewBadgeKinds(createReader(), CHECK_IN_SUBJECT, bestStreak)).toEqual(expected);
  });

  it('does not award a badge twice', () => {
    expect(listNewBadgeKinds(createReader('checkIn:3'), CHECK_IN_SUBJECT, 7)).toEqual([
      'checkIn:7',
    ]);
  });

  it("awards a habit's badge independently of the check-in's", () => {
    expect(listNewBadgeKinds(createReader('checkIn:3'), ITEM_ID, 3)).toEqual([`${ITEM_ID}:3`]);
  });
});

describe('getNextBadge', () => {
  it('counts the days to the next threshold', () => {
    const nextBadge = getNextBadge(createReader(), CHECK_IN_SUBJECT, 3);
    expect(nextBadge).toEqual({threshold: 7, remainingDayCount: 4});
  });

  it('skips badges that an earlier streak earned', () => {
    const nextBadge = getNextBadge(createReader('checkIn:3', 'checkIn:7'), CHECK_IN_SUBJECT, 1);
    expect(nextBadge).toEqual({threshold: 30, remainingDayCount: 29});
  });

  it('returns null from the last threshold on', () => {
    expect(getNextBadge(createReader(), CHECK_IN_SUBJECT, 100)).toBeNull();
  });
});
