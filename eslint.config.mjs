import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const hermesMessage = 'Hermes does not implement this.';

export default defineConfig([
  { ignores: ['android/', '**/dist/', '**/target/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**', 'modules/**', 'server/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'zod', message: 'Import zod/v3, which is 490 kB smaller.' },
            {
              name: 'lucide-react-native',
              message: 'Import lucide-react-native/icons/<name>; the root adds 1.9 MB.',
              allowTypeImports: true,
            },
          ],
          patterns: [
            {
              regex: '^(\\.\\.?/)+(dev|tests|bench)/',
              message: 'Production code must work with dev/, tests/ and bench/ deleted.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**', 'modules/**', 'dev/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'toBase64', 'fromBase64', 'throwIfAborted'].map(
          (property) => ({ property, message: hermesMessage }),
        ),
        ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Locale', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: hermesMessage }),
        ),
        { object: 'AbortSignal', property: 'timeout', message: 'Use the injected Clock.' },
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Use expo-crypto.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
]);
