import { reasonLines } from '@/domain/reports/amendment';
import { entryValues } from '@tests/support/records/small-job';
import { openTwoDevices, valuesOn } from '@tests/support/records/two-devices';
import { addDraft, addIssuedReport, snapshotOf } from '@tests/support/reports/issued-report';
import type { NodeStore } from '@tests/support/store/node-store';

import { saveReason } from './amendment-reasons';
import { issueReport } from './issue-report';
import { addEntry } from '../entries/entries';
import { deleteWeld } from '../welds/welds';

async function openAmended() {
  const job = await openTwoDevices(async ({ store, projectId, weldId }) => {
    await addEntry(store, weldId, entryValues());
    await addIssuedReport(store, projectId);
    await deleteWeld(store, weldId);
  });
  const [id] = valuesOn(job.phone, 'id FROM amendments ORDER BY sequence');
  return {
    ...job,
    give: (store: NodeStore, reason: string, isForAll = false) =>
      saveReason(store, id!, { reason, isForAll }),
    reasonsOn: async (store: NodeStore) =>
      (await snapshotOf(store, job.projectId)).amendments.map((each) =>
        reasonLines(each).flat().join(' | '),
      ),
  };
}

test('a reason serves the whole change, withdraws a draft, and can be corrected until it is issued', async () => {
  const { phone, projectId, give, reasonsOn } = await openAmended();
  await give(phone, ' Pinned twice ', true);
  const draft = await addDraft(phone, projectId);
  await give(phone, 'Duplicate');
  await expect(issueReport(phone, draft)).rejects.toThrow('Generate it again');
  expect(await reasonsOn(phone)).toEqual(['Reason | Duplicate', 'Reason | Pinned twice']);
});

test('a printed reason stays beside its successor, even one written on another device', async () => {
  const { phone, laptop, send, projectId, give, reasonsOn } = await openAmended();
  await give(phone, 'Pinned twice');
  await send(phone, laptop);
  await addIssuedReport(phone, projectId);
  await give(laptop, 'Not welded');
  await send(laptop, phone);
  expect(await reasonsOn(phone)).toEqual([
    'Reason | Not welded | Earlier reason, in 002 | Pinned twice',
    '',
  ]);
  await give(phone, '');
  expect(await reasonsOn(phone)).toEqual(['Earlier reason, in 002 | Pinned twice', '']);
});
