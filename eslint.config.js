const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Lowest layer first. A directory may import from its own layer and from earlier ones. */
const LAYERS = [
  ['lib/core/domain'],
  ['lib/core/services'],
  ['lib/core/db', 'lib/core/crypto'],
  ['lib/core/formats'],
  ['lib/core/usecases'],
  ['lib/i18n', 'lib/theme'],
  ['lib/runtime'],
  ['lib/hooks'],
  ['components'],
  ['app'],
];
const DEVICE_DIRECTORIES = ['lib/device', 'modules', 'widgets'];
const DRUG_NAME_ADAPTER = 'lib/device/drugNames.ts';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
];
const NETWORK_MESSAGE = `Network APIs are allowed only in ${DRUG_NAME_ADAPTER}.`;

const CLOCK_RESTRICTIONS = [
  "MemberExpression[object.name='Date'][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name='dayjs']",
].map((selector) => ({ selector, message: 'Read the current time and time zone from Clock.' }));

/** Code that passes in Node and Chromium, and fails on a phone. */
const PHONE_RESTRICTIONS = [
  ...[
    "MemberExpression[object.name=/^(Map|Object)$/][property.name='groupBy']",
    'MemberExpression[property.name=/^(toSorted|fromAsync|(to|from)(Base64|Hex))$/]',
    "MemberExpression[object.name!='z'][property.name=/^(union|intersection|difference|symmetricDifference|is(Sub|Super)setOf|isDisjointFrom)$/]",
    "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
    "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
    'MemberExpression[object.name=/^(Buffer|Iterator|Temporal)$/]',
  ].map((selector) => ({ selector, message: 'Unsupported on a phone: Hermes lacks this built-in.' })),
  {
    selector:
      "ObjectExpression:has(> [key.name='flexGrow'][value.value>0]) > [key.name='flexShrink'][value.value>0]",
    message:
      "Unsupported on a phone: Yoga can ignore the basis of an item that grows and shrinks. Use flex, or maxWidth: '100%'.",
  },
  {
    selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
    message: 'Unsupported on a phone: iOS has no live regions. Use LiveRegion.',
  },
];

const toFileGlob = (directory) => `${directory}/**/*.{ts,tsx}`;
const toImportGlob = (directory) => `@/${directory}`;
const shippedFiles = ['index.ts', ...[...LAYERS.flat(), ...DEVICE_DIRECTORIES].map(toFileGlob)];

function restrictImports(files, ...extraPatterns) {
  const patterns = [
    { group: ['../*'], message: 'Import across directories with the @/ prefix.' },
    {
      group: ['dev', 'test', 'bench', 'scripts'].map(toImportGlob),
      message: 'Shipped code must not import development tooling.',
    },
    { group: ['expo/fetch', 'expo-file-system/legacy'], message: NETWORK_MESSAGE },
    ...extraPatterns,
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayer(directories, layerIndex) {
  const forbiddenDirectories = [...LAYERS.slice(layerIndex + 1).flat(), ...DEVICE_DIRECTORIES];
  const patterns = [
    { group: forbiddenDirectories.map(toImportGlob), message: 'See "Import rules" in docs/architecture.md.' },
  ];
  if (directories[0].startsWith('lib/core')) {
    patterns.push({ regex: '^@?(react|expo)', message: 'lib/core must import neither React nor Expo.' });
  }
  return restrictImports(directories.map(toFileGlob), ...patterns);
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // tsc performs these checks, and the rules parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  restrictImports(shippedFiles),
  ...LAYERS.map(restrictLayer),
  {
    files: shippedFiles,
    // System logs are readable by other tools, so nothing is written to them.
    rules: { 'no-console': 'error' },
  },
  {
    files: shippedFiles,
    ignores: [DRUG_NAME_ADAPTER],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
    },
  },
  {
    files: shippedFiles,
    rules: { 'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS, ...CLOCK_RESTRICTIONS] },
  },
  { files: ['lib/device/clock.ts'], rules: { 'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS] } },
]);
