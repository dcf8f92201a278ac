import { router } from 'expo-router';

import type { Drawing } from '@/domain/records';
import { fullDrawingName } from '@/domain/records/wording';
import { ask } from '@/ui/ask';

/** Opens a map at its queue of welds to place, asking which if there are several. */
export async function openQueue(drawings: readonly Drawing[]): Promise<void> {
  const answers = drawings.map((drawing) => ({
    value: drawing.id,
    label: fullDrawingName(drawing),
  }));
  const id = answers.length > 1 ? await ask({ title: 'Place welds on', answers }) : drawings[0]?.id;
  if (id) router.navigate(`/drawings/${id}?queue=1`);
}
