// Bundled files stay where they are and are known by their address, as in a release build on iOS.
const { pathToFileURL } = require('node:url');

module.exports = {
  process: (_, path) => ({ code: `module.exports = ${JSON.stringify(pathToFileURL(path).href)};` }),
};
