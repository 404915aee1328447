import {countCodePoints, normalizeCode, normalizeEmail, parseDecimal} from './input';

describe('countCodePoints', () => {
  it('counts U+1F600 once', () => {
    expect(countCodePoints('a\u{1F600}')).toBe(2);
  });
});

describe('normalizeEmail', () => {
  it('trims and converts to lower case', () => {
    expect(normalizeEmail(' Maya@Example.COM\n')).toBe('maya@example.com');
  });
});

describe('normalizeCode', () => {
  it.each(['ab3-k7m', ' AB3 K7M\n', 'ab3\u2013k7m', 'AB3\u00A0K7M\u200B', 'AB\u0663K\uFF17M'])(
    'reads %j as AB3K7M',
    code => {
      expect(normalizeCode(code)).toBe('AB3K7M');
    },
  );
});

describe('parseDecimal', () => {
  it.each([
    ['12', 12],
    [' 0.5 ', 0.5],
    ['0,5', 0.5],
    [',5', 0.5],
    ['5.', 5],
    ['1.000', 1],
    ['0,125', 0.125],
    ['1000,125', 1000.125],
    ['1 000', 1000],
    ['1\u202F000,5', 1000.5],
    ['1,000.5', 1000.5],
    ['1.000,5', 1000.5],
    ['1,000,000', 1_000_000],
    ['-3', -3],
    ['-0', 0],
    ['\u0667\u066B\u0665', 7.5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toEqual({value: expected});
  });

  it.each(['1,000', '12,500', '999,999'])('reports %j as ambiguous', text => {
    expect(parseDecimal(text)).toEqual({error: 'ambiguous'});
  });

  it.each(['ten', '1e3', '0x10', 'Infinity', '1 5', '1.2.3', '1,2,3', '.', '-', '5 reps'])(
    'reports %j as invalid',
    text => {
      expect(parseDecimal(text)).toEqual({error: 'invalid'});
    },
  );

  it('reports blank text as empty', () => {
    expect(parseDecimal('  ')).toEqual({error: 'empty'});
  });
});
