import Crosshair from 'lucide-react-native/icons/crosshair';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { alignmentOf, haveSameShape, type PointMatch } from '@/domain/alignment';
import type { Drawing } from '@/domain/records';
import { outcomeOf, outcomeWords, seemsOutOfLine } from '@/domain/revision-outcome';
import { drawingReference } from '@/domain/wording';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { BarText } from '@/ui/large-text';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { useAction } from '../store/use-action';
import { SheetComparison } from './sheet-comparison';
import type { ShownSheet } from './sheet-view';
import { useDifferences } from './use-differences';

const OUT_OF_LINE =
  'The sheets do not line up at the pins. Match two points, and the pins will follow.';

interface Props {
  older: ShownSheet;
  newer: Drawing;
  match: PointMatch | null;
  onMatch: () => void;
  onSave: () => Promise<void>;
}

/** Shows the new sheet over the old, with every pin where saving would put it. */
export function AlignStep({ older, newer, match, onMatch, onSave }: Props): ReactElement {
  const { outcome, pair } = useMemo(() => {
    const alignment = alignmentOf(older.drawing, newer, match);
    const outcome = outcomeOf(older.welds, alignment);
    return { outcome, pair: { older: older.drawing, newer, alignment, welds: outcome.following } };
  }, [older.drawing, older.welds, newer, match]);
  const differences = useDifferences(pair);

  const isUnmatched = !match && outcome.following.length > 0;
  // Save waits for the preview, which also keeps a stray tap of the last step from saving.
  const isChecking = !differences.path && !differences.failure;
  const needsMatch =
    isUnmatched &&
    (!haveSameShape(older.drawing, newer) || seemsOutOfLine(outcome, differences.affected));
  const save = useAction(async () => {
    const warning = 'The pins would stay where you see them now, which may be off their joints.';
    if (!needsMatch || (await confirm('Save without matching?', warning, 'Save anyway')))
      await onSave();
  });

  return (
    <BarText>
      <Screen title="Check the pins" subtitle={drawingReference(newer)}>
        <View aria-live="polite">
          <Notice
            kind={needsMatch || outcome.fallen.length > 0 ? 'warning' : 'info'}
            message={needsMatch ? OUT_OF_LINE : outcomeWords(outcome, differences.affected)}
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
