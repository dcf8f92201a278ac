// What must still hold of a job's reports and logs once a backup has come back.
import { addEntry, deleteEntry, updateEntry } from '@/data/commands/entries/entries';
import {
  createDisposition,
  deleteDisposition,
  updateDisposition,
} from '@/data/commands/labels/dispositions';
import { deleteProject } from '@/data/commands/projects/projects';
import { issueReport } from '@/data/commands/reports/issue-report';
import { saveMapping } from '@/data/commands/weld-log/import-log';
import { deleteWeld, updateWelds } from '@/data/commands/welds/welds';
import { getDisposition } from '@/data/queries/labels/labels';
import { getBackupState } from '@/data/queries/projects/backups';
import { listAmendments } from '@/data/queries/reports/amendments';
import { getLastReport, listIssuedReports } from '@/data/queries/reports/reports';
import { getLogSnapshot } from '@/data/queries/weld-log';
import { logMappings } from '@/data/schema';
import type { Store } from '@/data/store';
import { amendmentTitle } from '@/domain/reports/amendment';
import {
  entryValues,
  openSmallJob,
  openTestStore,
  stagePhoto,
} from '@tests/support/records/small-job';
import { addDraft, addIssuedReport, snapshotOf } from '@tests/support/reports/issued-report';
import { backUp, restore } from '@tests/support/store/backups';
import { importFile } from '@tests/support/weld-log/weld-logs';

/** Report 001 is in the backup. */
async function openBackedUp() {
  const job = await openSmallJob();
  const { store, projectId, weldId } = job;
  await addEntry(store, weldId, entryValues({ photos: [await stagePhoto(store)] }));
  await addIssuedReport(store, projectId);
  return {
    ...job,
    bytes: await backUp(store, projectId),
    nextNumber: async (id = projectId) => (await snapshotOf(store, id)).number,
    amendments: () => store.read((db) => listAmendments(db, projectId)),
  };
}

describe('a number that was issued since the backup', () => {
  test('stays taken after Replace, with its report and file', async () => {
    const { store, projectId, bytes, nextNumber } = await openBackedUp();
    await addIssuedReport(store, projectId);
    await restore(store, bytes, 'replace');
    const issued = await store.read((db) => listIssuedReports(db, projectId));
    expect(issued.map(({ number }) => number)).toEqual(['002', '001']);
    expect(await store.files.size(issued[0]!.pdfPath!)).toBe(3);
    expect(await nextNumber()).toBe('003');
    expect(await store.read((db) => getBackupState(db, projectId))).toMatchObject({
      isBehind: true,
    });
  });

  test('stays taken after the project is deleted and restored', async () => {
    const { store, projectId, bytes, nextNumber } = await openBackedUp();
    await addIssuedReport(store, projectId);
    await deleteProject(store, projectId);
    await restore(store, bytes);
    expect(await nextNumber()).toBe('003');
  });

  test('is taken in a copy and in its copy, which share one series with the project', async () => {
    const { store, projectId, bytes, nextNumber } = await openBackedUp();
    await addIssuedReport(store, projectId);
    const [copy] = (await restore(store, bytes, 'keep both'))!;
    const [copyOfCopy] = (await restore(store, await backUp(store, copy!), 'keep both'))!;
    await expect(snapshotOf(store, copy!, { number: '002' })).rejects.toThrow('has been issued');

    const draft = await addDraft(store, projectId);
    await addIssuedReport(store, copyOfCopy!);
    await expect(issueReport(store, draft)).rejects.toThrow('Report 003 has been issued');
    expect(await store.read((db) => getLastReport(db, projectId))).toMatchObject({
      isWithdrawn: true,
    });
    expect([await nextNumber(), await nextNumber(copy)]).toEqual(['004', '004']);
  });
});

test('another device counts on from the backup’s reports', async () => {
  const { projectId, bytes } = await openBackedUp();
  const tablet = await openTestStore();
  await restore(tablet, bytes);
  expect((await snapshotOf(tablet, projectId)).number).toBe('002');
});

