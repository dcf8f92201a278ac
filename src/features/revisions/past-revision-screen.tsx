import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { getDrawing } from '@/data/queries/drawings/drawings';
import { listPastRevisions, listWeldsOnRevision } from '@/data/queries/drawings/revisions';
import { listWeldsOnDrawing } from '@/data/queries/welds/welds';
import {
  alignmentToCurrent,
  isSuperseded,
  revisionEndText,
  revisionName,
  sheetOf,
  type PastRevision,
} from '@/domain/revisions/revisions';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/header';
import { BarText } from '@/ui/large-text';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useCamera } from '@/ui/zoom/use-camera';

import { SheetComparison } from './sheet-comparison';
import { READ_ONLY, SheetView, type ShownSheet } from './sheet-view';
import { useDifferences } from './use-differences';

const DONE = <Button kind="main" label="Done" style={layout.fill} onPress={goBack} />;

export function PastRevisionScreen(): ReactElement {
  const { drawingId, revisionId } = useLocalSearchParams<{
    drawingId: string;
    revisionId: string;
  }>();
  const drawing = useRead(getDrawing, drawingId);
  const welds = useRead(listWeldsOnDrawing, drawingId);
  const all = useRead(listPastRevisions, drawingId);
  const weldsThen = useRead(listWeldsOnRevision, revisionId);
  const past = all && (all.find(({ id }) => id === revisionId) ?? null);
  if (!drawing || !welds || !all || !past || !weldsThen) {
    return <AbsentScreen noun="revision" record={past && undefined} />;
  }
  const then = {
    drawing: { ...drawing, ...sheetOf(past), revision: past.revision },
    welds: weldsThen,
  };
  return (
    <BarText>
      <Screen title={drawing.title} subtitle={`${revisionName(past)}, ${revisionEndText(past)}`}>
        <Notice
          message={`${revisionName(past)} is not the current sheet. Its pins are where they were, with today’s statuses.`}
        />
        {isSuperseded(past) ? (
          <Superseded then={then} now={{ drawing, welds }} past={past} all={all} />
        ) : (
          <Reverted {...then} />
        )}
      </Screen>
    </BarText>
  );
}

interface Props {
  then: ShownSheet;
  now: ShownSheet;
  past: PastRevision;
  all: PastRevision[];
}

function Superseded({ then, now, past, all }: Props): ReactElement {
  const newer = now.drawing;
  const pair = {
    older: past,
    newer,
    alignment: alignmentToCurrent(past, all, now.drawing),
    welds: [],
  };
  const differences = useDifferences(pair);
  return (
    <SheetComparison
      older={then}
      newer={now}
      alignment={pair.alignment}
      differences={differences}
      firstTab="older"
      bar={DONE}
    />
  );
}

function Reverted(shown: ShownSheet): ReactElement {
  const [camera, view] = useCamera();
  return (
    <SheetView {...shown} camera={camera} view={view} behaviour={{ input: READ_ONLY, bar: DONE }} />
  );
}
