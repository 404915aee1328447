import {searchTimeZones} from './timeZones';

function searchNames(query: string, firstNames: string[] = []) {
  return searchTimeZones(query, firstNames).map(zone => zone.name);
}

it.each([
  [' new  YORK', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['united states pacific', 'America/Los_Angeles'],
  ['japan', 'Asia/Tokyo'],
])('finds %j', (query, expectedName) => {
  expect(searchNames(query)).toContain(expectedName);
});

it('finds nothing for a query that matches no zone', () => {
  expect(searchNames('atlantis')).toEqual([]);
});

it('lists firstNames first and once, including an unlisted alias', () => {
  const names = searchNames('', ['Asia/Calcutta', 'Asia/Tokyo', 'Asia/Tokyo']);
  expect(names.slice(0, 3)).toEqual(['Asia/Calcutta', 'Asia/Tokyo', 'Africa/Abidjan']);
  expect(names.lastIndexOf('Asia/Tokyo')).toBe(1);
});
