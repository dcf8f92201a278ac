import { deleteEntry } from '@/data/commands/entries';
import type { Store } from '@/data/store';
import { formatInstant } from '@/domain/dates';
import type { Entry } from '@/domain/records';
import { confirm } from '@/ui/ask';

export async function confirmDeleteEntry(store: Store, entry: Entry): Promise<boolean> {
  const isSure = await confirm(
    'Delete this entry?',
    `The entry of ${formatInstant(entry.performedAt)} and its photos are removed, and the weld’s status follows the entries that remain. This cannot be undone.`,
    'Delete',
  );
  if (isSure) await deleteEntry(store, entry.id);
  return isSure;
}
