import { router } from 'expo-router';

import { listDrawings } from '@/data/queries/drawings/drawings';
import { tallyByDrawing } from '@/data/queries/overview/overview';
import type { Store } from '@/data/store';
import type { Id } from '@/domain/records';
import { countOf, joinParts, shortDrawingName } from '@/domain/records/wording';
import { totalOf } from '@/domain/statuses/tally';
import { ask } from '@/ui/ask';
import { toast } from '@/ui/toast';

/** Opens a map with only the welds that await a stage, asking which if several drawings have some. */
export async function openAwaitingMap(
  store: Store,
  projectId: Id,
  awaiting: string,
): Promise<void> {
  const [drawings, tallies] = await store.read((db) =>
    Promise.all([listDrawings(db, projectId), tallyByDrawing(db, projectId, awaiting)]),
  );
  const answers = drawings.flatMap((drawing) => {
    const count = totalOf(tallies[drawing.id] ?? {});
    const label = joinParts(shortDrawingName(drawing), countOf(count, 'weld'));
    return count > 0 ? { value: drawing.id, label } : [];
  });
  if (answers.length === 0) return toast('None of these welds is on a drawing yet.');
  const id =
    answers.length > 1
      ? await ask({ title: `Awaiting ${awaiting} on`, answers })
      : answers[0]?.value;
  if (id) router.navigate({ pathname: `/drawings/${id}`, params: { awaiting } });
}
