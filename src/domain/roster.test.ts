import {createRosterAthlete} from '../../test/adultFactories';
import {filterRoster, getAttentionGroup, getScoresByDate, tallyCheckIns} from './roster';

describe('filterRoster', () => {
  it.each([
    ['José Núñez', 'jose nunez'],
    ['Zoe Albrecht', 'ZOË'],
    ['Ana Sofía Hernández-Villanueva', 'villanueva ana'],
    ["Daisy O'Connor", 'o’connor'],
    ["Daisy O'Connor", 'oconnor'],
    ['Łukasz Sørensen', 'lukasz soren'],
    ['Дарья', 'дар'],
    ['Mei Chen', '  '],
  ])('finds %s by "%s"', (displayName, searchText) => {
    expect(filterRoster([createRosterAthlete({displayName})], {searchText})).toHaveLength(1);
  });

  it('drops a name that lacks one of the words', () => {
    const athlete = createRosterAthlete({displayName: 'Mei Chen'});
    expect(filterRoster([athlete], {searchText: 'mei kim'})).toEqual([]);
  });

  it('keeps only the members of teamId', () => {
    const member = createRosterAthlete({teamIds: ['junior', 'varsity']});
    expect(filterRoster([member, createRosterAthlete()], {teamId: 'varsity'})).toEqual([member]);
  });
});

it('expects a check-in from an away athlete only once it is made', () => {
  const athletes = [
    createRosterAthlete({}, {checkedInToday: false}),
    createRosterAthlete({}, {checkedInToday: false, awayUntil: '2027-01-20'}),
    createRosterAthlete({}, {checkedInToday: true, awayUntil: '2027-01-20'}),
  ];
  expect(tallyCheckIns(athletes)).toEqual({checkedInCount: 1, expectedCount: 2, awayCount: 1});
});

it('counts an away athlete as on track', () => {
  const athlete = createRosterAthlete({}, {checkedInToday: false, awayUntil: '2027-01-20'});
  expect(getAttentionGroup(athlete)).toBe('onTrack');
});

it('dates the last recent score with the athlete’s today', () => {
  const athlete = createRosterAthlete({}, {today: '2027-01-01', recentScores: [null, 87.5]});
  expect([...getScoresByDate(athlete)]).toEqual([
    ['2026-12-31', null],
    ['2027-01-01', 87.5],
  ]);
});
