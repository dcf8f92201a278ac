import { deleteEntry } from '@/data/commands/entries';
import type { Store } from '@/data/store';
import { whenPerformed } from '@/domain/imported-entries';
import type { Entry } from '@/domain/records';
import { confirm } from '@/ui/ask';

export async function confirmDeleteEntry(store: Store, entry: Entry): Promise<boolean> {
  const isSure = await confirm(
    'Delete this entry?',
    `The entry (${whenPerformed(entry)}) and its photos are removed, and the weld’s status follows the entries that remain. This cannot be undone.`,
    'Delete',
  );
  if (isSure) await deleteEntry(store, entry.id);
  return isSure;
}
