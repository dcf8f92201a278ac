import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useDraftInput } from '@/app-kit/drafts/use-draft';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { usePausedQueriesBehind } from '@/app-kit/queries/paused-queries';
import { useStore } from '@/app-kit/queries/store-context';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { keepResumedUndo } from '@/app-kit/undo/undoable';
import { awaitsPins, listDrawings } from '@/data/queries/drawings/drawings';
import type { Drawing } from '@/domain/records';
import { toast } from '@/ui/toast';

import { SetReview } from './set-review';
import { SheetReview, type ReviewDraft } from './sheet-review';
import { useFindings } from './use-findings';

/** For the drawing that the address names, or else for every drawing that awaits pins. */
export function FindWeldsScreen(): ReactElement {
  const { projectId, drawing: drawingId } = useLocalSearchParams<{
    projectId: string;
    drawing?: string;
  }>();
  const drawings = useReadOnce(listDrawings, projectId);
  const resumed = useDraftInput<ReviewDraft>();
  usePausedQueriesBehind(!drawingId);
  if (!drawings) return <AbsentScreen noun="drawing" />;
  if (!drawingId)
    return (
      <SetReview projectId={projectId} drawings={drawings.filter(awaitsPins)} resumed={resumed} />
    );
  const drawing = drawings.find(({ id }) => id === drawingId);
  if (!drawing) return <AbsentScreen noun="drawing" record={null} />;
  return <OneSheet drawing={drawing} resumed={resumed} />;
}

function OneSheet({ drawing, resumed }: { drawing: Drawing; resumed?: ReviewDraft }): ReactElement {
  const store = useStore();
  const [searched] = useState([drawing]);
  const findings = useFindings(searched);
  return (
    <SheetReview
      drawing={drawing}
      finding={findings[drawing.imagePath]}
      earlier={resumed}
      isResumed={resumed !== undefined}
      onSaved={(done) => {
        keepResumedUndo(store, drawing.projectId, done);
        toast(done.message);
        if (router.canGoBack()) router.back();
        else router.replace(`/drawings/${drawing.id}`);
      }}
    />
  );
}
