import type { ReactElement } from 'react';

import type { ListedWeld } from '@/data/queries/welds/filtered-welds';
import type { Id } from '@/domain/records';
import { LongList } from '@/ui/long-list';

import { WeldRow } from './weld-row';

interface Props {
  welds: ListedWeld[];
  /** The weld that is shown beside the list. */
  openId?: Id;
  /** Given while welds are being selected. */
  selectedIds: ReadonlySet<Id> | null;
  onPress: (id: Id) => void;
  onNearEnd: () => void;
  head: ReactElement;
  empty: ReactElement;
}

const NO_ANCHOR = { disabled: true };
/** By default the list renders and measures two rows at a time, until the screen is full. */
const A_SCREEN_AT_ONCE = { initialDrawBatchSize: 8 };
const idOf = ({ id }: ListedWeld): Id => id;

/** Memoised, since each render measures the rows and would slow typing in Search. */
export function WeldRows({
  welds,
  openId,
  selectedIds,
  onPress,
  onNearEnd,
  head,
  empty,
}: Props): ReactElement {
  const renderRow = ({ item }: { item: ListedWeld }): ReactElement => (
    <WeldRow
      weld={item}
      isOpen={item.id === openId}
      isSelected={selectedIds?.has(item.id)}
      onPress={onPress}
    />
  );
  return (
    <LongList
      data={welds}
      keyExtractor={idOf}
      renderItem={renderRow}
      overrideProps={A_SCREEN_AT_ONCE}
      drawDistance={120}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_ANCHOR}
      onEndReachedThreshold={1}
      onEndReached={onNearEnd}
      ListHeaderComponent={head}
      ListEmptyComponent={empty}
    />
  );
}
