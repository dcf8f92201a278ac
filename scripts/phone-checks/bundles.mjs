import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expo, ROOT } from '../lib/run.mjs';

const HERMES_MAGIC = 'c61fbc03c103191f';

/** DOM components are bundled apart, for a web view, and may use all of these. */
const BROWSER_ONLY = [
  /^\/src\/.*\.web\.tsx?$/,
  /node_modules\/(react-native-web|react-dom|pdfjs-dist|@sqlite\.org|workbox-[^/]+)\//,
  /src\/platform\/.*\/browser-[^/]+$/,
  // A release must have no way to switch to the billing that charges nothing.
  /src\/platform\/billing\/local-billing/,
  /src\/features\/settings\/simulated-store-screen/,
];

export function checkBundles(scratch) {
  const output = join(scratch, 'export');
  // Metro's cache is shared between checkouts, yet holds DOM components by their absolute paths.
  const cache = join(ROOT, '.expo', 'phone-cache');
  mkdirSync(cache, { recursive: true });
  expo(['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', output], {
    stdio: 'pipe',
    env: { TMPDIR: cache, TEMP: cache },
  });

  for (const platform of ['ios', 'android']) {
    const folder = join(output, '_expo/static/js', platform);
    const bundle = join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.hbc')),
    );
    const bytecode = readFileSync(bundle);
    assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC, `${platform} is not bytecode.`);

    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    const paths = sources.map((path) => path.replaceAll('\\', '/'));
    assert.ok(paths.some((path) => path.endsWith('src/platform/database/index.ts')));
    const strays = paths.filter((path) => BROWSER_ONLY.some((pattern) => pattern.test(path)));
    assert.ok(strays.length === 0, `Browser-only modules on ${platform}:\n${strays.join('\n')}`);
    console.log(`  ${platform}: ${paths.length} modules, ${(bytecode.length / 1e6).toFixed(1)} MB`);
  }
}
