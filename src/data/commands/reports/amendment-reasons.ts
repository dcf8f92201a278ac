import { validate } from '@/domain/forms/fields';
import type { Id } from '@/domain/records';
import { reasonInput, type ReasonInput } from '@/domain/reports/reason-input';

import { getReasonForm } from '../../queries/reports/amendments';
import { amendments } from '../../schema';
import { updateRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { touchProject } from '../touch-project';

export async function saveReason(store: Store, id: Id, input: ReasonInput): Promise<void> {
  const { reason, isForAll } = validate(reasonInput, input);
  await store.write(async (db) => {
    const { amendment, otherIds } = existing(await getReasonForm(db, id), 'amendment');
    const ids = isForAll ? [id, ...otherIds] : [id];
    await db.update(amendments).set({ reason }).where(isOneOf(amendments.id, ids));
    await touchProject(db, amendment.projectId, store.now());
  });
}

/** A reason that a report has printed stays with its amendment, whatever it is changed to. */
export async function keepPrintedReasons(
  db: Db,
  ids: readonly Id[],
  reportNumber: string,
): Promise<void> {
  const printed = await db.select().from(amendments).where(isOneOf(amendments.id, ids));
  const rows = printed.flatMap(({ id, reason, printedReasons }) =>
    !reason || printedReasons.some((each) => each.reason === reason)
      ? []
      : { id, printedReasons: [...printedReasons, { reportNumber, reason }] },
  );
  await updateRows(db, amendments, rows);
}
