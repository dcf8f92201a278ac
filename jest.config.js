const SOURCE = { '^@/(.*)$': '<rootDir>/src/$1' };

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
        '/node_modules/(?!exifreader/|image-meta/|expo-iap/|expo/virtual/)',
      ],
    },
    phone('ios'),
    phone('android'),
  ],
};
