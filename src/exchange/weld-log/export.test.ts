import { read, utils } from '@e965/xlsx';

import { addEntry } from '@/data/commands/entries/entries';
import { createWeld } from '@/data/commands/welds/welds';
import { entryValues, openSmallJob, weldValues } from '@tests/support/records/small-job';
import { exportFile } from '@tests/support/weld-log/export-round-trip';

async function openTrickyJob() {
  const job = await openSmallJob();
  const facts = {
    size: '5/16',
    wps: '=A1',
    heatNumbers: '12E45',
    weldDate: '2026-12-14',
    remarks: 'two\nlines',
  };
  const weld = weldValues({ ...facts, code: '007', welders: [{ id: 'Muñoz', pass: 'root' }] });
  const id = await createWeld(job.store, job.projectId, weld);
  await addEntry(job.store, id, entryValues({ method: 'RT', dispositionId: 'reject' }));
  await addEntry(
    job.store,
    id,
    entryValues({ dispositionId: 'accept', repair: { number: '1', welder: '07', date: '' } }),
  );
  return job;
}

test('a workbook keeps text as text, has real dates and filters, and counts by welder', async () => {
  const { store, projectId } = await openTrickyJob();
  const { Sheets } = read(await exportFile(store, projectId, 'xlsx'));
  const [welds, history, welders] = ['Welds', 'History', 'Welders'].map((name) =>
    utils.sheet_to_json(Sheets[name]!),
  );
  expect(welds?.[0]).toMatchObject({
    'Weld ID': '007',
    Status: 'Rejected',
    Stages: 'VT Accepted, RT Rejected',
    'Welder 1': 'Muñoz',
    'Size / length': '5/16',
    WPS: '=A1',
    'Heat numbers': '12E45',
    'Date welded': 46370,
    'RT result': 'Reject',
    Remarks: 'two\nlines',
  });
  expect(Object.values(Sheets.Welds!).filter((cell) => cell.f)).toEqual([]);
  expect(Sheets.Welds?.['!autofilter']?.ref).toBe(Sheets.Welds?.['!ref']);
  expect(history).toMatchObject([{ Method: 'RT', Inspector: 'Dana Ortiz' }, { Method: 'VT' }]);
  expect(welders).toMatchObject([
    { Welder: '07', Method: 'VT', Welds: 1, Examined: 0, 'First-time rejects': 0 },
    { Welder: '07', Method: 'RT', Welds: 1, Examined: 0, 'First-time rejects': 0 },
    { Welder: 'Muñoz', Method: 'VT', Welds: 1, Examined: 1, 'First-time rejects': 0 },
    { Welder: 'Muñoz', Method: 'RT', Welds: 1, Examined: 1, 'First-time rejects': 1 },
  ]);
});

test('a CSV follows the filter, and guards what a spreadsheet would convert', async () => {
  const { store, projectId } = await openTrickyJob();
  const csv = Buffer.from(
    await exportFile(store, projectId, 'csv', { statusIds: ['rejected'] }),
  ).toString();
  for (const text of ['007', '5/16', '=A1', '12E45']) expect(csv).toContain(`"\t${text}"`);
  expect(csv).toContain('"Muñoz"');
  expect(csv).not.toContain('W-001');
});
