import {createScoringReader} from '../../test/scoringRecords';
import {listAreaTrends} from './areaTrend';

const TODAY = '2027-01-28';

it('has no trends without a check-in in the last 14 days', () => {
  const reader = createScoringReader({checkIns: {'2027-01-14': [3, 3, 3, 3, 3]}});

  expect(listAreaTrends(reader, TODAY)).toEqual([]);
});

it('averages only the days with a check-in', () => {
  const reader = createScoringReader({
    checkIns: {'2027-01-15': [2, 3, 3, 3, 3], '2027-01-28': [5, 3, 3, 3, 3]},
  });

  expect(listAreaTrends(reader, TODAY)[0]).toEqual({
    area: 'physical',
    ratings: [2, ...Array(12).fill(null), 5],
    average: 3.5,
    change: null,
  });
});

it('compares each area with the 14 days before', () => {
  const reader = createScoringReader({
    checkIns: {'2027-01-01': [3, 3, 3, 3, 3], '2027-01-20': [5, 4, 3, 2, 1]},
  });

  expect(listAreaTrends(reader, TODAY).map(trend => trend.change)).toEqual([2, 1, 0, -1, -2]);
});
