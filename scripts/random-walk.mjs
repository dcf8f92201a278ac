import { runTool } from './lib/run-tool.mjs';

await runTool('test-support/random-walk/run.ts');
