import type { Entry } from '@/domain/records';
import { weldersText } from '@/domain/welds/weld-facts';

import { addAmendments } from '../../amendments';
import { printedRecords } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db, Store } from '../../store';

type Copy = Pick<Entry, 'id' | 'weldId' | 'welders'>;

/**
 * An entry's copy of its welders is not watched, since the weld's amendment covers a correction.
 * Where another welder has taken the joint over, the weld has none, so the entry needs its own.
 */
export async function amendCopiedWelders(
  store: Store,
  db: Db,
  before: readonly Copy[],
  after: readonly Copy[],
): Promise<void> {
  const ids = before.flatMap(({ id, weldId }) => [id, weldId]);
  const rows = await db.select().from(printedRecords).where(isOneOf(printedRecords.id, ids));
  const printed = new Map(rows.map((row) => [row.id, row]));
  const made = before.flatMap(({ id, weldId, welders }, at) => {
    const [row, was, now] = [
      printed.get(id),
      weldersText(welders),
      weldersText(after[at]?.welders ?? []),
    ];
    if (!row || was === now) return [];
    return {
      ...row,
      ...row.record,
      id: store.newId(),
      recordId: id,
      madeAt: store.now(),
      isDeletion: false,
      isRestoration: false,
      changes: [{ field: 'Welder at the time', was, now }],
      filterValues: (printed.get(weldId) ?? row).filterValues,
    };
  });
  await addAmendments(db, made);
}
