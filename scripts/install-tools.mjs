// `npm run setup`: installs everything that linting and testing need, unless it is there already.
import { installTools } from './lib/install.mjs';
import { main } from './lib/run.mjs';

await main(installTools);
