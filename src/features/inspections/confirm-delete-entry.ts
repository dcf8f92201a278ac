import { deleteEntry } from '@/data/commands/entries';
import type { Store } from '@/data/store';
import { whenPerformed } from '@/domain/imported-entries';
import type { Entry } from '@/domain/records';
import { isNote } from '@/domain/statuses/entry-order';
import { confirm } from '@/ui/ask';

export async function confirmDeleteEntry(store: Store, entry: Entry): Promise<boolean> {
  const [noun, effect] = isNote(entry)
    ? ['note', '']
    : ['entry', ', and the weld’s status follows the entries that remain'];
  const isSure = await confirm(
    `Delete this ${noun}?`,
    `The ${noun} (${whenPerformed(entry)}) and its photos are removed${effect}. This cannot be undone.`,
    'Delete',
  );
  if (isSure) await deleteEntry(store, entry.id);
  return isSure;
}
