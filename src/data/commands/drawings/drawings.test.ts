import { FreeLimitReached } from '@/domain/subscription/free-limits';
import { addSmallDrawing, openSmallJob } from '@tests/support/records/small-job';

import { addDrawings, moveDrawing } from './drawings';
import { getDrawing, listDrawings } from '../../queries/drawings/drawings';

test('two drawings where the free version has room for one are both refused', async () => {
  const { store, projectId, drawingId } = await openSmallJob();
  const sheet = await store.read((db) => getDrawing(db, drawingId));
  const added = ['B', 'C'].map((title) => ({ sheet, input: { title, number: '', revision: '' } }));
  await expect(addDrawings(store, projectId, added)).rejects.toThrow(FreeLimitReached);
  expect(await store.read((db) => listDrawings(db, projectId))).toHaveLength(1);
});

test('a drawing moves by one place, and stays put at the end of the register', async () => {
  const { store, projectId, drawingId: first } = await openSmallJob();
  const second = await addSmallDrawing(store, projectId);
  const order = async () =>
    (await store.read((db) => listDrawings(db, projectId))).map(({ id }) => id);
  await moveDrawing(store, first, -1);
  expect(await order()).toEqual([first, second]);
  await moveDrawing(store, first, 1);
  expect(await order()).toEqual([second, first]);
});
