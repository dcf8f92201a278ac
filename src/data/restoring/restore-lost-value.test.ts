import type { WeldEditInput } from '@/domain/welds/weld-edit-input';
import { deletedItems, restoreItem } from '@tests/support/records/deleted';
import { entryValues, weldValues } from '@tests/support/records/small-job';
import { rotate } from '@tests/support/records/turn-drawing';
import { openTwoDevices, valuesOn } from '@tests/support/records/two-devices';
import { addIssuedReport } from '@tests/support/reports/issued-report';

import { addEntry, updateEntry } from '../commands/entries/entries';
import { removeOwnField, saveOwnField } from '../commands/welds/own-fields';
import {
  arrangePin,
  createWeld,
  deleteWeld,
  updateWeld,
  updateWelds,
} from '../commands/welds/welds';

async function afterConflict(here: WeldEditInput, there: WeldEditInput) {
  const job = await openTwoDevices(async ({ store, projectId }) => {
    for (const label of ['A', 'B'])
      await saveOwnField(store, projectId, { label, carriesOver: false });
  });
  await updateWelds(job.phone, [job.weldId], here);
  await updateWelds(job.laptop, [job.weldId], there);
  await job.send(job.laptop, job.phone, () => 'here');
  return job;
}

test('a lost value changes places with the present one, as an edit that is amended and sent on', async () => {
  const { phone, laptop, send, projectId } = await afterConflict({ size: '6' }, { size: '8' });
  await addIssuedReport(phone, projectId);
  expect(await restoreItem(phone)).toBe('“8” replaces “6”, which goes to Recently deleted.');
  expect(valuesOn(phone, `changes->>'$[0].now' FROM amendments`)).toEqual(['8']);
  expect((await send(phone, laptop)).questions).toEqual([]);
  expect(valuesOn(laptop, 'size FROM welds')).toEqual(['8']);
  expect(await deletedItems(laptop)).toMatchObject([{ kind: 'value', details: ['6'] }]);
});

test('it is refused while its weld is deleted, or once its field is removed', async () => {
  const { phone, projectId, weldId } = await afterConflict(
    { ownValues: { own_A: '1' } },
    { ownValues: { own_A: '2', own_B: '3' } },
  );
  expect(valuesOn(phone, 'ownValues FROM welds')).toEqual(['{"own_A":"1","own_B":"3"}']);
  await removeOwnField(phone, projectId, 'own_A');
  await expect(restoreItem(phone)).rejects.toThrow('field that has been removed');
  await deleteWeld(phone, weldId);
  await expect(restoreItem(phone, '· A')).rejects.toThrow('Weld W-001 has been deleted');
});

test('a weld ID that has been used again is refused', async () => {
  const { phone, laptop, send, projectId, drawingId, weldId } = await openTwoDevices();
  await updateWeld(phone, weldId, weldValues({ code: 'A', drawingId }));
  await updateWeld(laptop, weldId, weldValues({ code: 'B', drawingId }));
  await send(laptop, phone, () => 'here');
  await createWeld(phone, projectId, weldValues({ code: 'b' }));
  await expect(restoreItem(phone)).rejects.toThrow('Weld b already exists');
  expect(await deletedItems(phone)).toHaveLength(1);
});

test('a pin lands on its joint though the sheet has been turned since', async () => {
  const { phone, laptop, send, drawingId, weldId } = await openTwoDevices();
  await arrangePin(phone, weldId, { pin: { x: 0.1, y: 0.1 }, balloon: null });
  await arrangePin(laptop, weldId, { pin: { x: 0.3, y: 0.3 }, balloon: null });
  await send(laptop, phone, () => 'here');
  await rotate(phone, drawingId, 2);
  for (const x of [0.7, 0.9]) {
    await restoreItem(phone);
    expect(valuesOn(phone, 'round(pinX, 6) FROM welds')).toEqual([x]);
  }
});

test('a result shows its change of status first, and marks the entry as edited', async () => {
  const { phone, laptop, send } = await openTwoDevices(({ store, weldId }) =>
    addEntry(store, weldId, entryValues()),
  );
  const [id] = valuesOn(phone, 'id FROM entries');
  await updateEntry(phone, id!, entryValues({ dispositionId: 'reject' }));
  await updateEntry(laptop, id!, entryValues({ dispositionId: 'accept' }));
  await send(laptop, phone);
  const now = '2030-01-01T00:00:00+00:00';
  expect(await restoreItem({ ...phone, now: () => now })).toMatch(
    /^rejected → accepted\..*VT Reject.* no longer be open/,
  );
  expect(valuesOn(phone, 'editedAt FROM entries')).toEqual([now]);
});
