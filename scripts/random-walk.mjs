import { runTool } from './lib/run-tool.mjs';

await runTool('tests/random-walk/run.ts');
