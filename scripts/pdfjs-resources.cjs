// A phone's web view loads pdf.js from file://, where it can neither fetch nor start a worker
// script. So the worker, fonts, CMaps and image decoders are packed into one module.
const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { buildSync } = require('esbuild');

const PDFJS = dirname(require.resolve('pdfjs-dist/package.json'));
const PACKED = join(__dirname, '../.expo/pdfjs-resources.json');
const NEEDED = {
  standard_fonts: /\.(pfb|ttf)$/,
  cmaps: /\.bcmap$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

/** See `src/platform/pdf-pages/worker/internals.ts`. */
const INTERNALS = `Annotation, Dict, EvaluatorPreprocessor, FlateStream, ImageKind, LZWStream, Name, OPS,
  Page, PartialEvaluator, PDFImage, RunLengthStream, Stream, stringToPDFString`;

/** With the app's additions, as a classic script: a page on file:// cannot start a module worker. */
function workerSource() {
  const contents = `${readFileSync(join(PDFJS, 'legacy/build/pdf.worker.mjs'), 'utf8')}
    import { adaptWorker } from './src/platform/pdf-pages/worker';
    adaptWorker({ ${INTERNALS} });`;
  return buildSync({
    stdin: { contents, resolveDir: join(__dirname, '..') },
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'es2022',
    banner: { js: '"use strict";' },
    define: { 'import.meta.url': 'self.location.href' },
    logLevel: 'error',
    write: false,
  }).outputFiles[0].text;
}

/** Returns the path of the module, written anew only where it would differ. */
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
