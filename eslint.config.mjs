import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const TIMER_GLOBALS = [
  'setTimeout',
  'setInterval',
  'setImmediate',
  'requestAnimationFrame',
  'performance',
];

const FAKES = {
  regex: '^@drone-pilot/(dev-|test)|(^|/)(dev|test)/',
  message: 'Production source must not import from dev/ or test/.',
};
const REACT = {
  regex: '^(react|expo|@expo|@tanstack)',
  message: 'This layer must not depend on React.',
};
const SQL = { regex: '^(drizzle-orm|pg$|sql\\.js)', message: 'SQL belongs in a repository.' };
const NETWORK = {
  regex: '^(ofetch|node:)',
  message: 'This layer receives its I/O as a dependency.',
};
const SERVER = {
  regex: '^@drone-pilot/server',
  message: 'Only the server may import server code.',
};
const MOBILE = { regex: '^@drone-pilot/mobile', message: 'Only the app may import app code.' };
const LOCAL_STORE = {
  regex: '^@drone-pilot/local-store',
  message: 'Only the app may import local-store.',
};
const ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index adds 2.6 MB.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [FAKES, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/public/', '**/expo-env.d.ts', '**/test-results/']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], rules: { 'no-undef': 'off' } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [tseslint.configs.recommended] },
  {
    files: ['{apps,packages,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.node.json', 'tsconfig.app.json'] } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['{apps,dev}/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },

  // Layer rules. See docs/architecture.md.
  restrictImports(['packages/domain/src/**'], [REACT, SQL, NETWORK, SERVER, MOBILE, LOCAL_STORE]),
  restrictImports(['packages/local-store/src/**'], [REACT, NETWORK, SERVER, MOBILE]),
  restrictImports(['apps/server/src/**'], [REACT, MOBILE, LOCAL_STORE]),
  restrictImports(['apps/mobile/**'], [SQL, SERVER, ICON_INDEX]),
  {
    files: ['{apps,packages}/*/src/**'],
    ignores: [...TEST_FILES, 'apps/server/src/main.ts', 'apps/server/src/commands/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only entry points read the environment.' },
      ],
    },
  },
  {
    files: ['packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time as a parameter or from a Clock.',
        },
      ],
    },
  },
  {
    files: ['packages/domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        ...TIMER_GLOBALS.map((name) => ({ name, message: 'Take a YieldControl as a parameter.' })),
      ],
    },
  },
);
