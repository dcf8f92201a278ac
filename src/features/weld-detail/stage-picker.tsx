import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { useLabels } from '@/app-kit/labels/labels';
import { useStore } from '@/app-kit/queries/store-context';
import { setStageInHand } from '@/data/commands/statuses/stage-in-hand';
import type { Id, StageResult } from '@/domain/records';
import { inStageOrder, isSameStage } from '@/domain/welds/stages';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/choices';
import { Glyph } from '@/ui/glyph';
import { BottomModal } from '@/ui/modal';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

interface Props {
  projectId: Id;
  stage: string;
  /** Stages that this weld uses, which the user's list may lack. */
  inUse: readonly StageResult[];
}

/** Shows and changes the stage in hand: the stage that one-tap results are recorded under. */
export function StagePicker({ projectId, stage, inUse }: Props): ReactElement {
  const store = useStore();
  const listed = useLabels().pickLists.method;
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  // The card stays covered until it shows the new stage, so that no tap records under the old one.
  const choose = useAction((chosen: string) =>
    setStageInHand(store, projectId, chosen).finally(close),
  );
  const offered = inStageOrder([...listed, stage, ...inUse.map((each) => each.stage)], listed);
  return (
    <>
      <Tappable aria-label={`Stage: ${stage}`} onPress={() => setOpen(true)} style={styles.button}>
        <View style={styles.words}>
          <Text variant="caption" tone="textMuted">
            Stage
          </Text>
          <Text variant="strong" tone="action" numberOfLines={1}>
            {stage}
          </Text>
        </View>
        <Glyph icon={ChevronDown} color={color.action} size={20} />
      </Tappable>
      {isOpen && (
        <BottomModal visible title="Stage in hand" onClose={close}>
          <Choices
            label="It stays from weld to weld until you change it."
            isCompact
            choices={offered.map((value) => ({ value, label: value }))}
            value={offered.find((each) => isSameStage(each, stage)) ?? stage}
            onChange={choose}
          />
          <Button kind="quiet" label="Cancel" onPress={close} />
        </BottomModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexShrink: 1,
    minWidth: 88,
    paddingHorizontal: space.s,
    borderRadius: size.radius,
    backgroundColor: color.ground,
  },
  words: { flexShrink: 1 },
});
