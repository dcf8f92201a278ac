// `npm test`: installs and builds where needed, runs Jest and Playwright, and adds up their counts.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { installTools } from './lib/install.mjs';
import { attempt, installed, main, ROOT } from './lib/run.mjs';
import { buildWebIfChanged } from './lib/web-build.mjs';

/** A runner that crashes, or fails outside any test, counts as one failure. */
function tally(status, reportPath, count) {
  const counts = existsSync(reportPath)
    ? count(JSON.parse(readFileSync(reportPath, 'utf8')))
    : { passed: 0, failed: 1, skipped: 0 };
  return { ...counts, failed: Math.max(counts.failed, status === 0 ? 0 : 1) };
}

/** Beside the browser tests, whose waits leave it room. Its output is held back until it ends. */
async function runJest(folder) {
  const [reportPath, logPath] = [join(folder, 'jest.json'), join(folder, 'jest.log')];
  const log = openSync(logPath, 'w');
  const args = [
    installed('jest/bin/jest.js'),
    '--maxWorkers=25%',
    '--json',
    `--outputFile=${reportPath}`,
  ];
  const jest = spawn(process.execPath, args, { cwd: ROOT, stdio: ['ignore', log, log] });
  const [status] = await once(jest, 'exit');
  process.stdout.write(readFileSync(logPath));
  return tally(status, reportPath, (report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    skipped: report.numPendingTests + report.numTodoTests,
  }));
}

function runPlaywright(folder) {
  const reportPath = join(folder, 'e2e.json');
  const args = [installed('@playwright/test/cli.js'), 'test', '--reporter=list,json'];
  const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath };
  return tally(attempt(process.execPath, args, { env }).status, reportPath, ({ stats }) => ({
    passed: stats.expected,
    failed: stats.unexpected + stats.flaky,
    skipped: stats.skipped,
  }));
}

await main(async () => {
  installTools();
  (await import('./lib/install-browser.mjs')).installBrowser();
  await buildWebIfChanged();

  const reports = mkdtempSync(join(tmpdir(), 'weld-tests-'));
  const runs = await Promise.all([runJest(reports), runPlaywright(reports)]);
  rmSync(reports, { recursive: true });

  const total = (kind) => runs.reduce((sum, counts) => sum + counts[kind], 0);
  const skipped = total('skipped') > 0 ? `, ${total('skipped')} skipped` : '';
  console.log(`\n${total('passed')} passed, ${total('failed')} failed${skipped}`);
  process.exitCode = total('failed') > 0 ? 1 : 0;
});
