import {
  entryValues,
  openSmallJob,
  stagePhoto,
  weldValues,
} from '@tests/support/records/small-job';

import { addEntryToEach, updateEntry } from './entries';
import { getFullHistory } from '../../queries/entries';
import { createWeld } from '../welds/welds';

test('markup goes on every weld of a bulk entry, and is then each entry’s own', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  const otherId = await createWeld(store, projectId, weldValues({ code: 'W-002' }), null);
  const points = [
    { x: 0.1, y: 0.2 },
    { x: 0.6, y: 0.7 },
  ];
  const markup = [{ tool: 'arrow', color: 'red', points }];
  const photo = await stagePhoto(store);
  const entryOf = async (id) => (await store.read((db) => getFullHistory(db, id))).entries[0];

  await addEntryToEach(store, [weldId, otherId], entryValues({ photos: [{ ...photo, markup }] }));
  expect((await entryOf(weldId)).photos[0].markup).toEqual(markup);
  await updateEntry(store, (await entryOf(weldId)).id, entryValues({ photos: [photo] }));
  expect((await entryOf(weldId)).photos[0].markup).toEqual([]);
  expect((await entryOf(otherId)).photos[0].markup).toEqual(markup);
});
