import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useRead } from '@/app-kit/queries/use-read';
import { listDrawings } from '@/data/queries/drawings/drawings';
import type { Id } from '@/domain/records';
import type { WeldInput } from '@/domain/welds/weld-input';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';

import { DrawingChoices } from '../drawings/drawing-choices';

/** More than this, and only the weld's own drawing shows until the user asks for the rest. */
const SHOWN_AT_ONCE = 4;

export function DrawingPicker({ projectId }: { projectId: Id }): ReactElement | null {
  const drawings = useRead(listDrawings, projectId);
  const { field, fieldState } = useController<WeldInput, 'drawingId'>({ name: 'drawingId' });
  const [isUnfolded, setUnfolded] = useState(false);
  if (!drawings?.length) return null;
  const isFolded = !isUnfolded && drawings.length > SHOWN_AT_ONCE;
  return (
    <Stack gap="s">
      <DrawingChoices
        hint={fieldState.isDirty ? 'After saving, you pick its place on that drawing.' : undefined}
        drawings={drawings.filter(({ id }) => !isFolded || id === field.value)}
      />
      {isFolded && <Button label="Choose a drawing" onPress={() => setUnfolded(true)} />}
    </Stack>
  );
}
