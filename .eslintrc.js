const { readdirSync } = require('node:fs');

/** From the top of the import order to the bottom. A layer imports only the layers after it. */
const LAYERS = ['navigation', 'features', 'components', 'hooks', 'store', 'services', 'domain'];

const DEVICE_PACKAGES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-camera-roll/camera-roll',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-share',
  'react-native-view-shot',
];

const restrictedZones = [
  { target: './src', from: ['./dev', './e2e', './scripts', './test'] },
  { target: './src/!(services)/**', from: './src/services/native' },
  { target: './src/domain', from: './src', except: ['./domain'] },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
  })),
  ...readdirSync(`${__dirname}/src/features`).map(feature => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/android/', 'build/', 'coverage/', '/ios/', 'test-results/', 'vendor/'],
  settings: { 'import/resolver': { typescript: {} } },
  rules: {
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones: restrictedZones }],
    'import/order': [
      'error',
      {
        alphabetize: { order: 'asc', caseInsensitive: true },
        groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        pathGroups: [{ pattern: '@/**', group: 'internal' }],
      },
    ],
    // The daily pick's hash needs bitwise operators.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['src/services/native/**'],
      rules: { 'no-restricted-imports': ['error', ...DEVICE_PACKAGES] },
    },
    {
      files: ['src/domain/**/*.ts'],
      rules: { 'no-restricted-imports': ['error', 'react', 'react-native', ...DEVICE_PACKAGES] },
    },
  ],
};
