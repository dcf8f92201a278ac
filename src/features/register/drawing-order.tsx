import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { showFailure } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { moveDrawing } from '@/data/commands/drawings/drawings';
import type { Step } from '@/domain/labels/labels';
import type { Drawing, Id } from '@/domain/records';
import { drawingSubtitle, numberOrTitle, spokenDrawingName } from '@/domain/records/wording';
import { ActionBar } from '@/ui/action-bar';
import { BarLayout } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { CheckBox } from '@/ui/toggle';
import { color, space } from '@/ui/tokens';

interface Props {
  drawings: readonly Drawing[];
  onDone: () => void;
}

/** Reorders drawings. The buttons stay in place while the chosen one moves, for repeated taps. */
export function DrawingOrder({ drawings, onDone }: Props): ReactElement {
  const store = useStore();
  const list = useRef<FlatList<Drawing>>(null);
  const [chosenId, choose] = useState<Id>();
  const [hasMoved, setMoved] = useState(false);
  const place = drawings.findIndex(({ id }) => id === chosenId);
  useEffect(() => {
    if (hasMoved && place >= 0) list.current?.scrollToIndex({ index: place, viewPosition: 0.5 });
  }, [hasMoved, place]);

  const mover = (step: Step): ReactElement => (
    <Button
      label={step < 0 ? 'Move up' : 'Move down'}
      repeats
      icon={step < 0 ? ArrowUp : ArrowDown}
      disabled={place < 0 || !drawings[place + step]}
      onPress={() => {
        setMoved(true);
        if (chosenId) moveDrawing(store, chosenId, step).catch(showFailure);
      }}
      style={layout.fill}
    />
  );

  const bar = (
    <ActionBar>
      <Row style={layout.even}>
        {mover(-1)}
        {mover(1)}
      </Row>
      <Button kind="main" label="Done" onPress={onDone} />
    </ActionBar>
  );
  return (
    <BarLayout bar={bar}>
      <FlatList
        ref={list}
        data={drawings}
        extraData={chosenId}
        role="radiogroup"
        aria-label="Drawing to move"
        renderItem={({ item, index }) => (
          <ListRow
            role="radio"
            aria-checked={index === place}
            aria-label={spokenDrawingName(item)}
            title={numberOrTitle(item)}
            detail={drawingSubtitle(item)}
            leading={
              <Text variant="strong" tone="textMuted" style={styles.place}>
                {index + 1}
              </Text>
            }
            trailing={<CheckBox isOn={index === place} />}
            onPress={() => {
              setMoved(false);
              choose(item.id);
            }}
          />
        )}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        ListHeaderComponent={
          <Text variant="small" tone="textMuted" style={[layout.padded, styles.advice]}>
            Choose a drawing, then move it. The report follows this order.
          </Text>
        }
        style={layout.fill}
        contentContainerStyle={layout.column}
      />
    </BarLayout>
  );
}

const styles = StyleSheet.create({
  place: { minWidth: space.xl },
  advice: { borderBottomWidth: 1, borderColor: color.rule },
});
