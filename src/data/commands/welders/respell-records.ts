import type { SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Id } from '@/domain/records';
import {
  respelledRepair,
  respelledRules,
  respelledStamp,
  respelledWelders,
  type Respellings,
} from '@/domain/welders/respelling';

import { amendCopiedWelders } from './amend-copied-welders';
import { getProject } from '../../queries/projects/projects';
import { assignedRejects, entries, loggedWelds, picks, projects, welds } from '../../schema';
import { ofProjects } from '../../schema/backup-tables';
import { updateRows } from '../../sql/bulk';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { recomputeProject, recomputeWelds } from '../statuses/recompute-statuses';

/** Reverses a part of a command, inside the caller's transaction. */
export type TakeBack = (db: Db) => Promise<void>;

type Side = 'before' | 'after';

interface Mending<Row> extends Record<Side, Row[]> {
  write(db: Db, side: Side): Promise<void>;
}

/** The rows to which `mend` gives another value. It must return an unchanged value as it got it. */
function mending<Row extends { id: Id }>(
  table: SQLiteTable,
  rows: readonly Row[],
  mend: (row: Row) => Partial<Row>,
): Mending<Row> {
  const sides: Record<Side, Row[]> = { before: [], after: [] };
  for (const row of rows) {
    const mended = mend(row);
    if (Object.entries(mended).every(([key, value]) => value === row[key as keyof Row])) continue;
    sides.before.push(row);
    sides.after.push({ ...row, ...mended });
  }
  return { ...sides, write: (db, side) => updateRows(db, table, sides[side]) };
}

/** Respells a stamp in every record of the project that holds one, and recomputes what follows from it. */
export async function respellRecords(
  store: Store,
  db: Db,
  projectId: Id,
  respellings: Respellings,
): Promise<TakeBack> {
  const own = (table: SQLiteTable): SQL | undefined => ofProjects(table, [projectId]) ?? undefined;
  const ofWelds = mending(
    welds,
    await db.select({ id: welds.id, welders: welds.welders }).from(welds).where(own(welds)),
    ({ welders }) => ({ welders: respelledWelders(welders, respellings) }),
  );
  const { id, weldId, welders: copied, repair: repaired } = entries;
  const ofEntries = mending(
    entries,
    await db
      .select({ id, weldId, welders: copied, repair: repaired })
      .from(entries)
      .where(own(entries)),
    ({ welders, repair }) => ({
      welders: respelledWelders(welders, respellings),
      repair: repair && respelledRepair(repair, respellings),
    }),
  );
  // Or the next log would take the new spelling for an edit of the user's.
  const ofLogs = mending(
    loggedWelds,
    await db.select().from(loggedWelds).where(own(loggedWelds)),
    ({ last }) => {
      const welders = last.facts.welders && respelledWelders(last.facts.welders, respellings);
      return welders === last.facts.welders
        ? {}
        : { last: { ...last, facts: { ...last.facts, welders } } };
    },
  );
  const ofPicks = mending(
    picks,
    await db.select({ id: picks.id, welder: picks.welder }).from(picks).where(own(picks)),
    ({ welder }) => ({ welder: welder && respelledStamp(welder, respellings) }),
  );
  const ofRejects = mending(
    assignedRejects,
    await db.select().from(assignedRejects).where(own(assignedRejects)),
    ({ welder }) => ({ welder: respelledStamp(welder, respellings) }),
  );
  const { stageRules, sampling } = existing(await getProject(db, projectId), 'project');
  const ofRules = mending(projects, [{ id: projectId, stageRules, sampling }], (rules) =>
    respelledRules(rules, respellings),
  );

  const mendedIds = new Set(ofWelds.after.map((weld) => weld.id));
  const weldIds = [...new Set([...mendedIds, ...ofEntries.after.map((entry) => entry.weldId)])];
  const copiesAlone = (side: Side): (typeof ofEntries)[Side] =>
    ofEntries[side].filter((entry) => !mendedIds.has(entry.weldId));
  async function write(over: Db, was: Side, side: Side): Promise<void> {
    for (const each of [ofWelds, ofEntries, ofLogs, ofPicks, ofRejects, ofRules])
      await each.write(over, side);
    await amendCopiedWelders(store, over, copiesAlone(was), copiesAlone(side));
    if (ofRules.after.length > 0) await recomputeProject(over, projectId);
    else await recomputeWelds(over, weldIds);
  }
  await write(db, 'before', 'after');
  return (later) => write(later, 'after', 'before');
}
