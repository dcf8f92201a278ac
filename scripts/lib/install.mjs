import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { attempt, installed, npm, ROOT } from './run.mjs';

const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), 'utf8'));

function satisfiesLock(withTools) {
  return Object.entries(readJson('package-lock.json').packages).every(([path, locked]) => {
    const mayBeAbsent = locked.optional || (!withTools && (locked.dev || locked.devOptional));
    if (path === '' || mayBeAbsent) return true;
    const manifest = `${path}/package.json`;
    return existsSync(join(ROOT, manifest)) && readJson(manifest).version === locked.version;
  });
}

function install(withTools) {
  if (satisfiesLock(withTools)) return;
  // On standard error, since a tool's own output may be piped.
  console.error('Installing packages…');
  const command = existsSync(installed('')) ? ['install', '--no-save'] : ['ci'];
  const scope =
    withTools || existsSync(installed('@playwright/test')) ? '--include=dev' : '--omit=dev';
  npm([...command, scope, '--ignore-scripts', '--prefer-offline', '--no-audit', '--no-fund'], {
    stdio: ['inherit', 2, 2],
  });
}

/** What building and serving the app takes. Compiles nothing. */
export const installApp = () => install(false);

/** For a tool that needs no database. Compiles nothing. */
export const installPackages = () => install(true);

/** The app's packages, the development tools, and the SQLite addon that tests run on. */
export function installTools() {
  install(true);
  const probe = ['-e', "new (require('better-sqlite3'))(':memory:')"];
  if (attempt(process.execPath, probe, { stdio: 'ignore' }).status === 0) return;
  console.log('Preparing SQLite for the tests. Compiling it takes a minute or two…');
  npm(['rebuild', 'better-sqlite3'], { env: { JOBS: 'max' } });
}
