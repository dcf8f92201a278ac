const { readdirSync } = require('node:fs');
const { builtinModules } = require('node:module');

const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const phone = require('./scripts/phone-checks/lint-rules.cjs');
const { MISSING_GLOBALS } = require('./scripts/phone-checks/missing-built-ins.cjs');

const TESTS = ['**/*.test.{ts,tsx}'];

/** These run only in a browser or a web view. */
const WITH_DOM = [
  '**/*.web.{ts,tsx}',
  'src/platform/*/browser-*',
  'src/platform/pdf-pages/{engine,worker}/**',
  'src/platform/pictures/canvas.ts',
];

/** These run in plain Node as well as on a phone, and take the platform's services as arguments. */
const CORE = ['jobs', 'data', 'report', 'exchange', 'domain', 'lib'];

/** From the top down. Each may import only those below it, and those of its own rank. */
const LAYERS = [
  ['app'],
  ['features'],
  ['app-kit'],
  ['ui', 'jobs'],
  ['data', 'report', 'exchange'],
  ['domain'],
  ['lib'],
];

const inSource = (names) => names.map((name) => `src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((rank, at) => ({
    target: inSource(rank),
    from: inSource(LAYERS.slice(0, at + 1).flat()),
    message: `Imports point down: ${LAYERS.map((names) => names.join(', ')).join(' → ')}.`,
  })),
  {
    target: inSource(['ui', 'platform']),
    from: inSource(['app', 'features', 'app-kit', 'jobs', 'data', 'report', 'exchange']),
    message: 'Controls and device services know nothing of the records.',
  },
  {
    target: CORE.map((layer) => `src/${layer}`),
    from: 'src/platform',
    except: readdirSync(`${__dirname}/src/platform`).map((service) => `./${service}/types.ts`),
    message: 'This layer is handed platform services, and may import only their types.',
  },
  { target: 'src', from: ['tests', 'scripts', 'bench'] },
];

const NODE = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: "Phones and browsers have none of Node's modules.",
};
const REACT = {
  regex: '^(@?react|@?expo|@op-engineering|@tanstack|@shopify|lucide)',
  message: 'This layer runs in plain Node, without React or Expo.',
};
const SQL = { regex: '^drizzle-orm|/data/schema', message: 'SQL belongs in src/data.' };
const ALL_ICONS = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import icons singly, or all of them are bundled: lucide-react-native/icons/<name>.',
};
const UNGUARDED = {
  regex: '^(react-native(-gesture-handler)?|expo-router)$',
  importNamePattern: '^(Pressable|Touchable.*|.*Button|Switch|Link)$',
  message: 'Build controls on Tappable, which ignores the second half of a double tap.',
};

const forbid = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig(
  globalIgnores(['dist', '.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // TypeScript checks these, and far sooner.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@tests}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: {
      globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' },
    },
    // Only code that Metro bundles has its variables inlined.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro takes assets, and Jest its stand-ins, through require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // Playwright reads a fixture's needs from its destructured argument, even when there are none.
    files: ['tests/browser/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, ...WITH_DOM],
    plugins: { phone },
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS, 'navigator', 'window'],
      'phone/built-ins': 'error',
      'phone/no-lazy-any': 'error',
      'phone/text-in-text': 'error',
      'phone/worklet-calls': 'error',
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/ui/{tappable,modal}.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns: [UNGUARDED] }] },
  },
  forbid(['src/**/*.{ts,tsx}'], [NODE, SQL, ALL_ICONS]),
  forbid([`src/{${CORE}}/**/*.ts`], [NODE, SQL, REACT]),
  forbid(['src/data/**/*.ts'], [NODE, REACT]),
);
