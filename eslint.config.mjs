import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const hermesMessage = 'Hermes does not implement this.';

/** The directories of src/. Each imports only from later rows, so no two import each other. */
const FEATURE_LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['runtime', 'ui'],
  ['connection-status'],
  ['vpn'],
  ['servers', 'speed-test'],
  ['premium'],
  ['diagnostics'],
  ['settings'],
];
const BASE_LAYERS = [['api', 'i18n', 'map', 'native'], ['config', 'storage'], ['time']];
const LAYERS = [...FEATURE_LAYERS, ...BASE_LAYERS];
const REACT_DIRECTORIES = ['screens', 'components', 'hooks', 'ui'];

function createImportZone(directory, forbiddenDirectories) {
  return {
    target: `src/${directory}`,
    from: ['app', 'modules', 'server'].concat(
      forbiddenDirectories.filter((name) => name !== directory).map((name) => `src/${name}`),
    ),
    message: 'Imports point down the layout table of docs/architecture.md.',
  };
}

const importZones = [
  ...LAYERS.flatMap((layer, index) =>
    layer.map((directory) => createImportZone(directory, LAYERS.slice(0, index + 1).flat())),
  ),
  createImportZone('ui', FEATURE_LAYERS.flat()),
  {
    target: ['index.ts', 'app', 'src', 'modules', 'server'],
    from: ['dev', 'tests', 'bench'],
    message: 'Production code must work with dev/, tests/ and bench/ deleted.',
  },
];

const oversizedImports = [
  { name: 'zod', message: 'Import zod/v3, which is 490 kB smaller.' },
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>; the root adds 1.9 MB.',
    allowTypeImports: true,
  },
];

const unguardedPressableImport = {
  name: 'react-native',
  importNames: ['Pressable'],
  message: 'Import @/ui/pressable, which counts a double tap once.',
};

const reactImports = [
  'react',
  'react-i18next',
  'zustand',
  '@tanstack/react-query',
  'expo-router',
].map((name) => ({ name, message: `Only ${REACT_DIRECTORIES.join(', ')} may depend on React.` }));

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
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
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
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: oversizedImports }],
    },
  },
  {
    files: REACT_DIRECTORIES.map((directory) => `src/${directory}/**`),
    ignores: ['src/ui/pressable.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...oversizedImports, unguardedPressableImport] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: REACT_DIRECTORIES.map((directory) => `src/${directory}/**`),
    rules: {
      'no-restricted-imports': ['error', { paths: [...oversizedImports, ...reactImports] }],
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
