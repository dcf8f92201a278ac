import { installTools } from './lib/install.mjs';
import { runTool } from './lib/run-tool.mjs';
import { buildWebIfChanged } from './lib/web-build.mjs';

await runTool('tests/browser/kill/run.ts', async () => {
  installTools();
  (await import('./lib/install-browser.mjs')).installBrowser();
  await buildWebIfChanged();
});
