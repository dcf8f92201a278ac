import { closeNotice } from '@/data/commands/notices/closing';
import { createNotice, deleteDraftNotice, updateNotice } from '@/data/commands/notices/notices';
import { createWeld } from '@/data/commands/welds/welds';
import { getNotice } from '@/data/queries/notices/notices';
import { describeSubjects } from '@/data/queries/reports/printed-records';
import { closingValues, noticeValues, paperOf } from '@tests/support/records/notices';
import { weldValues } from '@tests/support/records/small-job';
import { openTwoDevices, valuesOn } from '@tests/support/records/two-devices';
import { addIssuedReport, snapshotOf } from '@tests/support/reports/issued-report';

test('the welds that two devices each add to a notice are all watched, in one order', async () => {
  const { phone, laptop, send, projectId, weldId } = await openTwoDevices();
  const id = await createNotice(phone, projectId, noticeValues([weldId]));
  await send(phone, laptop);
  for (const [store, code] of [
    [phone, 'W-002'],
    [laptop, 'W-003'],
  ] as const) {
    const addedId = await createWeld(store, projectId, weldValues({ code }));
    await updateNotice(store, id, noticeValues([weldId, addedId]));
  }
  await send(phone, laptop);
  await send(laptop, phone);
  for (const store of [phone, laptop]) {
    const [described] = await store.read((db) => describeSubjects(db, [{ subject: 'notice', id }]));
    const cited = Object.values(described![1].record.values).filter(
      ({ field }) => field === 'Weld',
    );
    expect(cited.map(({ text }) => text)).toEqual(['W-001', 'W-002', 'W-003']);
  }
});

test('a draft that one device deleted stays if the other has issued it', async () => {
  const { phone, laptop, send, projectId, weldId } = await openTwoDevices();
  const id = await createNotice(phone, projectId, noticeValues([weldId]));
  await send(phone, laptop);
  await deleteDraftNotice(laptop, id);
  await addIssuedReport(phone, projectId, paperOf(id));
  await send(laptop, phone);
  await send(phone, laptop);
  for (const store of [phone, laptop])
    expect(valuesOn(store, 'noticeId FROM notice_welds')).toEqual([id]);
});

test('a draft that both devices issued goes by one number on both', async () => {
  const { phone, laptop, send, projectId, weldId } = await openTwoDevices();
  const id = await createNotice(phone, projectId, noticeValues([weldId]));
  await send(phone, laptop);
  await addIssuedReport(phone, projectId, paperOf(id));
  await addIssuedReport(laptop, projectId, { ...paperOf(id), number: 'MR-NCN-001' });
  await send(laptop, phone);
  await send(phone, laptop);
  for (const store of [phone, laptop]) {
    expect((await store.read((db) => getNotice(db, id)))?.issued?.number).toBe('NCN-001');
    expect(await snapshotOf(store, projectId, paperOf(id))).toMatchObject({ number: 'NCN-001' });
  }
});

test.each([
  ['open', 'Cracked. 2 open', 'Closing'],
  ['closed', 'Undersize fillet. 1 closed', 'Nonconformance'],
])(
  'a closing never stands under words it was not given, answered “%s”',
  async (answer, state, lost) => {
    const { phone, laptop, send, projectId, weldId } = await openTwoDevices();
    const id = await createNotice(phone, projectId, noticeValues([weldId]));
    await addIssuedReport(phone, projectId, paperOf(id));
    await send(phone, laptop);
    await closeNotice(phone, id, closingValues());
    const addedId = await createWeld(laptop, projectId, weldValues({ code: 'W-002' }));
    await updateNotice(laptop, id, noticeValues([weldId, addedId], { description: 'Cracked.' }));
    await send(laptop, phone, () => answer);
    expect((await send(phone, laptop)).questions).toEqual([]);
    const STATE = `concat_ws(' ', description, (SELECT count(*) FROM notice_welds),
    iif(closing IS NULL, 'open', 'closed')) FROM notices`;
    for (const store of [phone, laptop]) {
      expect(valuesOn(store, STATE)).toEqual([state]);
      expect(valuesOn(store, 'label FROM lost_values')).toEqual([lost]);
    }
  },
);
