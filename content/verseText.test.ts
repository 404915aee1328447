import {balanceQuotationMarks, isWholeSentences} from './verseText';

describe('balanceQuotationMarks', () => {
  it.each([
    ['keeps paired marks', 'He said, “Say, ‘Go.’”', 'He said, “Say, ‘Go.’”'],
    ['keeps apostrophes', 'Don’t drop Moses’ staff.', 'Don’t drop Moses’ staff.'],
    ['keeps the marks of a quoted word', 'Let ‘Yes’ be enough.', 'Let ‘Yes’ be enough.'],
    ['removes an unpaired leading mark', '“Come here.', 'Come here.'],
    ['removes unpaired trailing marks', 'Come here.’ ”', 'Come here.'],
    ['closes an inner quotation', 'He said, “Come here.', 'He said, “Come here.”'],
    ['closes nested quotations in order', 'He said, “Say, ‘Go.', 'He said, “Say, ‘Go.’”'],
    ['opens an inner quotation', 'Come here,” he said.', '“Come here,” he said.'],
  ])('%s', (_behavior, text, expected) => {
    expect(balanceQuotationMarks(text)).toBe(expected);
  });
});

describe('isWholeSentences', () => {
  it.each(['Go.', 'Go! Why wait?', '“Go.”'])('accepts %s', text => {
    expect(isWholeSentences(text)).toBe(true);
  });

  it.each(['and go.', '“and go.”'])('rejects the lower-case start of %s', text => {
    expect(isWholeSentences(text)).toBe(false);
  });

  it.each(['Go', 'Go,', 'Go;', '“Go,”'])('rejects the unfinished end of %s', text => {
    expect(isWholeSentences(text)).toBe(false);
  });
});
