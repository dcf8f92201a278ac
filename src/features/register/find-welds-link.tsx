import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { awaitsPins, type RegisteredDrawing } from '@/data/queries/drawings/drawings';
import type { Id } from '@/domain/records';
import { ListRow } from '@/ui/list-row';

interface Props {
  projectId: Id;
  drawings: readonly RegisteredDrawing[];
}

/** Shown while several drawings await their pins. One alone is searched from its map. */
export function FindWeldsLink({ projectId, drawings }: Props): ReactElement | null {
  const count = drawings.filter(awaitsPins).length;
  if (count < 2) return null;
  return (
    <ListRow
      title="Find welds"
      detail={`Look for weld dots on ${count} drawings`}
      onPress={() => router.navigate(`/projects/${projectId}/find-welds`)}
    />
  );
}
