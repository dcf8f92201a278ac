import { strictEqual } from 'node:assert';

import { derivedColumns } from '@/data/commands/statuses/recompute-statuses';
import { getWorkLeft, tallyByDrawing } from '@/data/queries/overview/overview';
import { listProjects } from '@/data/queries/projects/projects';
import { getWeldsAndRules } from '@/data/queries/statuses/welds-and-rules';
import { countMatches } from '@/data/queries/welds/filtered-welds';
import type { Tally } from '@/domain/statuses/tally';

import { column, DAYS } from './step';
import type { NodeStore } from '../support/store/node-store';
import { namedPaths } from '../support/store/store-state';

/** As text, since under Jest SQLite's arrays are not the test's own kind. */
const same = (actual: unknown, expected: unknown) =>
  strictEqual(JSON.stringify(actual, null, 1), JSON.stringify(expected, null, 1));

const weldsOf = (store: NodeStore, projectId: string) =>
  store.read((db) =>
    getWeldsAndRules(
      db,
      projectId,
      column(store, 'SELECT id FROM welds WHERE projectId = ?', projectId),
    ),
  );

export async function checkStatuses(store: NodeStore, projectId: string) {
  const { welds, rules } = await weldsOf(store, projectId);
  for (const weld of welds) same(weld, { ...weld, ...derivedColumns(weld, weld, rules) });
}

const statusesIn = (...tallies: Tally[]) =>
  tallies
    .flatMap((tally) => Object.entries(tally))
    .flatMap(([statusId, count]) => Array<string>(count).fill(statusId))
    .sort();

/** Every total counts each weld once, under a status that exists. */
export async function checkTotals(store: NodeStore, projectId: string) {
  const welds = (await weldsOf(store, projectId)).welds;
  const known = [...column(store, 'SELECT id FROM status_labels'), 'cut-out'];
  const statuses = welds.map(({ statusId }) => known.find((id) => id === statusId)).sort();
  await store.read(async (db) => {
    const work = await getWorkLeft(db, projectId, DAYS[0]);
    same(statusesIn(work.tally), statuses);
    same(statusesIn((await listProjects(db)).find(({ id }) => id === projectId)!.tally), statuses);
    same(statusesIn(await countMatches(db, projectId, {})), statuses);
    same(statusesIn(...Object.values(await tallyByDrawing(db, projectId))), statuses);
    same(
      work.awaiting.flatMap(({ stage, count }) => Array(count).fill(stage.toLowerCase())).sort(),
      welds
        .flatMap(({ stages }) =>
          stages.flatMap((each) => (each.statusId ? [] : each.stage.toLowerCase())),
        )
        .sort(),
    );
  });
}

export const checkFiles = (store: NodeStore) => same(store.storedPaths(), namedPaths(store.sqlite));
