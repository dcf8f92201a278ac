import { useState, type ReactElement } from 'react';

import { useUndoOffer } from '@/app-kit/undo/undo-offer';
import type { Drawing, Id } from '@/domain/records';
import { joinParts, numberOrTitle } from '@/domain/records/wording';

import { SetSummary, type SavedPins } from './set-summary';
import { SheetReview, type ReviewDraft } from './sheet-review';
import { hasDots, sheetKey, useFindings } from './use-findings';

interface Props {
  projectId: Id;
  drawings: Drawing[];
  resumed?: ReviewDraft;
}

/** After a restart, the sheet that was being corrected comes first. */
function startingAt(drawings: Drawing[], resumed?: ReviewDraft): Drawing[] {
  const first = Math.max(
    0,
    drawings.findIndex((drawing) => sheetKey(drawing) === resumed?.sheet),
  );
  return [...drawings.slice(first), ...drawings.slice(0, first)];
}

/** Sheet after sheet. One with no dots takes no tap, and is named at the end. */
export function SetReview({ projectId, drawings: given, resumed }: Props): ReactElement {
  const [drawings, setDrawings] = useState(() => startingAt(given, resumed));
  const findings = useFindings(drawings);
  const [{ from, earlier }, goTo] = useState<{ from: number; earlier?: ReviewDraft }>({
    from: 0,
    earlier: resumed,
  });
  const [saved, setSaved] = useState<SavedPins>({});
  const undoOffer = useUndoOffer(projectId);

  const at = drawings.findIndex(({ imagePath }, index) => {
    const finding = findings[imagePath];
    return index >= from && (!finding || hasDots(finding));
  });
  const drawing = drawings[at];
  if (!drawing) {
    return (
      <SetSummary
        {...{ projectId, findings, saved }}
        undoLine={undoOffer.line}
        onSearch={(arrivals) => {
          setDrawings(arrivals);
          goTo({ from: 0 });
        }}
      />
    );
  }
  return (
    <SheetReview
      key={drawing.id}
      drawing={drawing}
      finding={findings[drawing.imagePath]}
      earlier={earlier}
      isResumed={earlier !== undefined && earlier === resumed}
      inSet={{
        position: `${at + 1} of ${drawings.length}`,
        skip: () => goTo({ from: at + 1 }),
        undoOffer,
      }}
      onSaved={({ message, what, undo, pins, draft }) => {
        const key = sheetKey(drawing);
        setSaved({ ...saved, [key]: pins });
        goTo({ from: at + 1 });
        undoOffer.offer({
          message: joinParts(numberOrTitle(drawing), message),
          what,
          async undo() {
            await undo();
            setSaved(saved);
            setDrawings(drawings);
            goTo({ from: at, earlier: draft });
          },
        });
      }}
    />
  );
}
