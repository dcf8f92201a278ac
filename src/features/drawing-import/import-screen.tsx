import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useDraftInput } from '@/app-kit/drafts/use-draft';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { addDrawing } from '@/data/commands/drawings/drawings';
import { listDrawings } from '@/data/queries/drawings/drawings';
import { drawingFormInput, type DrawingFormInput } from '@/domain/drawings/drawing-input';
import { suggestTitle } from '@/domain/drawings/drawing-title';
import type { Drawing, Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import type { DrawingSource } from '@/jobs/drawings/drawing-source';
import { goBack } from '@/ui/header';
import { Notice } from '@/ui/notice';

import { PageSteps, type PageSetDraft } from './page-steps';
import { ResumedImport, type ImportDraft } from './resumed-import';
import { ResumedSet } from './resumed-set';
import { FormAlreadyImported } from '../drawings/already-imported';
import { DrawingFields } from '../drawings/drawing-fields';
import { useImportInput } from '../drawings/import-input';
import { FormSheetPreview, SheetPlaceholder } from '../drawings/sheet-preview';
import { useStagedSheet } from '../drawings/use-staged-sheet';
import { useTitleBlock } from '../drawings/use-title-blocks';
import { useTurnSheet } from '../drawings/use-turn-sheet';
import { NewRevision } from '../revisions/new-revision-screen';
import type { RevisionDraft } from '../revisions/revision-steps';

interface ImportProps {
  projectId: Id;
  source: DrawingSource;
  /** The project's drawings before this import. */
  register: readonly Drawing[];
}

export function ImportScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const source = useImportInput();
  const drawings = useRead(listDrawings, projectId);
  const [register, setRegister] = useState(drawings);
  if (drawings && !register) setRegister(drawings);
  const soFar = useDraftInput<ImportDraft | Required<PageSetDraft> | RevisionDraft>();
  if (!register) return <AbsentScreen noun="drawing" />;
  if (source) return <ImportSteps {...{ projectId, source, register }} />;
  if (soFar && 'drawingId' in soFar)
    return <NewRevision drawingId={soFar.drawingId} source={null} />;
  if (soFar && 'sourcePath' in soFar) return <ResumedSet {...{ projectId, register, soFar }} />;
  if (soFar?.sheet)
    return <ResumedImport {...soFar} {...{ projectId, register }} sheet={soFar.sheet} />;
  return <Redirect href={`/projects/${projectId}`} />;
}

/** The form's values live here, so that choosing another page keeps what was typed. */
function ImportSteps(props: ImportProps): ReactElement {
  const { file, pdf } = props.source;
  const hasPages = pdf !== null && pdf.pageCount > 1;
  const [pageNumber, setPageNumber] = useState(1);
  const [isChoosing, setChoosing] = useState(hasPages);
  const [revised, setRevised] = useState<{ id: Id; revision: string; turns?: number } | null>(null);
  const blank = (page?: number): DrawingFormInput => ({
    title: suggestTitle(file.name, props.register.length + 1, page),
    number: '',
    revision: '',
    turns: 0,
  });
  const form = useCheckedForm(drawingFormInput, blank());

  const unread = useTitleBlock(isChoosing ? null : pdf, pageNumber, (block) => {
    if (Object.keys(block).length > 0)
      form.reset({ ...form.formState.defaultValues, ...block }, { keepDirtyValues: true });
  });

  function choose(page: number): void {
    form.reset(blank(page), { keepDirtyValues: true });
    setPageNumber(page);
    setChoosing(false);
  }

  if (revised) {
    const { id, ...typed } = revised;
    const chosen = { ...typed, pageNumber, onBack: () => setRevised(null) };
    return <NewRevision drawingId={id} source={props.source} chosen={chosen} />;
  }
  return pdf && isChoosing ? (
    <PageSteps {...props} pdf={pdf} firstShown={pageNumber} onChoose={choose} />
  ) : (
    <NewDrawingForm
      {...props}
      form={form}
      unread={unread}
      onRevise={({ id }) =>
        setRevised({ id, revision: form.getValues('revision'), turns: form.getValues('turns') })
      }
      pageNumber={pageNumber}
      subtitle={joinParts(hasPages && `Page ${pageNumber}`, file.name)}
      onStepBack={hasPages ? () => setChoosing(true) : undefined}
    />
  );
}

interface FormProps extends ImportProps {
  form: UseFormReturn<DrawingFormInput>;
  pageNumber: number;
  subtitle: string;
  /** Why the title block could not be read. */
  unread?: string;
  onRevise: (drawing: Drawing) => void;
  onStepBack?: () => void;
}

function NewDrawingForm({
  projectId,
  source,
  register,
  pageNumber,
  unread,
  onRevise,
  ...screen
}: FormProps): ReactElement {
  const { finish, sheet, preview, failure } = useStagedSheet(source, pageNumber);
  const turn = useTurnSheet();
  // Once Save has been pressed, the form itself gives the cause.
  const [isSubmitted, setSubmitted] = useState(false);
  return (
    <FormScreen
      {...screen}
      title="New drawing"
      screenInput={{ fileName: source.file.name, pageNumber, sheet } satisfies ImportDraft}
      beforeSave={async () => setSubmitted(true)}
      onSave={async (values, store) =>
        addDrawing(store, projectId, await turn(await finish(), values.turns), values)
      }
      footer={<FormAlreadyImported {...{ register, onRevise }} />}
      onSaved={(id) => router.replace(`/drawings/${id}`)}
    >
      {preview ? (
        <FormSheetPreview sheet={preview} />
      ) : (
        <SheetPlaceholder
          failure={failure && isSubmitted ? 'The drawing could not be prepared.' : failure}
          onCancel={goBack}
        />
      )}
      <Notice kind="warning" message={preview && unread} />
      <DrawingFields projectId={projectId} />
    </FormScreen>
  );
}
