import { advanced, queueOf, skipped, movedTo, waitingIn } from '@/domain/pins/place-queue';
import { NO_FACTS } from '@/domain/welds/weld-facts';
import {
  addSmallDrawing,
  openTestStore,
  projectValues,
  weldValues,
} from '@tests/support/records/small-job';

import { insertWelds } from './new-welds';
import { placeWeld } from './place-weld';
import { createWeld } from './welds';
import { listDrawings } from '../../queries/drawings/drawings';
import { listWeldsToTakeOn } from '../../queries/drawings/to-place';
import { createProject } from '../projects/projects';

const pin = { x: 0.5, y: 0.25 };

async function openJob() {
  const store = await openTestStore();
  const projectId = await createProject(store, projectValues({ weldIdScope: 'drawing' }));
  const drawingId = await addSmallDrawing(store, projectId);
  return {
    store,
    projectId,
    drawingId,
    add: (code: string, on = '') =>
      createWeld(store, projectId, weldValues({ code, drawingId: on })),
    offered: async () =>
      (await store.read((db) => listWeldsToTakeOn(db, drawingId))).map(({ code }) => code),
  };
}

test('welds on no drawing are offered in natural order, and can be put back', async () => {
  const { store, drawingId, add, offered } = await openJob();
  await add('W-10');
  const id = await add('W-9');
  expect(await offered()).toEqual(['W-9', 'W-10']);
  await placeWeld(store, id, { drawingId, pin });
  expect(await offered()).toEqual(['W-10']);
  await placeWeld(store, id, { drawingId: null, pin: null });
  expect(await offered()).toEqual(['W-9', 'W-10']);
});

test('a weld whose ID is taken on the drawing is neither offered nor placed', async () => {
  const { store, projectId, drawingId, add, offered } = await openJob();
  await add('W-1', drawingId);
  const twin = await add('w – 1');
  expect(await offered()).toEqual([]);
  await expect(placeWeld(store, twin, { drawingId, pin })).rejects.toThrow('already exists');
  expect(await store.read((db) => listDrawings(db, projectId))).toMatchObject([
    { weldCount: 1, unplacedCount: 1 },
  ]);
});

test('a weld whose log names another drawing waits for that one', async () => {
  const { store, projectId, offered } = await openJob();
  const logged = Object.entries({ 'W-1': 'S-102', 'W-2': 's – 101', 'W-3': null }).map(
    ([code, loggedDrawing]) => ({ ...NO_FACTS, code, drawingId: null, loggedDrawing }),
  );
  await store.write((db) => insertWelds(store, db, projectId, logged));
  expect(await offered()).toEqual(['W-2', 'W-3']);
});

test('a skipped weld comes round again, and one that is undone is next', () => {
  const [a, b, c] = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
  const twoPlaced = advanced(advanced(skipped(queueOf([a, b, c]))));
  expect(twoPlaced).toMatchObject({ placed: [b, c], current: a });
  expect(advanced(twoPlaced).current).toBeUndefined();
  const undone = movedTo(twoPlaced, 'c');
  expect([undone.current, waitingIn(undone)]).toEqual([c, [a, c]]);
});
