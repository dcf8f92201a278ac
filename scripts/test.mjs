// `npm test`: installs and builds where needed, runs Jest and Playwright, and adds up their counts.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { installTools } from './lib/install.mjs';
import { attempt, installed, main } from './lib/run.mjs';
import { buildWebIfChanged } from './lib/web-build.mjs';

/** A runner that crashes, or fails outside any test, counts as one failure. */
function tally({ status }, reportPath, count) {
  const counts = existsSync(reportPath)
    ? count(JSON.parse(readFileSync(reportPath, 'utf8')))
    : { passed: 0, failed: 1, skipped: 0 };
  return { ...counts, failed: Math.max(counts.failed, status === 0 ? 0 : 1) };
}

function runJest(reportPath) {
  const args = [installed('jest/bin/jest.js'), '--json', `--outputFile=${reportPath}`];
  return tally(attempt(process.execPath, args), reportPath, (report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    skipped: report.numPendingTests + report.numTodoTests,
  }));
}

function runPlaywright(reportPath) {
  const args = [installed('@playwright/test/cli.js'), 'test', '--reporter=list,json'];
  const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath };
  return tally(attempt(process.execPath, args, { env }), reportPath, ({ stats }) => ({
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
  const runs = [runJest(join(reports, 'jest.json')), runPlaywright(join(reports, 'e2e.json'))];
  rmSync(reports, { recursive: true });

  const total = (kind) => runs.reduce((sum, counts) => sum + counts[kind], 0);
  const skipped = total('skipped') > 0 ? `, ${total('skipped')} skipped` : '';
  console.log(`\n${total('passed')} passed, ${total('failed')} failed${skipped}`);
  process.exitCode = total('failed') > 0 ? 1 : 0;
});
