import { and, eq, or } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { pickState, type ListedPick, type WeldPick } from '@/domain/sampling/picks';
import type { StatusChange } from '@/domain/statuses/status-changes';
import { isSameStage } from '@/domain/welds/stages';
import { weldIdSortKey } from '@/domain/welds/weld-ids';
import { epochOf } from '@/lib/dates';

import { getNamedWelds } from './named-welds';
import { picks } from '../../schema';
import type { Db } from '../../store';
import { previewWeldEdit } from '../statuses/status-previews';
import { getWeld } from '../welds/welds';

/** Completes picks of one project. They come back oldest first. */
export async function withPresentWelds(db: Db, rows: readonly WeldPick[]): Promise<ListedPick[]> {
  if (!rows[0]) return [];
  const ids = rows.flatMap((pick) => [pick.weldId, pick.tracedWeldId ?? pick.weldId]);
  const named = await getNamedWelds(db, rows[0].projectId, ids);
  return rows
    .map((row) => {
      const weld = named.get(row.weldId);
      const pick = {
        ...row,
        weldName: weld?.name ?? row.weldName,
        tracedWeldName: named.get(row.tracedWeldId ?? '')?.name ?? row.tracedWeldName,
        state: pickState(row, weld),
      };
      return { pick, time: epochOf(pick.pickedAt), place: weldIdSortKey(pick.weldName) };
    })
    .sort((a, b) => a.time - b.time || (a.place < b.place ? -1 : Number(a.place > b.place)))
    .map(({ pick }) => pick);
}

/** Oldest first, withdrawn ones too. Given a weld, only its own picks and its tracers. */
export async function listPicks(db: Db, projectId: Id, weldId?: Id): Promise<ListedPick[]> {
  const ofWeld = weldId ? or(eq(picks.weldId, weldId), eq(picks.tracedWeldId, weldId)) : undefined;
  const rows = await db
    .select()
    .from(picks)
    .where(and(eq(picks.projectId, projectId), ofWeld));
  return withPresentWelds(db, rows);
}

export async function previewWithdrawal(
  db: Db,
  { weldId, method }: WeldPick,
): Promise<StatusChange[]> {
  const present = (await getWeld(db, weldId))?.requiredStages ?? [];
  const requiredStages = present.filter((stage) => !isSameStage(stage, method));
  return (await previewWeldEdit(db, [weldId], { requiredStages })).flatMap(
    ({ changes }) => changes,
  );
}
