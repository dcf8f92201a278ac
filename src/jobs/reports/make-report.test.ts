import { addEntry } from '@/data/commands/entries/entries';
import { deleteProject } from '@/data/commands/projects/projects';
import { createWeld } from '@/data/commands/welds/welds';
import { getLastReport } from '@/data/queries/reports/reports';
import { isStoredPath } from '@/domain/records/stored-path';
import { FULL_REPORT, reportFileName, type ReportChoices } from '@/domain/reports/report';
import { describeFailure, LOW_STORAGE } from '@/lib/failures';
import type { Watcher } from '@/report';
import {
  addSmallDrawing,
  entryValues,
  openSmallJob,
  weldValues,
} from '@tests/support/records/small-job';
import { addDraft, snapshotOf } from '@tests/support/reports/issued-report';
import { generateStored } from '@tests/support/reports/stored-report';

const NOW = '2027-01-06T10:00:00+00:00';

/** The clock stands still, so that nothing can rest on two times being different. */
async function openJob() {
  const job = await openSmallJob(undefined, (services) => ({ ...services, now: () => NOW }));
  const { store, projectId } = job;
  const snapshot = (choices?: Partial<ReportChoices>) => snapshotOf(store, projectId, choices);
  const generate = async (watcher?: Watcher) =>
    (await generateStored(store, projectId, {}, watcher)).id;
  const draft = () => store.read((db) => getLastReport(db, projectId));
  const files = () => store.storedPaths().filter((path) => path.startsWith('reports/'));
  return { ...job, snapshot, generate, draft, files };
}

test('the next report replaces the draft, and deleting the project removes it', async () => {
  const { store, projectId, generate, draft, files } = await openJob();
  await generate();
  const id = await generate();
  const { pdfPath, ...second } = (await draft())!;
  expect(second).toMatchObject({
    id,
    isWithdrawn: false,
    byteCount: await store.files.size(pdfPath),
  });
  expect(files()).toEqual([pdfPath]);
  expect(pdfPath).toMatch(/\/Bay-3-Columns_Weld-report-001_2027-01-06\.pdf$/);
  await deleteProject(store, projectId);
  expect(files()).toEqual([]);
});

test('progress rises from nothing to exactly all', async () => {
  const { store, weldId, generate } = await openJob();
  await addEntry(store, weldId, entryValues({ specRef: 'D1.1' }));
  const seen: number[] = [];
  await generate({ onProgress: (fraction) => seen.push(fraction) });
  expect(seen).toEqual([...seen].sort((a, b) => a - b));
  expect(seen[0]).toBeLessThan(0.1);
  expect(seen.at(-1)).toBe(1);
});

test('a cancelled report leaves no file or row, and the last draft stays', async () => {
  const { generate, draft, files } = await openJob();
  const cancelled = () => {
    const control = new AbortController();
    return generate({ signal: control.signal, onProgress: () => control.abort() });
  };
  await expect(cancelled()).rejects.toThrow('Cancelled');
  expect([await draft(), files()]).toEqual([null, []]);
  const id = await generate();
  await expect(cancelled()).rejects.toThrow('Cancelled');
  expect(await draft()).toMatchObject({ id, pdfPath: files().join() });
});

test('a full disk is named, and leaves no file or row', async () => {
  const { store, generate, draft, files } = await openJob();
  const { create } = store.files;
  store.files.create = async (path) => ({
    ...(await create(path)),
    write: () => Promise.reject(new Error('ENOSPC: no space left on device')),
  });
  expect(await generate().catch(describeFailure)).toBe(LOW_STORAGE);
  expect([await draft(), files()]).toEqual([null, []]);
});

test('a draft is stale after a new entry', async () => {
  const { store, weldId, generate, draft } = await openJob();
  await generate();
  await addEntry(store, weldId, entryValues());
  expect(await draft()).toMatchObject({ isWithdrawn: true });
});

