import { addSmallDrawing, openSmallJob, weldValues } from '@tests/support/records/small-job';
import { listWelds } from '@tests/support/store/list-welds';

import { arrangePin, createWeld, updateWeld } from './welds';
import { getWeld, suggestWeldId } from '../../queries/welds/welds';

test('a weld ID that differs only in case, spaces or dash is a duplicate', async () => {
  const { store, projectId } = await openSmallJob();
  await expect(createWeld(store, projectId, weldValues({ code: 'w – 001' }))).rejects.toMatchObject(
    {
      field: 'code',
      message: expect.stringContaining('W-001 already exists'),
    },
  );
});

test('two saves of one ID at the same moment make one weld', async () => {
  const { store, projectId } = await openSmallJob();
  const save = () => createWeld(store, projectId, weldValues({ code: 'W-002' }));
  const outcomes = await Promise.allSettled([save(), save()]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

test('welds list in natural order, and the next ID follows the prefix used last', async () => {
  const { store, projectId } = await openSmallJob();
  for (const code of ['W-10', 'W-2', 'FW-3'])
    await createWeld(store, projectId, weldValues({ code }));
  const welds = await store.read((db) => listWelds(db, projectId));
  expect(welds.map(({ code }) => code)).toEqual(['FW-3', 'W-001', 'W-2', 'W-10']);
  expect(await store.read((db) => suggestWeldId(db, projectId))).toBe('FW-4');
});

test('a weld keeps its pin through an edit, and loses it on another drawing', async () => {
  const { store, projectId, drawingId, weldId } = await openSmallJob();
  const read = () => store.read((db) => getWeld(db, weldId));
  await updateWeld(store, weldId, weldValues({ drawingId, code: 'W-001a' }));
  expect(await read()).toMatchObject({ pinX: 0.25, pinY: 0.5 });

  await updateWeld(
    store,
    weldId,
    weldValues({ drawingId: await addSmallDrawing(store, projectId) }),
  );
  expect(await read()).toMatchObject({ pinX: null, pinY: null });
});

test('a pin off the sheet is refused', async () => {
  const { store, weldId } = await openSmallJob();
  await expect(arrangePin(store, weldId, { pin: { x: 1.2, y: 0 }, balloon: null })).rejects.toThrow(
    'off the sheet',
  );
});
