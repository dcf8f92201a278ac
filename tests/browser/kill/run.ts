// `npm run kill-test -- [--rounds N] [--browsers N] [--seed N]`
import { parseArgs } from 'node:util';

import { killRepeatedly } from './rounds';
import { serve } from '../../../scripts/lib/server.mjs';

export default async function killTest(args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: {
      rounds: { type: 'string', default: '200' },
      browsers: { type: 'string', default: '3' },
      seed: { type: 'string', default: '1' },
    },
  });
  if (!Object.values(values).every((value) => /^[1-9]\d*$/.test(value)))
    throw new Error('--rounds, --browsers and --seed take whole numbers from 1 up.');
  const [rounds, browsers] = [Number(values.rounds), Number(values.browsers)];

  process.once('SIGINT', () => process.exit(130));
  const { address, stop } = await serve('dist', 0);
  const start = performance.now();
  const runs = await Promise.all(
    Array.from({ length: browsers }, (_, at) =>
      killRepeatedly(address, Number(values.seed) + at, Math.floor((rounds + at) / browsers)),
    ),
  ).finally(stop);
  const total = (key: keyof (typeof runs)[0]) => runs.reduce((sum, run) => sum + run[key], 0);
  console.log(
    `${rounds} kills in ${Math.round((performance.now() - start) / 1000)} s, ${total('inTransaction')} of them inside a transaction.`,
    `All ${total('saves')} acknowledged saves were kept, with no damage and no missing or orphaned file.`,
  );
}
