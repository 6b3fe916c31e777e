import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const SOURCE_FILES = ['{apps,packages}/*/{src,dev,benchmark}/**/*.{ts,tsx}', 'apps/mobile/index.tsx'];
const HERMES_FILES = ['{apps/mobile,packages/*}/src/**/*.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', '**/*.generated.ts']),
  eslint.configs.recommended,
  { files: ['apps/mobile/**'], extends: [expoConfig] },
  typescriptEslint.configs.strict,
  {
    // tsc and dependency-cruiser already resolve every import.
    files: ['apps/mobile/**'],
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: SOURCE_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true, allowNullish: false }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    // The return type of a function that returns a Kysely builder is inferred from its select list.
    files: ['apps/server/src/**/*queries.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: HERMES_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Hermes has no crypto global. Use expo-crypto.' },
        { name: 'Temporal', message: 'Hermes has no Temporal.' },
        { name: 'Intl', message: 'Intl differs between Node and Hermes. Use the formatters of the domain package.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted. Sort a copy of the array.' },
        { property: 'toLocaleString', message: 'The output differs on Hermes. Use formatMoney or formatDate.' },
        { property: 'toLocaleDateString', message: 'The output depends on the time zone. Use formatDate.' },
      ],
    },
  },
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
);
