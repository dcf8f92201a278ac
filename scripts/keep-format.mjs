import { runTool } from './lib/run-tool.mjs';

await runTool('tests/formats/keep-format.ts');
