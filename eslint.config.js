const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const hermesLintConfig = require('./scripts/hermesLintConfig');

// A directory may import from its own layer and from later layers.
const LAYERS = [
  ['app'],
  ['components', 'providers'],
  ['stores'],
  ['services'],
  ['domain'],
  ['types', 'config', 'utils', 'locales'],
];
const TOOLING_DIRECTORIES = ['dev', 'tests', 'e2e', 'benchmarks', 'scripts'];

function createZone(targets, forbiddenSources) {
  const toPaths = (names) => names.map((name) => `./${name}`);
  return { target: toPaths(targets), from: toPaths(forbiddenSources) };
}

const importZones = [
  ...LAYERS.map((layer, index) =>
    createZone(layer, [
      ...LAYERS.slice(0, index).flat(),
      'adapters',
      'modules',
      ...TOOLING_DIRECTORIES,
    ]),
  ),
  createZone(
    ['adapters', 'modules'],
    ['app', 'components', 'providers', 'stores', 'services', ...TOOLING_DIRECTORIES],
  ),
  createZone(['index.ts'], TOOLING_DIRECTORIES),
];

module.exports = defineConfig([
  globalIgnores(['android', 'build', '**/dist', '**/.expo', 'test-results', 'coverage']),
  expoConfig,
  hermesLintConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'date-fns', message: 'Import date-fns/<function>; the barrel adds 261 kB.' },
            {
              name: 'lucide-react-native',
              message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.7 MB.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Declaration merging, which types the navigation routes, needs an empty interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
