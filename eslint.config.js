const reactNative = require('@react-native/eslint-config/flat');

module.exports = [
  { ignores: ['android', 'ios', 'dist', 'test-results'] },
  ...reactNative,
  { files: ['**/*.mjs'], languageOptions: { sourceType: 'module' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
];
