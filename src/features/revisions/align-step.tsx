import Crosshair from 'lucide-react-native/icons/crosshair';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { pinPlace } from '@/domain/pins/pin-arrangement';
import type { Drawing, Weld } from '@/domain/records';
import { drawingReference } from '@/domain/records/wording';
import { alignmentOf, haveSameShape, swapped, type PointMatch } from '@/domain/revisions/alignment';
import { judgeMatch, trialOf } from '@/domain/revisions/match-check';
import {
  outcomeOf,
  outcomeWords,
  seemsOutOfLine,
  type Outcome,
} from '@/domain/revisions/revision-outcome';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { BarText } from '@/ui/large-text';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';

import { SheetComparison } from './sheet-comparison';
import type { ShownSheet } from './sheet-view';
import { useDifferences, type SheetPair } from './use-differences';

const UNMATCHED = {
  notice: 'The sheets do not line up at the pins. Match two points, and the pins will follow.',
  question: 'Save without matching?',
};
const MISMATCHED = {
  notice: 'With those two points the sheets do not line up at the pins. Match them again.',
  question: 'Save with this match?',
};

interface Props {
  older: ShownSheet;
  newer: Drawing;
  match: PointMatch | null;
  onMatch: () => void;
  onCorrect: (match: PointMatch) => void;
  onSave: () => Promise<void>;
}

function alignedPair(
  { drawing, welds }: ShownSheet,
  newer: Drawing,
  match: PointMatch | null,
): SheetPair & { outcome: Outcome<Weld> } {
  const alignment = alignmentOf(drawing, newer, match);
  const outcome = outcomeOf(welds, alignment);
  const pins = welds.flatMap((weld) => pinPlace(weld) ?? []);
  const trial = match ? trialOf(drawing, newer, match, pins) : undefined;
  return { older: drawing, newer, alignment, trial, welds: outcome.following, outcome };
}

/** Shows the new sheet over the old, with every pin where saving would put it. */
export function AlignStep({
  older,
  newer,
  match,
  onMatch,
  onCorrect,
  onSave,
}: Props): ReactElement {
  const pair = alignedPair(older, newer, match);
  const differences = useDifferences(pair);
  const { outcome } = pair;

  const verdict = judgeMatch(differences.fits ?? []);
  useEffect(() => {
    if (!match || verdict !== 'swapped') return;
    toast('The two points were in the other order on the new sheet. That is put right.');
    onCorrect(swapped(match));
  }, [match, verdict, onCorrect]);

  // Save waits for the preview, which also keeps a stray tap of the last step from saving.
  const isChecking = (!differences.path && !differences.failure) || verdict === 'swapped';
  const misses = match ? verdict === 'misses' : !haveSameShape(older.drawing, newer);
  const hasPins = outcome.following.length + outcome.fallen.length > 0;
  const needsMatch = hasPins && (misses || seemsOutOfLine(outcome, differences.affected));
  const { notice, question } = match ? MISMATCHED : UNMATCHED;
  const save = useAction(async () => {
    const warning = 'The pins would stay where you see them now, which may be off their joints.';
    if (!needsMatch || (await confirm(question, warning, 'Save anyway'))) await onSave();
  });

  return (
    <BarText>
      <Screen title="Check the pins" subtitle={drawingReference(newer)}>
        <View aria-live="polite">
          <Notice
            kind={needsMatch || outcome.fallen.length > 0 ? 'warning' : 'info'}
            message={needsMatch ? notice : outcomeWords(outcome, differences.affected)}
          />
        </View>
        <SheetComparison
          older={older}
          newer={{ drawing: newer, welds: outcome.following }}
          alignment={pair.alignment}
          differences={differences}
          firstTab="changes"
          bar={
            <>
              <Button
                kind={needsMatch ? 'main' : 'plain'}
                label="Match points"
                icon={Crosshair}
                style={layout.fill}
                onPress={onMatch}
              />
              <Button
                kind={needsMatch ? 'plain' : 'main'}
                label="Save"
                disabled={isChecking}
                isBusy={isChecking}
                style={layout.fill}
                onPress={save}
              />
            </>
          }
        />
      </Screen>
    </BarText>
  );
}
