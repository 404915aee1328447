import {decryptText, deriveJournalKey, encryptText, generateJournalSecret} from './cipher';

const key = deriveJournalKey(generateJournalSecret());

it('decrypts text in any script', () => {
  const ciphertext = encryptText(key, 'entry-1', 'José 勝利 😀');
  expect(decryptText(key, 'entry-1', ciphertext)).toBe('José 勝利 😀');
});

it('uses a new nonce for each encryption', () => {
  expect(encryptText(key, 'entry-1', 'same')).not.toBe(encryptText(key, 'entry-1', 'same'));
});

it('rejects a ciphertext that was moved to another entry', () => {
  const ciphertext = encryptText(key, 'entry-1', 'private');
  expect(() => decryptText(key, 'entry-2', ciphertext)).toThrow('invalid tag');
});

it('rejects another key', () => {
  const otherKey = deriveJournalKey(generateJournalSecret());
  const ciphertext = encryptText(key, 'entry-1', 'private');
  expect(() => decryptText(otherKey, 'entry-1', ciphertext)).toThrow('invalid tag');
});
