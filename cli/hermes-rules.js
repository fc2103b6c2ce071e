// ESLint rules that reject what Node and the simulator's browser have, but React Native 0.86 on Hermes 250829098 lacks.

import globals from 'globals'

const message = 'Hermes in React Native lacks this.'

export const MISSING_STANDARD_GLOBALS = ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer']
const PHONE_GLOBALS = [
  ...Object.keys(globals.es2021).filter((name) => !MISSING_STANDARD_GLOBALS.includes(name)),
  'AbortController', 'TextEncoder', 'atob', 'btoa', 'cancelAnimationFrame', 'clearImmediate', 'clearInterval',
  'clearTimeout', 'console', 'fetch', 'performance', 'queueMicrotask', 'requestAnimationFrame', 'require',
  'setImmediate', 'setInterval', 'setTimeout'
]
const MISSING_GLOBALS = Object.keys({ ...globals.builtin, ...globals.node, ...globals.browser })
  .filter((name) => !PHONE_GLOBALS.includes(name))

export const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
  signal: ['reason']
}
export const MISSING_METHODS = [
  'getOrInsert', 'getOrInsertComputed', 'setFromBase64', 'setFromHex', 'throwIfAborted', 'toArray', 'toBase64', 'toHex',
  'toSorted', 'transferToFixedLength'
]
// Missing from typed arrays and ArrayBuffer. The linter cannot tell those from an Array, so it rejects every such call.
export const MISSING_BINARY_METHODS = ['resize', 'toReversed', 'transfer', 'with']
const MISSING_SYNTAX = [
  `CallExpression[callee.property.name=/^(${MISSING_BINARY_METHODS.join('|')})$/]`,
  // An iterator helper, such as `map.values().filter(…)`.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    '[object.callee.object.name!="Object"][property.name!="next"]',
  // An abort reason.
  'CallExpression[callee.property.name="abort"][arguments.length>0]',
  'Literal[regex.flags=/v/]'
]

/** ESLint replaces a rule's options instead of merging them, so a layer passes its own restrictions here. */
export const createHermesRules = ({ restrictedGlobals = [], restrictedProperties = [] } = {}) => ({
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message })), ...restrictedGlobals],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS)
      .flatMap(([object, properties]) => properties.map((property) => ({ object, property, message }))),
    ...MISSING_METHODS.map((property) => ({ property, message })),
    ...restrictedProperties
  ],
  'no-restricted-syntax': ['error', ...MISSING_SYNTAX.map((selector) => ({ selector, message }))]
})
