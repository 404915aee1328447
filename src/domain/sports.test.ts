import {t} from 'i18next';
import {matchSport, SPORTS} from './sports';

it.each(SPORTS)('matches the name that onboarding shows for %s', sport => {
  expect(matchSport(t(`training.sports.${sport}`))).toBe(sport);
});

it.each([
  ['  SOCCER ', 'soccer'],
  ['Fútbol', 'soccer'],
  ['JV B-ball', 'basketball'],
  ['flag football', 'football'],
  ['Football (running back)', 'football'],
  ['Track & Field', 'track'],
  ['cross-country', 'crossCountry'],
  ['XC', 'crossCountry'],
  ['swim team', 'swimming'],
  ['Girls’ lax', 'lacrosse'],
  ['golf and soccer', 'golf'],
])('reads "%s" as %s', (text, expected) => {
  expect(matchSport(text)).toBe(expected);
});

it.each(['Fencing', 'Netball', '柔道', ''])('finds no sport in "%s"', text => {
  expect(matchSport(text)).toBeNull();
});
