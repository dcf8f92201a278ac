import { eq } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import { openWeldNames, type Closing } from '@/domain/notices/notice';
import { closingInput, type ClosingInput } from '@/domain/notices/notice-input';
import type { Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { dayOf } from '@/lib/dates';
import { Refusal } from '@/lib/failures';

import { changeNotice, requireOpen } from './notices';
import { requireInspector } from '../../queries/projects/inspectors';
import { notices } from '../../schema';
import type { Store } from '../../store';

/** Dated today, in the name of the project's inspector. It changes no weld. */
export async function closeNotice(store: Store, id: Id, input: ClosingInput): Promise<void> {
  const { remarks, inspectorId, signaturePath } = validate(closingInput, input);
  await changeNotice(store, id, async (db, notice) => {
    requireOpen(notice);
    const inspector = await requireInspector(db, notice.projectId);
    if (signaturePath && inspectorId !== inspector.id)
      throw new Refusal(`That signature is not ${inspector.name}’s. Sign again.`, 'signaturePath');
    const stillOpen = openWeldNames(notice.welds, 3);
    if (stillOpen && !remarks)
      throw new Refusal(`Say why you close it with an open item on ${stillOpen}.`, 'remarks');
    const closing: Closing = {
      closedOn: dayOf(store.now()),
      remarks,
      inspectorId: inspector.id,
      inspectorName: inspector.name,
      inspectorDetail: joinParts(inspector.certNumber, inspector.company),
      welds: notice.welds.map(({ name, statusName, hasOpenItem }) => ({
        name,
        statusName,
        hasOpenItem,
      })),
    };
    await db
      .update(notices)
      .set({ closing, closingSignaturePath: signaturePath })
      .where(eq(notices.id, id));
  });
}

/** Withdraws the closing and its signature. */
export function reopenNotice(store: Store, id: Id): Promise<void> {
  return changeNotice(store, id, async (db) => {
    await db
      .update(notices)
      .set({ closing: null, closingSignaturePath: null })
      .where(eq(notices.id, id));
  });
}
