/**
 * zip.js can load further codecs from an address, by an `import()` that Metro leaves in the bundle
 * and Hermes cannot compile. The app registers no such codec.
 */
const withoutRemoteCodecs = ({ template }) => ({
  visitor: {
    Import(path, { filename = '' }) {
      if (!/zip\.js[\\/].*codec-registry\.js$/.test(filename)) return;
      path.parentPath.replaceWith(
        template.expression.ast`Promise.reject(new Error('No such codec.'))`,
      );
    },
  },
});

module.exports = { presets: ['babel-preset-expo'], plugins: [withoutRemoteCodecs] };
