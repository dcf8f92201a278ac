import { addEntry } from '@/data/commands/entries/entries';
import { closeNotice } from '@/data/commands/notices/closing';
import { createNotice, recordResponse, updateNotice } from '@/data/commands/notices/notices';
import { issueReport } from '@/data/commands/reports/issue-report';
import { cutOutWeld } from '@/data/commands/welds/cut-out';
import { createWeld, deleteWeld } from '@/data/commands/welds/welds';
import { layoutFaults, readPdf } from '@tests/support/pdf/read-pdf';
import {
  closingValues,
  noticeValues,
  paperOf,
  responseValues,
} from '@tests/support/records/notices';
import { addSampleProject } from '@tests/support/records/sample-project';
import { entryValues, openTestStore, weldValues } from '@tests/support/records/small-job';
import { generateStored } from '@tests/support/reports/stored-report';
import { rowsIn } from '@tests/support/store/backups';

async function openSample() {
  const store = await openTestStore(undefined, (own) => ({
    ...own,
    now: () => '2027-01-06T09:00:00+00:00',
  }));
  const projectId = await addSampleProject(store);
  const [{ id: inspectorId, signaturePath }] = rowsIn(store, 'inspectors');
  async function issue(choices: object) {
    const signature = { path: signaturePath, inspectorId };
    const report = await generateStored(store, projectId, { signature, ...choices });
    await issueReport(store, report.id);
    const bytes = await report.read();
    const pdf = readPdf(bytes);
    if (report.series === 'notice') expect(layoutFaults(pdf)).toEqual([]);
    return { ...report, bytes, pages: pdf.pages, text: pdf.text.replace(/\s+/g, ' ') };
  }
  const idOf = (code: string) => rowsIn(store, 'welds').find((weld) => weld.code === code).id;
  const { id } = rowsIn(store, 'notices')[0];
  return { store, projectId, id, idOf, issue, signed: { inspectorId, signaturePath } };
}

test('the sample’s notice is one page with a large photo, and its later issues leave that file alone', async () => {
  const { store, id, idOf, issue, signed } = await openSample();
  const first = await issue(paperOf(id));
  expect(first.pages).toHaveLength(1);
  for (const words of [
    'No. NCN-001',
    'Pat Example, shop foreman · In person',
    'Largest pore',
    'W-017 on S-301 · Rev B',
  ])
    expect(first.text).toContain(words);
  expect(first.pages[0].pictures[0].width).toBeGreaterThan(230);

  await recordResponse(
    store,
    id,
    responseValues({
      respondedBy: 'Pat Example',
      respondedOn: '2027-01-06',
      disposition: 'Repair',
    }),
  );
  const later = (dispositionId: string) =>
    entryValues({ dispositionId, kind: 'reinspection', performedAt: store.now() });
  await addEntry(store, idOf('W-017'), later('accept'));
  await closeNotice(store, id, closingValues(signed));
  const closed = await issue({ ...paperOf(id), paper: 'a4' });
  expect(closed.text).toMatch(
    /NCN-001, issue 2.*Second pass added.*Accepted: W-017 Closed by Alex Sample/,
  );
  expect(closed.text).not.toContain('open item');
  expect(Buffer.compare(await first.read(), first.bytes)).toBe(0);

  await addEntry(store, idOf('W-017'), later('reject'));
  expect((await issue(paperOf(id))).text).toContain(
    'Since the closing, there is an open item on W-017 (Rejected).',
  );
});

test('a closing over an open item says so, on the notice and in a report’s list', async () => {
  const { store, id, issue } = await openSample();
  await issue(paperOf(id));
  await closeNotice(store, id, closingValues());
  expect((await issue(paperOf(id))).text).toContain(
    'Closed with an open item on W-017 (Rejected).',
  );
  expect((await issue({ hasPhotos: false })).text).toMatch(
    /Nonconformance notices 0 open · 1 closed.*NCN-001.*with W-017 \(Rejected\) still open/,
  );
});

test('a bare notice and an overfull one keep their layout', async () => {
  const { store, projectId, idOf, issue } = await openSample();
  const bareId = await createWeld(store, projectId, weldValues({ code: 'X-1' }), null);
  const bare = await createNotice(store, projectId, noticeValues([bareId], { addressee: '' }));
  expect((await issue({ ...paperOf(bare), signature: null })).text).toContain(
    'Response and corrective action',
  );

  const long = (count: number) =>
    'Preheat was not measured before welding began. '.repeat(count) + 'End.';
  const values = noticeValues(
    rowsIn(store, 'welds').map(({ id }) => id),
    { description: long(150), requirement: long(9), addressee: long(2), toldWhom: long(1) },
  );
  const id = await createNotice(store, projectId, values);
  await issue(paperOf(id));
  await updateNotice(store, id, { ...values, responsibleParty: 'Muñoz Erectors' });
  await deleteWeld(store, bareId);
  await cutOutWeld(store, idOf('W-016'), {
    cutOutOn: '2027-01-06',
    replacements: [{ code: 'W-016R' }],
    linkedIds: [],
  });
  await recordResponse(store, id, responseValues({ correctiveAction: long(40) }));
  await closeNotice(store, id, closingValues({ remarks: long(10) }));
  const { text } = await issue({ ...paperOf(id), paper: 'a4' });
  expect(text).toMatch(
    /X-1 \(deleted\).*Replaced by W-016R.*Amendments.*Muñoz Erectors.*Weld deleted/,
  );
});
