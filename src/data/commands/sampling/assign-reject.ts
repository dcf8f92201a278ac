import { eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { welderKeysOf } from '@/domain/welds/weld-facts';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { Refusal } from '@/lib/failures';

import { getEntry } from '../../queries/entries';
import { getWeld } from '../../queries/welds/welds';
import { assignedRejects } from '../../schema';
import { existing } from '../../sql/existing';
import type { Store } from '../../store';
import { touchProject } from '../touch-project';

/** Counts an entry's reject against one of its joint's welders or, given null, against each again. */
export function assignReject(store: Store, entryId: Id, welder: string | null): Promise<void> {
  return store.write(async (db) => {
    const entry = existing(await getEntry(db, entryId), 'entry');
    const weld = existing(await getWeld(db, entry.weldId), 'weld');
    const keys = welderKeysOf(entry.welders.length > 0 ? entry : weld, []);
    if (welder !== null && !keys.includes(weldIdKey(welder)))
      throw new Refusal(`Welder ${welder} did not make weld ${weld.code}.`);
    await db.delete(assignedRejects).where(eq(assignedRejects.id, entryId));
    if (welder !== null) await db.insert(assignedRejects).values({ id: entryId, welder });
    await touchProject(db, weld.projectId, store.now());
  });
}
