import { mkdirSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The app's sandbox, new for each test file. The space catches a URI that is used as a path. */
export const deviceFolder = mkdtempSync(join(tmpdir(), 'weld phone-'));

for (const name of ['Documents', 'Caches', 'Library']) mkdirSync(join(deviceFolder, name));
