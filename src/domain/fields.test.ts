import type {z} from 'zod';
import {createDecimalSchema, createTextSchema, emailSchema} from './fields';
import {
  CREDITS_RANGE,
  GOAL_TARGET_RANGE,
  MAX_NOTE_LENGTH,
  MEALS_RANGE,
  SLEEP_HOURS_RANGE,
} from './limits';

function getMessage(schema: z.ZodType, input: string) {
  return schema.safeParse(input).error?.issues[0]?.message;
}

describe('createTextSchema', () => {
  const schema = createTextSchema({maxLength: MAX_NOTE_LENGTH});
  const longestNote = `${'a'.repeat(279)}\u{1F600}`;

  it('accepts 279 letters and U+1F600', () => {
    expect(schema.parse(longestNote)).toBe(longestNote);
  });

  it('refuses one more character and says by how much', () => {
    expect(getMessage(schema, `${longestNote}a`)).toBe(
      'That’s 1 character too many. The limit is 280.',
    );
  });

  it.each(['José', '李明', 'مريم', "O'Neil <3"])('trims and accepts %s', name => {
    expect(schema.parse(` ${name} `)).toBe(name);
  });

  it('refuses blank text', () => {
    expect(getMessage(schema, '  ')).toBe('Fill this in to continue.');
  });

  it('accepts blank text when it is optional', () => {
    expect(createTextSchema({maxLength: 10, isOptional: true}).parse('  ')).toBe('');
  });

  it.each(['a\0b', 'a\uD83Db', '\uDE00'])('refuses %j, which the server cannot store', text => {
    expect(getMessage(schema, text)).toContain('can’t be saved');
  });
});

describe('createDecimalSchema', () => {
  it.each([
    ['0,5', CREDITS_RANGE, 0.5],
    ['0.25', CREDITS_RANGE, 0.25],
    ['2', CREDITS_RANGE, 2],
    ['7,75', SLEEP_HOURS_RANGE, 7.75],
    ['0.3', {min: 0, max: 1, step: 0.1}, 0.3],
    ['999999999.99', GOAL_TARGET_RANGE, 999_999_999.99],
  ])('accepts %j in %j', (text, range, expected) => {
    expect(createDecimalSchema(range).parse(text)).toBe(expected);
  });

  it.each([
    ['', CREDITS_RANGE, 'Enter a number.'],
    ['one', CREDITS_RANGE, 'Use numbers only, like 12 or 0.5.'],
    ['2.5', CREDITS_RANGE, 'Enter a number from 0.25 to 2.'],
    ['0', GOAL_TARGET_RANGE, 'Enter a number from 0.01 to 1,000,000,000.'],
    ['0.3333333', CREDITS_RANGE, 'Use up to 6 decimal places.'],
    ['7.1', SLEEP_HOURS_RANGE, 'Use steps of 0.25.'],
    ['2.5', MEALS_RANGE, 'Enter a whole number.'],
  ])('refuses %j in %j', (text, range, expected) => {
    expect(getMessage(createDecimalSchema(range), text)).toBe(expected);
  });

  it('names both readings of 1,000', () => {
    expect(getMessage(createDecimalSchema(GOAL_TARGET_RANGE), '1,000')).toContain(
      'could mean 1000 or 1.',
    );
  });
});

describe('emailSchema', () => {
  it.each([
    [' Maya+Track@Example.com ', 'maya+track@example.com'],
    ['josé@münchen.example', 'josé@münchen.example'],
  ])('accepts %j', (input, expected) => {
    expect(emailSchema.parse(input)).toBe(expected);
  });

  it('asks for an address when blank', () => {
    expect(getMessage(emailSchema, ' ')).toBe('Enter your email address.');
  });

  it.each(['maya', 'maya@example', 'maya@example,com', 'ma ya@example.com', 'a\0@example.com'])(
    'refuses %j',
    input => {
      expect(getMessage(emailSchema, input)).toContain('doesn’t look like an email address');
    },
  );
});
