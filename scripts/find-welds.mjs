import { installPackages } from './lib/install.mjs';
import { runTool } from './lib/run-tool.mjs';

await runTool('scripts/weld-finder/print-welds.ts', installPackages);
