// Fails each write of each command in turn. A copy of the folder at that moment simulates a crash;
// the run that carries on simulates an error that the app survives.
import { createHash } from 'node:crypto';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import { attach } from '@/data/commands/attachments';
import { saveDay } from '@/data/commands/days/days';
import { emptyRecentlyDeleted } from '@/data/commands/deleted/empty-deleted';
import { finishSheet } from '@/data/commands/drawing-sets/finish-sheet';
import { copyPins } from '@/data/commands/drawings/copy-pins';
import { deleteDrawing } from '@/data/commands/drawings/drawings';
import { addRevision } from '@/data/commands/drawings/revisions';
import { addEntry, addEntryToEach, deleteEntry } from '@/data/commands/entries/entries';
import { closeNotice } from '@/data/commands/notices/closing';
import { createNotice, updateNotice } from '@/data/commands/notices/notices';
import { createProject, deleteProject } from '@/data/commands/projects/projects';
import { saveReason } from '@/data/commands/reports/amendment-reasons';
import { issueReport } from '@/data/commands/reports/issue-report';
import { saveLetter } from '@/data/commands/reports/letter';
import { recordResults } from '@/data/commands/requests/record-results';
import { createRequest } from '@/data/commands/requests/requests';
import { assignReject } from '@/data/commands/sampling/assign-reject';
import { drawAtRandom, pickWelds, withdrawPick } from '@/data/commands/sampling/picks';
import { saveSamplingPlan } from '@/data/commands/sampling/sampling-plan';
import { mergeStamps } from '@/data/commands/welders/merge-stamps';
import { saveWelder } from '@/data/commands/welders/welder-profiles';
import { removeOwnField, saveOwnField } from '@/data/commands/welds/own-fields';
import { saveProposals } from '@/data/commands/welds/save-proposals';
import { createWeld, deleteWeld, updateWelds } from '@/data/commands/welds/welds';
import { RESERVE_FOLDER } from '@/data/files/reserve';
import { discardStaged, stageFile } from '@/data/files/staged-files';
import MIGRATIONS from '@/data/migrations.json';
import { getDrawing } from '@/data/queries/drawings/drawings';
import { getFullHistory } from '@/data/queries/entries';
import { getReportSnapshot } from '@/data/queries/reports/report-snapshot';
import { listPicks } from '@/data/queries/sampling/picks';
import { listLots } from '@/data/queries/sampling/sampling';
import { restoreDeleted } from '@/data/restoring/restore-deleted';
import { restoreLostValue } from '@/data/restoring/restore-lost-value';
import type { Store, StoreServices } from '@/data/store';
import { FULL_REPORT } from '@/domain/reports/report';
import { BLANK_RULE } from '@/domain/sampling/sampling-input';
import { describeFailure, LOW_STORAGE } from '@/lib/failures';
import { stageSmallAttachment } from '@tests/support/records/attachments';
import { dayValues } from '@tests/support/records/day-values';
import { queueSheet } from '@tests/support/records/drawing-set';
import { letterValues } from '@tests/support/records/letter-values';
import { closingValues, noticeValues, paperOf } from '@tests/support/records/notices';
import { requestValues, resultsValues } from '@tests/support/records/requests';
import {
  addSmallDrawing,
  entryValues,
  openSmallJob,
  openTestStore,
  stagePhoto,
  weldValues,
  projectValues,
} from '@tests/support/records/small-job';
import { rotate } from '@tests/support/records/turn-drawing';
import { openTwoDevices, valuesOn } from '@tests/support/records/two-devices';
import { welderValues } from '@tests/support/records/welder-values';
import { addIssuedReport } from '@tests/support/reports/issued-report';
import { backUp, restore, restoreUnanswered, sendChanges } from '@tests/support/store/backups';
import { watchingWrites } from '@tests/support/store/faulty-services';
import { openNodeStore } from '@tests/support/store/node-store';
import { damageIn, namedPaths, recordsIn } from '@tests/support/store/store-state';
import { importFile } from '@tests/support/weld-log/weld-logs';

import { saveDraft } from '../reports/save-draft';

const NOW = '2027-01-06T09:00:00+00:00';
const LOG =
  'Drawing,Weld No,Welder,RT Result,RT Date,Paint\nS-101,W-001,07,REJ,2027-01-05,Red\nS-101,W9,K7,ACC,,';

