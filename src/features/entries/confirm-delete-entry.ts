import { deleteEntry } from '@/data/commands/entries/entries';
import { listAttachmentsOf } from '@/data/queries/attachments/attachments';
import { getStatusLabel } from '@/data/queries/labels/labels';
import { getWeldDetail } from '@/data/queries/weld-detail';
import type { Db, Store } from '@/data/store';
import { whenPerformed } from '@/domain/entries/imported-entries';
import type { Entry } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { isNote } from '@/domain/statuses/entry-order';
import { statusSummaryOf } from '@/domain/statuses/weld-status';
import { confirm } from '@/ui/ask';

/** Empty where the status stays as it is. */
async function statusChangeWithout(db: Db, entry: Entry): Promise<string> {
  const detail = await getWeldDetail(db, entry.weldId);
  if (!detail) return '';
  const { weld, history, rules } = detail;
  const entries = history.entries.filter(({ id }) => id !== entry.id);
  const { statusId } = statusSummaryOf(weld, { ...history, entries }, rules);
  const status = statusId !== weld.statusId && (await getStatusLabel(db, statusId));
  return status ? `, and the weld becomes ${status.name}` : '';
}

export async function confirmDeleteEntry(store: Store, entry: Entry): Promise<boolean> {
  const noun = isNote(entry) ? 'note' : 'entry';
  const name = joinParts(entry.method, entry.dispositionName, whenPerformed(entry));
  const effect = await store.read((db) => statusChangeWithout(db, entry));
  const cited = await store.read((db) => listAttachmentsOf(db, { entryId: entry.id }));
  const files =
    cited.length > 0 ? ' Its attachments go too, unless they are attached elsewhere.' : '';
  const isSure = await confirm(
    `Delete this ${noun}?`,
    `The ${noun} (${name}) and its photos are removed${effect}.${files} This cannot be undone.`,
    'Delete',
  );
  if (isSure) await deleteEntry(store, entry.id);
  return isSure;
}
