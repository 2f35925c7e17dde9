// Node and Chromium have these APIs, so no test notices their use. Hermes 250829098, which React
// Native 0.86 ships, lacks them or does not document them, and neither React Native nor Expo adds
// a polyfill. Review the lists when React Native is upgraded.
const MISSING_GLOBALS = ['FinalizationRegistry', 'Iterator', 'Temporal'];
const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Error: ['isError'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Math: ['sumPrecise'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
};
const MISSING_METHODS = [
  'difference',
  'formatRange',
  'getOrInsert',
  'getOrInsertComputed',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'isWellFormed',
  'symmetricDifference',
  'toSorted',
  'toWellFormed',
  'union',
];
const ITERATOR_HELPERS = 'drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray';

// Matches `map.values().filter`, but not `Object.values(object).filter`, which takes an argument.
const ITERATOR_HELPER_SELECTOR =
  `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object` +
  ':matches([callee.property.name=/^(entries|keys|values)$/][arguments.length=0], ' +
  '[callee.property.name="matchAll"])';

const message = 'Hermes does not provide this API.';

/** @type {import('eslint').Linter.Config} */
module.exports = {
  files: ['**/*.ts', '**/*.tsx'],
  ignores: ['benchmarks/**', 'e2e/**', 'plugins/**', 'scripts/**', 'tests/**'],
  rules: {
    'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message })),
      ),
    ],
    'no-restricted-syntax': [
      'error',
      {
        // valibot, imported as `v`, has a schema named `union`.
        selector: `CallExpression[callee.property.name=/^(${MISSING_METHODS.join('|')})$/][callee.object.name!="v"]`,
        message,
      },
      {
        selector: ITERATOR_HELPER_SELECTOR,
        message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
      },
    ],
  },
};
