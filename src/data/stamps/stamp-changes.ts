import { and, eq } from 'drizzle-orm';

import { PRESENCE, stampOf, type DeviceChange } from '@/domain/merge/stamp';
import type { Id } from '@/domain/records';
import { groupBy } from '@/lib/group-by';

import { forgetChangedRows, listChangedRows, type ChangedRow } from './changed-rows';
import { stampsAfter } from './fields';
import { ownerKeysOf } from './record-tables';
import { ownDevices, recordStamps, revisionPins, seenChanges } from '../schema';
import { upsertRows } from '../sql/bulk';
import { rowBy } from '../sql/prepared';
import type { Db, Store } from '../store';
import { dropOrphans } from './drop-orphans';

const lastChange = rowBy<DeviceChange>((db, projectId) =>
  db
    .select({ deviceId: seenChanges.deviceId, count: seenChanges.count })
    .from(ownDevices)
    .innerJoin(
      seenChanges,
      and(
        eq(seenChanges.projectId, ownDevices.projectId),
        eq(seenChanges.deviceId, ownDevices.deviceId),
      ),
    )
    .where(eq(ownDevices.projectId, projectId)),
);

/** A restored project starts under a new device ID, so that no count is ever used twice. */
export async function nextChange(
  db: Db,
  projectId: Id,
  newId: Store['newId'],
): Promise<DeviceChange> {
  const last = await lastChange(db, projectId);
  return { deviceId: last?.deviceId ?? newId(), count: (last?.count ?? 0) + 1 };
}

export async function countOwnChange(db: Db, projectId: Id, change: DeviceChange): Promise<void> {
  if (change.count === 1) await upsertRows(db, ownDevices, [{ projectId, ...change }]);
  await upsertRows(db, seenChanges, [{ projectId, ...change }]);
}

function stampsFor(
  rows: readonly ChangedRow[],
  change: DeviceChange,
): (typeof recordStamps.$inferInsert)[] {
  const deleted = new Set(rows.flatMap(({ key, newRow }) => (newRow ? [] : key)));
  function ownerDeletedWith({ table, oldRow }: ChangedRow): string | undefined {
    const owners = ownerKeysOf(table, oldRow ?? {});
    // A revision that is superseded a second time has new pins, so its old ones follow only their weld.
    return owners.slice(table.table === revisionPins ? 1 : 0).findLast((key) => deleted.has(key));
  }
  return rows.flatMap((row) => {
    const { key, projectId, table, wasPresent, oldRow, newRow } = row;
    const held = row.stamps ?? {};
    let stamps = newRow ? stampsAfter(table, held, [oldRow, newRow], change) : held;
    if (!wasPresent || !newRow) stamps = { ...stamps, [PRESENCE]: stampOf(change) };
    if (stamps === held) return [];
    const wentWith = newRow ? null : (row.wentWith ?? ownerDeletedWith(row));
    return { key, projectId, stamps, wentWith };
  });
}

/** Runs at the end of every transaction. A row that was written back as it was gets no stamp. */
export async function stampChanges(
  db: Db,
  noted: readonly ChangedRow[],
  newId: Store['newId'],
): Promise<void> {
  if (noted.length === 0) return;
  const changed = (await dropOrphans(db, noted)) ? await listChangedRows(db) : noted;
  await forgetChangedRows(db);
  for (const [projectId, rows] of groupBy(changed, (row) => row.projectId)) {
    // The project itself was deleted.
    if (rows.some(({ table, newRow }) => table.owners.length === 0 && !newRow)) continue;
    const change = await nextChange(db, projectId, newId);
    const stamped = stampsFor(rows, change);
    if (stamped.length === 0) continue;
    await upsertRows(db, recordStamps, stamped);
    await countOwnChange(db, projectId, change);
  }
}
