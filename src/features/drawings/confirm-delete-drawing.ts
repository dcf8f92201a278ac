import { deleteDrawing } from '@/data/commands/drawings/drawings';
import { listPastRevisions } from '@/data/queries/drawings/revisions';
import { listWeldsOnDrawing } from '@/data/queries/welds/welds';
import type { Store } from '@/data/store';
import type { Drawing } from '@/domain/records';
import { countOf, fullDrawingName } from '@/domain/records/wording';
import { confirm } from '@/ui/ask';
import { waitFor } from '@/ui/long-job';

export async function confirmDeleteDrawing(store: Store, drawing: Drawing): Promise<boolean> {
  const { length } = await store.read((db) => listWeldsOnDrawing(db, drawing.id));
  const loss =
    length === 0
      ? 'It has no welds.'
      : `This also deletes its ${countOf(length, 'weld')}, with all entries and photos.`;
  const past = await store.read((db) => listPastRevisions(db, drawing.id));
  const sheets =
    past.length > 0 ? ` It takes ${countOf(past.length, 'other revision')} with it.` : '';
  const isSure = await confirm(
    `Delete ${fullDrawingName(drawing)}?`,
    `${loss}${sheets} This cannot be undone.`,
    'Delete',
  );
  if (isSure) await waitFor('Deleting the drawing', () => deleteDrawing(store, drawing.id));
  return isSure;
}
