import { runTool } from './lib/run-tool.mjs';

await runTool('test-support/formats/keep-format.ts');