test('Replace leaves amendments for what a later report printed, and none for the rest', async () => {
  const { store, projectId, weldId, bytes, amendments } = await openBackedUp();
  // The first gives the photo another path than the backup's.
  await restore(store, bytes, 'replace');
  expect(await amendments()).toEqual([]);
  await addEntry(store, weldId, entryValues({ dispositionId: 'reject' }));
  await addIssuedReport(store, projectId);
  await updateWelds(store, [weldId], { spool: 'SP-9' });
  const [edit] = await amendments();

  for (let time = 0; time < 2; time++) {
    await restore(store, bytes, 'replace');
    const all = await amendments();
    expect(all).toContainEqual(edit);
    expect(
      all.filter(({ id }) => id !== edit!.id).sort((a, b) => +a.isDeletion - +b.isDeletion),
    ).toMatchObject([
      { changes: [{ was: 'SP-9', now: '' }], reportNumbers: ['001', '002'] },
      { isDeletion: true, reportNumbers: ['002'] },
    ]);
  }
});

test('Replace keeps an amendment that a later report printed, and adds the step back', async () => {
  const { store, projectId, weldId, bytes, amendments } = await openBackedUp();
  await updateWelds(store, [weldId], { welders: [{ id: '12', pass: '' }] });
  await addIssuedReport(store, projectId);
  await restore(store, bytes, 'replace');
  expect(await amendments()).toMatchObject([
    { changes: [{ was: '07', now: '12' }], reportNumbers: ['001'] },
    { changes: [{ was: '12', now: '07' }], reportNumbers: ['001', '002'] },
  ]);
});

test.each(['this version', 'version 1'])(
  'a printed weld that %s deleted and Replace brings back is said to be restored, and is watched again',
  async (version) => {
    const { store, projectId, weldId } = await openSmallJob();
    const entryId = await addEntry(store, weldId, entryValues({ dispositionId: 'reject' }));
    const bytes = await backUp(store, projectId);
    await addIssuedReport(store, projectId);
    await deleteWeld(store, weldId);
    if (version === 'version 1') store.sqlite.exec('UPDATE amendments SET recordId = NULL');
    await restore(store, bytes, 'replace');
    await restore(store, bytes, 'replace');
    await updateWelds(store, [weldId], { spool: 'SP-9' });
    await updateEntry(store, entryId, entryValues({ dispositionId: 'accept' }));

    const { amendments } = await snapshotOf(store, projectId);
    expect(amendments.map((each) => `${amendmentTitle(each)} ${each.reportNumbers}`)).toEqual(
      ['deleted', 'restored', 'edited'].flatMap((what) => [
        `Weld ${what} 001`,
        `Entry ${what} 001`,
      ]),
    );
    expect(amendments[3]!.changes).toContainEqual({ field: 'Disposition', was: '', now: 'Reject' });
  },
);

describe('where a disposition has another ID on the other device', () => {
  /** The ID that stands for Reject on the phone stands for Accept here. */
  async function openTablet() {
    const store = await openTestStore();
    await deleteDisposition(store, 'accept');
    await updateDisposition(store, 'reject', {
      name: 'Accept',
      statusId: 'accepted',
      isHidden: false,
    });
    const rejectId = await createDisposition(store, {
      name: 'Reject',
      statusId: 'rejected',
      isHidden: false,
    });
    return { store, rejectId };
  }

  test('an imported entry that was deleted stays deleted', async () => {
    const { store, projectId } = await openSmallJob();
    const log = 'Drawing,Weld No,RT Result,RT Date\nS-101,W2,REJ,2026-12-20';
    const entriesOn = async (device: Store) =>
      (await device.read((db) => getLogSnapshot(db, projectId, {}))).welds.flatMap(
        (weld) => weld.entries,
      );
    await importFile(store, projectId, log);
    await deleteEntry(store, (await entriesOn(store))[0]!.id);

    const { store: tablet, rejectId } = await openTablet();
    await restore(tablet, await backUp(store, projectId));
    await importFile(tablet, projectId, log, { meanings: { REJ: rejectId } });
    expect(await entriesOn(tablet)).toEqual([]);
  });

  test('a remembered result word keeps its meaning', async () => {
    const { store } = await openSmallJob();
    await saveMapping(store, 'headings', { meanings: { REJ: 'reject', TBD: '' } });
    const { store: tablet } = await openTablet();
    await restore(tablet, await backUp(store, null));
    const [saved] = await tablet.read(async (db) => db.select().from(logMappings));
    const { REJ, TBD } = saved!.mapping.meanings;
    expect(await tablet.read((db) => getDisposition(db, REJ!))).toMatchObject({ name: 'Reject' });
    expect(TBD).toBe('');
  });
});
