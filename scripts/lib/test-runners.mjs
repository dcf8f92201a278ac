// Jest and Playwright as processes that can run side by side. Each resolves to its counts.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { installed, ROOT } from './run.mjs';

/** A runner that crashes, or fails outside any test, counts as one failure. */
const CRASHED = { passed: 0, failed: 1, skipped: 0 };

async function exitStatusOf(args, options) {
  const child = spawn(process.execPath, args, { cwd: ROOT, stdio: 'inherit', ...options });
  const [status] = await once(child, 'exit');
  return status;
}

/** `run` writes a JSON report to the path that it is given, and `count` reads the counts from it. */
async function tally(run, count) {
  const folder = mkdtempSync(join(tmpdir(), 'weld-tests-'));
  const path = join(folder, 'report.json');
  const status = await run(path);
  const counts = existsSync(path) ? count(JSON.parse(readFileSync(path, 'utf8'))) : CRASHED;
  rmSync(folder, { recursive: true });
  return { ...counts, failed: Math.max(counts.failed, status === 0 ? 0 : 1) };
}

/** Its output is held back until it ends, so that it is not mixed with another runner's. */
export function runJest(args) {
  async function run(reportPath) {
    const logPath = `${reportPath}.log`;
    const log = openSync(logPath, 'w');
    const jest = [installed('jest/bin/jest.js'), '--json', `--outputFile=${reportPath}`, ...args];
    const status = await exitStatusOf(jest, { stdio: ['ignore', log, log] });
    closeSync(log);
    process.stdout.write(readFileSync(logPath));
    return status;
  }
  return tally(run, (report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    skipped: report.numPendingTests + report.numTodoTests,
  }));
}

/** Builds the app first, if it has changed. */
export async function runPlaywright(args) {
  if ((await exitStatusOf(['scripts/build-web.mjs', '--if-changed'])) !== 0) return CRASHED;
  const run = (reportPath) =>
    exitStatusOf([installed('@playwright/test/cli.js'), 'test', '--reporter=list,json', ...args], {
      env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    });
  return tally(run, ({ stats }) => ({
    passed: stats.expected,
    failed: stats.unexpected + stats.flaky,
    skipped: stats.skipped,
  }));
}
