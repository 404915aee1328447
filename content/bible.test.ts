import {findPassage} from './bible';

describe('findPassage', () => {
  it('finds a verse in a numbered book', () => {
    expect(findPassage('1 Thessalonians 5:16')).toBe('Always rejoice.');
  });

  it('joins the verses of a range', () => {
    expect(findPassage('1 Thessalonians 5:16-17')).toBe('Always rejoice. Pray without ceasing.');
  });

  it('joins poetry lines with one space', () => {
    expect(findPassage('Psalm 56:3')).toBe('When I am afraid, I will put my trust in you.');
  });

  it('removes the space between nested quotation marks', () => {
    expect(findPassage('Matthew 22:37')).toContain('“‘You shall');
  });

  it('omits the title of a psalm', () => {
    expect(findPassage('Psalm 23:1')).toMatch(/^Yahweh is my shepherd/);
  });

  it.each([
    ['an unknown book', 'Hezekiah 1:1'],
    ['an unknown chapter', 'Psalm 151:1'],
    ['an unknown verse', 'Psalm 23:7'],
    ['a range that ends past the chapter', 'Psalm 23:6-7'],
    ['a descending range', 'Psalm 23:3-1'],
    ['a reference without a verse', 'Psalm 23'],
  ])('returns null for %s', (_condition, verseRef) => {
    expect(findPassage(verseRef)).toBeNull();
  });
});
