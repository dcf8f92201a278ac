import { readFileSync } from 'node:fs';

import { hasSamples, samplePath } from '@tests/support/files/samples';
import { openLoggedJob } from '@tests/support/weld-log/logged-job';

import { setStatusByHand } from '../statuses/hand-status';

const sample = (name: string) => new Uint8Array(readFileSync(samplePath(`cases/${name}.xlsx`)));

(hasSamples ? describe : describe.skip)('the sample logs of successive weeks', () => {
  test('the second week corrects the first', async () => {
    const job = await openLoggedJob();
    await job.load(sample('week1'));
    await job.load(sample('week2'));
    const rejected = (await job.all()).filter(({ statusId }) => statusId === 'rejected');
    expect(rejected.map(({ code }) => code)).toEqual(['W-005', 'W-006']);
    const shots = async (code: string) => (await job.entries(code)).slice(1);
    expect(
      await Promise.all(['W-002', 'W-003', 'W-004', 'W-005', 'W-009', 'W-010'].map(shots)),
    ).toEqual([
      ['RT Reject 2026-12-16 RT-001', 'RT Accept 2026-12-22 RT-009'],
      ['RT Accept 2026-12-16 RT-002'],
      ['RT Accept 2026-12-17 RT-002'],
      ['RT Reject 2026-12-17 RT-003'],
      ['RT Accept 2026-12-17 RT-004'],
      ['RT Reject 2026-12-17 RT-004', 'RT Accept RT-009'],
    ]);
    expect(await job.entries('W-008')).toEqual(['VT Accept 2026-12-16']);
    expect(await job.load(sample('week2'))).toMatchObject({ added: 0, changed: 0 });
  });

  test('a Hold set by hand stays, and a reject comes back', async () => {
    const job = await openLoggedJob();
    await job.load(sample('hold1'));
    await setStatusByHand(job.store, (await job.weld('W1')).id, 'hold');
    const statuses = async () => (await job.all()).map(({ statusId }) => statusId);
    await job.load(sample('hold2'));
    expect(await statuses()).toEqual(['hold', 'accepted', 'accepted']);
    await job.load(sample('hold3'));
    expect(await statuses()).toEqual(['hold', 'accepted', 'rejected']);
  });

  test.each([
    ['sheet', 8],
    ['line', 6],
    ['rev', 4],
  ])('the two %s logs hold %i welds', async (name, count) => {
    const job = await openLoggedJob();
    for (const week of [1, 2, 1]) await job.load(sample(name + week), { idsRestart: true });
    expect(await job.all()).toHaveLength(count);
  });

  test('a second row by another welder is a numbered repair', async () => {
    const job = await openLoggedJob();
    await job.load(sample('repair'));
    expect((await job.weld('W1')).entries).toMatchObject([
      { repair: null },
      { kind: 'reinspection', statusId: 'accepted', repair: { number: '1', welder: '11' } },
    ]);
    expect(await job.load(sample('repair'))).toMatchObject({ added: 0, changed: 0 });
  });

  test('each sheet of S-200 gets its own welds', async () => {
    const job = await openLoggedJob();
    const [first, second] = [await job.addDrawing('S-200'), await job.addDrawing('S-200')];
    await job.load(sample('ms'));
    expect((await job.all()).map(({ drawingId }) => drawingId)).toEqual([
      first,
      first,
      second,
      second,
    ]);
  });
});
