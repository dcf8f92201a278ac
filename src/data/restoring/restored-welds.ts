// A project may have changed while one of its welds was deleted.
import { eq } from 'drizzle-orm';

import { drawingKeyOf, type OnDrawing } from '@/domain/drawings/drawing-numbers';
import type { Project, Weld } from '@/domain/records';
import { ownKeysOf } from '@/domain/records/own-fields';
import { respellingsOf } from '@/domain/welders/respelling';
import { storedOwnValues } from '@/domain/welds/own-values';
import { compareNaturally, nextWeldId, weldIdKey } from '@/domain/welds/weld-ids';
import { groupBy } from '@/lib/group-by';

import { respelledColumns } from '../merge/respelled-stamps';
import { rowsAmongDeleted, type DeletedRecord } from '../queries/deleted/deleted-rows';
import { pinOnCurrentSheet } from '../queries/deleted/pin-on-current-sheet';
import { listWelderProfiles } from '../queries/welders/welder-profiles';
import { listWeldsWithKeys } from '../queries/welds/welds';
import { drawings, loggedWelds, revisions, welds } from '../schema';
import { updateRows } from '../sql/bulk';
import { tableOfKey } from '../stamps/record-tables';
import type { Db } from '../store';

/** Changes the rows, before they are saved, to suit the project's sheets, fields and stamps. */
export async function fitWelds(
  db: Db,
  { id: projectId, ownFields }: Project,
  records: DeletedRecord[],
  remarks: string[],
): Promise<void> {
  const respellings = respellingsOf(await listWelderProfiles(db, projectId));
  for (const { key, row } of records)
    Object.assign(row, respelledColumns(tableOfKey(key)!.table, row, respellings));
  for (const { last } of rowsAmongDeleted(records, loggedWelds))
    for (const key of ownKeysOf(last.facts.ownValues ?? {}))
      if (!ownFields[key]) delete last.facts.ownValues?.[key];

  const sheets = {
    drawings: rowsAmongDeleted(records, drawings),
    past: rowsAmongDeleted(records, revisions).sort((a, b) => a.sequence - b.sequence),
  };
  for (const record of records) {
    const [weld] = rowsAmongDeleted([record], welds);
    if (!weld) continue;
    for (const key of ownKeysOf(weld.ownValues).filter((each) => !ownFields[each]))
      remarks.push(`Weld ${weld.code} loses “${weld.ownValues[key]}”, whose field was removed.`);
    weld.ownValues = storedOwnValues(ownFields, weld.ownValues);

    const place = await pinOnCurrentSheet(db, weld, record.deletion, sheets);
    if (weld.pinX !== null && place.pinX === null)
      remarks.push(`Weld ${weld.code} needs a new pin: its place is not on the current revision.`);
    Object.assign(weld, place);
  }
}

/** The weld that has an ID now keeps it. The one that is back takes the next free ID of its series. */
export async function renumberTaken(
  db: Db,
  project: Project,
  back: readonly Weld[],
  remarks: string[],
): Promise<void> {
  const scopeOf = (weld: OnDrawing): string =>
    project.weldIdScope === 'drawing' ? drawingKeyOf(weld) : '';
  const nameOf = (weld: OnDrawing & { code: string }): string =>
    `${scopeOf(weld)} ${weldIdKey(weld.code)}`;
  const keys = back.map(({ code }) => weldIdKey(code));
  const taken = new Set((await listWeldsWithKeys(db, project.id, keys)).map(nameOf));
  const clashing: Weld[] = [];
  for (const weld of back) {
    if (taken.has(nameOf(weld))) clashing.push(weld);
    taken.add(nameOf(weld));
  }
  if (clashing.length === 0) return;

  const all = await db
    .select({ code: welds.code, drawingId: welds.drawingId, loggedDrawing: welds.loggedDrawing })
    .from(welds)
    .where(eq(welds.projectId, project.id));
  const byScope = groupBy(all, scopeOf);
  const renumbered = clashing
    .sort((a, b) => compareNaturally(a.code, b.code))
    .map((weld) => {
      const rivals = byScope.get(scopeOf(weld))!;
      const codes = rivals.map((rival) => rival.code);
      const code = nextWeldId(weld.code, codes);
      rivals.push({ ...weld, code });
      remarks.push(`Another weld is ${weld.code} now, so this one comes back as ${code}.`);
      return { id: weld.id, code };
    });
  await updateRows(db, welds, renumbered);
}
