import { createNotice, updateNotice } from '@/data/commands/notices/notices';
import { createWeld } from '@/data/commands/welds/welds';
import { describeSubjects } from '@/data/queries/reports/printed-records';
import { noticeValues } from '@tests/support/records/notices';
import { weldValues } from '@tests/support/records/small-job';
import { openTwoDevices } from '@tests/support/records/two-devices';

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
