const reactNativeConfig = require('@react-native/eslint-config/flat');

module.exports = [
  {
    ignores: [
      '**/dist/',
      'android/',
      'build/',
      'ios/',
      'server/',
      'test-results/',
      'src/api/generated.ts',
    ],
  },
  ...reactNativeConfig,
  {
    rules: { 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: [
      'index.js',
      'App.tsx',
      '{src,fill-script/src,companion}/**/*.{ts,tsx}',
    ],
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }],
    },
  },
  {
    files: ['src/**/*.tsx'],
    rules: { 'react-native/no-color-literals': 'error' },
  },
];
