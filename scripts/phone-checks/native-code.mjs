import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { expo, installed, node, ROOT } from '../lib/run.mjs';

const QUIET = { stdio: 'pipe' };

/** Prebuild rewrites package.json, so it runs on a copy. */
export function prebuild(scratch) {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(ROOT, name), join(scratch, name), { recursive: true });
  }
  symlinkSync(installed(''), join(scratch, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], { ...QUIET, cwd: scratch, env: { CI: '1' } });
}

function autolinking(...args) {
  const program = installed('expo/bin/autolinking');
  return JSON.parse(node(program, [...args, '--json'], QUIET));
}

/** Each package with native code for `platform`, by name, as its folder. */
export function linkedPackages(platform) {
  const { modules } = autolinking('resolve', '--platform', platform);
  const { dependencies } = autolinking('react-native-config', '--platform', platform);
  const names = [...modules.map((module) => module.packageName), ...Object.keys(dependencies)];
  const folders = autolinking('verify', '--platform', platform).dependencies;
  return Object.fromEntries(
    names.map((name) => [name, folders.find((it) => it.name === name)?.path ?? installed(name)]),
  );
}

const appDependencies = () =>
  Object.keys(JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8')).dependencies);

const manifestOf = (name) => JSON.parse(readFileSync(installed(`${name}/package.json`), 'utf8'));

export function checkAutolinking() {
  assert.deepEqual(autolinking('verify').duplicates, [], 'A native module is installed twice.');

  for (const platform of ['ios', 'android']) {
    const linked = linkedPackages(platform);
    const unlinked = appDependencies().filter(
      (name) => readdirSync(installed(name)).includes(platform) && !linked[name],
    );
    assert.deepEqual(unlinked, [], `Not linked on ${platform}: ${unlinked}`);
  }

  const { modules } = autolinking('resolve', '--platform', 'apple');
  for (const name of ['expo-dev-launcher', 'expo-dev-menu']) {
    const { debugOnly } = modules.find((module) => module.packageName === name);
    assert.ok(debugOnly, `${name} would be linked into release builds.`);
  }
}

export function checkCodegen(scratch) {
  const script = installed('react-native/scripts/generate-codegen-artifacts.js');
  const libraries = appDependencies().flatMap((name) => manifestOf(name).codegenConfig?.name ?? []);
  for (const platform of ['ios', 'android']) {
    const output = join(scratch, `codegen-${platform}`);
    node(script, ['--path', scratch, '--targetPlatform', platform, '--outputPath', output], QUIET);
    const generated = readdirSync(output, { recursive: true }).join('\n');
    for (const library of libraries) {
      assert.ok(generated.includes(library), `No ${platform} code was generated for ${library}.`);
    }
  }
}
