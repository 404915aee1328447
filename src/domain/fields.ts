import i18next from 'i18next';
import {z} from 'zod';
import {MAX_DECIMAL_PLACES, roundToMillionths, toMillionths} from './decimal';
import {countCodePoints, hasUnstorableCharacter, normalizeEmail, parseDecimal} from './input';
import {MAX_EMAIL_LENGTH, type NumberRange} from './limits';

export interface TextFieldOptions {
  /** In code points, after trimming. */
  maxLength: number;
  /** Accepts an empty text. */
  isOptional?: boolean;
}

// Catches typing slips in any script. The server decides whether an address is deliverable.
const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/;

function getTextError(text: string, {maxLength, isOptional}: TextFieldOptions): string | null {
  if (text === '') {
    return isOptional ? null : i18next.t('validation.required');
  }
  const excessCount = countCodePoints(text) - maxLength;
  if (excessCount > 0) {
    return i18next.t('validation.tooLong', {count: excessCount, maxLength});
  }
  return hasUnstorableCharacter(text) ? i18next.t('validation.unstorableCharacter') : null;
}

// Years stay ungrouped, and no bound is printed as the ambiguous "1,000".
function formatBound(value: number): string {
  return value >= 1_000_000 ? value.toLocaleString('en-US') : String(value);
}

function getNumberError(value: number, {min, max, step}: NumberRange): string | null {
  if (value < min || value > max) {
    return i18next.t('validation.outOfRange', {min: formatBound(min), max: formatBound(max)});
  }
  if (roundToMillionths(value) !== value) {
    return i18next.t('validation.tooManyDecimals', {maxCount: MAX_DECIMAL_PLACES});
  }
  if (step !== undefined && toMillionths(value) % toMillionths(step) !== 0) {
    return step === 1
      ? i18next.t('validation.notWholeNumber')
      : i18next.t('validation.notInSteps', {step});
  }
  return null;
}

function getParseError(error: 'empty' | 'invalid' | 'ambiguous', text: string): string {
  if (error !== 'ambiguous') {
    return i18next.t(error === 'empty' ? 'validation.numberRequired' : 'validation.notNumber');
  }
  return i18next.t('validation.ambiguousNumber', {
    text,
    thousands: text.replace(',', ''),
    decimal: Number(text.replace(',', '.')),
  });
}

function reject(context: z.RefinementCtx, message: string): never {
  context.addIssue({code: 'custom', message});
  return z.NEVER;
}

/** A text input's schema. Its output is the trimmed text. */
export function createTextSchema(options: TextFieldOptions): z.ZodType<string, string> {
  return z.string().transform((input, context) => {
    const text = input.trim();
    const error = getTextError(text, options);
    return error ? reject(context, error) : text;
  });
}

/** A numeric input's schema. The form holds the typed text, and the output is its number. */
export function createDecimalSchema(range: NumberRange): z.ZodType<number, string> {
  return z.string().transform((input, context) => {
    const result = parseDecimal(input);
    if (result.error) {
      return reject(context, getParseError(result.error, input.trim()));
    }
    const error = getNumberError(result.value, range);
    return error ? reject(context, error) : result.value;
  });
}

/** An email input's schema. Its output is trimmed and in lower case. */
export const emailSchema: z.ZodType<string, string> = z.string().transform((input, context) => {
  const email = normalizeEmail(input);
  if (email === '') {
    return reject(context, i18next.t('validation.emailRequired'));
  }
  const isValid = !getTextError(email, {maxLength: MAX_EMAIL_LENGTH}) && EMAIL_PATTERN.test(email);
  return isValid ? email : reject(context, i18next.t('validation.notEmail'));
});
