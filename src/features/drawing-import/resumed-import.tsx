import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { addDrawing } from '@/data/commands/drawings/drawings';
import { drawingFormInput } from '@/domain/drawings/drawing-input';
import type { Drawing, Id, Sheet } from '@/domain/records';

import { FormAlreadyImported } from '../drawings/already-imported';
import { DrawingFields } from '../drawings/drawing-fields';
import { FormSheetPreview } from '../drawings/sheet-preview';
import { useTurnSheet } from '../drawings/use-turn-sheet';

/** What an import's draft keeps. The picked file is gone after a restart, but its sheet is not. */
export interface ImportDraft {
  fileName: string;
  pageNumber: number;
  sheet?: Sheet;
}

export function ResumedImport({
  projectId,
  register,
  ...soFar
}: Required<ImportDraft> & { projectId: Id; register: readonly Drawing[] }): ReactElement {
  const form = useCheckedForm(drawingFormInput, { title: '', number: '', revision: '', turns: 0 });
  const turn = useTurnSheet();
  return (
    <FormScreen
      title="New drawing"
      subtitle={soFar.fileName}
      form={form}
      screenInput={soFar}
      onSave={async (values, store) =>
        addDrawing(store, projectId, await turn(soFar.sheet, values.turns), values)
      }
      footer={<FormAlreadyImported register={register} />}
      onSaved={(id) => router.replace(`/drawings/${id}`)}
    >
      <FormSheetPreview sheet={soFar.sheet} />
      <DrawingFields projectId={projectId} />
    </FormScreen>
  );
}
