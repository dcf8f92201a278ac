import { addEntry } from '@/data/commands/entries/entries';
import { closeNotice } from '@/data/commands/notices/closing';
import { createNotice } from '@/data/commands/notices/notices';
import { updateInspector } from '@/data/commands/projects/inspectors';
import { deleteProject } from '@/data/commands/projects/projects';
import { issueReport } from '@/data/commands/reports/issue-report';
import { saveLetter } from '@/data/commands/reports/letter';
import { cutOutWeld } from '@/data/commands/welds/cut-out';
import { createWeld, deleteWeld } from '@/data/commands/welds/welds';
import { stageFile } from '@/data/files/staged-files';
import { getProjectInspector } from '@/data/queries/projects/inspectors';
import { listAmendments } from '@/data/queries/reports/amendments';
import { getLetter } from '@/data/queries/reports/letter';
import { BLANK_INSPECTOR } from '@/domain/inspectors/inspector-input';
import { letterChoices } from '@/domain/reports/final-letter';
import { FULL_REPORT, type ReportChoices } from '@/domain/reports/report';
import { layoutFaults, readPdf } from '@tests/support/pdf/read-pdf';
import { letterValues } from '@tests/support/records/letter-values';
import { openSampledJob } from '@tests/support/records/sampled-job';
import {
  entryValues,
  openSmallJob,
  openTestStore,
  weldValues,
} from '@tests/support/records/small-job';
import { addDraft, addIssuedReport } from '@tests/support/reports/issued-report';
import { aSnapshot, aWeld, jpeg, reportOf } from '@tests/support/reports/report-job';
import { generateStored } from '@tests/support/reports/stored-report';
import { backUp, restore, rowsIn } from '@tests/support/store/backups';

const NOW = '2027-01-06T10:00:00+00:00';

async function openJob() {
  const job = await openSmallJob(undefined, (services) => ({ ...services, now: () => NOW }));
  const { store, projectId, drawingId } = job;
  await saveLetter(store, projectId, letterValues());
  const choices = (some: Partial<ReportChoices> = {}) =>
    letterChoices(projectId, { ...FULL_REPORT, ...some });
  return {
    ...job,
    choices,
    addWeld: (code: string) =>
      createWeld(store, projectId, weldValues({ code, drawingId }), { x: 0.5, y: 0.5 }),
    print: async (some?: Partial<ReportChoices>) =>
      readPdf(await (await generateStored(store, projectId, choices(some))).read()),
  };
}

test('whatever is open or awaited stands over the signature, and no filter hides it', async () => {
  const { store, projectId, drawingId, weldId, addWeld, choices, print } = await openJob();
  const reject = { method: 'RT', dispositionId: 'reject', followUpDate: '2027-01-05' };
  await addEntry(store, weldId, entryValues({ ...reject, observation: 'Slag line' }));
  await addEntry(store, weldId, entryValues({ dispositionId: 'accept' }));
  for (const code of ['W-002', 'W-003', 'W-004']) await addWeld(code);
  await cutOutWeld(store, await addWeld('W-005'), { cutOutOn: '2027-01-05', replacements: [] });

  const filters = [
    { statusIds: ['accepted'] },
    { welder: '9' },
    { omittedDrawingIds: [drawingId] },
  ];
  const { text } = await print(Object.assign({}, ...filters));
  const [letter, lists] = text.split('Signature');
  expect(letter).toContain('To Building Official City of Sampleton I inspected the welding');
  expect(letter).toContain('Open items 1 item, on W-001');
  expect(letter).toContain('VT on 3 welds · Follow-up on 1 weld · Replacement of 1 cut-out');
  for (const line of [
    'W-001 S-101 · Rev A RT Reject Slag line 5 Jan 2027, overdue',
    'VT S-101 · Rev A W-002 to W-004 3',
    'Replacement of a cut-out S-101 · Rev A W-005 1',
  ])
    expect(lists).toContain(line);
  for (const filter of filters)
    await expect(addDraft(store, projectId, { ...choices(), ...filter })).rejects.toThrow('whole');
});

test('it lists the issued reports and notices, no draft, and counts a deletion', async () => {
  const { store, projectId, weldId, addWeld, print } = await openJob();
  const { id: inspectorId } = (await store.read((db) => getProjectInspector(db, projectId)))!;
  const goneId = await addWeld('W-002');
  await addIssuedReport(store, projectId);
  await deleteWeld(store, goneId);
  for (const description of ['Closed one', 'Open one', 'Draft one']) {
    const recordId = await createNotice(store, projectId, {
      ...{ addressee: '', responsibleParty: '', requirement: '', responseDue: '' },
      ...{ toldWhom: '', toldHow: '', toldAt: '', weldIds: [weldId], description },
    });
    if (description !== 'Draft one')
      await addIssuedReport(store, projectId, { preset: { kind: 'notice', recordId } });
    if (description === 'Closed one')
      await closeNotice(store, recordId, { remarks: '', inspectorId, signaturePath: null });
  }
  const { text } = await print();
  expect(text).toContain('1 open (NCN-002) · 1 closed');
  expect(text).toMatch(/NCN-002 .* Open one Open NCN-001 .* Closed one Closed 6 Jan 2027/s);
  expect(text).toMatch(/1 report · 1 amendment to what was issued \(1 deletion\).*001 Full 6 Jan/s);
  expect(text).not.toContain('Draft one');
});

