// What Node or a browser has, and a phone cannot be relied on to have. ESLint refuses these in the
// app's own code, and tests/phone takes them away from its libraries too.

exports.MISSING_GLOBALS = [
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'FinalizationRegistry',
  'Iterator',
  'MessageChannel',
  'SharedArrayBuffer',
  'WebAssembly',
  'Worker',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'sessionStorage',
];

/** Of the type itself or of its values. */
exports.MISSING_MEMBERS = {
  AbortSignal: ['throwIfAborted'],
  Array: ['fromAsync', 'toSorted'],
  ArrayBuffer: ['resize', 'transfer', 'transferToFixedLength'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Set: [
    'difference',
    'intersection',
    'isDisjointFrom',
    'isSubsetOf',
    'isSupersetOf',
    'symmetricDifference',
    'union',
  ],
  String: ['isWellFormed', 'toWellFormed'],
  Uint8Array: ['fromBase64', 'fromHex', 'toBase64', 'toHex'],
};
