// Compiles the Node tests with esbuild, which takes a fraction of Babel's time.
const { transformSync } = require('esbuild');

module.exports = {
  process: (source, path) =>
    transformSync(source, {
      sourcefile: path,
      loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'js',
      format: 'cjs',
      supported: { 'dynamic-import': false },
      sourcemap: !path.includes('node_modules'),
    }),
};
