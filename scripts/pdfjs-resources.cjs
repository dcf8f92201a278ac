// A phone's web view loads pdf.js from file://, where it can neither fetch nor start a worker
// script. So the worker, fonts, CMaps and image decoders are packed into one module.
const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const PDFJS = dirname(require.resolve('pdfjs-dist/package.json'));
const PACKED = join(__dirname, '../.expo/pdfjs-resources.json');
const NEEDED = {
  standard_fonts: /\.(pfb|ttf)$/,
  cmaps: /\.bcmap$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

/** As a classic script, since a page on file:// cannot start a module worker. */
function workerSource() {
  const source = readFileSync(join(PDFJS, 'legacy/build/pdf.worker.min.mjs'), 'utf8')
    .replaceAll('import.meta.url', 'self.location.href')
    .replace(/export\s*\{[^}]*\};?\s*$/, '');
  return `(()=>{"use strict";${source}\n})()`;
}

/** Gives the path of the module, written anew only where it would differ. */
function packPdfjsResources() {
  const files = {};
  for (const [folder, pattern] of Object.entries(NEEDED)) {
    for (const name of readdirSync(join(PDFJS, folder)).filter((each) => pattern.test(each))) {
      files[name] = readFileSync(join(PDFJS, folder, name), 'base64');
    }
  }
  const json = JSON.stringify({ worker: workerSource(), files });
  if (!existsSync(PACKED) || readFileSync(PACKED, 'utf8') !== json) {
    mkdirSync(dirname(PACKED), { recursive: true });
    writeFileSync(PACKED, json);
  }
  return PACKED;
}

module.exports = { packPdfjsResources };
