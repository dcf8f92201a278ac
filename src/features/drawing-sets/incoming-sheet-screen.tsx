import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useDraftInput } from '@/app-kit/drafts/use-draft';
import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { correctSheet } from '@/data/commands/drawing-sets/review';
import { getDrawingSet } from '@/data/queries/drawings/incoming-sheets';
import {
  baseName,
  sheetFormInput,
  sourceName,
  type IncomingSheet,
} from '@/domain/drawing-sets/incoming-sheet';
import type { ReviewedSheet } from '@/domain/drawing-sets/review';
import type { Id } from '@/domain/records';
import type { DrawingSource } from '@/jobs/drawings/drawing-source';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/header';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { DrawingFields } from '../drawings/drawing-fields';
import { FormSheetPreview, SheetPlaceholder } from '../drawings/sheet-preview';
import { useStagedSheet } from '../drawings/use-staged-sheet';
import { useStoredSource, type StoredSource } from '../drawings/use-stored-source';
import { NewRevision } from '../revisions/new-revision-screen';
import type { RevisionDraft } from '../revisions/revision-steps';

/** One sheet of a set: its details while it is under review, or the steps of a held revision. */
export function IncomingSheetScreen(): ReactElement {
  const { projectId, sheetId } = useLocalSearchParams<{ projectId: string; sheetId: string }>();
  const set = useReadOnce(getDrawingSet, projectId);
  const sheet = set?.sheets.find(({ id }) => id === sheetId);
  const reviewed = set?.reviewed.find((row) => row.sheet.id === sheetId);
  if (reviewed) return <DetailsForm {...reviewed} />;
  if (sheet?.state === 'held' && sheet.plan?.revisesId)
    return (
      <HeldRevision sheet={sheet} drawingId={sheet.plan.revisesId} revision={sheet.plan.revision} />
    );
  return <AbsentScreen noun="sheet" record={set && null} />;
}

const useSourceOf = ({ sourcePath, fileName }: IncomingSheet): StoredSource =>
  useStoredSource(sourcePath ?? '', baseName(fileName));

function DetailsForm({ sheet, details, doubt }: ReviewedSheet): ReactElement {
  const form = useCheckedForm(sheetFormInput, { ...details, turns: sheet.turns });
  const { source, failure } = useSourceOf(sheet);
  return (
    <FormScreen
      title="Sheet details"
      subtitle={sourceName(sheet)}
      form={form}
      onSave={(values, store) => correctSheet(store, sheet.id, values)}
    >
      {source ? (
        <Preview source={source} pageNumber={sheet.pageNumber} />
      ) : (
        <SheetPlaceholder failure={failure} onCancel={goBack} />
      )}
      <Notice kind="warning" message={doubt} />
      <DrawingFields projectId={sheet.projectId} />
      <FormText
        name="sheet"
        label="Sheet"
        hint="Only if several sheets share this number."
        isCode
      />
    </FormScreen>
  );
}

function Preview({
  source,
  pageNumber,
}: {
  source: DrawingSource;
  pageNumber: number;
}): ReactElement {
  const { preview, failure } = useStagedSheet(source, pageNumber);
  return preview ? (
    <FormSheetPreview sheet={preview} />
  ) : (
    <SheetPlaceholder failure={failure} onCancel={goBack} />
  );
}

interface HeldProps {
  sheet: IncomingSheet;
  drawingId: Id;
  revision: string;
}

function HeldRevision({ sheet, drawingId, revision }: HeldProps): ReactElement {
  const { source, failure } = useSourceOf(sheet);
  const { pageNumber, turns } = sheet;
  const soFar = useDraftInput<RevisionDraft>();
  const start = { drawingId, heldId: sheet.id };
  if (soFar?.sheet) return <NewRevision {...start} source={null} />;
  if (source)
    return <NewRevision {...start} source={source} chosen={{ pageNumber, revision, turns }} />;
  return (
    <Screen title="New revision">
      {failure && <EmptyState title="Import this file again" advice={failure} />}
    </Screen>
  );
}
