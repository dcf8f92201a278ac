import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRead } from '@/app-kit/queries/use-read';
import { listDrawings } from '@/data/queries/drawings/drawings';
import type { Drawing } from '@/domain/records';
import { Button } from '@/ui/button';
import { ON_ESCAPE } from '@/ui/escape';
import { layout } from '@/ui/layout';

const MAIN = { kind: 'main', style: layout.fill } as const;

/** The props of a button that leads to the next drawing with welds to place, where there is one. */
function useNextDrawing(drawing: Drawing): { label: string; onPress: () => void } | undefined {
  const others = useRead(listDrawings, drawing.projectId)?.filter(
    ({ id, unplacedCount }) => id !== drawing.id && unplacedCount > 0,
  );
  const next = others?.find(({ sortOrder }) => sortOrder > drawing.sortOrder) ?? others?.[0];
  return (
    next && { label: 'Next drawing', onPress: () => router.replace(`/drawings/${next.id}?queue=1`) }
  );
}

export function NextDrawing({ drawing }: { drawing: Drawing }): ReactElement | null {
  const next = useNextDrawing(drawing);
  return next ? <Button {...next} /> : null;
}

export function QueueEnd({
  drawing,
  onDone,
}: {
  drawing: Drawing;
  onDone: () => void;
}): ReactElement {
  const next = useNextDrawing(drawing);
  return (
    <>
      <Button {...ON_ESCAPE} label="Done" onPress={onDone} {...(!next && MAIN)} />
      {next && <Button {...MAIN} {...next} />}
    </>
  );
}
