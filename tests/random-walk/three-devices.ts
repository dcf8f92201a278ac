// Three devices work on one job at random, and exchange files in any order, twice or late.
import { deepStrictEqual, ok } from 'node:assert';

import { eq } from 'drizzle-orm';

import { sayWhoIsInspecting } from '@/data/commands/projects/inspecting-here';
import { createProject } from '@/data/commands/projects/projects';
import { recomputeStatuses } from '@/data/commands/statuses/recompute-statuses';
import { entries, welds } from '@/data/schema';
import { RECORD_TABLES } from '@/data/stamps/record-tables';
import { BLANK_INSPECTOR } from '@/domain/inspectors/inspector-input';
import type { MergePreview } from '@/domain/merge/merge';
import { originalPath } from '@/domain/records/stored-path';

import { checkStatuses } from './checks';
import { PrintedModel } from './printed-model';
import { SETTINGS_STEPS } from './settings-steps';
import { column, idsOf, IS_OPEN, type Walk } from './step';
import { BY_WEIGHT, openQuickStore, seededServices, takeStep } from './walk';
import { diceOf } from '../support/generated/dice';
import { projectValues } from '../support/records/project-values';
import { backUp, merge, restoreUnanswered } from '../support/store/backups';
import type { NodeStore } from '../support/store/node-store';
import { damageIn, namedPaths, recordsIn } from '../support/store/store-state';

/** Labels belong to a device, and these steps throw work away on purpose. */
const LEFT_OUT = [
  ...Object.keys(SETTINGS_STEPS).slice(2),
  ...['back up', 'restore with Replace', 'restore with Keep both', 'delete the project'],
  'remove a report’s file',
];
const WORK = BY_WEIGHT.filter((name) => !LEFT_OUT.includes(name));
const CLOCKS_APART_IN_MINUTES = [0, 5 * 24 * 60, -3 * 24 * 60];

type Row = Record<string, string>;

const rows = (store: NodeStore, sql: string) => store.sqlite.prepare(sql).all() as Row[];

