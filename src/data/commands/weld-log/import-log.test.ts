import { whenPerformed } from '@/domain/entries/imported-entries';
import { FreeLimitReached } from '@/domain/subscription/free-limits';
import {
  addSmallDrawing,
  entryValues,
  openSmallJob,
  weldValues,
} from '@tests/support/records/small-job';
import { importFile } from '@tests/support/weld-log/weld-logs';

import { getLogSnapshot } from '../../queries/weld-log';
import { updateDrawing } from '../drawings/drawings';
import { addEntry, deleteEntry, updateEntry } from '../entries/entries';
import { setStatusByHand } from '../statuses/hand-status';
import { updateWeld, updateWelds } from '../welds/welds';

const HEADINGS = 'Drawing,Weld No,Welder,WPS,RT Result,RT Date';

async function openJob() {
  const job = await openSmallJob();
  const { store, projectId } = job;
  const all = async () => (await store.read((db) => getLogSnapshot(db, projectId, {}))).welds;
  return {
    ...job,
    all,
    weld: async (code: string) => (await all()).find((weld) => weld.code === code)!,
    load: (rows: string[], choices = {}, progress?: (fraction: number) => Promise<void>) =>
      importFile(store, projectId, [HEADINGS, ...rows].join('\n'), choices, progress),
    dump: () =>
      ['welds', 'entries', 'hand_statuses', 'logged_welds'].map((table) =>
        store.sqlite.prepare(`SELECT * FROM ${table}`).all(),
      ),
    project: () => store.sqlite.prepare('SELECT * FROM projects').get(),
  };
}

test('a result becomes an entry of the log’s date that no inspector made or can edit', async () => {
  const { store, load, weld, drawingId } = await openJob();
  await load(['s-101,W2,K7,P1,REJ,2026-12-20', 'S-101,W3,K7,P1,MAYBE,']);
  const added = await weld('W2');
  expect(added).toMatchObject({ drawingId, pinX: null, statusId: 'rejected' });
  expect(added.entries).toMatchObject([
    { method: 'RT', inspectorId: null, inspectorCert: null, importedFrom: 'log.csv' },
  ]);
  expect(whenPerformed(added.entries[0]!)).toBe('20 Dec 2026');
  expect((await weld('W3')).entries).toEqual([]);
  await expect(updateEntry(store, added.entries[0]!.id, entryValues())).rejects.toThrow(
    'imported entry',
  );
});

test('a result with no date cannot outrank an entry made in the app, however old', async () => {
  const { store, load, weld, weldId } = await openJob();
  await addEntry(
    store,
    weldId,
    entryValues({
      method: 'RT',
      dispositionId: 'reject',
      performedAt: '1990-01-01T00:00:00+00:00',
    }),
  );
  await load(['S-101,W-001,07,,ACC,']);
  const { statusId, entries } = await weld('W-001');
  expect([statusId, entries.map((entry) => whenPerformed(entry))]).toEqual([
    'rejected',
    ['1 Jan 1990, 00:00', 'No date'],
  ]);
});

test('the same file again changes nothing, even after a rename and a deleted entry', async () => {
  const { store, load, weld, dump, project } = await openJob();
  const rows = ['P-1,W2,K7,P1,REJ,', 'P-1,W2,K7,P1,ACC,', 'P-1,W3,K7,P1,ACC,2026-12-20'];
  await load(rows);
  const { id, entries } = await weld('W3');
  await deleteEntry(store, entries[0]!.id);
  await updateWeld(store, id, weldValues({ code: 'W3A' }));
  const before = [dump(), project()];
  expect(await load(rows)).toMatchObject({ added: 0, changed: 0 });
  expect([dump(), project()]).toEqual(before);
});

test('a newer file updates fields, keeps the user’s edits unless told, and leaves pins', async () => {
  const { store, load, weld } = await openJob();
  await load(['S-101,W-001,07,P1,REJ,2026-12-20', 'S-101,W2,K7,P1,,']);
  const [first] = (await weld('W-001')).entries;
  await updateWelds(store, [(await weld('W2')).id], { wps: 'Mine' });
  const newer = ['S-101,w-001,,P2,ACC,2026-12-22', 'S-101,W2,M2,P2,,'];
  await load(newer);
  expect(await weld('W-001')).toMatchObject({
    wps: 'P2',
    welders: [{ id: '07' }],
    pinX: 0.25,
    entries: [first, { kind: 'reinspection' }],
  });
  expect(await weld('W2')).toMatchObject({ wps: 'Mine', welders: [{ id: 'M2' }] });
  await load(newer, { overwritesEdits: true });
  expect((await weld('W2')).wps).toBe('P2');
});

test('Undo restores everything, the scope of IDs and a hand-set status included', async () => {
  const { store, load, weldId, dump, project } = await openJob();
  await load(['S-101,W-001,07,P1,,']);
  await setStatusByHand(store, weldId, 'hold');
  const before = dump();
  const { undo } = await load(['S-101,W-001,07,P2,ACC,', 'P-2,W-001,K7,P1,REJ,'], {
    idsRestart: true,
  });
  expect(project()).toMatchObject({ weldIdScope: 'drawing' });
  await undo();
  expect([dump(), project()]).toMatchObject([before, { weldIdScope: 'project' }]);
});

test('one ID on two drawings needs an answer, and "the same weld" adds none', async () => {
  const { load, all, drawingId } = await openJob();
  await expect(load(['P-2,W-001,07,P1,,'])).rejects.toThrow('different welds');
  await load(['P-2,W-001,07,P1,,'], { idsRestart: false });
  expect(await all()).toMatchObject([{ drawingId, wps: 'P1' }]);
});

test('a log past the free limit, or one cancelled half way, adds nothing', async () => {
  const { store, load, all } = await openJob();
  const rows = (length: number) => Array.from({ length }, (_, n) => `P-1,J${n},K7,,ACC,`);
  await expect(load(rows(25))).rejects.toThrow(FreeLimitReached);
  store.sqlite.exec('UPDATE entitlement SET isPro = 1');
  const progress = async (fraction: number) => {
    if (fraction > 0.8) throw new Error('Cancelled.');
  };
  await expect(load(rows(1500), {}, progress)).rejects.toThrow('Cancelled.');
  expect(await all()).toHaveLength(1);
});

test('welds wait for their drawing’s number, and follow it when it is corrected', async () => {
  const { store, projectId, drawingId, load, all } = await openJob();
  const renumber = (id: string, number: string) =>
    updateDrawing(store, id, { title: 'Plan', number, revision: '' });
  const places = async () =>
    Object.fromEntries(
      (await all()).map((weld) => [weld.loggedDrawing ?? weld.code, weld.drawingId]),
    );
  await renumber(drawingId, 'P-0');
  await load(['S-101,1,K7,,,', 'P-2,1,K7,,,'], { idsRestart: true });
  const later = await addSmallDrawing(store, projectId);
  expect(await places()).toEqual({ 'W-001': drawingId, 'S-101': later, 'P-2': null });
  await renumber(later, 'p–2');
  expect(await places()).toEqual({ 'W-001': drawingId, 'S-101': null, 'P-2': later });
});
