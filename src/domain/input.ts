export type DecimalResult =
  | {value: number; error?: undefined}
  | {value?: undefined; error: 'empty' | 'invalid' | 'ambiguous'};

// Arabic-Indic, Persian and full-width digits, which those keyboards' number pads produce.
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066B';
// Smart punctuation and pasted text turn a hyphen into a dash, or add zero-width characters.
const CODE_SEPARATOR = /[\s\u200B-\u2015\u2212-]/g;

const AMBIGUOUS_DECIMAL = /^[+-]?[1-9]\d{0,2},\d{3}$/;
/** Accepted spellings of a number, each with the thousands separator that it may contain. */
const DECIMAL_FORMATS = [
  {pattern: /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/, separator: ' '},
  {pattern: /^[+-]?[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/, separator: ' '},
  {pattern: /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, separator: ','},
  {pattern: /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, separator: '.'},
];

/** Counts as the server does: an emoji such as U+1F600 is 1, although its `length` is 2. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Tells whether `text` contains NUL or a lone surrogate, which the server cannot store. */
export function hasUnstorableCharacter(text: string): boolean {
  return Array.from(text).some(
    character => character === '\0' || /^[\uD800-\uDFFF]$/.test(character),
  );
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Returns `text` in lower case and without accents, for comparison: "José" becomes "jose". */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
}

function toAsciiDigits(text: string): string {
  // Each of these scripts has its zero at a multiple of 16.
  return text.replace(NON_ASCII_DIGIT, digit => String(digit.charCodeAt(0) % 16));
}

/** Returns a sign-in, invite, team or club code in upper case, without spaces and hyphens. */
export function normalizeCode(code: string): string {
  return toAsciiDigits(code).replace(CODE_SEPARATOR, '').toUpperCase();
}

/**
 * Reads a number as people type it: "0.5", "0,5", "1 000" or "1,000.5". "1,000" is ambiguous,
 * because its comma can separate either thousands or decimals.
 */
export function parseDecimal(text: string): DecimalResult {
  const normalizedText = toAsciiDigits(text)
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(/\s+/g, ' ')
    .trim();
  if (normalizedText === '') {
    return {error: 'empty'};
  }
  if (AMBIGUOUS_DECIMAL.test(normalizedText)) {
    return {error: 'ambiguous'};
  }
  const format = DECIMAL_FORMATS.find(({pattern}) => pattern.test(normalizedText));
  if (!format) {
    return {error: 'invalid'};
  }
  const value = Number(normalizedText.split(format.separator).join('').replace(',', '.'));
  // "-0" is 0.
  return {value: value === 0 ? 0 : value};
}