test.each([
  "UPDATE projects SET client = 'Another'",
  "UPDATE inspectors SET certNumber = '2'",
  "UPDATE status_labels SET name = 'Open' WHERE id = 'pending'",
  'UPDATE entitlement SET isPro = 1',
])('a draft is stale after %s', async (change) => {
  const { store, generate, draft } = await openJob();
  await generate();
  store.sqlite.exec(change);
  expect(await draft()).toMatchObject({ isWithdrawn: true });
});

test('branding is printed only while the subscription lasts', async () => {
  const { store, snapshot } = await openJob();
  store.sqlite.exec("UPDATE branding SET companyName = 'Ortiz'; UPDATE entitlement SET isPro = 1");
  expect((await snapshot()).branding).toMatchObject({ companyName: 'Ortiz' });
  store.sqlite.exec('UPDATE entitlement SET isPro = 0');
  expect((await snapshot()).branding).toBeNull();
});

test('a drawing left out takes its welds, and a weld with no drawing stays', async () => {
  const { store, projectId, drawingId, snapshot } = await openJob();
  const kept = await addSmallDrawing(store, projectId);
  await createWeld(store, projectId, weldValues({ code: 'W-10', drawingId: kept }));
  await createWeld(store, projectId, weldValues({ code: 'W-9' }));
  const { welds, drawings, omitted } = await snapshot({ omittedDrawingIds: [drawingId] });
  expect(welds.map(({ code }) => code)).toEqual(['W-9', 'W-10']);
  expect(drawings).toMatchObject([{ id: kept }]);
  expect(omitted).toMatchObject({ drawings: [{ id: drawingId }], weldCount: 1 });
});

test('another inspector’s signature is refused', async () => {
  const { snapshot } = await openJob();
  const signature = { path: 'signatures/a.svg', inspectorId: 'someone else' };
  await expect(snapshot({ signature })).rejects.toThrow('not Dana Ortiz’s');
});

test.each([
  [{ jobNumber: 'J/22 #7', name: 'Bay' }, 'J-22-7_'],
  [{ jobNumber: null, name: '../../Süd: "A"?%' }, 'Süd-A_'],
  [{ jobNumber: null, name: 'पुल निर्माण' }, 'पुल-निर्माण_'],
  [{ jobNumber: 'ท่อส่งน้ำ ✔️', name: '' }, 'ท่อส่งน้ำ_'],
  [{ jobNumber: '***', name: '///' }, ''],
  [{ jobNumber: null, name: 'x'.repeat(120) }, `${'x'.repeat(40)}_`],
])('the file for %j starts with %j', (project, start) => {
  expect(
    reportFileName({
      project,
      number: '001',
      generatedAt: '2027-01-05T23:30:00-08:00',
      choices: FULL_REPORT,
    } as never),
  ).toBe(`${start}Weld-report-001_2027-01-05.pdf`);
});

test.each([
  [null, '2027-01-02'],
  ['2027-01-02', '2027-01-02'],
  ['2027-01-04', '2027-01-02-to-2027-01-04'],
])('a Daily from 2 January to %s is named %s, whenever it is made', async (to, days) => {
  const { snapshot } = await openJob();
  const name = reportFileName(
    await snapshot({ preset: { kind: 'daily', from: '2027-01-02', to } }),
  );
  expect(name).toBe(`Bay-3-Columns_Daily-report-001_${days}.pdf`);
});

test.each(['कि', '𠮷', 'น้ำ'])(
  'the longest name in “%s” fits the disk and a backup',
  async (letters) => {
    const { store, projectId, files } = await openJob();
    const long = letters.repeat(13);
    store.sqlite.prepare('UPDATE projects SET name = ?').run(long.repeat(3));
    await addDraft(store, projectId, { number: long, welder: long.repeat(3) });
    expect(files()).toEqual([expect.stringMatching(`_Welder-${letters}.*_2027-01-06.pdf$`)]);
    expect(isStoredPath(files()[0])).toBe(true);
  },
);
