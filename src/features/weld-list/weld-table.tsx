import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { useRead, useReadKeepingLast } from '@/app-kit/queries/use-read';
import { getTableContents, getTableRows } from '@/data/queries/weld-table';
import type { Id } from '@/domain/records';
import type { WeldSort } from '@/domain/welds/weld-sort';
import { LongList } from '@/ui/long-list';
import { space } from '@/ui/tokens';

import type { RowsProps } from './filtered-rows';
import { columnsWithin, tableColumns } from './table-columns';
import { TableHead } from './table-head';
import { TableRow } from './table-row';
import { CHECK_WIDTH, ROW_HEIGHT } from './table-styles';
import { LIST_BEHAVIOUR } from './weld-rows';

/** Rows are read in steps of this many, from one step above the screen to one below it. */
const STEP = 12;

interface Props extends RowsProps {
  /** The weld that is shown beside the table. */
  openId?: Id;
  sort: WeldSort | null;
  onSort: (sort: WeldSort | null) => void;
}

const positionsUpTo = (count: number): number[] => Array.from({ length: count }, (_, at) => at);

/** The welds of a wide window: a line each, with a column for each field and stage in use. */
export function WeldTable({
  projectId,
  filter,
  sort,
  onSort,
  openId,
  selectedIds,
  onPress,
  empty,
}: Props): ReactElement | null {
  const screen = useWindowDimensions();
  const inSight = Math.ceil(screen.height / ROW_HEIGHT);
  const [top, setTop] = useState(0);
  const contents = useRead(getTableContents, projectId);
  const rows = useReadKeepingLast(getTableRows, projectId, filter, sort, [
    Math.max(0, top - STEP),
    top + inSight + 2 * STEP,
  ]);

  const list = useRef<FlashListRef<number>>(null);
  const view = JSON.stringify([filter, sort]);
  useEffect(() => list.current?.scrollToTop(), [view]);

  const left = useSharedValue(0);
  const followScroll = useAnimatedScrollHandler(({ contentOffset }) => left.set(contentOffset.x));
  const frozen = useAnimatedStyle(() => ({ transform: [{ translateX: left.get() }] }));

  const columns = contents && tableColumns(contents);
  const positions = positionsUpTo(rows?.count ?? 0);
  // The columns that start out of sight are drawn after the first frame with rows.
  const isWhole = useDeferredValue(Boolean(columns && rows));
  if (!columns || !rows) return null;
  const drawn = isWhole ? columns : columnsWithin(columns, screen.width);

  const isSelecting = selectedIds !== null;
  const width = columns.reduce(
    (sum, column) => sum + column.width,
    space.l + (isSelecting ? CHECK_WIDTH : 0),
  );
  const renderRow = ({ index }: { index: number }): ReactElement => {
    const weld = rows.welds[index - rows.from];
    return (
      <TableRow
        {...{ weld, frozen, onPress }}
        columns={drawn}
        isOpen={weld?.id === openId}
        isSelected={weld && selectedIds?.has(weld.id)}
      />
    );
  };
  return (
    <>
      <Animated.ScrollView
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onScroll={followScroll}
        scrollEventThrottle={1}
        contentContainerStyle={styles.filling}
      >
        <View style={[styles.filling, { width }]}>
          <TableHead {...{ columns, frozen, isSelecting, sort, onSort }} />
          <LongList
            {...LIST_BEHAVIOUR}
            ref={list}
            data={positions}
            renderItem={renderRow}
            overrideProps={{ initialDrawBatchSize: STEP }}
            onScroll={({ nativeEvent }) =>
              setTop(
                STEP * Math.floor(Math.max(0, nativeEvent.contentOffset.y) / ROW_HEIGHT / STEP),
              )
            }
          />
        </View>
      </Animated.ScrollView>
      {/* Over the table, which keeps its place sideways for the next search. */}
      {rows.count === 0 && <View style={[StyleSheet.absoluteFill, styles.empty]}>{empty}</View>}
    </>
  );
}

const styles = StyleSheet.create({ filling: { flexGrow: 1 }, empty: { top: ROW_HEIGHT } });
