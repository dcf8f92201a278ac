import { passUndo } from '@/app-kit/undo/undoable';
import { deleteEntry } from '@/data/commands/entries/entries';
import { getStatusLabel } from '@/data/queries/labels/labels';
import { getWeldDetail, type WeldDetail } from '@/data/queries/weld-detail';
import { undoOfDeleting } from '@/data/restoring/restore-deleted';
import { existing } from '@/data/sql/existing';
import type { Db, Store } from '@/data/store';
import { whenPerformed } from '@/domain/entries/imported-entries';
import type { Entry } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { isNote } from '@/domain/statuses/entry-order';
import { statusSummaryOf } from '@/domain/statuses/weld-status';
import { confirm } from '@/ui/ask';

/** Empty where the status stays as it is. */
async function statusChangeWithout(db: Db, detail: WeldDetail, entry: Entry): Promise<string> {
  const { weld, history, rules } = detail;
  const entries = history.entries.filter(({ id }) => id !== entry.id);
  const { statusId } = statusSummaryOf(weld, { ...history, entries }, rules);
  const status = statusId !== weld.statusId && (await getStatusLabel(db, statusId));
  return status ? `, and the weld becomes ${status.name}` : '';
}

export async function confirmDeleteEntry(store: Store, entry: Entry): Promise<boolean> {
  const noun = isNote(entry) ? 'note' : 'entry';
  const name = joinParts(entry.method, entry.dispositionName, whenPerformed(entry));
  const detail = existing(await store.read((db) => getWeldDetail(db, entry.weldId)), 'weld');
  const effect = await store.read((db) => statusChangeWithout(db, detail, entry));
  const files = detail.attachments.some(({ entryId }) => entryId === entry.id)
    ? ' Its attachments go too, unless they are attached elsewhere.'
    : '';
  const isSure = await confirm(
    `Delete this ${noun}?`,
    `The ${noun} (${name}) goes with any photos to Recently deleted, under Project options${effect}.${files}`,
    'Delete',
  );
  if (!isSure) return false;
  await deleteEntry(store, entry.id);
  const message = `${isNote(entry) ? 'Note' : 'Entry'} deleted.`;
  const undo = undoOfDeleting(store, 'entry', entry.id);
  passUndo(store, detail.weld.projectId, { message, what: 'deletion', undo }, entry.weldId);
  return true;
}
