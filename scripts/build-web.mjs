// Builds the browser app into dist/.
import { main } from './lib/run.mjs';
import { buildWeb } from './lib/web-build.mjs';

await main(buildWeb);
