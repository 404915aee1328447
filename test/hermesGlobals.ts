/**
 * Removes the built-ins that Node has and that Hermes 250829098.0.17 lacks under React Native 0.86,
 * so that a library that needs one throws here as it would on a phone.
 */
const MISSING_BUILT_INS: [owner: object, names: string[]][] = [
  [globalThis, ['FinalizationRegistry', 'structuredClone', 'TextDecoder', 'WebAssembly']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
];

for (const [owner, names] of MISSING_BUILT_INS) {
  names.forEach(name => Reflect.deleteProperty(owner, name));
}

const abortPolyfill = require('abort-controller/dist/abort-controller');

Object.assign(globalThis, {
  // React Native's polyfill, which has no `reason`, `throwIfAborted`, `timeout` or `any`.
  AbortController: abortPolyfill.AbortController,
  AbortSignal: abortPolyfill.AbortSignal,
  // react-native-get-random-values defines this one function.
  crypto: {getRandomValues: crypto.getRandomValues.bind(crypto)},
});
