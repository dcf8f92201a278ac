import { spawnSync } from 'node:child_process';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = join(dirname(fileURLToPath(import.meta.url)), '..', '..');

const QUIET_EXPO = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs a program to its end, in the project's folder unless told otherwise. */
export function attempt(program, args, { env, ...options } = {}) {
  return spawnSync(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    maxBuffer: Infinity,
    encoding: 'utf8',
    env: { ...process.env, ...QUIET_EXPO, ...env },
    ...options,
  });
}

/** Throws if the program fails. With `stdio: 'pipe'`, returns what it printed. */
export function run(program, args, options) {
  const { status, error, stdout, stderr } = attempt(program, args, options);
  if (status === 0) return stdout;
  const cause = [error?.message, stdout, stderr].filter(Boolean).join('\n');
  throw new Error(`This command failed: ${[program, ...args].join(' ')}\n${cause}`.trim());
}

/** The path of a file in an installed package. */
export const installed = (path) => join(ROOT, 'node_modules', path);

export const node = (script, args, options) => run(process.execPath, [script, ...args], options);

export const expo = (args, options) => node(installed('expo/bin/cli'), args, options);

// On Windows npm is a batch file, which only a shell can start.
export const npm = (args, options) =>
  run('npm', args, { shell: process.platform === 'win32', ...options });

/** Runs a script's work, and reports a failure as its message rather than a stack trace. */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    console.error(`\n${error.message}`);
    process.exit(1);
  }
}
