import {compileContent} from './compile';
import {readSources} from './sources';

const FIRST_FILE = 'days/01-fresh-start.json';
const FIRST_DAY = `${FIRST_FILE}, day 01-01`;
const SECOND_DAY = `${FIRST_FILE}, day 01-02`;

/** Reads a mutable copy of the committed sources, with handles to the parts that tests edit. */
function createFixture() {
  const sources = readSources(__dirname);
  const {days} = sources.weekFiles[0]!.json as {days: Record<string, string>[]};
  const areaPrompts = sources.areaPromptsFile.json as Record<string, string[]>;
  return {sources, days, firstDay: days[0]!, secondDay: days[1]!, areaPrompts};
}

describe('compileContent', () => {
  it('compiles the committed sources into 366 days', () => {
    expect(compileContent(readSources(__dirname)).days).toHaveLength(366);
  });

  it('adds the theme, the verse text and a null quoteAuthor to a day', () => {
    const {sources, firstDay} = createFixture();
    firstDay.verseRef = '1 Thessalonians 5:16';
    expect(compileContent(sources).days[0]).toEqual({
      ...firstDay,
      theme: 'Fresh start',
      verse: 'Always rejoice.',
      quoteAuthor: null,
    });
  });

  it('balances the quotation marks of a verse', () => {
    const {sources, firstDay} = createFixture();
    firstDay.verseRef = 'Matthew 5:3';
    expect(compileContent(sources).days[0]?.verse).toMatch(/^Blessed/);
  });

  it('rejects an unknown reference', () => {
    const {sources, firstDay} = createFixture();
    firstDay.verseRef = 'Psalm 151:1';
    expect(() => compileContent(sources)).toThrow(
      `${FIRST_DAY}: verseRef: unknown reference "Psalm 151:1"`,
    );
  });

  it('rejects a verse that ends mid-sentence', () => {
    const {sources, firstDay} = createFixture();
    firstDay.verseRef = 'Psalm 1:1';
    expect(() => compileContent(sources)).toThrow(`${FIRST_DAY}: verse Psalm 1:1: text must start`);
  });

  it('rejects an over-long verse', () => {
    const {sources, firstDay} = createFixture();
    firstDay.verseRef = 'Psalm 1:1-6';
    expect(() => compileContent(sources)).toThrow(`${FIRST_DAY}: verse Psalm 1:1-6: text exceeds`);
  });

  it.each([
    ['message', 320],
    ['prayer', 160],
    ['quote', 100],
    ['prompt', 140],
  ])('rejects a %s over %d code points', (field, maxLength) => {
    const {sources, firstDay} = createFixture();
    firstDay[field] = 'a'.repeat(maxLength + 1);
    expect(() => compileContent(sources)).toThrow(`${FIRST_DAY}: ${field}: text exceeds`);
  });

  it('counts a surrogate pair as one code point', () => {
    const {sources, firstDay} = createFixture();
    firstDay.quote = '🏀'.repeat(100);
    expect(compileContent(sources).days[0]?.quote).toBe(firstDay.quote);
  });

  it.each(['message', 'prayer', 'quote', 'prompt'])('rejects a duplicate %s', field => {
    const {sources, firstDay, secondDay} = createFixture();
    firstDay[field] = 'Same text.';
    secondDay[field] = 'Same text.';
    expect(() => compileContent(sources)).toThrow(
      `${SECOND_DAY}: ${field}: "Same text." duplicates ${FIRST_DAY}`,
    );
  });

  it('rejects a duplicate that differs only in case and punctuation', () => {
    const {sources, firstDay, secondDay} = createFixture();
    firstDay.quote = 'Same text.';
    secondDay.quote = 'SAME, text!';
    expect(() => compileContent(sources)).toThrow(`duplicates ${FIRST_DAY}`);
  });

  it('rejects references that share a verse', () => {
    const {sources, firstDay, secondDay} = createFixture();
    firstDay.verseRef = 'Psalm 117:1-2';
    secondDay.verseRef = 'Psalm 117:2';
    expect(() => compileContent(sources)).toThrow(
      `${SECOND_DAY}: verseRef: "Psalm 117:2" duplicates ${FIRST_DAY}`,
    );
  });

  it('rejects a duplicate monthDay', () => {
    const {sources, secondDay} = createFixture();
    secondDay.monthDay = '01-01';
    expect(() => compileContent(sources)).toThrow(`monthDay: "01-01" duplicates ${FIRST_DAY}`);
  });

  it('rejects a monthDay that is not in the calendar', () => {
    const {sources, firstDay} = createFixture();
    firstDay.monthDay = '02-30';
    expect(() => compileContent(sources)).toThrow(`${FIRST_FILE}, day 02-30: monthDay: expected`);
  });

  it('rejects a year with a missing day', () => {
    const {sources, days} = createFixture();
    days.pop();
    expect(() => compileContent(sources)).toThrow('no entry for monthDay 01-07');
  });

  it('rejects verse text in a source file', () => {
    const {sources, firstDay} = createFixture();
    firstDay.verse = 'Always rejoice.';
    expect(() => compileContent(sources)).toThrow(`${FIRST_DAY}: Unrecognized key: "verse"`);
  });

  it('rejects an area with fewer than six prompts', () => {
    const {sources, areaPrompts} = createFixture();
    areaPrompts.mental = ['One?', 'Two?', 'Three?', 'Four?', 'Five?'];
    expect(() => compileContent(sources)).toThrow('area-prompts.json: mental: Too small');
  });

  it('rejects an area prompt that duplicates a daily prompt', () => {
    const {sources, firstDay, areaPrompts} = createFixture();
    firstDay.prompt = 'Same prompt?';
    areaPrompts.mental?.push('Same prompt?');
    expect(() => compileContent(sources)).toThrow(
      `area-prompts.json, mental: prompt: "Same prompt?" duplicates ${FIRST_DAY}`,
    );
  });

  it('reports the errors of several days together', () => {
    const {sources, firstDay, secondDay} = createFixture();
    firstDay.quote = '';
    secondDay.quote = '';
    expect(() => compileContent(sources)).toThrow(/day 01-01: quote.*\n.*day 01-02: quote/);
  });
});
