import {Buffer} from 'buffer';
import {base32crockford} from '@scure/base';
import {normalizeCode} from '../../domain/input';

/** 26 symbols for the 128-bit secret, and the check symbol. */
export const RECOVERY_CODE_LENGTH = 27;
const GROUP_PATTERN = /.{3}/g;
/** Crockford's 32 symbols, followed by the five that occur only as the check symbol. */
const CHECK_SYMBOLS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ*~$=U';

export type ParsedRecoveryCode =
  | {secret: string; error?: undefined}
  | {error: 'wrongLength'; length: number}
  | {error: 'mistyped'};

/** The symbols' value modulo 37, which changes with any one wrong symbol or swapped pair. */
function getCheckSymbol(symbols: string): string {
  const remainder = [...symbols].reduce(
    (value, symbol) => (value * 32 + CHECK_SYMBOLS.indexOf(symbol)) % CHECK_SYMBOLS.length,
    0,
  );
  return CHECK_SYMBOLS.charAt(remainder);
}

/** Spells a hexadecimal secret as nine hyphenated groups of three symbols. */
export function formatRecoveryCode(secret: string): string {
  const symbols = base32crockford.encode(Uint8Array.from(Buffer.from(secret, 'hex')));
  return (symbols + getCheckSymbol(symbols)).match(GROUP_PATTERN)!.join('-');
}

/** Ignores case, spaces and hyphens, and reads O as 0, and I and L as 1. */
export function parseRecoveryCode(input: string): ParsedRecoveryCode {
  const code = normalizeCode(input).replace(/O/g, '0').replace(/[IL]/g, '1');
  if (code.length !== RECOVERY_CODE_LENGTH) {
    return {error: 'wrongLength', length: code.length};
  }
  const symbols = code.slice(0, -1);
  if (!code.endsWith(getCheckSymbol(symbols))) {
    return {error: 'mistyped'};
  }
  try {
    return {secret: Buffer.from(base32crockford.decode(symbols)).toString('hex')};
  } catch {
    return {error: 'mistyped'};
  }
}
