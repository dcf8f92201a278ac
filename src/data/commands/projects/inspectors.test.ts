import { BLANK_INSPECTOR } from '@/domain/inspectors/inspector-input';
import { openSmallJob, openTestStore } from '@tests/support/records/small-job';

import { createInspector, removeInspector } from './inspectors';
import { stageFile } from '../../files/staged-files';
import { listInspectors } from '../../queries/projects/inspectors';

test('a profile in use is archived, not deleted', async () => {
  const { store } = await openSmallJob();
  const [inspector] = await store.read(listInspectors);
  await removeInspector(store, inspector!.id);
  expect(await store.read(listInspectors)).toEqual([{ ...inspector, isArchived: true }]);
});

test('an unused profile goes with its signature', async () => {
  const store = await openTestStore();
  const signaturePath = await stageFile(store, 'signatures', 'svg', Uint8Array.of(1));
  await removeInspector(
    store,
    await createInspector(store, { ...BLANK_INSPECTOR, name: 'Dana', signaturePath }),
  );
  expect(await store.read(listInspectors)).toEqual([]);
  expect(store.storedPaths()).toEqual([]);
});
