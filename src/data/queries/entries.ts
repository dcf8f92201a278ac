import { eq, inArray, type SQL } from 'drizzle-orm';

import type { Entry, FullEntry, HandStatus, Id } from '@/domain/records';

import { isOneOf } from '../conditions';
import { dimensions, entries, handStatuses, photos } from '../schema';
import type { Db } from '../store';

export interface History<E extends Entry> {
  entries: E[];
  byHand: HandStatus[];
}

export async function getEntry(db: Db, id: Id): Promise<Entry | null> {
  return (await db.select().from(entries).where(eq(entries.id, id)).get()) ?? null;
}

/** The entries that match, each with its dimensions and photos, in three queries. */
export async function listFullEntries(db: Db, condition: SQL): Promise<FullEntry[]> {
  const rows = await db.select().from(entries).where(condition);
  const byId = new Map<Id, FullEntry>(
    rows.map((row) => [row.id, { ...row, dimensions: [], photos: [] }]),
  );
  const ids = db.select({ id: entries.id }).from(entries).where(condition);
  const dimensionRows = await db
    .select()
    .from(dimensions)
    .where(inArray(dimensions.entryId, ids))
    .orderBy(dimensions.sortOrder);
  for (const { entryId, label, value, required, unit } of dimensionRows) {
    byId.get(entryId)?.dimensions.push({ label, value, required, unit });
  }
  const photoRows = await db
    .select()
    .from(photos)
    .where(inArray(photos.entryId, ids))
    .orderBy(photos.sortOrder);
  for (const photo of photoRows) byId.get(photo.entryId)?.photos.push(photo);
  return [...byId.values()];
}

/** Gives the look-up of those welds' histories, without dimensions and photos. */
export async function listHistories(
  db: Db,
  weldIds: readonly Id[],
): Promise<(weldId: Id) => History<Entry>> {
  const histories = new Map<Id, History<Entry>>(
    weldIds.map((id) => [id, { entries: [], byHand: [] }]),
  );
  for (const entry of await db.select().from(entries).where(isOneOf(entries.weldId, weldIds))) {
    histories.get(entry.weldId)?.entries.push(entry);
  }
  for (const hand of await db
    .select()
    .from(handStatuses)
    .where(isOneOf(handStatuses.weldId, weldIds))) {
    histories.get(hand.weldId)?.byHand.push(hand);
  }
  return (weldId) => histories.get(weldId) ?? { entries: [], byHand: [] };
}

export async function getFullHistory(db: Db, weldId: Id): Promise<History<FullEntry>> {
  return {
    entries: await listFullEntries(db, eq(entries.weldId, weldId)),
    byHand: await db.select().from(handStatuses).where(eq(handStatuses.weldId, weldId)),
  };
}
