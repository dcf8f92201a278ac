// Builds the browser app into dist/. With `--if-changed`, only if its sources have changed.
import { main } from './lib/run.mjs';
import { buildWeb, buildWebIfChanged } from './lib/web-build.mjs';

await main(process.argv.includes('--if-changed') ? buildWebIfChanged : buildWeb);
