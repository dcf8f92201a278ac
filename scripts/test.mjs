// `npm test` and `npm run test:all`: installs and builds where needed, runs Jest and Playwright, and
// adds up their counts. `--all` adds the remaining tests to the everyday ones; `--rest` runs only those.
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { installTools } from './lib/install.mjs';
import { main } from './lib/run.mjs';
import { runJest, runPlaywright } from './lib/test-runners.mjs';

// One part selects these and the other leaves them out, so every test is in exactly one.
const [CORE, FIRST_PHONE] = ['core', 'ios'];
const ACCEPTANCE = String.raw`acceptance[\\/]`;

const cores = availableParallelism();
const workersFor = (share, least) => `--maxWorkers=${Math.max(least, Math.floor(cores * share))}`;

async function runEveryday() {
  // Each further worker would compile the whole app again, at the same moment as the first.
  const phone = runJest([workersFor(1 / 4, 1), '--selectProjects', FIRST_PHONE]);
  const browser = runPlaywright(['--grep', ACCEPTANCE]);
  // The core tests spread well over cores, so where there are few they go last.
  if (cores <= 2) await Promise.race([phone, browser]);
  return Promise.all([phone, browser, runJest([workersFor(1 / 2, 2), '--selectProjects', CORE])]);
}

const runRest = () =>
  Promise.all([
    runJest([workersFor(1 / 4, 1), '--ignoreProjects', CORE, FIRST_PHONE]),
    runPlaywright(['--grep-invert', ACCEPTANCE]),
  ]);

await main(async () => {
  const options = { all: { type: 'boolean' }, rest: { type: 'boolean' } };
  const { all, rest } = parseArgs({ options }).values;
  installTools();
  (await import('./lib/install-browser.mjs')).installBrowser();

  const runs = [];
  if (!rest) runs.push(...(await runEveryday()));
  if (all || rest) runs.push(...(await runRest()));

  const total = (kind) => runs.reduce((sum, counts) => sum + counts[kind], 0);
  if (total('skipped') > 0) console.log(`\n${total('skipped')} skipped`);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  process.exitCode = total('failed') > 0 ? 1 : 0;
});
