const PHONE_FILES = ['App.js', 'index.js', 'src/**', 'functions/{domain,protocol}/**'];

// Each layer may import only the layers after it.
const LAYERS = [
  ['./src/views'],
  ['./src/redux', './src/queries'],
  ['./src/firebase', './src/lock', './src/storage'],
  ['./functions'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer imports only the layers below it.',
}));

const boundaryZones = [
  {
    target: ['./App.js', ...LAYERS.flat()],
    from: './src/native',
    message: 'Only entry points import device adapters; use `services`.',
  },
  {
    target: ['./App.js', './index.js', './src'],
    from: './functions',
    except: ['./domain', './protocol'],
    message: 'The app shares only domain/ and protocol/ with the server.',
  },
  {
    target: ['./functions/domain', './functions/protocol'],
    from: './functions',
    except: ['./domain', './protocol'],
    message: 'Shared code runs on the phone and cannot import server code.',
  },
  {
    target: './src/views',
    from: './src/storage',
    message: 'Views reach storage through a thunk.',
  },
  {
    target: ['./App.js', './index.js', './src', './functions'],
    from: ['./dev', './mocks'],
    message: 'Production code cannot import development code.',
  },
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/*',
  '@react-native-google-signin/google-signin',
  'react-native-biometrics',
  'react-native-ble-plx',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera',
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'timeout' },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['!.eslintrc.cjs', 'android/', 'ios/', 'build/', 'coverage/'],
  parserOptions: { ecmaVersion: 'latest' },
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
    'no-undef': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
  },
  overrides: [
    {
      files: ['*.cjs', 'dev/**', 'functions/**', 'mocks/**', 'scripts/**', '__tests__/**'],
      env: { node: true },
    },
    { files: ['dev/browser/**', 'dev/bench/page*.js'], env: { browser: true } },
    { files: ['mocks/**'], env: { jest: true } },
    {
      files: PHONE_FILES,
      rules: {
        'no-restricted-globals': ['error', 'Buffer', 'crypto', 'FinalizationRegistry'],
        'no-restricted-properties': [
          'error',
          ...MISSING_IN_HERMES.map(member => ({ ...member, message: 'Hermes lacks it.' })),
        ],
      },
    },
    {
      files: PHONE_FILES,
      excludedFiles: ['src/native/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', ...DEVICE_LIBRARIES] }] },
    },
  ],
};