const scratch = mkdtempSync(join(tmpdir(), 'weld-faults-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

function copyOf(folder: string) {
  const copy = mkdtempSync(join(scratch, 'copy-'));
  // The reserve is only zeros, and the next launch makes it again.
  cpSync(folder, copy, { recursive: true, filter: (path) => !path.endsWith(RESERVE_FOLDER) });
  return copy;
}

async function generate(store: Store, projectId: string) {
  const snapshot = await store.read((db) => getReportSnapshot(db, projectId, FULL_REPORT, NOW));
  return saveDraft(store, snapshot, async (write) => {
    for (const part of ['%PDF-1.7', '%%EOF']) await write(new TextEncoder().encode(part));
    return 1;
  });
}

async function withPhotos(store: Store, count: number) {
  const photos = [];
  while (photos.length < count) photos.push(await stagePhoto(store));
  return entryValues({ dispositionId: 'reject', photos });
}

const stageTinyFile = (store: Store) => stageFile(store, 'drawings', 'png', Uint8Array.of(4, 5));

async function stageTinySheet(store: Store) {
  const files = {
    imagePath: await stageTinyFile(store),
    thumbnailPath: await stageTinyFile(store),
    pdfPath: null,
  };
  return { ...files, widthPx: 4, heightPx: 3, sourceType: 'image', sourcePage: null } as const;
}

const sample = (store: Store, projectId: string, percent: string) =>
  saveSamplingPlan(store, projectId, {
    rules: [{ ...BLANK_RULE, method: 'PT', percent }],
    notRejectIds: [],
  });

async function choose(store: Store, projectId: string, weldId: string) {
  const [lot] = await store.read((db) => listLots(db, projectId));
  return pickWelds(store, projectId, { lot: lot!.key, welder: null }, [weldId]);
}

/** New files, an edit to a printed weld, and the deletion of one that is then inspected here. */
async function changesFromAnotherDevice(backup: Uint8Array, ids: Record<string, string>) {
  const store = await openTestStore();
  await restore(store, backup);
  await addEntry(store, ids.weldId, await withPhotos(store, 1));
  await updateWelds(store, [ids.weldId], { size: '1/4' });
  await deleteWeld(store, ids.otherId);
  return sendChanges(store, ids.projectId);
}

/** Two welds with photos, an issued report, a draft one, and a backup from before the last entry. */
async function makeJob() {
  const { store, ...job } = await openSmallJob(undefined, (own) => ({ ...own, now: () => NOW }));
  const { projectId, drawingId, weldId } = job;
  store.sqlite.exec('UPDATE entitlement SET isPro = 1');
  const field = await saveOwnField(store, projectId, { label: 'Class', carriesOver: true });
  const second = weldValues({ code: 'W-002', drawingId, ownValues: { [field]: 'A1' } });
  const otherId = await createWeld(store, projectId, second, { x: 0.5, y: 0.5 });
  await addEntry(store, weldId, await withPhotos(store, 1));
  await saveWelder(store, projectId, welderValues('K7'));
  const requestId = await createRequest(
    store,
    projectId,
    requestValues([weldId], { method: 'VT' }),
  );
  await sample(store, projectId, '100');
  await choose(store, projectId, otherId);
  await issueReport(store, await generate(store, projectId));
  const noticeId = await createNotice(store, projectId, noticeValues([weldId]));
  await addIssuedReport(store, projectId, paperOf(noticeId));
  const backup = await backUp(store, projectId);
  const changes = await changesFromAnotherDevice(backup, { ...job, otherId });
  await addEntry(store, otherId, await withPhotos(store, 1));
  const reportId = await generate(store, projectId);
  const queuedId = await queueSheet(store, projectId, await stageTinyFile(store), {
    number: 'S-102',
  });
  await discardStaged(store, store.storedPaths());
  return {
    ...job,
    queuedId,
    noticeId,
    requestId,
    otherId,
    field,
    reportId,
    backup,
    changes,
    folder: copyOf(store.folder),
  };
}

type Job = Awaited<ReturnType<typeof makeJob>>;
type Command<J = Job> = (store: Store, job: J) => Promise<unknown>;

const restoring =
  (clash: 'replace' | 'keep both'): Command =>
  (store, { backup }) =>
    restoreUnanswered(store, backup, clash);

const COMMANDS: Record<string, Command> = {
  'importing a drawing': (store, { projectId }) => addSmallDrawing(store, projectId),
  'saving an entry with photos': async (store, { weldId }) =>
    addEntry(store, weldId, await withPhotos(store, 2)),
  'a bulk entry': async (store, { weldId, otherId }) =>
    addEntryToEach(store, [weldId, otherId], await withPhotos(store, 1)),
  'attaching a file': async (store, { projectId }) =>
    attach(store, projectId, await stageSmallAttachment(store), [{}]),
  'merging two stamps': (store, { projectId }) =>
    mergeStamps(store, projectId, { from: '07', into: 'K7' }),
  'entering a request’s results': (store, { requestId, weldId }) =>
    recordResults(store, requestId, resultsValues({ [weldId]: { dispositionId: 'reject' } })),
  'saving a day’s record': async (store, { projectId }) =>
    saveDay(
      store,
      { projectId, day: '2027-01-06' },
      dayValues({
        workObserved: 'Level 2',
        checks: [{ id: 'check', question: 'Preheat?', answer: 'yes', remark: '' }],
        photos: [await stagePhoto(store)],
      }),
    ),
  'raising a notice': (store, { projectId, otherId }) =>
    createNotice(store, projectId, noticeValues([otherId])),
  'editing an issued notice': (store, { noticeId, otherId }) =>
    updateNotice(store, noticeId, noticeValues([otherId])),
  'closing a notice': (store, { noticeId }) => closeNotice(store, noticeId, closingValues()),
  'deleting a weld': (store, { weldId }) => deleteWeld(store, weldId),
  'deleting a drawing': (store, { drawingId }) => deleteDrawing(store, drawingId),
  'deleting a drawing but keeping its welds': (store, { drawingId }) =>
    deleteDrawing(store, drawingId, { keepsWelds: true }),
  'deleting a project': (store, { projectId }) => deleteProject(store, projectId),
  'rotating a drawing': (store, { drawingId }) => rotate(store, drawingId, 1),
  'copying pins': (store, { drawingId }) =>
    copyPins(store, drawingId, { target: 'piece', pieceMark: 'B2', drawingId: '' }),
  'copying a project’s setup': (store, { projectId }) =>
    createProject(store, projectValues(), projectId),
  'adding a revision': async (store, { drawingId }) =>
    addRevision(store, drawingId, await stageTinySheet(store), { revision: 'B' }, null),
  'bringing in a sheet of a set': async (store, { queuedId }) =>
    finishSheet(store, queuedId, await stageTinySheet(store), () => false),
  'saving sampling rules': (store, { projectId }) => sample(store, projectId, '5'),
  'picking a weld': (store, { projectId, weldId }) => choose(store, projectId, weldId),
  'drawing welds at random': (store, { projectId }) => drawAtRandom(store, projectId),
  async 'saving proposed welds'(store, { drawingId }) {
    const drawing = await store.read((db) => getDrawing(db, drawingId));
    const pins = ['1', '2'].map((code) => ({ weldId: null, code, place: { x: 0.1, y: 0.1 } }));
    return saveProposals(store, drawing!, pins);
  },
  async 'withdrawing a pick'(store, { projectId }) {
    const [pick] = await store.read((db) => listPicks(db, projectId));
    return withdrawPick(store, pick!.id, null);
  },
  async 'assigning a reject'(store, { weldId }) {
    const { entries } = await store.read((db) => getFullHistory(db, weldId));
    return assignReject(store, entries[0]!.id, '07');
  },
  'saving a final letter': (store, { projectId }) => saveLetter(store, projectId, letterValues()),
  'generating a report': (store, { projectId }) => generate(store, projectId),
  'issuing a report': (store, { reportId }) => issueReport(store, reportId),
  'importing a weld log': (store, { projectId }) =>
    importFile(store, projectId, LOG, { keeps: ['Paint'] }),
  'removing a weld field': (store, { projectId, field }) => removeOwnField(store, projectId, field),
  'merging another device’s changes': (store, { changes }) => restore(store, changes, 'merge'),
  'restoring over a project': restoring('replace'),
  'restoring beside a project': restoring('keep both'),
};

function recordsAt(folder: string) {
  const sqlite = new Database(join(folder, 'records.sqlite'));
  const records = JSON.stringify(recordsIn(sqlite));
  sqlite.close();
  return records;
}

/** Launches again, and returns the records as they lay and the files that then remain. */
async function reopen(folder: string, launches: number) {
  const records = recordsAt(folder);
  while (--launches > 0) (await openNodeStore(folder)).sqlite.close();
  const store = await openNodeStore(folder);
  const paths = store.storedPaths();
  expect([damageIn(store.sqlite), paths]).toEqual([[], namedPaths(store.sqlite)]);
  const files = paths.map((path) => [path, readFileSync(join(folder, 'files', path), 'base64')]);
  store.destroy();
  return JSON.stringify([records, files]);
}

function digestOf(folder: string) {
  const hash = createHash('sha1');
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort()) {
    const path = join(folder, name);
    hash.update(name).update(statSync(path).isFile() ? readFileSync(path) : '');
  }
  return hash.digest('hex');
}

/** Without a command, it is the launch that is tried. */
async function attempt<J extends { folder: string }>(
  job: J,
  command: Command<J> | null,
  failAt: number,
) {
  const folder = copyOf(job.folder);
  let [writes, ids, isArmed] = [0, 0, !command];
  let fault: { what: string; wreck: string } | undefined;
  const adapt = (services: StoreServices) => {
    const newId = () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`;
    return watchingWrites({ ...services, newId, now: () => NOW }, (what) => {
      // It fails again if it is tried again, as a deletion is.
      if (!isArmed || (writes++ !== failAt && what !== fault?.what)) return;
      fault ??= { what, wreck: copyOf(folder) };
      throw new Error('ENOSPC: no space left on device');
    });
  };
  let [isInTransaction, message] = [false, ''];
  try {
    const store = await openNodeStore(folder, adapt);
    isArmed = true;
    await Promise.resolve(command?.(store, job)).finally(() => {
      isInTransaction = store.sqlite.inTransaction;
      store.sqlite.close();
    });
  } catch (error) {
    message = describeFailure(error);
  }
  expect(isInTransaction).toBe(false);
  return { folder, writes, fault, message };
}

async function failEachWrite<J extends { folder: string }>(job: J, command: Command<J> | null) {
  // The copy from before an upgrade stays until the launch after it.
  const launches = command ? 1 : 2;
  const whole = await attempt(job, command, -1);
  expect(whole.message).toBe('');
  const states = new Map([
    [await reopen(copyOf(job.folder), launches), 'before'],
    [await reopen(whole.folder, launches), 'after'],
  ]);
  expect(states.size).toBe(2);

  // Most faults leave a folder that another has left already, byte for byte.
  const seen = new Map<string, string | undefined>();
  async function stateOf(folder: string) {
    const digest = digestOf(folder);
    if (!seen.has(digest)) seen.set(digest, states.get(await reopen(folder, launches)));
    return seen.get(digest);
  }

  for (let failAt = 0; failAt < whole.writes; failAt++) {
    const { folder, fault, message } = await attempt(job, command, failAt);
    const survived = await stateOf(folder);
    const crashed = await stateOf(fault!.wreck);
    // A launch can also fail once its upgrade is saved.
    const isUndone = command ? message !== '' : survived === 'before';
    expect({ write: fault!.what, survived, crashed, message }).toEqual({
      write: fault!.what,
      survived: isUndone ? 'before' : 'after',
      crashed: isUndone ? 'before' : 'after',
      message: isUndone || message ? LOW_STORAGE : '',
    });
  }
}

// Each attempt works on a copy of its folder.
let job: Job;
beforeAll(async () => (job = await makeJob()));

test.each(Object.keys(COMMANDS))('%s is all or nothing, whichever write fails', (name) =>
  failEachWrite(job, COMMANDS[name]!),
);

/** A printed weld and entry that are deleted, with the ID used again, and a value that lost. */
async function makeJobWithDeleted() {
  const { phone, laptop, send, projectId, weldId } = await openTwoDevices();
  await updateWelds(phone, [weldId], { size: '6' });
  await updateWelds(laptop, [weldId], { size: '8' });
  await send(laptop, phone);
  const add = () => createWeld(phone, projectId, weldValues({ code: 'W-002' }));
  const deletedId = await add();
  await addEntry(phone, deletedId, await withPhotos(phone, 1));
  const entryId = await addEntry(phone, weldId, await withPhotos(phone, 1));
  await addIssuedReport(phone, projectId);
  await deleteWeld(phone, deletedId);
  await deleteEntry(phone, entryId);
  await add();
  await discardStaged(phone, phone.storedPaths());
  const [lostId, amendmentId] = ['lost_values', 'amendments'].map(
    (table) => valuesOn(phone, `id FROM ${table}`)[0]!,
  );
  return { projectId, deletedId, entryId, lostId, amendmentId, folder: copyOf(phone.folder) };
}

const AGREED = { isAgreed: true };
const ON_DELETED: Record<string, Command<Awaited<ReturnType<typeof makeJobWithDeleted>>>> = {
  'restoring a deleted weld': (store, { deletedId }) =>
    restoreDeleted(store, `welds/${deletedId}`, AGREED),
  'restoring a deleted entry': (store, { entryId }) =>
    restoreDeleted(store, `entries/${entryId}`, AGREED),
  'restoring a lost value': (store, { lostId }) => restoreLostValue(store, lostId!, AGREED),
  'emptying Recently deleted': (store, { projectId }) => emptyRecentlyDeleted(store, projectId),
  'giving a reason': (store, { amendmentId }) =>
    saveReason(store, amendmentId!, { reason: 'Pinned twice', isForAll: true }),
};

test.each(Object.keys(ON_DELETED))('%s is all or nothing, whichever write fails', async (name) =>
  failEachWrite(await makeJobWithDeleted(), ON_DELETED[name]!),
);

test('a migration is all or nothing, whichever write fails', async () => {
  MIGRATIONS.push([
    'ALTER TABLE welds ADD later text',
    "UPDATE welds SET later = 'filled in'",
    'CREATE TABLE later (id text)',
  ]);
  await failEachWrite(job, null).finally(() => MIGRATIONS.pop());
});
