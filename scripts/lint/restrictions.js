const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

// `global` and `globalThis` are listed because they would give access to all the others.
const BROWSER_GLOBALS = [
  'window',
  'self',
  'global',
  'globalThis',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'crypto',
  'speechSynthesis',
];

// Node and Chromium have these, so no test would notice that Hermes does not.
const MISSING_IN_HERMES = {
  globals: ['structuredClone', 'TextDecoder'],
  properties: [
    { property: 'toSorted' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
      property => ({ object: 'Intl', property }),
    ),
  ],
};

const DEVICE_LIBRARIES = [
  '@sayem314/react-native-keep-awake',
  'react-native-bootsplash',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-nitro-modules',
  'react-native-nitro-sqlite',
  'react-native-share',
  'react-native-tts',
  'uuid',
];

function addMessage(names, message) {
  return names.map(name => ({ name, message }));
}

const colorRestrictions = [
  'Literal[value=/#[0-9a-f]{3,8}\\b|\\b(rgb|hsl)a?\\(/i]',
  'TemplateElement[value.raw=/#[0-9a-f]{3,8}\\b|\\b(rgb|hsl)a?\\(/i]',
  'JSXAttribute[name.name=/^(fill|stroke)$/] > Literal[value!="none"]',
].map(selector => ({ selector, message: 'Take colours from src/theme.' }));

const importRestrictions = [
  { name: 'lucide-react-native', message: 'Import single icons in src/theme/icons.ts.' },
];

const general = {
  'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
  'import/no-nodejs-modules': 'error',
  'no-restricted-globals': [
    'error',
    ...addMessage(NETWORK_GLOBALS, 'The app makes no network calls.'),
    ...addMessage(BROWSER_GLOBALS, 'Browser globals do not exist on a phone.'),
    ...addMessage(MISSING_IN_HERMES.globals, 'Hermes lacks this built-in.'),
  ],
  'no-restricted-imports': [
    'error',
    ...importRestrictions,
    ...addMessage(DEVICE_LIBRARIES, 'Only src/native imports device libraries.'),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_IN_HERMES.properties.map(entry => ({
      ...entry,
      message: 'Hermes lacks this built-in.',
    })),
  ],
  'no-restricted-syntax': ['error', ...colorRestrictions],
  'react-native/no-color-literals': 'error',
  'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
};

const DOMAIN_MESSAGE = 'The domain is pure: it has no UI, and takes time and seeds as arguments.';

const domain = {
  'no-restricted-imports': [
    ...general['no-restricted-imports'],
    ...addMessage(['react', 'react-native'], DOMAIN_MESSAGE),
  ],
  'no-restricted-properties': [
    ...general['no-restricted-properties'],
    { object: 'Date', property: 'now', message: DOMAIN_MESSAGE },
    { object: 'Math', property: 'random', message: DOMAIN_MESSAGE },
  ],
  'no-restricted-syntax': [
    ...general['no-restricted-syntax'],
    { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: DOMAIN_MESSAGE },
  ],
};

module.exports = {
  colorRestrictions,
  shippedCodeRules: {
    general,
    domain,
    theme: { 'no-restricted-syntax': 'off' },
    native: { 'no-restricted-imports': ['error', ...importRestrictions] },
  },
};
