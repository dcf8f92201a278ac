import { runTool } from './lib/run-tool.mjs';

await runTool('bench/make-project.ts');
