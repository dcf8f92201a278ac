// Babel for the phone tests. A file that cannot tell iOS from Android is compiled once for both.
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const babel = require('babel-jest').default;

/** What Expo's preset rewrites for each platform. */
const TELLS_PLATFORM = /\bPlatform\b|process\.env|use dom/;

exports.createTransformer = (options) => {
  const own = babel.createTransformer(options);
  const either = babel.createTransformer({
    ...options,
    caller: { ...options.caller, platform: 'ios' },
  });
  return {
    getCacheKey: own.getCacheKey,
    process(source, path, jest) {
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
