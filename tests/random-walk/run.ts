// `npm run random-walk -- [--steps N] [--seed N] [--jobs N]`
import { parseArgs } from 'node:util';

import { walkThreeDevices } from './three-devices';
import { randomWalk } from './walk';

/** Spreads the steps over that many jobs, each on three devices. Returns the questions asked. */
async function shareJobs(seed: number, steps: number, jobs: number) {
  const asked: Record<string, number> = {};
  for (let job = 0; job < jobs; job++) {
    const counts = await walkThreeDevices(seed + job, Math.ceil(steps / jobs));
    for (const [kind, count] of Object.entries(counts)) asked[kind] = (asked[kind] ?? 0) + count;
  }
  return asked;
}

export default async function run(args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: {
      steps: { type: 'string', default: '10000' },
      jobs: { type: 'string' },
      seed: { type: 'string', default: '1' },
    },
  });
  if (!Object.values(values).every((value) => /^[1-9]\d*$/.test(value)))
    throw new Error('--steps and --seed take whole numbers from 1 up.');
  const start = performance.now();
  const [seed, steps] = [Number(values.seed), Number(values.steps)];
  console.table(
    await (values.jobs ? shareJobs(seed, steps, Number(values.jobs)) : randomWalk(seed, steps)),
  );
  const seconds = Math.round((performance.now() - start) / 1000);
  console.log(`${values.steps} steps in ${seconds} s. Every check held after each.`);
}
