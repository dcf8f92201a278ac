import { and, eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { addDays, dayOf, withWallClock } from '@/lib/dates';

import { insertNotice } from '../commands/notices/notices';
import { welds } from '../schema';
import type { Db, Store } from '../store';

/** On yesterday's reject, and left for the user to issue. */
export async function insertSampleNotice(store: Store, db: Db, projectId: Id): Promise<void> {
  const now = store.now();
  const rejected = await db
    .select({ id: welds.id })
    .from(welds)
    .where(and(eq(welds.projectId, projectId), eq(welds.code, 'W-017')));
  await insertNotice(store, db, projectId, {
    weldIds: rejected.map(({ id }) => id),
    addressee: 'Example Steelworks',
    responsibleParty: null,
    description:
      'The lap fillet at the foot of the left brace has a cluster of surface porosity near its start. Do not blast or paint this joint until it has been inspected again.',
    requirement: 'Spec 05 12 00, section 2.6, weld quality',
    toldWhom: 'Pat Example, shop foreman',
    toldHow: 'In person',
    toldAt: withWallClock(now, addDays(dayOf(now), -1), '13:55'),
    responseDue: addDays(dayOf(now), 2),
  });
}