test('with every weld accepted, a lot that is short of its sample is still awaited', async () => {
  const { store, projectId, weld } = await openSampledJob();
  for (const id of await weld(3, '07'))
    await addEntry(store, id, entryValues({ dispositionId: 'accept' }));
  await saveLetter(store, projectId, letterValues());
  const draft = await generateStored(store, projectId, letterChoices(projectId, FULL_REPORT));
  expect(readPdf(await draft.read()).text).toMatch(
    /3 Accepted.*Awaited RT still to pick in 1 lot.*Sampling left to do.* 07 3 1 0 0 1/s,
  );
});

test('welds whose percentage cannot be read do not leave nothing awaited', async () => {
  const { store, projectId, weld } = await openSampledJob({ percent: '', percentField: 'spool' });
  for (const id of await weld(2, '07', { spool: 'spot' }))
    await addEntry(store, id, entryValues({ dispositionId: 'accept' }));
  await saveLetter(store, projectId, letterValues());
  const draft = await generateStored(store, projectId, letterChoices(projectId, FULL_REPORT));
  expect(readPdf(await draft.read()).text).toMatch(/Awaited 2 welds with no RT\s+percentage/);
});

test('there is no letter without the user’s statement', async () => {
  const { store, projectId, print } = await openJob();
  await saveLetter(store, projectId, letterValues({ statement: ' \n' }));
  await expect(print()).rejects.toThrow('Write your statement');
});

test('new words withdraw a draft, and after its issue leave an amendment and make issue 2', async () => {
  const { store, projectId, choices, print } = await openJob();
  const stale = await addDraft(store, projectId, choices());
  await saveLetter(store, projectId, letterValues({ statement: 'First.' }));
  await expect(issueReport(store, stale)).rejects.toThrow('Generate it again');
  await addIssuedReport(store, projectId, choices());
  await saveLetter(store, projectId, letterValues({ statement: 'Second.' }));
  expect(await store.read((db) => listAmendments(db, projectId))).toMatchObject([
    { reportNumbers: ['L-001'], changes: [{ field: 'Statement', was: 'First.', now: 'Second.' }] },
  ]);
  expect((await print()).text).toMatch(/L-001, issue 2.*Replaces Issue 1 of 6 Jan 2027.*Second\./s);
});

test('a restored copy has a letter of its own, which goes with its project', async () => {
  const { store, projectId, choices } = await openJob();
  await addIssuedReport(store, projectId, choices());
  const [copyId] = (await restore(store, await backUp(store, projectId), 'keep both'))!;
  await saveLetter(store, copyId, letterValues({ statement: 'Of the copy.' }));
  expect(rowsIn(store, 'amendments')).toMatchObject([{ projectId: copyId }]);
  await deleteProject(store, copyId);
  expect(rowsIn(store, 'final_letters')).toHaveLength(1);
  expect((await store.read((db) => getLetter(db, projectId)))?.statement).toMatch(/^I inspected/);
});

test('a project’s backup carries its inspector’s seal to another device', async () => {
  const { store, projectId } = await openJob();
  const { id, name } = (await store.read((db) => getProjectInspector(db, projectId)))!;
  const sealPath = await stageFile(store, 'signatures', 'jpg', Uint8Array.of(7));
  await updateInspector(store, id, { ...BLANK_INSPECTOR, name, sealPath });
  const other = await openTestStore();
  await restore(other, await backUp(store, projectId));
  const restored = await other.read((db) => getProjectInspector(db, projectId));
  expect([...(await other.files.read(restored!.sealPath!))]).toEqual([7]);
});

const SIGNED = { signature: { path: 'signature.svg', inspectorId: 'dana' } };

const letterOf = async (statement: string, choices: Partial<ReportChoices>, sealPath = 'seal') =>
  readPdf(
    await reportOf(
      aSnapshot({
        welds: [aWeld('W-1', { statusId: 'pending' })],
        letter: { statement, reports: [] },
        inspector: { sealPath },
        choices: letterChoices('job', { ...FULL_REPORT, ...choices }),
      }),
      { seal: jpeg(60, 60) },
    ),
  );

test('a seal is printed only with its owner’s signature, and a lost one stops the paper', async () => {
  const seals = async (choices: Partial<ReportChoices>) =>
    (await letterOf('Words.', choices)).pages.flatMap(({ pictures }) => pictures).length;
  expect(await seals(SIGNED)).toBe(1);
  expect(await seals({})).toBe(0);
  expect(await seals({ ...SIGNED, hasSeal: false })).toBe(0);
  expect(await seals({ signature: { ...SIGNED.signature, inspectorId: 'other' } })).toBe(0);
  await expect(letterOf('Words.', SIGNED, 'lost')).rejects.toThrow('seal could not be read');
});

test.each(['letter', 'a4'] as const)(
  'on %s, the signature shares a page with the statement’s end and with what is awaited',
  async (paper) => {
    for (const lines of [1, 20, 26, 32, 44, 48, 52, 110]) {
      const pdf = await letterOf(`${'A line.\n'.repeat(lines)}THE END`, { ...SIGNED, paper });
      const signed = pdf.pages.find(({ text }) => text.includes('Signature'))!;
      expect(signed.text).toMatch(/A line\. THE END.*Awaited A result on 1 weld.*Signature/s);
      expect(pdf.text.match(/A line\./g)).toHaveLength(lines);
      expect(layoutFaults(pdf)).toEqual([]);
    }
  },
);
