const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'tests/**', 'e2e/**'];
const APP_FILES = ['App.js', 'screens/**', 'components/**', 'hooks/**', 'localization/**'];

/** Libraries that only the adapters in services/ may import. */
const BOUNDARY_LIBRARIES = [
  '@react-native-async-storage/*',
  'axios',
  'expo-audio',
  'expo-camera',
  'expo-constants',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-location',
  'expo-media-library',
  'expo-sensors',
  'expo-sharing',
  'expo-speech',
  'react-native-share',
  'react-native-view-shot',
];

/** Directories that each layer must not import from. */
const FORBIDDEN_IMPORTS = {
  'index.js': ['dev'],
  dev: ['tests'],
  scripts: ['dev'],
  'App.js': ['services', 'dev'],
  screens: ['services', 'dev'],
  components: ['screens', 'services', 'dev'],
  hooks: ['screens', 'components', 'services', 'dev'],
  services: ['screens', 'components', 'hooks', 'dev'],
  localization: ['screens', 'components', 'hooks', 'services', 'dev'],
  utils: ['screens', 'components', 'hooks', 'services', 'localization', 'dev'],
};

/** An inline function that is the argument of `catch` or the second argument of `then`. */
const REJECTION_HANDLER_SELECTORS = [
  "CallExpression[callee.property.name='catch'] > :function",
  "CallExpression[callee.property.name='then'] > :function:nth-child(2)",
];

/** A function body that is `{}`, `[]`, a literal or an identifier. */
const CONSTANT_BODY_SELECTOR =
  ':matches([body.body.length=0], [body.elements.length=0], [body.type=/^(Literal|Identifier)$/])';

module.exports = defineConfig([
  { ignores: ['dist/', 'dev/public/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      // Prettier wraps code but not comments, so the pattern exempts every line of code.
      'max-len': ['error', { code: 100, ignorePattern: String.raw`^\s*(?!//|/?\*)\S` }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // The worklet compiler turns function declarations into constants, which are not hoisted.
      'no-use-before-define': ['error', { functions: true, variables: false }],
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  {
    files: [...APP_FILES, 'index.js', 'services/**', 'utils/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser-only code belongs in dev/.',
        },
        {
          selector: 'CatchClause[param=null]',
          message: 'Bind the error and pass it to logger.logError.',
        },
        ...REJECTION_HANDLER_SELECTORS.map((handlerSelector) => ({
          selector: handlerSelector + CONSTANT_BODY_SELECTOR,
          message:
            'Pass the error to logger.logError, or use ignoreLoggedError for a service call.',
        })),
      ],
    },
  },
  {
    files: [...APP_FILES, 'utils/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: BOUNDARY_LIBRARIES }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use the clock service.' },
        { property: 'at', message: "The benchmark's Hermes 0.12 lacks Array.prototype.at." },
      ],
    },
  },
  {
    files: ['localization/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: BOUNDARY_LIBRARIES },
            {
              group: ['**/utils/**'],
              importNamePattern: '^(compute|find|search)',
              message: 'localization/ only formats. Pass the result as a parameter.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['utils/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...BOUNDARY_LIBRARIES, 'react', 'react-*', 'expo', 'expo-*', '@shopify/*'] },
      ],
    },
  },
  {
    files: ['scripts/**', 'plugins/**', '**/*.config.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
