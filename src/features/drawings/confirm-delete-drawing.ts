import { deleteDrawing } from '@/data/commands/drawings';
import { listWeldsOnDrawing } from '@/data/queries/welds';
import type { Store } from '@/data/store';
import type { Drawing } from '@/domain/records';
import { countOf } from '@/domain/wording';
import { confirm } from '@/ui/ask';

export async function confirmDeleteDrawing(store: Store, drawing: Drawing): Promise<boolean> {
  const { length } = await store.read((db) => listWeldsOnDrawing(db, drawing.id));
  const loss =
    length === 0
      ? 'It has no welds.'
      : `This also deletes its ${countOf(length, 'weld')}, with all entries and photos.`;
  const isSure = await confirm(
    `Delete ${drawing.title}?`,
    `${loss} This cannot be undone.`,
    'Delete',
  );
  if (isSure) await deleteDrawing(store, drawing.id);
  return isSure;
}
