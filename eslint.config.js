const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const NOT_ON_PHONES = 'This passes in Node and browsers but is missing on phones (Hermes).';

const missingProperties = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'signal', property: 'reason' },
  ...['isWellFormed', 'toWellFormed', 'transferToFixedLength'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const missingGlobals = [
  'FinalizationRegistry',
  'SharedArrayBuffer',
  'Atomics',
  'WebAssembly',
  'crypto',
  'Buffer',
  'Iterator',
];
const browserGlobals = ['document', 'indexedDB', 'localStorage', 'navigator', 'sessionStorage', 'window'];
const browserPackages = ['idb-keyval', 'maplibre-gl', 'pmtiles'];
const missingSyntax = [
  // A phone decodes only UTF-8.
  'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as `map.values().filter(…)`.
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
    '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])',
];

const staleEffectEvent = {
  selector: 'CallExpression[callee.name=/^(memo|forwardRef)$/] CallExpression[callee.name="useEffectEvent"]',
  message: 'Inside memo or forwardRef, React 19.2 keeps the effect event of the first render.',
};

const APP_FILES = ['index.ts', '{app,components,lib}/**/*.{ts,tsx}'];
const TESTS = '**/*.test.{ts,tsx}';
const WEB_FILES = ['**/*.web.{ts,tsx}', 'components/map/{BrowserMap.tsx,browserFiles.ts}'];
const notOnPhones = (names) => names.map((name) => ({ name, message: NOT_ON_PHONES }));

const OUTSIDE_TEXT = 'JSXElement[openingElement.name.name!=/^(Type|Text)$/], JSXFragment';
const strayText = ['JSXText[value=/\\S|^ +$/]', 'JSXExpressionContainer > Literal[value=type(string)]'].map(
  (text) => ({
    selector: `:matches(${OUTSIDE_TEXT}) > ${text}`,
    message: 'A browser shows text outside Type, but a phone reports an error.',
  }),
);

module.exports = defineConfig([
  { ignores: ['dist', 'public', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  {
    rules: {
      'no-empty': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // TypeScript checks these itself, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['jest.setup.js'], languageOptions: { globals: { jest: 'readonly' } } },
  {
    files: APP_FILES,
    ignores: [TESTS],
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingProperties.map((ban) => ({ ...ban, message: NOT_ON_PHONES })),
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web. Use Dialog.' },
      ],
      'no-restricted-globals': ['error', ...notOnPhones(missingGlobals)],
      'no-restricted-syntax': [
        'error',
        ...missingSyntax.map((selector) => ({ selector, message: NOT_ON_PHONES })),
        ...strayText,
        staleEffectEvent,
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: [TESTS, ...WEB_FILES],
    rules: {
      'no-restricted-globals': ['error', ...notOnPhones([...missingGlobals, ...browserGlobals])],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: `^(node:|(${browserPackages.join('|')})(/|$))`, message: NOT_ON_PHONES }] },
      ],
    },
  },
]);
