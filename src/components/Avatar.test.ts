import {getInitials} from './Avatar';

it.each([
  ['Jordan Lee Rivera', 'JR'],
  ['mom', 'M'],
  ['  élodie   Ørsted ', 'ÉØ'],
  ['李明', '李'],
  ['Sam 🏀', 'S'],
  ['🏀', ''],
])('abbreviates %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
