const SOURCE = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
  // The builds that phones and browsers get, which have none of Node's modules to lean on.
  '^pdfkit$': '<rootDir>/node_modules/pdfkit/js/pdfkit.browser.mjs',
  '^@zip.js/zip.js/(.*)$': '<rootDir>/node_modules/@zip.js/zip.js/$1',
  '^jschardet$': '<rootDir>/node_modules/jschardet/dist/jschardet.esm.min.js',
  '^fontkit$': '<rootDir>/node_modules/fontkit/dist/browser/index.js',
  '^#binary-trie$': '<rootDir>/node_modules/unicode-properties/binaryTrie.browser.js',
};

/** pdfkit and what it imports, which come only as ES modules. */
const PDFKIT = 'pdfkit|fontkit|restructure|linebreak|png-js|unicode-|dfa|brotli|@exodus';

/** Packages that give React Native ES modules, beyond those that the preset knows. */
const UNCOMPILED = [
  '@exodus',
  '@noble',
  '@op-engineering',
  '@shopify',
  '@tanstack',
  '@zip.js',
  'dejavu-fonts-ttf',
  'exifreader',
  'image-meta',
  'flatbush',
  'flatqueue',
  'jschardet',
  'lucide-react-native',
  'pdfjs-dist',
  'saxen',
  PDFKIT,
];

/** In Jest's sandbox each use of a global is a call into Node, unless it is handed to the module. */
const BUSY_GLOBALS = ['Array', 'Infinity', 'Math', 'Number', 'Object', 'String', 'Uint8Array'];

/** Metro does this to `import()` in a release build. */
const IMPORT_AS_REQUIRE = '@babel/plugin-transform-dynamic-import';

/** The real routes and the phone's platform files, over stand-ins for the native modules. */
function phone(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, options] = preset.transform['\\.[jt]sx?$'];
  const babel = (caller) => [
    '<rootDir>/tests/phone/support/babel-once.js',
    { ...options, caller: { ...options.caller, ...caller }, plugins: [IMPORT_AS_REQUIRE] },
  ];
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/tests/phone'],
    testMatch: ['<rootDir>/tests/phone/**/*.test.tsx'],
    moduleNameMapper: { ...SOURCE, ...preset.moduleNameMapper },
    transform: {
      '\\.(jpg|pdf|png|ttf|xml)$': '<rootDir>/tests/phone/support/asset-transformer.js',
      // As in a build, React Compiler takes the app's own code only.
      '^(?!.*node_modules).*/src/.*\\.tsx?$': babel({ supportsReactCompiler: true }),
      '\\.m?[jt]sx?$': babel(),
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`),
    ),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/phone/support/native-modules.ts'],
  };
}

const IN_NODE = {
  testEnvironment: 'node',
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  sandboxInjectedGlobals: BUSY_GLOBALS,
  moduleNameMapper: SOURCE,
  transform: { '\\.(m?js|tsx?)$': '<rootDir>/tests/support/jest/quick-transformer.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!@exodus/|@zip.js/|exifreader/|image-meta/|jschardet/|saxen/|expo-iap/|expo/virtual/|${PDFKIT})`,
  ],
};

/** What `npm test` leaves to `npm run test:all`. */
const SLOW = [
  '**/src/jobs/backup/{faults,full-disk,three-devices,merge-*}.test.ts',
  '**/weld-finder/*.test.ts',
];

module.exports = {
  // The first phone test compiles the whole app.
  testTimeout: 600_000,
  // Jest keeps much of each phone test's app in memory, so its worker is replaced from time to time.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...IN_NODE,
      displayName: 'core',
      testMatch: ['**/*.test.ts', ...SLOW.map((path) => `!${path}`)],
    },
    { ...IN_NODE, displayName: 'slow', testMatch: SLOW },
    phone('ios'),
    phone('android'),
  ],
};
