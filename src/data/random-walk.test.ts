import { randomWalk } from '../../test-support/random-walk/walk';

// `npm run random-walk` takes 10,000 steps.
test('statuses, totals, files, amendments and the export hold after each step of a random walk', async () => {
  const counts = await randomWalk(14, 200);
  const taken = Object.keys(counts).filter((name) => counts[name].done > 0);
  expect(taken).toEqual(
    expect.arrayContaining([
      'issue a report',
      'import a log',
      'undo',
      'restore with Replace',
      'restore with Keep both',
    ]),
  );
});
