// `npm run check:compiler [FILE…]`: fails if React Compiler skips a component or a hook. A build skips
// them silently, and they lose their memoising.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { transformSync } from '@babel/core';

const CALLS_HOOK = /\buse([A-Z]\w*)?[(<]/;
const MAY_HAVE_WORKLETS = /react-native-(reanimated|gesture-handler|worklets)/;
const SKIPS = ['CompileError', 'CompileSkip', 'PipelineError'];

function transform(path, source, plugins) {
  const syntax = path.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'];
  const options = { filename: path, configFile: false, parserOpts: { plugins: syntax }, plugins };
  return transformSync(source, options).code;
}

const countWorklets = (code) => code.split('__workletHash').length - 1;

function sourcePaths() {
  return readdirSync('src', { recursive: true })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => join('src', name));
}

const named = process.argv.slice(2);
const faults = new Set();
let compiledCount = 0;

for (const path of named.length > 0 ? named : sourcePaths()) {
  const source = readFileSync(path, 'utf8');
  if (!path.endsWith('.tsx') && !CALLS_HOOK.test(source)) continue;
  const logEvent = (_, { kind, detail, reason, data, fnLoc }) => {
    if (kind === 'CompileSuccess') compiledCount++;
    if (!SKIPS.includes(kind)) return;
    const line = (detail?.primaryLocation?.()?.start ?? fnLoc?.start)?.line;
    faults.add(`${path}:${line} is skipped: ${detail?.reason ?? reason ?? data}`);
  };
  const worklets = MAY_HAVE_WORKLETS.test(source) ? ['react-native-worklets/plugin'] : [];
  const code = transform(path, source, [
    ['babel-plugin-react-compiler', { logger: { logEvent } }],
    ...worklets,
  ]);
  // The compiler moves callbacks, and one that is then not found to be a worklet fails on phones only.
  if (
    worklets.length > 0 &&
    countWorklets(code) !== countWorklets(transform(path, source, worklets))
  )
    faults.add(`${path} loses a worklet when it is compiled. Mark its callbacks 'worklet'.`);
}

for (const fault of faults) console.error(fault);
console.log(`React Compiler: ${compiledCount} compiled, ${faults.size} faults`);
if (faults.size > 0 || compiledCount === 0) process.exitCode = 1;
