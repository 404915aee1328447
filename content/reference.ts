export interface Reference {
  book: string;
  chapter: number;
  verseNumbers: number[];
}

const REFERENCE_PATTERN =
  /^((?:[1-3] )?[A-Z][a-z]+(?: of [A-Z][a-z]+)?) ([1-9]\d{0,2}):([1-9]\d{0,2})(?:-([1-9]\d{0,2}))?$/;

/** Parses "Psalm 23:1" or "1 John 4:7-8". Returns null for any other format. */
export function parseReference(verseRef: string): Reference | null {
  const match = REFERENCE_PATTERN.exec(verseRef);
  if (!match) {
    return null;
  }
  const [, book = '', chapter, rangeStart, rangeEnd = rangeStart] = match;
  const verseCount = Number(rangeEnd) - Number(rangeStart) + 1;
  if (verseCount < 1) {
    return null;
  }
  return {
    book,
    chapter: Number(chapter),
    verseNumbers: Array.from({length: verseCount}, (_, index) => Number(rangeStart) + index),
  };
}

/** Expands a range into one reference per verse, so that overlapping ranges can be compared. */
export function expandReference(verseRef: string): string[] {
  const reference = parseReference(verseRef);
  if (!reference) {
    return [];
  }
  const {book, chapter, verseNumbers} = reference;
  return verseNumbers.map(verseNumber => `${book} ${chapter}:${verseNumber}`);
}
