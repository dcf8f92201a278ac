// Prints what the app's own weld-log import understands of a file, as JSON.
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { describeLog } from '../src/exchange/weld-log/describe-log';
import { openLogFile } from '../src/exchange/weld-log/files/open-log-file';
import { dayOf, instantOf } from '../src/lib/dates';

export default async function printLog([name, ...more]: string[]): Promise<void> {
  if (!name || more.length > 0) throw new Error('Usage: npm run -s read-log -- FILE');
  const path = resolve(process.env.INIT_CWD ?? '.', name);
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found?.isFile()) throw new Error(`There is no file ${path}.`);
  const readRange = async (): Promise<Uint8Array> => new Uint8Array(readFileSync(path));
  const tables = await openLogFile({ size: found.size, readRange });
  console.log(JSON.stringify(await describeLog(tables, dayOf(instantOf(new Date()))), null, 2));
}
