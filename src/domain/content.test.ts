import {createDailyContent, TODAY} from '../../test/factories';
import {findContentDay, mergeContentDays} from './content';

const CACHED_DAYS = ['2027-01-12', '2027-01-13'].map(createDailyContent);

it('finds no content among later days', () => {
  expect(findContentDay(CACHED_DAYS, '2027-01-11')).toBeUndefined();
});

it('drops past days once today is fetched', () => {
  const fetchedDays = [createDailyContent(TODAY)];

  expect(mergeContentDays(CACHED_DAYS, fetchedDays, TODAY)).toEqual(fetchedDays);
});

it('keeps the most recent cached day when the server lacks today', () => {
  expect(mergeContentDays(CACHED_DAYS, [], TODAY)).toEqual([createDailyContent('2027-01-13')]);
});