/** Alike on two devices that hold the same. */
function inOneForm(value: unknown): unknown {
  if (typeof value === 'number') return Number(value.toFixed(9));
  if (typeof value === 'string')
    return /^[[{]/.test(value) ? inOneForm(JSON.parse(value)) : value.replace(/\.copy-[\w-]+/g, '');
  if (typeof value !== 'object' || value === null) return value;
  return Object.entries(value)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([key, each]) => (each === null ? [] : [[key, inOneForm(each)]]));
}

function sharedState({ store }: Walk) {
  const selects = [
    ...RECORD_TABLES.filter(({ name }) => name !== 'lost_values').map(
      ({ name, keyColumns, stampedColumns }) =>
        `"${[...keyColumns, ...stampedColumns].join('", "')}" FROM ${name === 'reports' ? 'issued' : name}`,
    ),
    'id, statusId, stages FROM welds',
    'id, unseenIds FROM entries',
    'id, (SELECT group_concat(value ORDER BY value) FROM json_each(reportNumbers)) AS numbers FROM printed_records',
  ];
  return selects
    .flatMap((select) =>
      [
        ...rows(
          store,
          `WITH issued AS (SELECT * FROM reports WHERE issuedAt NOT NULL) SELECT ${select}`,
        ),
      ].map((row) => `${select.split(' ').at(-1)} ${JSON.stringify(inOneForm(row))}`),
    )
    .sort();
}

function sharedFiles(store: NodeStore) {
  const own = column(
    store,
    'SELECT pdfPath FROM reports WHERE issuedAt IS NULL UNION SELECT sourcePath FROM incoming_sheets',
  );
  return store
    .storedPaths()
    .filter((path) => !own.includes(path))
    .map(originalPath);
}

/** How often each weld, entry, photo and typed remark is on the device, Recently deleted included. */
function enteredOn({ store }: Walk) {
  const found = column(
    store,
    `SELECT id FROM welds UNION ALL SELECT id FROM entries UNION ALL SELECT id FROM photos
     UNION ALL SELECT id FROM hand_statuses UNION ALL SELECT id FROM amendments
     UNION ALL SELECT id FROM reports WHERE issuedAt NOT NULL
     UNION ALL SELECT "row"->>'id' FROM deleted_records WHERE key GLOB 'welds/*' OR key GLOB 'entries/*' OR key GLOB 'photos/*' OR key GLOB 'hand_statuses/*'`,
  );
  const texts = column(
    store,
    `SELECT remarks FROM welds UNION ALL SELECT notes FROM entries
     UNION ALL SELECT "row" FROM deleted_records UNION ALL SELECT lost FROM lost_values`,
  );
  return [...found, ...(texts.join().match(/Remark \d+\./g) ?? [])];
}

/** No two are alike, so each can be looked for afterwards. */
async function typeRemark(walk: Walk, text: string) {
  const { store, dice } = walk;
  const weldId = dice.pick(idsOf(walk, 'welds').sort().slice(0, 3));
  if (!weldId) return;
  const [entryId] = column(store, 'SELECT id FROM entries WHERE weldId = ? ORDER BY id', weldId);
  await store.write(async (db) => {
    if (entryId && dice.chance(0.5))
      await db.update(entries).set({ notes: text }).where(eq(entries.id, entryId));
    else await db.update(welds).set({ remarks: text }).where(eq(welds.id, weldId));
    await recomputeStatuses(store, db, [weldId]);
  });
}

const statusesOn = ({ store }: Walk) =>
  new Map(rows(store, 'SELECT id, statusId FROM welds').map(({ id, statusId }) => [id, statusId]));

/** What the three users did, kept apart from the app's own stamps. */
class Story {
  readonly entered = new Set<string>();
  /** Overwritten, undone, or deleted with a drawing by a user who had it before them. */
  readonly takenBack = new Set<string>();
  /** Pairs of entries of which one was saved or edited on a device that held the other. */
  private readonly seenTogether = new Set<string>();

  async watch(walk: Walk, work: () => Promise<unknown>) {
    const read = () => rows(walk.store, 'SELECT * FROM entries');
    const [before, entriesBefore] = [
      enteredOn(walk),
      new Set(read().map((row) => JSON.stringify(row))),
    ];
    await work();
    const [after, all] = [enteredOn(walk), read()];
    const count = (list: string[], item: string) => list.filter((each) => each === item).length;
    for (const item of after) this.entered.add(item);
    for (const item of before)
      if (count(after, item) < count(before, item)) this.takenBack.add(item);
    for (const { id, weldId } of all.filter((row) => !entriesBefore.has(JSON.stringify(row))))
      for (const other of all)
        if (other.weldId === weldId) this.seenTogether.add([id, other.id].sort().join());
  }

  checkNoRejectIsClosedUnseen({ store }: Walk) {
    const all = rows(store, 'SELECT * FROM entries');
    const closed = rows(
      store,
      `SELECT * FROM entries WHERE ${IS_OPEN} AND importedFrom IS NULL
       AND weldId IN (SELECT id FROM welds WHERE statusId = 'accepted')`,
    );
    for (const { id, weldId } of closed) {
      const knew = (other: Row) =>
        this.seenTogether.has([id, other.id].sort().join()) || other.closes.includes(id);
      ok(
        all.some((other) => other.weldId === weldId && other.id !== id && knew(other)),
        `Nobody who saw ${id} closed it.`,
      );
    }
  }
}

async function mergeAndCheck(
  walk: Walk,
  file: Uint8Array,
  story: Story,
  isChoosy: boolean,
): Promise<MergePreview> {
  const { store, dice, projectId } = walk;
  const before = statusesOn(walk);
  const preview = await merge(store, file, ({ options }) =>
    isChoosy ? dice.pick(options).value : undefined,
  );
  walk.undo = undefined;
  ok(damageIn(store.sqlite).length === 0, 'The database is unsound.');
  await checkStatuses(store, projectId);
  story.checkNoRejectIsClosedUnseen(walk);
  const after = statusesOn(walk);
  const changed = [...before].filter(([id, status]) => after.has(id) && after.get(id) !== status);
  const shown = preview.statusChanges.flatMap(({ to, welds: names }) =>
    to === 'Deleted' ? [] : names,
  );
  ok(shown.length >= changed.length, 'A status changed that the preview did not show.');

  const everything = () =>
    Object.entries(recordsIn(store.sqlite))
      .flatMap(([table, all]) =>
        [all]
          .flat()
          .map(
            (row) =>
              table +
              JSON.stringify(table === 'printed_records' ? [row.id, row.reportNumbers] : row),
          ),
      )
      .sort();
  const once = everything();
  const again = await merge(store, file);
  deepStrictEqual([again.incoming, again.questions, again.statusChanges], [[], [], []]);
  sameLines(everything(), once);
  return preview;
}

function sameLines(actual: string[], expected: string[]) {
  const only = (a: string[], b: string[], sign: string) => {
    const others = new Set(b);
    return a.filter((line) => !others.has(line)).map((line) => sign + line);
  };
  const differing = [...only(actual, expected, '+ '), ...only(expected, actual, '- ')];
  ok(differing.length === 0, differing.join('\n'));
}

/** Returns how many questions of each kind were asked. */
export async function walkThreeDevices(
  seed: number,
  steps: number,
): Promise<Record<string, number>> {
  const [dice, story, taken] = [diceOf(seed), new Story(), [] as string[]];
  const devices: Walk[] = [];
  for (const [at, apart] of CLOCKS_APART_IN_MINUTES.entries()) {
    const services = seededServices(diceOf(~(seed * 3 + at)), () => taken.length + apart);
    const walk: Walk = {
      ...{ dice, projectId: '', printed: new PrintedModel(), backups: [], staged: [] },
      store: await openQuickStore(undefined, services),
      async relaunch() {
        walk.store.sqlite.close();
        walk.store = await openQuickStore(walk.store.folder, services);
        walk.undo = undefined;
      },
    };
    walk.store.sqlite.exec('UPDATE entitlement SET isPro = 1');
    const [first] = devices;
    walk.projectId = first?.projectId ?? (await createProject(walk.store, projectValues()));
    if (first) {
      await restoreUnanswered(walk.store, await backUp(first.store, first.projectId));
      // The first inspector's laptop, and a second inspector's phone.
      const [ownId] = column(walk.store, 'SELECT inspectorId FROM projects');
      const who = at === 1 ? ownId! : { ...BLANK_INSPECTOR, name: 'Marco Reyes' };
      await sayWhoIsInspecting(walk.store, walk.projectId, { who, hasMoved: false });
    } else while (taken.length < 25) await story.watch(walk, () => takeStep(walk, WORK, taken));
    devices.push(walk);
  }

  const [files, asked] = [[] as Uint8Array[], {} as Record<string, number>];
  async function deliver(walk: Walk, file: Uint8Array, isChoosy = false) {
    taken.push(`merge on ${devices.indexOf(walk)}`);
    const { questions } = await mergeAndCheck(walk, file, story, isChoosy);
    for (const { kind } of questions) asked[kind] = (asked[kind] ?? 0) + 1;
  }
  const wholeOf = ({ store, projectId }: Walk) => backUp(store, projectId);
  try {
    for (let step = 0; step < steps; step++) {
      const [walk, odds] = [dice.pick(devices), dice.below(100)];
      if (odds < 8)
        files.push(
          await backUp(
            walk.store,
            walk.projectId,
            dice.pick(['exchanged files', 'photos', undefined] as const),
          ),
        );
      else if (odds < 16 && files.length > 0)
        await deliver(walk, dice.pick(files.slice(-4)), dice.chance(0.5));
      else if (odds < 28) await story.watch(walk, () => typeRemark(walk, `Remark ${step}.`));
      else await story.watch(walk, () => takeStep(walk, WORK, taken));
    }
    const first = dice.pick(devices);
    const others = devices.filter((each) => each !== first);
    async function meet() {
      for (const other of others) await deliver(first, await wholeOf(other));
      for (const other of others) await deliver(other, await wholeOf(first));
      for (const other of others) sameLines(sharedState(other), sharedState(first));
    }
    await meet();
    // What one device deleted for good goes to the Recently deleted of another, which then passes it on.
    await meet();
    const deletedOn = ({ store }: Walk) =>
      column(store, 'SELECT key FROM deleted_records UNION SELECT id FROM lost_values');
    for (const other of others) sameLines(deletedOn(other), deletedOn(first));
    const kept = new Set([...enteredOn(first), ...story.takenBack]);
    deepStrictEqual(
      [...story.entered].filter((item) => !kept.has(item)),
      [],
    );
    for (const { store } of devices) {
      const missing = column(store, 'SELECT path FROM exchanged_files WHERE isMissing');
      sameLines(
        store.storedPaths(),
        namedPaths(store.sqlite).filter((path) => !missing.includes(path)),
      );
      sameLines(sharedFiles(store), sharedFiles(first.store));
    }
  } catch (cause) {
    const where = `Seed ${seed} fails at step ${taken.length}, after: ${taken.slice(-4).join('; ')}.`;
    const folders = devices.map(({ store }) => store.folder).join(' ');
    throw new Error(`${where}\nIts stores are left in ${folders}\n${(cause as Error).stack}`, {
      cause,
    });
  }
  for (const { store } of devices) store.destroy();
  return asked;
}
