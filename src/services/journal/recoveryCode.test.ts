import {Buffer} from 'buffer';
import fc from 'fast-check';
import {formatRecoveryCode, parseRecoveryCode} from './recoveryCode';

const SECRET = '00443214c74254b635cf84653a56d7c4';
const CODE = formatRecoveryCode(SECRET);
const SYMBOLS = CODE.replace(/-/g, '');

it('spells a secret in Crockford base32 followed by its check symbol', () => {
  expect(formatRecoveryCode('00'.repeat(15) + '0a')).toBe('000-000-000-000-000-000-000-000-183');
});

it('reads back every secret', () => {
  fc.assert(
    fc.property(fc.uint8Array({minLength: 16, maxLength: 16}), bytes => {
      const secret = Buffer.from(bytes).toString('hex');
      expect(parseRecoveryCode(formatRecoveryCode(secret))).toEqual({secret});
    }),
  );
});

it.each([
  ['lower case', CODE.toLowerCase()],
  ['spaces and line breaks', ` ${CODE.replace(/-/g, ' \n')} `],
  ['no separators', SYMBOLS],
  ['O for 0', CODE.replace(/0/g, 'o')],
  ['I for 1', CODE.replace(/1/g, 'I')],
  ['L for 1', CODE.replace(/1/g, 'l')],
])('accepts a code typed with %s', (_description, input) => {
  expect(parseRecoveryCode(input)).toEqual({secret: SECRET});
});

it('reports every single wrong symbol as mistyped', () => {
  const inputs = [...SYMBOLS]
    .flatMap((_symbol, index) =>
      [...'0123456789ABCDEFGHJKMNPQRSTVWXYZU*?é'].map(
        symbol => SYMBOLS.slice(0, index) + symbol + SYMBOLS.slice(index + 1),
      ),
    )
    .filter(input => input !== SYMBOLS);

  expect(inputs.filter(input => parseRecoveryCode(input).error !== 'mistyped')).toEqual([]);
});

it('reports two swapped symbols as mistyped', () => {
  expect(parseRecoveryCode(SYMBOLS.replace('AB', 'BA'))).toEqual({error: 'mistyped'});
});

it('reports the length of an incomplete code', () => {
  expect(parseRecoveryCode('ABC-DE')).toEqual({error: 'wrongLength', length: 5});
});
