import { addEntry } from '@/data/commands/entries/entries';
import { cutOutWeld } from '@/data/commands/welds/cut-out';
import { updateWelds } from '@/data/commands/welds/welds';
import { listWeldsOnDrawing } from '@/data/queries/welds/welds';
import { FreeLimitReached } from '@/domain/subscription/free-limits';
import { entryValues, openSmallJob } from '@tests/support/records/small-job';

import { PinRun } from './pin-run';

/** Quick pin on a drawing that has W-001 by welder 07, for a user who buys nothing. */
async function startRun() {
  const { store, projectId, drawingId } = await openSmallJob();
  const told: unknown[] = [];
  const newRun = () =>
    new PinRun(
      {
        store,
        withPaywall: (work) =>
          work().then(
            (result) => ({ result }),
            (error) => {
              if (!(error instanceof FreeLimitReached)) throw error;
              told.push('paywall');
              return null;
            },
          ),
        showFailure: async (error) => void told.push((error as Error).message),
      },
      { id: drawingId, projectId },
      () => undefined,
    );
  const run = newRun();
  run.begin();
  const saved = async () => {
    await run.whenSaved();
    return store.read((db) => listWeldsOnDrawing(db, drawingId));
  };
  const tap = (count: number) => {
    for (let n = 1; n <= count; n++) run.pin({ x: n / 100, y: 0.5 });
  };
  return { store, run, newRun, told, saved, tap };
}

test('taps that all come before the first save keep their order, and take no welder', async () => {
  const { saved, tap } = await startRun();
  tap(3);
  expect((await saved()).slice(1)).toMatchObject([
    { code: 'W-002', pinX: 0.01, welders: [] },
    { code: 'W-003', pinX: 0.02, welders: [] },
    { code: 'W-004', pinX: 0.03, welders: [] },
  ]);
});

test('taps that outrun the saves share a transaction, and a later run waits for them', async () => {
  const { store, run, newRun, saved, tap } = await startRun();
  await saved();
  const write = jest.spyOn(store, 'write');
  tap(5);
  await Promise.resolve();
  const later = newRun();
  later.begin();
  later.pin({ x: 0.9, y: 0.9 });
  await later.whenSaved();
  const shown = [...run.state.pins, ...later.state.pins].map(({ id, code }) => ({ id, code }));
  expect((await saved()).slice(1)).toMatchObject(shown);
  expect(shown.at(-1)?.code).toBe('W-007');
  expect(write).toHaveBeenCalledTimes(2);
});

test('a tap after Undo gets the ID that was given back, whatever is still being saved', async () => {
  const { run, saved, tap } = await startRun();
  tap(1);
  await saved();
  tap(1);
  await Promise.resolve();
  run.undo();
  run.undo();
  run.pin({ x: 0.9, y: 0.9 });
  expect((await saved()).slice(1)).toMatchObject([{ code: 'W-002', pinX: 0.9 }]);
});

test('a burst of taps past the free limit stops at it, and asks once', async () => {
  const { run, told, saved, tap } = await startRun();
  tap(30);
  expect(await saved()).toHaveLength(25);
  expect(told).toEqual(['paywall']);
  expect(run.state.pins).toHaveLength(24);
  expect(run.state.next?.code).toBe('W-026');
});

test('Undo takes back pins whether or not they are saved yet, and no earlier weld', async () => {
  const { run, saved, tap } = await startRun();
  tap(1);
  await saved();
  tap(2);
  await Promise.resolve();
  for (let n = 0; n < 5; n++) run.undo();
  expect(await saved()).toMatchObject([{ code: 'W-001' }]);
});

test('a typed welder goes on one weld only, unless carrying over is on', async () => {
  const { run, saved, tap } = await startRun();
  for (const withPersonal of [false, true]) {
    await saved();
    const next = run.state.next!;
    run.setNext({
      ...next,
      withPersonal,
      facts: { ...next.facts, welders: [{ id: 'K', pass: '' }] },
    });
    tap(2);
  }
  expect((await saved()).slice(1).map(({ welders }) => welders.length)).toEqual([1, 0, 1, 1]);
});

test('a pin that cannot be saved is taken off the map, with the cause', async () => {
  const { run, told, saved, tap } = await startRun();
  await saved();
  run.setNext({ ...run.state.next!, code: 'W-001', isCodeChosen: true });
  tap(2);
  expect(await saved()).toHaveLength(1);
  expect(run.state.pins).toEqual([]);
  expect(told).toEqual([expect.stringContaining('W-001 already exists')]);
});

test('a tap just before Quick pin ends is saved, and can no longer be undone', async () => {
  const { run, saved, tap } = await startRun();
  tap(1);
  run.end();
  await saved();
  run.undo();
  expect(await saved()).toHaveLength(2);
});

test('Undo leaves a weld that has been inspected since', async () => {
  const { store, run, told, saved, tap } = await startRun();
  tap(1);
  await addEntry(store, (await saved())[1]!.id, entryValues());
  run.undo();
  expect(await saved()).toHaveLength(2);
  expect(run.state.undoneIds).toEqual([]);
  expect(told).toEqual([expect.stringContaining('has a history')]);
});

test('a cut-out passes its facts to its replacement, and not to the next pin', async () => {
  const { store, run, saved, tap } = await startRun();
  tap(1);
  const [first, second] = await saved();
  await updateWelds(store, [first!.id], { weldType: 'CJP' });
  await updateWelds(store, [second!.id], { weldType: 'Fillet' });
  await cutOutWeld(store, first!.id, { cutOutOn: '2027-01-06', replacements: [{ code: 'W-003' }] });
  run.begin();
  tap(1);
  expect((await saved()).slice(2)).toMatchObject([{ weldType: 'CJP' }, { weldType: 'Fillet' }]);
});
