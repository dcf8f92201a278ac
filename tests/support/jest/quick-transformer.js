// Compiles for Jest with esbuild, which takes a fraction of Babel's time.
const { transformSync } = require('esbuild');

module.exports = {
  process: (source, path) =>
    transformSync(source, {
      // In an .mjs file, esbuild would give a default import the whole module, as Node does.
      sourcefile: path.replace(/\.mjs$/, '.js'),
      loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
      jsx: 'automatic',
      format: 'cjs',
      supported: { 'dynamic-import': false },
      sourcemap: !path.includes('node_modules'),
    }),
};
