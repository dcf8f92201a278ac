#!/usr/bin/env node
// The installed package's command. The package holds the app already built.
import { existsSync } from 'node:fs';

import { openToUser } from './lib/open-to-user.mjs';
import { main } from './lib/run.mjs';
import { DIST } from './lib/web-build.mjs';

await main(async () => {
  if (!existsSync(DIST)) {
    throw new Error(
      'The app is not built. In a checkout, run `npm start`. From a git URL, install again and ' +
        "let npm run this package's prepare script.",
    );
  }
  await openToUser();
});
