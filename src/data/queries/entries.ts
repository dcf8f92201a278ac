import { eq, getTableColumns } from 'drizzle-orm';

import type { Entry, FullEntry, HandStatus, Id } from '@/domain/records';

import { dimensions, entries, handStatuses, photos } from '../schema';
import { isOneOf } from '../sql/conditions';
import { rowBy, tableRowsAmong } from '../sql/prepared';
import type { Db } from '../store';

export interface History<E extends Entry> {
  entries: E[];
  byHand: HandStatus[];
}

export const getEntry = rowBy<Entry>((db, id) =>
  db.select().from(entries).where(eq(entries.id, id)),
);

const entriesOf = tableRowsAmong(entries, (db, weldIds) =>
  db.select().from(entries).where(isOneOf(entries.weldId, weldIds)),
);

export const handStatusesOf = tableRowsAmong(handStatuses, (db, weldIds) =>
  db.select().from(handStatuses).where(isOneOf(handStatuses.weldId, weldIds)),
);

const dimensionsOf = tableRowsAmong(dimensions, (db, weldIds) =>
  db
    .select(getTableColumns(dimensions))
    .from(entries)
    .innerJoin(dimensions, eq(dimensions.entryId, entries.id))
    .where(isOneOf(entries.weldId, weldIds))
    .orderBy(dimensions.sortOrder),
);

const photosOf = tableRowsAmong(photos, (db, weldIds) =>
  db
    .select(getTableColumns(photos))
    .from(entries)
    .innerJoin(photos, eq(photos.entryId, entries.id))
    .where(isOneOf(entries.weldId, weldIds))
    .orderBy(photos.sortOrder),
);

/** The entries of those welds, each with its dimensions and photos. */
export async function listFullEntries(db: Db, weldIds: readonly Id[]): Promise<FullEntry[]> {
  const [rows, dimensionRows, photoRows] = await Promise.all([
    entriesOf(db, weldIds),
    dimensionsOf(db, weldIds),
    photosOf(db, weldIds),
  ]);
  const byId = new Map<Id, FullEntry>(
    rows.map((row) => [row.id, Object.assign(row, { dimensions: [], photos: [] })]),
  );
  for (const { entryId, label, value, required, unit } of dimensionRows) {
    byId.get(entryId)?.dimensions.push({ label, value, required, unit });
  }
  for (const photo of photoRows) byId.get(photo.entryId)?.photos.push(photo);
  return [...byId.values()];
}

/** Returns a look-up of those lines by weld ID. */
export function historiesIn(
  rows: readonly Entry[],
  byHand: readonly HandStatus[],
): (weldId: Id) => History<Entry> {
  const histories = new Map<Id, History<Entry>>();
  function historyOf(weldId: Id): History<Entry> {
    const history = histories.get(weldId) ?? { entries: [], byHand: [] };
    histories.set(weldId, history);
    return history;
  }
  for (const entry of rows) historyOf(entry.weldId).entries.push(entry);
  for (const handStatus of byHand) historyOf(handStatus.weldId).byHand.push(handStatus);
  return historyOf;
}

/** Returns the look-up of those welds' histories, without dimensions and photos. */
export async function listHistories(
  db: Db,
  weldIds: readonly Id[],
): Promise<(weldId: Id) => History<Entry>> {
  return historiesIn(...(await Promise.all([entriesOf(db, weldIds), handStatusesOf(db, weldIds)])));
}

export async function getFullHistory(db: Db, weldId: Id): Promise<History<FullEntry>> {
  const [full, byHand] = await Promise.all([
    listFullEntries(db, [weldId]),
    handStatusesOf(db, [weldId]),
  ]);
  return { entries: full, byHand };
}
