import type { EntitlementRow } from '@/platform/billing/types';

import { getEntitlement, getSimulation } from '../queries/subscription/entitlement';
import { entitlement } from '../schema';
import type { Store } from '../store';

/** The entitlement service's only access to the database. */
export function entitlementRow(store: Store): EntitlementRow {
  const save = (fields: Partial<typeof entitlement.$inferInsert>): Promise<void> =>
    store.write(async (db) => void (await db.update(entitlement).set(fields)));
  return {
    read: () => store.read(getEntitlement),
    save,
    readSimulation: () => store.read(getSimulation),
    saveSimulation: (simulation) => save({ simulation }),
  };
}
