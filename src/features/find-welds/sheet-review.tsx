import { useRef, useState, type ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStepsDraft } from '@/app-kit/drafts/use-draft';
import { confirmDiscard, useLeaveGuard } from '@/app-kit/forms/use-leave-guard';
import { WithStatuses } from '@/app-kit/labels/labels';
import { useRead } from '@/app-kit/queries/use-read';
import type { UndoOffer } from '@/app-kit/undo/undo-offer';
import type { Done } from '@/app-kit/undo/undoable';
import { saveProposals } from '@/data/commands/welds/save-proposals';
import { getSheetRecords } from '@/data/queries/drawings/sheet-records';
import { withAdded, withChecked, withToggled } from '@/domain/proposals/corrections';
import {
  isDoubtful,
  type Corrections,
  type Proposal,
  type ProposedPin,
} from '@/domain/proposals/proposal';
import { savedWords } from '@/domain/proposals/proposal-words';
import { proposalsOf } from '@/domain/proposals/proposals';
import type { Drawing } from '@/domain/records';
import { countOf, joinParts, shortDrawingName } from '@/domain/records/wording';
import type { Finding } from '@/jobs/weld-finder/find-welds';
import { Screen } from '@/ui/screen';
import { useCamera } from '@/ui/zoom/use-camera';

import { choosePins } from './choose-pins';
import { ProposalDialog } from './proposal-dialog';
import { PROPOSAL_LOOKS, proposalPins } from './proposal-pins';
import { reviewing, searching, type ReviewTool } from './review-modes';
import { sheetKey } from './use-findings';
import { UndoTool } from '../map/map-bar';
import { MapPrompt } from '../map/map-prompt';
import { MapStrip } from '../map/map-strip';
import { MapWindow } from '../map/map-window';

export interface ReviewDraft {
  /** The `sheetKey` of what the corrections were made on. */
  sheet: string;
  corrections: Corrections;
}

interface Props {
  drawing: Drawing;
  /** Undefined while the sheet is being searched. */
  finding: Finding | undefined;
  /** Corrections to start from, after a restart or an Undo. */
  earlier: ReviewDraft | undefined;
  isResumed: boolean;
  inSet?: { position: string; skip: () => void; undoOffer: UndoOffer };
  onSaved: (done: Done & { pins: ProposedPin[]; draft: ReviewDraft }) => void;
}

/** One sheet with its proposals, to correct and then save. */
export function SheetReview({
  drawing,
  finding,
  earlier,
  isResumed,
  inSet,
  onSaved,
}: Props): ReactElement {
  const records = useRead(getSheetRecords, drawing.id);
  const [camera, view] = useCamera();
  const [tool, setTool] = useState<ReviewTool>('toggle');
  const [corrections, setCorrections] = useState(
    earlier?.sheet === sheetKey(drawing) ? earlier.corrections : {},
  );
  const [opened, setOpened] = useState<{ id: string; isCheckingAll: boolean }>();

  const draft = { sheet: sheetKey(drawing), corrections };
  const isChanged = Object.keys(corrections).length > 0;
  const saving = useStepsDraft(draft, { isChanged, isResumed });
  const isSaved = useRef(false);
  useLeaveGuard(isChanged, isSaved);
  const leaveBy = useAction(async (leave: () => void) => {
    if (!isChanged || (await confirmDiscard())) leave();
  });

  const proposalsWith = (made: Corrections): Proposal[] =>
    finding && records ? proposalsOf('welds' in finding ? finding.welds : [], records, made) : [];
  const proposals = proposalsWith(corrections);

  function checkFirstOf(some: Proposal[]): void {
    const first = some.find(isDoubtful);
    setOpened(first && { id: first.id, isCheckingAll: true });
  }

  function answer(made: Corrections): void {
    setCorrections(made);
    checkFirstOf(
      opened?.isCheckingAll ? proposalsWith(made).filter(({ id }) => id !== opened.id) : [],
    );
  }

  const save = useAction(async (pins: ProposedPin[]) => {
    const undo = await saving((store) => saveProposals(store, drawing, pins));
    isSaved.current = true;
    onSaved({ message: savedWords(pins), what: countOf(pins.length, 'pin'), undo, pins, draft });
  });
  // Apart from `save`, which runs again after a purchase and must not ask twice.
  const askAndSave = useAction(async () => {
    const choice = await choosePins(proposals);
    if (choice === 'check') checkFirstOf(proposals);
    else if (choice) save(choice);
  });

  const skip = inSet && (() => leaveBy(inSet.skip));
  const undoLast = inSet?.undoOffer.undo;
  const behaviour =
    finding && records
      ? reviewing({
          ...{ drawing, finding, records, proposals, camera, tool, setTool, skip },
          isUntouched: !isChanged && !undoLast && view.zoom === 1,
          add: (place) => setCorrections((made) => withAdded(made, place)),
          toggle: (id) => setCorrections((made) => withToggled(made, id)),
          open: (id) => setOpened({ id, isCheckingAll: false }),
          checkAll: () => checkFirstOf(proposals),
          save: askAndSave,
        })
      : searching(skip);
  const strip = <MapStrip>{behaviour.prompt && <MapPrompt {...behaviour.prompt} />}</MapStrip>;
  const open = proposals.find(({ id }) => id === opened?.id);
  return (
    <Screen
      title={joinParts('Find welds', inSet?.position)}
      subtitle={shortDrawingName(drawing)}
      actions={
        undoLast && <UndoTool what={inSet.undoOffer.what} onPress={() => leaveBy(undoLast)} />
      }
    >
      <WithStatuses statuses={PROPOSAL_LOOKS}>
        <MapWindow
          {...{ drawing, camera, view, behaviour, strip }}
          {...proposalPins(proposals, records?.welds ?? [])}
          hasBar
          featured={undefined}
        />
      </WithStatuses>
      {open && records && (
        <ProposalDialog
          {...{ drawing, records, proposals }}
          proposal={open}
          onKeep={(typed) => answer(withChecked(corrections, open, typed))}
          onLeaveOut={() => answer(withToggled(corrections, open.id))}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}
