import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useDraftInput } from '@/app-kit/drafts/use-draft';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { getDrawing } from '@/data/queries/drawings/drawings';
import { listPastRevisions } from '@/data/queries/drawings/revisions';
import { listWeldsOnDrawing } from '@/data/queries/welds/welds';
import type { Id, Sheet } from '@/domain/records';
import { revisionInput } from '@/domain/revisions/revision-input';
import { proposedRevision, wrongSheetWarning } from '@/domain/revisions/revisions';
import type { DrawingSource } from '@/jobs/drawings/drawing-source';

import { RevisionSteps, type RevisionDraft, type RevisionStepsProps } from './revision-steps';
import type { ShownSheet } from './sheet-view';
import { useImportInput } from '../drawings/import-input';
import { PagePicker } from '../drawings/page-picker';
import { useStagedSheet } from '../drawings/use-staged-sheet';
import { useTitleBlock } from '../drawings/use-title-blocks';

export function NewRevisionScreen(): ReactElement {
  const { drawingId } = useLocalSearchParams<{ drawingId: string }>();
  return <NewRevision drawingId={drawingId} source={useImportInput()} />;
}

/** What the user had chosen in an import before it turned out to be a revision. */
interface Chosen {
  pageNumber: number;
  revision: string;
  turns?: number;
  onBack?: () => void;
}

interface Start {
  drawingId: Id;
  /** Null after a restart, when the draft has the sheet. */
  source: DrawingSource | null;
  chosen?: Chosen;
  heldId?: Id;
}

export function NewRevision({ drawingId, source, chosen, heldId }: Start): ReactElement {
  const drawing = useRead(getDrawing, drawingId);
  const welds = useRead(listWeldsOnDrawing, drawingId);
  const past = useRead(listPastRevisions, drawingId);
  const soFar = useDraftInput<RevisionDraft>();
  if (!drawing || !welds || !past)
    return <AbsentScreen noun="drawing" record={drawing && undefined} />;
  const current = { drawing, welds };
  if (source) return <PageChoice {...{ current, past, heldId, source, chosen }} />;
  if (soFar?.sheet)
    return <ResumedRevision {...{ current, past, heldId, soFar }} sheet={soFar.sheet} />;
  return <Redirect href={`/drawings/${drawingId}/revisions`} />;
}

interface Props extends Pick<RevisionStepsProps, 'past' | 'heldId'> {
  current: ShownSheet;
}

function ResumedRevision({
  current,
  past,
  heldId,
  soFar,
  sheet,
}: Props & { soFar: RevisionDraft; sheet: Sheet }): ReactElement {
  const [older] = useState(current);
  const form = useCheckedForm(revisionInput, { revision: soFar.revision });
  const staged = { sheet, finish: async () => sheet };
  return <RevisionSteps {...{ older, past, heldId, staged, form }} resumed={soFar} />;
}

function PageChoice({
  current,
  past,
  heldId,
  source,
  chosen,
}: Props & { source: DrawingSource; chosen?: Chosen }): ReactElement {
  // Frozen, since saving changes the drawing and would otherwise start another comparison.
  const [older] = useState(current);
  const { file, pdf } = source;
  const pageCount = pdf?.pageCount ?? 1;
  const [pageNumber, setPageNumber] = useState(
    chosen?.pageNumber ?? Math.min(pageCount, older.drawing.sourcePage ?? 1),
  );
  const [isChoosing, setChoosing] = useState(!chosen && pageCount > 1);
  const form = useCheckedForm(revisionInput, {
    revision: proposedRevision(chosen ?? {}, older.drawing, past),
  });

  function choose(page: number): void {
    setPageNumber(page);
    setChoosing(false);
  }

  return pdf && isChoosing ? (
    <PagePicker pdf={pdf} fileName={file.name} firstShown={pageNumber} onChoose={choose} />
  ) : (
    <PickedRevision
      {...{ older, past, heldId, source, pageNumber, form }}
      firstTurns={chosen?.turns}
      typedRevision={chosen?.revision}
      onStepBack={chosen?.onBack ?? (pageCount > 1 ? () => setChoosing(true) : undefined)}
    />
  );
}

function PickedRevision({
  source,
  pageNumber,
  typedRevision,
  ...steps
}: Omit<RevisionStepsProps, 'staged'> & {
  source: DrawingSource;
  pageNumber: number;
  typedRevision?: string;
}): ReactElement {
  const { older, past, form } = steps;
  const [warning, setWarning] = useState<string | null>(null);
  const unread = useTitleBlock(source.pdf, pageNumber, (printed) => {
    const revision = proposedRevision(
      { revision: typedRevision || printed.revision },
      older.drawing,
      past,
    );
    if (revision !== form.formState.defaultValues?.revision)
      form.reset({ revision }, { keepDirtyValues: true });
    setWarning(wrongSheetWarning(printed, older.drawing, past));
  });
  return (
    <RevisionSteps
      {...steps}
      warning={warning ?? unread}
      staged={useStagedSheet(source, pageNumber)}
    />
  );
}
