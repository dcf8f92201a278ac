// `npm start`: installs and builds where needed, then serves the app.
import { installApp } from './lib/install.mjs';
import { openToUser } from './lib/open-to-user.mjs';
import { main } from './lib/run.mjs';
import { buildWebIfChanged } from './lib/web-build.mjs';

await main(async () => {
  installApp();
  await buildWebIfChanged();
  await openToUser();
});
