import { createRequire } from 'node:module';
import { join } from 'node:path';

import { installTools } from './install.mjs';
import { main, ROOT } from './run.mjs';

/** Installs what is missing, then hands the arguments to a TypeScript file's default export. */
export const runTool = (path, install = installTools) =>
  main(async () => {
    await install();
    process.chdir(ROOT);
    // tsx applies the `@/` paths only to the files that its configuration includes.
    process.env.TSX_TSCONFIG_PATH = join(ROOT, 'bench/tsconfig.json');
    const { register } = await import('tsx/cjs/api');
    register();
    await createRequire(import.meta.url)(join(ROOT, path)).default(process.argv.slice(2));
  });
