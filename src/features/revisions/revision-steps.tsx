import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { useStepsDraft } from '@/app-kit/drafts/use-draft';
import { useLeaveGuard } from '@/app-kit/forms/use-leave-guard';
import { addHeldRevision } from '@/data/commands/drawing-sets/finish-sheet';
import { addRevision } from '@/data/commands/drawings/revisions';
import type { Id, Sheet } from '@/domain/records';
import type { PointMatch } from '@/domain/revisions/alignment';
import type { RevisionInput } from '@/domain/revisions/revision-input';
import { sheetOf, takenLabelError, type PastRevision } from '@/domain/revisions/revisions';
import { goBack } from '@/ui/header';

import { AlignStep } from './align-step';
import { LabelStep } from './label-step';
import { MatchStep } from './match-step';
import type { ShownSheet } from './sheet-view';
import type { Staging } from '../drawings/use-staged-sheet';
import { useTurnSheet } from '../drawings/use-turn-sheet';

/** What a revision's draft keeps. The picked file is gone after a restart, but its sheet is not. */
export interface RevisionDraft extends RevisionInput {
  drawingId: Id;
  sheet?: Sheet;
  turns?: number;
  match: PointMatch | null;
}

export interface RevisionStepsProps {
  older: ShownSheet;
  past: PastRevision[];
  staged: Staging & { finish: () => Promise<Sheet> };
  resumed?: RevisionDraft;
  /** The sheet of a set that these steps check. */
  heldId?: Id;
  /** Quarter turns that the user gave the sheet before these steps. */
  firstTurns?: number;
  form: UseFormReturn<RevisionInput>;
  /** A reason to doubt that this is the drawing's new sheet. */
  warning?: string | null;
  /** Given where a step came before these, such as choosing the page. */
  onStepBack?: () => void;
}

/** From a chosen page to a saved revision. Its files go with these steps unless they are saved. */
export function RevisionSteps({
  older,
  past,
  staged: { finish, ...staging },
  resumed,
  heldId,
  firstTurns = 0,
  form,
  warning,
  onStepBack,
}: RevisionStepsProps): ReactElement {
  const { drawing } = older;
  const [step, setStep] = useState<'label' | 'align' | 'match'>('label');
  const [revision, setRevision] = useState('');
  const [match, setMatch] = useState(resumed?.match ?? null);
  const [turns, setTurns] = useState(resumed?.turns ?? firstTurns);
  const [turned, setTurned] = useState<Sheet>();
  const turn = useTurnSheet();
  const newer = turned && { ...drawing, ...sheetOf(turned), revision };

  const isSaved = useRef(false);
  const stepBack = {
    label: onStepBack,
    align: () => setStep('label'),
    match: () => setStep('align'),
  }[step];
  const typed = useWatch({ control: form.control, name: 'revision' });
  const { defaultValues } = useFormState({ control: form.control });
  const isChanged = match !== null || turns !== firstTurns || typed !== defaultValues?.revision;
  useLeaveGuard(isChanged, isSaved, stepBack);
  const saving = useStepsDraft(
    {
      drawingId: drawing.id,
      revision: typed,
      sheet: staging.sheet,
      turns,
      match,
    } satisfies RevisionDraft,
    {
      isChanged: isChanged || resumed !== undefined,
      isResumed: resumed !== undefined,
    },
  );

  async function acceptLabel(values: RevisionInput): Promise<void> {
    const message = takenLabelError(values.revision, drawing, past);
    if (message) return form.setError('revision', { message }, { shouldFocus: true });
    // A failure shows in the preview's place.
    const sheet = await finish().catch(() => null);
    if (!sheet) return;
    setTurned(turned ?? (await turn(sheet, turns)));
    setRevision(values.revision.trim());
    setStep('align');
  }

  function onTurn(next: number): void {
    setTurns(next);
    setTurned(undefined);
    // Its points were taken on the sheet as it stood.
    setMatch(null);
  }

  if (step === 'label' || !newer)
    return (
      <LabelStep {...{ drawing, form, staging, warning, turns, onTurn }} onContinue={acceptLabel} />
    );
  if (step === 'match') {
    const onMatch = (points: PointMatch): void => {
      setMatch(points);
      setStep('align');
    };
    return (
      <MatchStep
        older={drawing}
        newer={newer}
        onMatch={onMatch}
        onCancel={() => setStep('align')}
      />
    );
  }
  const save = async (): Promise<void> => {
    if (isSaved.current) return;
    await saving((store) =>
      heldId
        ? addHeldRevision(store, { heldId, drawingId: drawing.id }, newer, { revision }, match)
        : addRevision(store, drawing.id, newer, { revision }, match),
    );
    isSaved.current = true;
    // The set's list may have more to check.
    if (heldId) goBack();
    else router.dismissTo(`/drawings/${drawing.id}`);
  };
  return (
    <AlignStep
      {...{ older, newer, match }}
      onMatch={() => setStep('match')}
      onCorrect={setMatch}
      onSave={save}
    />
  );
}
