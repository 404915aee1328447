import {Buffer} from 'buffer';
import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {managedNonce, randomBytes} from '@noble/ciphers/utils.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';

const SECRET_BYTES = 16;
const KEY_BYTES = 32;
const KEY_ID_BYTES = 16;

export interface JournalKey {
  /** A fingerprint of the secret. It is all that the server learns about the key. */
  id: string;
  /** The random secret in hexadecimal. The recovery code spells the same bytes. */
  secret: string;
  cipherKey: Uint8Array;
}

const createCipher = managedNonce(xchacha20poly1305);

function encodeUtf8(text: string): Uint8Array {
  return Uint8Array.from(Buffer.from(text, 'utf8'));
}

export function generateJournalSecret(): string {
  return Buffer.from(randomBytes(SECRET_BYTES)).toString('hex');
}

export function deriveJournalKey(secret: string): JournalKey {
  const secretBytes = Uint8Array.from(Buffer.from(secret, 'hex'));
  const deriveBytes = (label: string, length: number): Uint8Array =>
    hkdf(sha256, secretBytes, undefined, encodeUtf8(label), length);
  return {
    id: Buffer.from(deriveBytes('fivefold journal key id', KEY_ID_BYTES)).toString('hex'),
    secret,
    cipherKey: deriveBytes('fivefold journal key', KEY_BYTES),
  };
}

/** Returns base64 of a random nonce and the sealed text, which opens only under `entryId`. */
export function encryptText(key: JournalKey, entryId: string, text: string): string {
  const sealed = createCipher(key.cipherKey, encodeUtf8(entryId)).encrypt(encodeUtf8(text));
  return Buffer.from(sealed).toString('base64');
}

/** Throws when `key` or `entryId` is wrong or `ciphertext` was altered. */
export function decryptText(key: JournalKey, entryId: string, ciphertext: string): string {
  const sealed = Uint8Array.from(Buffer.from(ciphertext, 'base64'));
  const plaintext = createCipher(key.cipherKey, encodeUtf8(entryId)).decrypt(sealed);
  return Buffer.from(plaintext).toString('utf8');
}
