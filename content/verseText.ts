interface QuotationMark {
  character: string;
  index: number;
}

const COUNTERPARTS: Record<string, string> = {'“': '”', '”': '“', '‘': '’', '’': '‘'};

// U+2019 after a letter counts as an apostrophe, so a quoted word (‘Yes’) is skipped whole.
const QUOTATION_MARK_PATTERN = /[“”]|‘(?!\p{L}+’(?!\p{L}))|(?<!\p{L})’/gu;

function isOpeningMark({character}: QuotationMark): boolean {
  return character === '“' || character === '‘';
}

function findUnpairedMarks(text: string): QuotationMark[] {
  const unpairedMarks: QuotationMark[] = [];
  for (const match of text.matchAll(QUOTATION_MARK_PATTERN)) {
    const mark = {character: match[0], index: match.index};
    const previousMark = unpairedMarks[unpairedMarks.length - 1];
    if (!isOpeningMark(mark) && previousMark?.character === COUNTERPARTS[mark.character]) {
      unpairedMarks.pop();
    } else {
      unpairedMarks.push(mark);
    }
  }
  return unpairedMarks;
}

/**
 * Repairs a passage that starts or ends inside a quotation. An unpaired mark before the first
 * letter or after the last is removed; any other gets its counterpart at the start or the end.
 */
export function balanceQuotationMarks(text: string): string {
  const characters = text.split('');
  let prefix = '';
  let suffix = '';
  for (const mark of findUnpairedMarks(text)) {
    const outerText = isOpeningMark(mark) ? text.slice(0, mark.index) : text.slice(mark.index);
    if (!/\p{L}/u.test(outerText)) {
      characters[mark.index] = '';
    } else if (isOpeningMark(mark)) {
      suffix = COUNTERPARTS[mark.character] + suffix;
    } else {
      prefix = COUNTERPARTS[mark.character] + prefix;
    }
  }
  return prefix + characters.join('').trim() + suffix;
}

/** True if text starts with a capital and ends with ".", "!" or "?", ignoring quotation marks. */
export function isWholeSentences(text: string): boolean {
  return /^[“‘\s]*\p{Lu}.*[.!?][”’\s]*$/u.test(text);
}
