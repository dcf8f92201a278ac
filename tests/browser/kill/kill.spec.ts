import { restoring } from './job';
import { merging } from './merging';
import { killRepeatedly } from './rounds';
import { expect, test } from '../support/test';

test('killing the browser at random loses no acknowledged save and damages nothing', async ({
  address,
}) => {
  test.slow();
  const { saves } = await killRepeatedly(address, 1, 4);
  expect(saves).toBeGreaterThan(0);
});

test('a merge that is killed is all there or not at all', async ({ address }) => {
  test.slow();
  const { saves } = await killRepeatedly(address, 1, 3, (_, job) =>
    merging(job.projectId, job.otherDevice),
  );
  expect(saves).toBeGreaterThan(0);
});

test('a weld is whole, in place or in Recently deleted, after a kill', async ({ address }) => {
  test.slow();
  const { saves } = await killRepeatedly(address, 1, 3, (_, job) => restoring(job.projectId));
  expect(saves).toBeGreaterThan(0);
});
