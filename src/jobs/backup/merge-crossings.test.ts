// Each device's work is sound alone. These are the cases in which the two together would not be.
import { attach, replaceAttachmentFile } from '@/data/commands/attachments';
import { updateDrawing } from '@/data/commands/drawings/drawings';
import { addEntry, updateEntry } from '@/data/commands/entries/entries';
import { recordResult } from '@/data/commands/entries/record-result';
import { saveProjectStages } from '@/data/commands/statuses/required-stages';
import { mergeStamps } from '@/data/commands/welders/merge-stamps';
import { placeWeld } from '@/data/commands/welds/place-weld';
import { createWeld, updateWelds } from '@/data/commands/welds/welds';
import { stageSmallAttachment } from '@tests/support/records/attachments';
import { restoreItem } from '@tests/support/records/deleted';
import { addSmallDrawing, entryValues, weldValues } from '@tests/support/records/small-job';
import { openTwoDevices, valuesOn } from '@tests/support/records/two-devices';
import { merge, sendChanges } from '@tests/support/store/backups';
import type { NodeStore } from '@tests/support/store/node-store';
import { importFile } from '@tests/support/weld-log/weld-logs';

const onDay = (day: number) => `2027-01-0${day}T10:00:00+00:00`;
const withClock = (store: NodeStore, day: number) => ({ ...store, now: () => onDay(day) });
const result = (dispositionId: string, day: number, more = {}) =>
  entryValues({ dispositionId, performedAt: onDay(day), ...more });
const meanings = { ACC: 'accept', REJ: 'reject' };

const STATUSES = 'statusId FROM welds ORDER BY sortKey';

test('an Accept from a clock that runs ahead does not close a Reject recorded after it', async () => {
  const { phone, laptop, weldId, send } = await openTwoDevices();
  await recordResult(withClock(laptop, 9), weldId, 'VT', 'accept');
  await send(laptop, phone);
  await recordResult(withClock(phone, 4), weldId, 'VT', 'reject');
  await send(phone, laptop);
  for (const store of [phone, laptop]) expect(valuesOn(store, STATUSES)).toEqual(['rejected']);

  await addEntry(withClock(phone, 5), weldId, result('accept', 5));
  expect(valuesOn(phone, STATUSES)).toEqual(['accepted']);
});

test('an Accept does not settle a Reject that the other device took up with no disposition', async () => {
  const { phone, laptop, weldId, send } = await openTwoDevices();
  await addEntry(phone, weldId, result('reject', 3));
  await addEntry(phone, weldId, result('', 4, { observation: 'Ground out' }));
  await addEntry(laptop, weldId, result('accept', 5));
  await send(laptop, phone);
  expect(valuesOn(phone, STATUSES)).toEqual(['pending']);
  await addEntry(phone, weldId, result('accept', 6));
  expect(valuesOn(phone, STATUSES)).toEqual(['accepted']);
});

test('of two dates for an Accept, the default is not the one that closes a Reject', async () => {
  let id = '';
  const { phone, laptop, send } = await openTwoDevices(async ({ store, weldId }) => {
    await addEntry(store, weldId, result('reject', 3));
    id = await addEntry(store, weldId, result('accept', 4));
  });
  await updateEntry(phone, id, result('accept', 2));
  await updateEntry(laptop, id, result('accept', 5));
  await send(laptop, phone);
  expect(valuesOn(phone, STATUSES)).toEqual(['rejected']);
});

test('of two values for a weld’s field, the default is the one that requires a stage', async () => {
  const { phone, laptop, weldId, send } = await openTwoDevices(async (job) => {
    const stageRules = [{ field: 'weldType', value: 'CJP', stages: ['UT'] }];
    await saveProjectStages(job.store, job.projectId, { requiredStages: ['VT'], stageRules });
    await addEntry(job.store, job.weldId, result('accept', 4));
  });
  await updateWelds(phone, [weldId], { weldType: 'CJP' });
  await updateWelds(laptop, [weldId], { weldType: 'Fillet' });
  await send(laptop, phone);
  expect(valuesOn(phone, STATUSES)).toEqual(['pending']);
});

test.each([
  ['open', 'rejected'],
  ['closed', 'accepted'],
])('a tick on a Hold that has since become a Reject, answered “%s”', async (answer, status) => {
  let id = '';
  const { phone, laptop, weldId, send } = await openTwoDevices(
    async (job) =>
      (id = await addEntry(job.store, job.weldId, result('hold', 3, { method: 'RT' }))),
  );
  await addEntry(laptop, weldId, result('accept', 4, { closesIds: [id] }));
  await updateEntry(phone, id, result('reject', 3, { method: 'RT' }));
  expect((await send(laptop, phone, () => answer)).questions).toMatchObject([{ kind: 'closing' }]);
  expect((await send(phone, laptop)).questions).toEqual([]);
  for (const store of [phone, laptop]) expect(valuesOn(store, STATUSES)).toEqual([status]);
});

test('a result that both devices imported stays before what either recorded after it', async () => {
  const { phone, laptop, projectId, weldId, send } = await openTwoDevices(({ store, weldId: id }) =>
    addEntry(store, id, result('accept', 2)),
  );
  const log = (line: string) => `Weld No,RT Result,RT Date,RT Report\nW-001,${line}`;
  for (const method of ['MT', 'PT'])
    await addEntry(laptop, weldId, result('accept', 3, { method }));
  for (const store of [phone, laptop])
    await importFile(store, projectId, log('ACC,2027-01-04,RT-1'), { meanings });
  await importFile(phone, projectId, log('REJ,2027-01-04,RT-2'), { meanings });
  expect(valuesOn(phone, STATUSES)).toEqual(['rejected']);
  await send(laptop, phone);
  await send(phone, laptop);
  for (const store of [phone, laptop]) expect(valuesOn(store, STATUSES)).toEqual(['rejected']);
});

