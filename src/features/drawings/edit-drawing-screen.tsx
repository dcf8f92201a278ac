import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '@/app-kit/forms/form-screen';
import { asFormText, useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { updateDrawing } from '@/data/commands/drawings/drawings';
import { getDrawing } from '@/data/queries/drawings/drawings';
import { drawingFormInput } from '@/domain/drawings/drawing-input';
import type { Drawing } from '@/domain/records';

import { confirmDeleteDrawing } from './confirm-delete-drawing';
import { DrawingFields } from './drawing-fields';
import { FormSheetPreview } from './sheet-preview';
import { useTurnSheet } from './use-turn-sheet';

export function EditDrawingScreen(): ReactElement {
  const { drawingId } = useLocalSearchParams<{ drawingId: string }>();
  const drawing = useRead(getDrawing, drawingId);
  return drawing ? (
    <DrawingForm drawing={drawing} />
  ) : (
    <AbsentScreen noun="drawing" record={drawing} />
  );
}

function DrawingForm({ drawing }: { drawing: Drawing }): ReactElement {
  const store = useStore();
  const form = useCheckedForm(drawingFormInput, {
    ...asFormText(drawing, ['title', 'number', 'revision']),
    turns: 0,
  });
  const turn = useTurnSheet();
  return (
    <FormScreen
      title="Edit drawing"
      form={form}
      onSave={async (values, store) =>
        updateDrawing(store, drawing.id, values, {
          from: drawing,
          to: await turn(drawing, values.turns),
        })
      }
      removal={{
        label: 'Delete drawing',
        remove: () => confirmDeleteDrawing(store, drawing),
        onRemoved: () => router.dismissTo(`/projects/${drawing.projectId}`),
      }}
    >
      <FormSheetPreview sheet={drawing} />
      <DrawingFields projectId={drawing.projectId} />
    </FormScreen>
  );
}
