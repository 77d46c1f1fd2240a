const { importZones } = require('./scripts/lint/importZones');
const { colorRestrictions, shippedCodeRules } = require('./scripts/lint/restrictions');

const SHIPPED_FILES = ['index.js', 'App.tsx', 'src/**', 'content/**'];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/', 'vendor/', 'test-results/', 'coverage/'],
  settings: { 'import/resolver': { typescript: true } },
  reportUnusedDisableDirectives: true,
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-extraneous-dependencies': 'error',
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['dev/**'],
      rules: { 'no-restricted-syntax': ['error', ...colorRestrictions] },
    },
    { files: SHIPPED_FILES, excludedFiles: TEST_FILES, rules: shippedCodeRules.general },
    { files: ['src/domain/**'], excludedFiles: TEST_FILES, rules: shippedCodeRules.domain },
    { files: ['src/theme/**'], rules: shippedCodeRules.theme },
    { files: ['index.js', 'src/native/**'], rules: shippedCodeRules.native },
  ],
};
