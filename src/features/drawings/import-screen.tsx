import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { addDrawing } from '@/data/commands/drawings';
import { listDrawings } from '@/data/queries/drawings';
import { suggestTitle } from '@/domain/drawing-title';
import { drawingInput, type DrawingInput } from '@/domain/inputs/drawing-input';
import type { Id } from '@/domain/records';
import { joinParts } from '@/domain/wording';
import { goBack } from '@/ui/header';

import { useHandedBefore } from '../drafts/use-draft';
import { FormScreen } from '../forms/form-screen';
import { useCheckedForm } from '../forms/use-checked-form';
import { AbsentScreen } from '../shell/absent-screen';
import { useRead } from '../store/use-read';
import { DrawingFields } from './drawing-fields';
import type { DrawingSource } from './drawing-source';
import { useHandedSource } from './handed-source';
import { PageSteps, type SetSoFar } from './page-steps';
import { ResumedImport, type ImportSoFar } from './resumed-import';
import { ResumedSet } from './resumed-set';
import { SheetPreview, SheetUnderWay } from './sheet-preview';
import { useStagedSheet } from './use-staged-sheet';
import { useTitleBlock } from './use-title-blocks';

interface ImportProps {
  projectId: Id;
  source: DrawingSource;
}

export function ImportScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const source = useHandedSource();
  const drawings = useRead(listDrawings, projectId);
  const soFar = useHandedBefore<ImportSoFar | Required<SetSoFar>>();
  if (!drawings) return <AbsentScreen noun="drawing" />;
  const position = drawings.length + 1;
  if (source) return <ImportSteps {...{ projectId, source, position }} />;
  if (soFar && 'sourcePath' in soFar) return <ResumedSet {...{ projectId, position, soFar }} />;
  if (soFar?.sheet) return <ResumedImport {...soFar} projectId={projectId} sheet={soFar.sheet} />;
  return <Redirect href={`/projects/${projectId}`} />;
}

/** The form's values live here, so that choosing another page keeps what was typed. */
function ImportSteps({ position, ...props }: ImportProps & { position: number }): ReactElement {
  const { file, pdf } = props.source;
  const hasPages = pdf !== null && pdf.pageCount > 1;
  const [pageNumber, setPageNumber] = useState(1);
  const [isChoosing, setChoosing] = useState(hasPages);
  const blank = (page?: number): DrawingInput => ({
    title: suggestTitle(file.name, position, page),
    number: '',
    revision: '',
  });
  const form = useCheckedForm(drawingInput, blank());

  useTitleBlock(isChoosing ? null : pdf, pageNumber, (block) => {
    if (block.number)
      form.reset({ ...form.formState.defaultValues, ...block }, { keepDirtyValues: true });
  });

  function choose(page: number): void {
    form.reset(blank(page), { keepDirtyValues: true });
    setPageNumber(page);
    setChoosing(false);
  }

  return pdf && isChoosing ? (
    <PageSteps {...props} pdf={pdf} position={position} firstShown={pageNumber} onChoose={choose} />
  ) : (
    <NewDrawingForm
      {...props}
      form={form}
      pageNumber={pageNumber}
      subtitle={joinParts(hasPages && `Page ${pageNumber}`, file.name)}
      onStepBack={hasPages ? () => setChoosing(true) : undefined}
    />
  );
}

interface FormProps extends ImportProps {
  form: UseFormReturn<DrawingInput>;
  pageNumber: number;
  subtitle: string;
  onStepBack?: () => void;
}

function NewDrawingForm({ projectId, source, pageNumber, ...screen }: FormProps): ReactElement {
  const { finish, sheet, fraction, failure } = useStagedSheet(source, pageNumber);
  // Once Save has been pressed, the form itself gives the cause.
  const [isSubmitted, setSubmitted] = useState(false);
  return (
    <FormScreen
      {...screen}
      title="New drawing"
      handed={{ fileName: source.file.name, pageNumber, sheet } satisfies ImportSoFar}
      beforeSave={async () => setSubmitted(true)}
      onSave={async (values, store) => addDrawing(store, projectId, await finish(), values)}
      onSaved={(id) => router.replace(`/drawings/${id}`)}
    >
      {sheet ? (
        <SheetPreview sheet={sheet} />
      ) : (
        <SheetUnderWay
          fraction={fraction}
          failure={failure && isSubmitted ? 'The drawing could not be prepared.' : failure}
          onCancel={goBack}
        />
      )}
      <DrawingFields projectId={projectId} />
    </FormScreen>
  );
}
