// Babel for the phone tests. A file that cannot tell iOS from Android is compiled once for both.
// For iOS, which `npm test` runs, esbuild takes the library files that need nothing of Babel's.
// Android has them all from Babel, as a build does.
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const babel = require('babel-jest').default;

const quick = require('../../support/jest/quick-transformer');

/** What Expo's preset rewrites for each platform. */
const TELLS_PLATFORM = /\bPlatform\b|process\.env|use dom/;

/** Flow, and what Expo's and Jest's Babel plugins rewrite. */
const NEEDS_BABEL = /@flow|process\.env|import\.meta|use dom|\bjest\.|codegenNative/;
const REACT_NATIVE = /node_modules[\\/]@?react-native[\\/]/;

const isPlainLibrary = (source, path) =>
  path.includes('node_modules') && !REACT_NATIVE.test(path) && !NEEDS_BABEL.test(source);

exports.createTransformer = (options) => {
  const own = babel.createTransformer(options);
  const either = babel.createTransformer({
    ...options,
    caller: { ...options.caller, platform: 'ios' },
  });
  return {
    getCacheKey: own.getCacheKey,
    process(source, path, jest) {
      if (options.caller.platform === 'ios' && isPlainLibrary(source, path))
        return quick.process(source, path);
      if (TELLS_PLATFORM.test(source)) return own.process(source, path, jest);
      const key = either.getCacheKey(source, path, { ...jest, configString: '' });
      const kept = join(jest.config.cacheDirectory, `either-phone-${key}.json`);
      if (existsSync(kept)) return JSON.parse(readFileSync(kept, 'utf8'));
      const compiled = either.process(source, path, jest);
      // Renamed, so that another worker never reads half of it.
      writeFileSync(`${kept}.${process.pid}`, JSON.stringify(compiled));
      renameSync(`${kept}.${process.pid}`, kept);
      return compiled;
    },
  };
};
