import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';
import { phoneLintConfig } from './client/test/phone-lint-config.js';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

/**
 * Restricts what the production code in `files` imports: no workspace but
 * `workspaces`, no `dev/` or `test/` directory, and nothing in `forbidden`.
 */
function restrictImports({ files, workspaces, forbidden = [] }) {
  const patterns = [
    {
      group: ['@dayline/*', ...workspaces.map((name) => `!@dayline/${name}`)],
      message:
        'Imports go one way: client and web → api-client → core ← server.',
    },
    {
      regex: '^(\\.\\./)+(api-client|bench|client|core|e2e|server|web)(/|$)',
      message: 'Import another workspace by its package name.',
    },
    {
      regex: '(^|/)(dev|test)(/|$)',
      message: 'Production code must not import dev/ or a test/ directory.',
    },
    ...forbidden,
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'e2e/test-results']),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['{client,dev,web}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  phoneLintConfig,
  {
    // Playwright reads a fixture's dependencies from its destructured parameter.
    files: ['e2e/**'],
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'core/ reads no clock. Take nowMs as a parameter.',
        },
      ],
    },
  },
  restrictImports({
    files: ['core/**'],
    workspaces: [],
    forbidden: [{ group: ['node:*'], message: 'core/ does no I/O.' }],
  }),
  restrictImports({
    files: ['{api-client,server}/**'],
    workspaces: ['core'],
  }),
  restrictImports({
    files: ['server/routes/**'],
    workspaces: ['core'],
    forbidden: [
      {
        regex: '/models/|^drizzle-orm|^pg$',
        message: 'A route calls a service, and the service calls the models.',
      },
    ],
  }),
  restrictImports({
    files: ['server/{jobs,realtime}/**'],
    workspaces: ['core'],
    forbidden: [
      {
        regex: '/(models|routes|http)/|^drizzle-orm|^pg$',
        message:
          'A job or a socket calls a service, and the service calls the models.',
      },
    ],
  }),
  restrictImports({
    files: ['server/services/**'],
    workspaces: ['core'],
    forbidden: [
      {
        regex: '/(routes|http|realtime|jobs)/|^(express|ws|pg)$|^drizzle-orm',
        message:
          'A service knows none of its callers, and its queries are in models/.',
      },
    ],
  }),
  restrictImports({
    files: ['server/models/**'],
    workspaces: ['core'],
    forbidden: [
      {
        regex: '/(routes|http|realtime|jobs|services)/',
        message: 'A model must not import the layers that call it.',
      },
    ],
  }),
  restrictImports({
    files: ['{client,web}/**'],
    workspaces: ['api-client', 'core'],
  }),
  restrictImports({
    files: ['client/{app,components}/**', 'web/{pages,components}/**'],
    workspaces: ['core'],
  }),
);
