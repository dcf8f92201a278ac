import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { listDrawings } from '@/data/queries/drawings';
import type { Drawing } from '@/domain/records';
import { Button } from '@/ui/button';
import { ON_ESCAPE } from '@/ui/escape';
import { layout } from '@/ui/layout';

import { useRead } from '../../store/use-read';

const MAIN = { kind: 'main', style: layout.fill } as const;

/** Done, and the way on to the next drawing that has welds to place, where there is one. */
export function QueueEnd({
  drawing,
  onDone,
}: {
  drawing: Drawing;
  onDone: () => void;
}): ReactElement {
  const others = useRead(listDrawings, drawing.projectId)?.filter(
    ({ id, unplacedCount }) => id !== drawing.id && unplacedCount > 0,
  );
  const next = others?.find(({ sortOrder }) => sortOrder > drawing.sortOrder) ?? others?.[0];
  return (
    <>
      <Button {...ON_ESCAPE} label="Done" onPress={onDone} {...(!next && MAIN)} />
      {next && (
        <Button
          {...MAIN}
          label="Next drawing"
          onPress={() => router.replace(`/drawings/${next.id}?queue=1`)}
        />
      )}
    </>
  );
}
