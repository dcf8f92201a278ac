import { eq } from 'drizzle-orm';

import type { Disposition, Id, StatusLabel } from '@/domain/records';

import { dispositions, statusLabels } from '../schema';
import type { Db } from '../store';

/** Hidden ones too: records that use them still show them. */
export async function listStatusLabels(db: Db): Promise<StatusLabel[]> {
  return db.select().from(statusLabels).orderBy(statusLabels.sortOrder);
}

export async function getStatusLabel(db: Db, id: Id): Promise<StatusLabel | null> {
  return (await db.select().from(statusLabels).where(eq(statusLabels.id, id)).get()) ?? null;
}

export async function listDispositions(db: Db): Promise<Disposition[]> {
  return db.select().from(dispositions).orderBy(dispositions.sortOrder);
}

export async function getDisposition(db: Db, id: Id): Promise<Disposition | null> {
  return (await db.select().from(dispositions).where(eq(dispositions.id, id)).get()) ?? null;
}
