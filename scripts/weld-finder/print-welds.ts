// Prints what Find welds proposes for a PDF or a picture, as JSON.
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { sheetsIn } from './read-sheets';
import { proposeWelds } from '../../src/domain/weld-finder/propose-welds';

const rounded = (fraction: number): number => Number(fraction.toFixed(5));

export default async function printWelds([name, ...more]: string[]): Promise<void> {
  if (!name || more.length > 0) throw new Error('Usage: npm run -s find-welds -- FILE');
  const path = resolve(process.env.INIT_CWD ?? '.', name);
  if (!statSync(path, { throwIfNoEntry: false })?.isFile())
    throw new Error(`There is no file ${path}.`);
  const welds = [];
  for await (const { page, ink, texts } of sheetsIn(readFileSync(path))) {
    for (const { x, y, code } of await proposeWelds(ink, texts)) {
      welds.push({ page, x: rounded(x), y: rounded(y), id: code });
    }
  }
  console.log(JSON.stringify(welds, null, 2));
}
