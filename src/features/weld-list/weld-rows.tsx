import type { ReactElement } from 'react';

import type { ListedWeld } from '@/data/queries/welds/filtered-welds';
import type { Id } from '@/domain/records';
import { LongList } from '@/ui/long-list';

import { WeldRow } from './weld-row';

export const LIST_BEHAVIOUR = {
  drawDistance: 120,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  maintainVisibleContentPosition: { disabled: true },
} as const;

/** By default the list renders and measures two rows at a time, until the screen is full. */
const A_SCREEN_AT_ONCE = { initialDrawBatchSize: 8 };
const idOf = ({ id }: ListedWeld): Id => id;

interface Props {
  welds: ListedWeld[];
  /** Given while welds are being selected. */
  selectedIds: ReadonlySet<Id> | null;
  onPress: (id: Id) => void;
  onNearEnd: () => void;
  head?: ReactElement;
  empty: ReactElement;
}

/** Memoised, since each render measures the rows and would slow typing in Search. */
export function WeldRows({
  welds,
  selectedIds,
  onPress,
  onNearEnd,
  head,
  empty,
}: Props): ReactElement {
  const renderRow = ({ item }: { item: ListedWeld }): ReactElement => (
    <WeldRow weld={item} isSelected={selectedIds?.has(item.id)} onPress={onPress} />
  );
  return (
    <LongList
      {...LIST_BEHAVIOUR}
      data={welds}
      keyExtractor={idOf}
      renderItem={renderRow}
      overrideProps={A_SCREEN_AT_ONCE}
      onEndReachedThreshold={1}
      onEndReached={onNearEnd}
      ListHeaderComponent={head}
      ListEmptyComponent={empty}
    />
  );
}
