import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layout, Stack } from '@/ui/layout';
import { space } from '@/ui/tokens';

import { EntryUndo } from './entry-undo';
import { WeldCard, type WeldCardProps } from './weld-card';
import { WeldRecord } from './weld-record';

interface Props extends WeldCardProps {
  onDeleted: () => void;
  isOnMap: boolean;
  /** Shown above the card. */
  children?: ReactNode;
}

/** The card, and under it the record, whose rendering is deferred. */
export function WeldDetailBody({ onDeleted, isOnMap, children, ...card }: Props): ReactElement {
  const { id, statusId } = card.weld;
  const detail = useDeferredValue(card.detail, null);
  const scroller = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  // Scrolls to the top, where a cut-out or a hand-set status shows; their buttons are at the
  // bottom.
  useEffect(() => {
    if (isScrolled.current) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [id, statusId]);
  return (
    <>
      <ScrollView
        ref={scroller}
        style={layout.fill}
        onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
      >
        <Stack style={[layout.column, styles.content]}>
          {children}
          <WeldCard {...card} />
          {detail?.weld.id === id && <WeldRecord {...{ detail, onDeleted, isOnMap }} />}
        </Stack>
      </ScrollView>
      {detail?.weld.id === id && <EntryUndo key={id} weld={detail.weld} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingBottom: space.l },
});
