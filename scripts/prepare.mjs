// Builds the app for the package: at `npm pack`, and when another folder installs it from git.
import { installApp } from './lib/install.mjs';
import { main, ROOT } from './lib/run.mjs';
import { buildWebIfChanged } from './lib/web-build.mjs';

const { npm_command: command, INIT_CWD: startedIn = ROOT } = process.env;

// npm also runs this after an ordinary install in the checkout, which needs no build.
if (command === 'pack' || command === 'publish' || !startedIn.startsWith(ROOT)) {
  await main(async () => {
    installApp();
    await buildWebIfChanged();
  });
}
