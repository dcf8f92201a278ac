import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expo, installed, ROOT } from './run.mjs';

export const DIST = join(ROOT, 'dist');

const STAMP = join(DIST, '.sources');
const SOURCE_FOLDERS = ['src', 'assets', 'public', 'scripts'];
const SOURCE_FILES = [
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package.json',
  'package-lock.json',
  'tsconfig.json',
];

function filesIn(folder) {
  if (!existsSync(join(ROOT, folder))) return [];
  return readdirSync(join(ROOT, folder), { withFileTypes: true }).flatMap((entry) =>
    entry.isDirectory() ? filesIn(`${folder}/${entry.name}`) : `${folder}/${entry.name}`,
  );
}

function sourcesHash() {
  const hash = createHash('sha256');
  const paths = [...SOURCE_FILES, ...SOURCE_FOLDERS.flatMap(filesIn)];
  for (const path of paths.filter((name) => !/\.test\.tsx?$/.test(name)).sort()) {
    hash.update(`${path}\0`).update(readFileSync(join(ROOT, path)));
  }
  return hash.digest('hex');
}

/** Writes the service worker that keeps every file of `folder` for use without a server. */
export async function writeServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, and Metro names the folders of assets after it.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 64 * 1024 * 1024,
    swDest: join(folder, 'sw.js'),
    navigateFallback: '/index.html',
    // Metro adds a query to the addresses of some assets.
    ignoreURLParametersMatching: [/.*/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    // A new build waits until src/platform/offline says that no page needs the old one.
    skipWaiting: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

export async function buildWeb() {
  const hash = sourcesHash();
  expo(['export', '--platform', 'web']);
  // SQLite looks beside its worker first.
  copyFileSync(
    installed('@sqlite.org/sqlite-wasm/dist/sqlite3.wasm'),
    join(DIST, '_expo/static/js/web/sqlite3.wasm'),
  );
  await writeServiceWorker(DIST);
  writeFileSync(STAMP, hash);
}

export async function buildWebIfChanged() {
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sourcesHash()) return;
  console.log('Building the app…');
  await buildWeb();
}
