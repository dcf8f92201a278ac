import type { Entitlement, Simulation } from '@/domain/subscription/entitlement';

import { entitlement } from '../../schema';
import { existing } from '../../sql/existing';
import type { Db } from '../../store';

export async function getEntitlement(db: Db): Promise<Entitlement> {
  const { isPro, plan, checkedAt, missingSince } = entitlement;
  const row = await db.select({ isPro, plan, checkedAt, missingSince }).from(entitlement).get();
  return existing(row, 'entitlement');
}

export async function getSimulation(db: Db): Promise<Simulation | null> {
  return (await db.select().from(entitlement).get())?.simulation ?? null;
}