test('a logged weld keeps its ID against one that the other device only counted', async () => {
  const { phone, laptop, projectId, send } = await openTwoDevices();
  for (const [logging, counting, code] of [
    [phone, laptop, 'W-002'],
    [laptop, phone, 'W-003'],
  ] as const) {
    await importFile(logging, projectId, `Weld No,RT Result\n${code},ACC`, { meanings });
    await createWeld(counting, projectId, weldValues({ code }));
  }
  await send(laptop, phone);
  expect(valuesOn(phone, 'code FROM welds JOIN logged_welds USING (id) ORDER BY 1')).toEqual([
    'W-002',
    'W-003',
  ]);
});

test('of a logged weld that each device pinned elsewhere, the other pin can be restored', async () => {
  const { phone, laptop, projectId, drawingId, send } = await openTwoDevices();
  for (const [at, store] of [phone, laptop].entries()) {
    await importFile(store, projectId, 'Weld No,Size\nP-1,2');
    const [id] = valuesOn(store, 'id FROM logged_welds');
    await placeWeld(store, id, { drawingId, pin: { x: [0.1, 0.9][at], y: 0.5 } });
  }
  await send(laptop, phone);
  const pin = () => valuesOn(phone, "pinX FROM welds WHERE code = 'P-1'");
  const first = pin();
  await restoreItem(phone);
  expect([...first, ...pin()].sort()).toEqual([0.1, 0.9]);
});

test('a log from one device meets its drawing from the other', async () => {
  const { phone, laptop, projectId, send } = await openTwoDevices();
  await importFile(laptop, projectId, 'Drawing,Weld No\nISO-7,P-1');
  const drawingId = await addSmallDrawing(phone, projectId);
  await updateDrawing(phone, drawingId, { title: 'Line 7', number: 'ISO-7', revision: 'A' });
  const files = [await sendChanges(phone, projectId), await sendChanges(laptop, projectId)];
  await merge(laptop, files[0]);
  await merge(phone, files[1]);
  const [id] = valuesOn(phone, `id FROM welds WHERE drawingId = '${drawingId}'`);
  expect(id).toBeDefined();

  await placeWeld(phone, id, { drawingId, pin: { x: 0.5, y: 0.5 } });
  expect((await send(phone, laptop)).questions).toEqual([]);
  expect(valuesOn(laptop, "pinX FROM welds WHERE code = 'P-1'")).toEqual([0.5]);
});

test('stamps that one device merged are one welder on the other’s new welds too', async () => {
  const weldBy = (code: string) => weldValues({ code, welders: [{ id: 'JR', pass: '' }] });
  const { phone, laptop, projectId, send } = await openTwoDevices((job) =>
    createWeld(job.store, job.projectId, weldBy('W-002')),
  );
  await mergeStamps(phone, projectId, { from: 'JR', into: '07' });
  await addEntry(laptop, await createWeld(laptop, projectId, weldBy('W-003')), result('reject', 4));
  await send(laptop, phone);
  expect(
    valuesOn(phone, "welders->>'$[0].id' FROM welds UNION SELECT welders->>'$[0].id' FROM entries"),
  ).toEqual(['07']);
});

test('an attachment whose file both devices replaced has one file’s pages', async () => {
  const { phone, laptop, projectId, send } = await openTwoDevices(async (job) =>
    attach(job.store, job.projectId, await stageSmallAttachment(job.store), [{}]),
  );
  const [id] = valuesOn(phone, 'id FROM attachments');
  for (const [at, store] of [phone, laptop].entries()) {
    const file = { ...(await stageSmallAttachment(store)), byteCount: 10 + at };
    await replaceAttachmentFile(store, id, file);
  }
  const FILES = 'path FROM attachments UNION SELECT path FROM attachment_pages';
  const chosen = valuesOn(laptop, FILES);
  // Their files cross, and each keeps its own.
  const fromPhone = await sendChanges(phone, projectId);
  await send(laptop, phone, () => 'here');
  await merge(laptop, fromPhone, () => 'here');
  const { questions } = await send(laptop, phone, () => 'there');
  await send(phone, laptop);
  for (const store of [phone, laptop]) expect(valuesOn(store, FILES)).toEqual(chosen);
  expect(questions).toMatchObject([{ detail: expect.stringContaining('“File”') }]);
});

test('removing one dimension does not bring back the value of another that was corrected', async () => {
  let id = '';
  const measured = (values: Record<string, string>) =>
    result('reject', 4, {
      dimensions: Object.entries(values).map(([label, value]) => ({
        label,
        value,
        required: '',
        unit: 'in',
      })),
    });
  const { phone, laptop, send } = await openTwoDevices(async ({ store, weldId }) => {
    id = await addEntry(store, weldId, measured({ Length: '4', Leg: '1/4' }));
  });
  await updateEntry(phone, id, measured({ Leg: '1/4' }));
  await updateEntry(laptop, id, measured({ Length: '4', Leg: '3/16' }));
  await send(laptop, phone);
  expect(valuesOn(phone, 'label || value FROM dimensions')).toEqual(['Leg3/16']);
});
