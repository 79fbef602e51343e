import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**'];

const SERVER = { regex: '^(\\.\\./)+server/', message: 'Share code with the server in contract/.' };
const APP = { regex: '^(\\.\\./)+mobile/', message: 'Share code with the app in contract/.' };
const DEMO = { regex: '(^|/)demo(/|$)', message: 'Only the command line imports the demo.' };
const AXIOS = { regex: '^axios$', message: 'Screens and components reach the API through hooks.' };
const BEYOND_ZOD = { regex: '^(?!zod$|\\.)', message: 'The contract does no I/O: only zod.' };

const forbidImports = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/coverage/',
    'data/',
    'e2e/scratch/',
    'mobile/expo-env.d.ts',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', { max: 300 }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: globals.jest },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro loads assets with require, and Jest's mock factories cannot import.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  forbidImports(['contract/src/**'], [SERVER, APP, BEYOND_ZOD]),
  forbidImports(
    ['server/src/**'],
    [APP, DEMO],
    ['server/src/{demo,commands}/**', 'server/src/cli.ts'],
  ),
  forbidImports(['mobile/**'], [SERVER]),
  forbidImports(['mobile/**/{app,screens,components}/**'], [SERVER, AXIOS]),
);
