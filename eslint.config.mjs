import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { parser } from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Each folder of src/lib, and the others that it may import beside the common ones. */
const COMMON = ['base', 'model'];
const LIB_LAYERS = {
  ...Object.fromEntries(COMMON.map((folder) => [folder, []])),
  ros: [],
  map: [],
  link: ['ros', 'map'],
  robot: ['link', 'ros', 'map'],
  db: ['map/grid.ts'],
  merge: ['db', 'capture/photoPaths.ts'],
  backup: ['db', 'merge', 'capture/copyReferences.ts'],
  capture: ['robot', 'db'],
  mission: ['robot', 'db', 'map', 'capture'],
  readings: ['db', 'capture'],
  report: ['db', 'mission', 'capture', 'readings'],
  onboard: ['link', 'ros', 'mission'],
  session: [
    'onboard',
    'robot',
    'db',
    'map',
    'capture',
    'mission',
    'readings',
    'report',
    'merge',
    'backup',
    'sim/demo.ts',
  ],
  // The simulator shares no protocol logic with the code that it tests.
  sim: ['map/grid.ts'],
};

const forbid = (target, ...folders) => ({ target, from: folders.map((name) => `src/${name}`) });

const IMPORT_DIRECTIONS = [
  ...Object.entries(LIB_LAYERS).map(([folder, allowed]) => ({
    target: `src/lib/${folder}`,
    from: 'src/lib',
    except: [...new Set([folder, ...COMMON, ...allowed])],
  })),
  forbid('src/lib', 'app', 'components', 'store', 'theme', 'platform'),
  forbid('src/platform', 'app', 'components', 'store', 'theme'),
  forbid('src/theme', 'app', 'components', 'store'),
  forbid('src/store', 'app', 'components'),
  forbid('src/components', 'app', 'lib/link', 'lib/ros', 'lib/sim', 'lib/db', 'store/usePaged.ts'),
  // The system's sheets cover Stop, so one file opens them, and only while the robot stands.
  forbid('src/components/**/!(systemSheets.ts)', 'platform/sharing*', 'platform/documents*'),
  forbid('src/app', 'lib/link', 'lib/ros', 'lib/sim', 'lib/db'),
];

const NOT_ON_A_PHONE = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'indexedDB',
  'crypto',
  'Buffer',
];
const NO_TO_SORTED = { property: 'toSorted', message: 'Hermes lacks it.' };
const SENDS = '/^(navigate|sendAction|publish|callService)$/';
/** Sending by the robot's own motion, or taking that out to send by. `context.motion` is the sender. */
const ONE_SENDER = [
  `MemberExpression[object.property.name='motion'][object.object.name!='context']:matches([computed=true], [property.name=${SENDS}])`,
  "VariableDeclarator[init.name='robot'] > ObjectPattern > Property[key.name='motion']",
  "Property[value.property.name='motion']",
].map((selector) => ({
  selector,
  message: 'A run sends through the context’s motion, which asks the interlock first.',
}));
const NO_RECORDS = 'Read records through a hook in store/, and change them through lib/session.';
const DEVICE_STORAGE = [
  'expo-sqlite',
  'expo-file-system',
  '@react-native-async-storage/*',
  'idb-keyval',
];
const restrictImports = (...group) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [{ group: ['node:*', ...group] }],
      paths: [
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from lucide-react-native/icons.',
        },
      ],
    },
  ],
});

export default defineConfig(
  globalIgnores(['dist', '.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      // The type checker does these, and faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@(test|assets)?/' },
  },
  {
    files: ['{src,cli,bench,scripts}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_DIRECTIONS }],
    },
  },
  {
    files: ['{src,cli,bench,scripts}/**'],
    // A released migration never changes.
    ignores: [...TESTS, 'src/lib/db/migrations/v2/**'],
    rules: { complexity: ['error', 15] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...NOT_ON_A_PHONE],
      'no-restricted-properties': ['error', NO_TO_SORTED],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXOpeningElement > JSXIdentifier[name=/^[a-z]/]',
          message: 'A phone has no DOM elements.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TESTS, 'src/platform/**'],
    rules: restrictImports(...DEVICE_STORAGE),
  },
  {
    files: ['src/{app,components}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', NO_TO_SORTED, { property: 'db', message: NO_RECORDS }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: '@/store/stored', importNames: ['useStored'], message: NO_RECORDS },
      ],
    },
  },
  {
    files: ['src/lib/**'],
    ignores: TESTS,
    rules: restrictImports(...DEVICE_STORAGE, 'react', 'react-*', 'expo', 'expo-*'),
  },
  {
    files: ['src/lib/mission/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...ONE_SENDER] },
  },
  {
    files: ['test/native/**'],
    languageOptions: { globals: { jest: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // These rules are about what Metro inlines, and Metro never sees these files.
  {
    files: ['{scripts,cli,bench,e2e,test}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
);
