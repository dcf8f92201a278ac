import { imageMeta } from 'image-meta';

import { signatureFromSvg } from '@/domain/inspectors/signature';
import { epochOf } from '@/lib/dates';
import { addSampleProject, readSampleFile } from '@tests/support/records/sample-project';
import { openSmallJob, openTestStore, projectValues } from '@tests/support/records/small-job';

import { createProject, deleteProject } from '../commands/projects/projects';
import { getFullHistory } from '../queries/entries';
import { getProjectInspector } from '../queries/projects/inspectors';
import { listProjects } from '../queries/projects/projects';
import { drawings, photos, welds } from '../schema';
import { createSampleProject } from './sample-project';

test('the sample has 20 welds in all five statuses, and one repair story', async () => {
  const store = await openTestStore();
  const id = await addSampleProject(store);
  const [project] = await store.read(listProjects);
  expect(project).toMatchObject({ id, isSample: true });
  expect(project?.tally).toEqual({
    pending: 4,
    accepted: 12,
    rejected: 1,
    'repair-required': 2,
    hold: 1,
  });

  const all = await store.read(async (db) => db.select().from(welds));
  const repaired = all.find((weld) => weld.code === 'W-014')!;
  const { entries } = await store.read((db) => getFullHistory(db, repaired.id));
  expect(entries.map((entry) => [entry.dispositionName, entry.photos.length])).toEqual([
    ['Reject', 1],
    ['Repair', 1],
    ['Accept', 2],
  ]);
  expect(epochOf(entries[2]!.performedAt)).toBeLessThan(Date.now());

  const inspector = await store.read((db) => getProjectInspector(db, id));
  expect(signatureFromSvg(await store.files.read(inspector!.signaturePath!)).width).toBeGreaterThan(
    200,
  );
});

test('its records give the true sizes of its files, and its drawings have no alpha channel', async () => {
  const store = await openTestStore();
  await addSampleProject(store);
  const sheets = (await store.read(async (db) => db.select().from(drawings))).map((sheet) => ({
    ...sheet,
    path: sheet.imagePath,
  }));
  expect(sheets).toHaveLength(2);
  const pictures = await store.read(async (db) => db.select().from(photos));
  expect(pictures).toHaveLength(7);
  for (const { path, widthPx, heightPx } of [...pictures, ...sheets]) {
    const bytes = new Uint8Array(await store.files.read(path));
    expect(imageMeta(bytes)).toMatchObject({ width: widthPx, height: heightPx });
  }
  const [COLOUR_TYPE, RGB] = [25, 2];
  for (const { path } of sheets) expect((await store.files.read(path))[COLOUR_TYPE]).toBe(RGB);
});

test('it neither meets a free limit nor uses one up', async () => {
  const { store: full } = await openSmallJob();
  await addSampleProject(full);
  const empty = await openTestStore();
  await addSampleProject(empty);
  await createProject(empty, projectValues());
  for (const store of [full, empty]) expect(await store.read(listProjects)).toHaveLength(2);
});

test('opening it twice makes one, and deleting it leaves nothing', async () => {
  const store = await openTestStore();
  const [first, second] = await Promise.all([addSampleProject(store), addSampleProject(store)]);
  expect(second).toBe(first);
  expect(store.storedPaths()).toHaveLength(21);
  await deleteProject(store, first);
  expect(store.storedPaths()).toEqual([]);
  expect(store.sqlite.prepare('SELECT * FROM inspectors').all()).toEqual([]);
});

test("it takes the user's labels as they are, renamed or deleted", async () => {
  const store = await openTestStore();
  store.sqlite.exec(`
    UPDATE dispositions SET name = 'OK' WHERE id = 'accept';
    DELETE FROM dispositions WHERE id IN ('hold', 'reject');
    DELETE FROM status_labels WHERE id = 'hold'`);
  await addSampleProject(store);
  const [project] = await store.read(listProjects);
  expect(project?.tally).toEqual({ pending: 6, accepted: 12, 'repair-required': 2 });
  const names = (sql: string) => store.sqlite.prepare(sql).pluck().all().sort();
  expect(names('SELECT name FROM dispositions')).toEqual(['OK', 'Repair']);
  expect(names('SELECT DISTINCT dispositionName FROM entries')).toEqual(['OK', 'Repair', null]);
});

test('a failure among its files or its records leaves nothing behind', async () => {
  const store = await openTestStore();
  const failing = createSampleProject(store, (name) =>
    name === 'drawing.png' ? Promise.reject(new Error('unreadable')) : readSampleFile(name),
  );
  await expect(failing).rejects.toThrow('unreadable');
  store.sqlite.exec(
    `CREATE TRIGGER fail BEFORE INSERT ON photos BEGIN SELECT RAISE(ABORT, 'full'); END`,
  );
  await expect(addSampleProject(store)).rejects.toThrow();
  expect(store.storedPaths()).toEqual([]);
  expect(await store.read(listProjects)).toEqual([]);
});
