import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { getDrawing } from '@/data/queries/drawings';
import { listPastRevisions } from '@/data/queries/revisions';
import { listWeldsOnDrawing } from '@/data/queries/welds';
import { revisionInput } from '@/domain/inputs/revision-input';
import type { Sheet } from '@/domain/records';
import {
  nextRevision,
  proposedRevision,
  wrongSheetWarning,
  type PastRevision,
} from '@/domain/revisions';

import { useHandedBefore } from '../drafts/use-draft';
import type { DrawingSource } from '../drawings/drawing-source';
import { useHandedSource } from '../drawings/handed-source';
import { PagePicker } from '../drawings/page-picker';
import { useStagedSheet } from '../drawings/use-staged-sheet';
import { useTitleBlock } from '../drawings/use-title-blocks';
import { useCheckedForm } from '../forms/use-checked-form';
import { AbsentScreen } from '../shell/absent-screen';
import { useRead } from '../store/use-read';
import { RevisionSteps, type RevisionSoFar, type RevisionStepsProps } from './revision-steps';
import type { ShownSheet } from './sheet-view';

export function NewRevisionScreen(): ReactElement {
  const { drawingId } = useLocalSearchParams<{ drawingId: string }>();
  const source = useHandedSource();
  const drawing = useRead(getDrawing, drawingId);
  const welds = useRead(listWeldsOnDrawing, drawingId);
  const past = useRead(listPastRevisions, drawingId);
  const soFar = useHandedBefore<RevisionSoFar>();
  if (!drawing || !welds || !past)
    return <AbsentScreen noun="drawing" record={drawing && undefined} />;
  const current = { drawing, welds };
  if (source) return <PageChoice {...{ current, past, source }} />;
  if (soFar?.sheet) return <ResumedRevision {...{ current, past, soFar }} sheet={soFar.sheet} />;
  return <Redirect href={`/drawings/${drawingId}/revisions`} />;
}

interface Props {
  current: ShownSheet;
  past: PastRevision[];
}

function ResumedRevision({
  current,
  past,
  soFar,
  sheet,
}: Props & { soFar: RevisionSoFar; sheet: Sheet }): ReactElement {
  const [older] = useState(current);
  const form = useCheckedForm(revisionInput, { revision: soFar.revision });
  const staged = { sheet, finish: async () => sheet };
  return <RevisionSteps {...{ older, past, staged, form }} resumed={soFar} />;
}

function PageChoice({ current, past, source }: Props & { source: DrawingSource }): ReactElement {
  // Saving changes the drawing while this screen still shows, and would start another comparison.
  const [older] = useState(current);
  const { file, pdf } = source;
  const pageCount = pdf?.pageCount ?? 1;
  const [pageNumber, setPageNumber] = useState(Math.min(pageCount, older.drawing.sourcePage ?? 1));
  const [isChoosing, setChoosing] = useState(pageCount > 1);
  const form = useCheckedForm(revisionInput, { revision: nextRevision(older.drawing) });

  function choose(page: number): void {
    setPageNumber(page);
    setChoosing(false);
  }

  return pdf && isChoosing ? (
    <PagePicker pdf={pdf} fileName={file.name} firstShown={pageNumber} onChoose={choose} />
  ) : (
    <PickedRevision
      {...{ older, past, source, pageNumber, form }}
      onOtherPage={pageCount > 1 ? () => setChoosing(true) : undefined}
    />
  );
}

function PickedRevision({
  source,
  pageNumber,
  ...steps
}: Omit<RevisionStepsProps, 'staged'> & {
  source: DrawingSource;
  pageNumber: number;
}): ReactElement {
  const { older, past, form } = steps;
  const [warning, setWarning] = useState<string | null>(null);
  useTitleBlock(source.pdf, pageNumber, (printed) => {
    const revision = proposedRevision(printed, older.drawing, past);
    if (revision !== form.formState.defaultValues?.revision)
      form.reset({ revision }, { keepDirtyValues: true });
    setWarning(wrongSheetWarning(printed, older.drawing, past));
  });
  return <RevisionSteps {...steps} warning={warning} staged={useStagedSheet(source, pageNumber)} />;
}
