const SOURCE = {
  '^@/(.*)$': '<rootDir>/src/$1',
  // The builds that phones and browsers get, which have none of Node's modules to lean on.
  '^pdfkit$': '<rootDir>/node_modules/pdfkit/js/pdfkit.browser.mjs',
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
  'exifreader',
  'image-meta',
  'flatbush',
  'flatqueue',
  'lucide-react-native',
  'pdfjs-dist',
  PDFKIT,
];

/** The real routes and the phone's platform files, over stand-ins for the native modules. */
function phone(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/phone-tests/**/*.test.tsx'],
    moduleNameMapper: { ...SOURCE, ...preset.moduleNameMapper },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`),
    ),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/phone-tests/support/native-modules.ts'],
  };
}

module.exports = {
  // The first phone test compiles the whole app.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      moduleNameMapper: SOURCE,
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      transformIgnorePatterns: [
        `/node_modules/(?!@exodus/|exifreader/|image-meta/|expo-iap/|expo/virtual/|${PDFKIT})`,
      ],
    },
    phone('ios'),
    phone('android'),
  ],
};
