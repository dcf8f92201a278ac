// `npm run random-walk -- [--steps N] [--seed N]`
import { parseArgs } from 'node:util';

import { randomWalk } from './walk';

export default async function run(args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: {
      steps: { type: 'string', default: '10000' },
      seed: { type: 'string', default: '1' },
    },
  });
  if (!Object.values(values).every((value) => /^[1-9]\d*$/.test(value)))
    throw new Error('--steps and --seed take whole numbers from 1 up.');
  const start = performance.now();
  console.table(await randomWalk(Number(values.seed), Number(values.steps)));
  const seconds = Math.round((performance.now() - start) / 1000);
  console.log(`${values.steps} steps in ${seconds} s. Every check held after each.`);
}
