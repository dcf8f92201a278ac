import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import type { UndoOffer } from '@/app-kit/undo/undo-offer';
import { listSortedIds } from '@/data/queries/welds/sorted-welds';
import { hasWelds } from '@/data/queries/welds/welds';
import type { Id } from '@/domain/records';
import { isFiltering, narrowed, NO_FILTER, type WeldFilter } from '@/domain/welds/weld-filter';
import type { WeldSort } from '@/domain/welds/weld-sort';
import { ActionBar } from '@/ui/action-bar';
import { BarLayout } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { size, space } from '@/ui/tokens';
import { useIsWide } from '@/ui/use-is-wide';
import { useStableCallback } from '@/ui/use-stable-callback';

import { FilteredRows } from './filtered-rows';
import { useOpenWeld } from './use-open-weld';
import { WeldFilterBar } from './weld-filter-bar';
import { WeldPanel } from './weld-panel';
import { WeldTable } from './weld-table';
import { startInspectionQueue } from '../entries/inspection-queue';
import { ListSelectionActions } from '../selection/list-selection-actions';
import { useSelection } from '../selection/use-selection';

interface Props {
  projectId: Id;
  /** The fixed part of the filter. The user's search and statuses narrow it further. */
  base?: WeldFilter;
  /** Is given the whole filter, for an export of what the list shows. */
  filterRef: Ref<WeldFilter>;
  undo: UndoOffer;
  onAdd?: () => void;
  onImport?: () => void;
}

export function WeldList({
  projectId,
  base = NO_FILTER,
  filterRef,
  undo,
  onAdd,
  onImport,
}: Props): ReactElement {
  const store = useStore();
  const isWide = useIsWide();
  const [own, setFilter] = useState(NO_FILTER);
  const [sort, setSort] = useState<WeldSort | null>(null);
  const filter = narrowed(base, own);
  useImperativeHandle(filterRef, () => filter);
  const isEmpty = useRead(hasWelds, projectId) === false;
  const selection = useSelection();
  const { besideId: openId, open: openWeld, close } = useOpenWeld();

  const listAll = (): Promise<Id[]> =>
    store.read((db) => listSortedIds(db, projectId, filter, isWide ? sort : null));
  // A stable callback: it reads the filter, and the rows must not re-render at each keystroke.
  const open = useStableCallback((id: Id) => {
    openWeld(id);
    startInspectionQueue([]);
    // In a later task, so that the opened weld's queries run first.
    setTimeout(() => void listAll().then(startInspectionQueue));
  });

  const isNarrowed = isFiltering(own);
  const empty = isEmpty ? (
    <EmptyState
      icon={ListChecks}
      title="No welds yet"
      advice="Open a drawing and press and hold on a joint to pin a weld there, or import the contractor’s weld log."
    >
      {onImport && <Button label="Import weld log" onPress={onImport} />}
    </EmptyState>
  ) : !isNarrowed ? (
    <EmptyState title="None left" advice="No weld belongs in this list now." />
  ) : (
    <EmptyState title="No weld matches" advice="Try another search or status.">
      <Button label="Show all welds" onPress={() => setFilter(NO_FILTER)} />
    </EmptyState>
  );

  const buttonStyle = isWide ? styles.denseButton : layout.fill;
  const buttons = (
    <Row style={isWide && styles.atEnd}>
      {isWide && undo.undo && (
        <>
          <Text role="status" variant="label" style={styles.shrinking}>
            {undo.message}
          </Text>
          <Button kind="quiet" label="Undo" icon={Undo2} onPress={undo.undo} style={buttonStyle} />
        </>
      )}
      {onAdd && <Button icon={Plus} label="New weld" onPress={onAdd} style={buttonStyle} />}
      {!isEmpty && (
        <Button
          icon={ListChecks}
          label="Select"
          disabled={selection.ids !== null}
          onPress={() => selection.set([])}
          style={buttonStyle}
        />
      )}
    </Row>
  );
  // A table gives the bar's height to its rows, until welds are being selected.
  const bar = (selection.ids || !isWide) && (
    <ActionBar>
      {selection.ids ? (
        <ListSelectionActions
          filter={filter}
          projectId={projectId}
          selection={selection}
          listAll={listAll}
          onDone={undo.offer}
        />
      ) : (
        <>
          {undo.line}
          {buttons}
        </>
      )}
    </ActionBar>
  );
  const filterBar = { projectId, base, filter: own, onChange: setFilter };
  const rows = {
    projectId,
    filter,
    empty,
    selectedIds: selection.ids,
    onPress: selection.ids ? selection.toggle : open,
  };
  if (!isWide) {
    return (
      <BarLayout bar={bar}>
        <View style={[layout.fill, layout.column]}>
          {!isEmpty && <WeldFilterBar {...filterBar} />}
          <FilteredRows {...rows} />
        </View>
      </BarLayout>
    );
  }
  return (
    <>
      {/* Across the whole window, so that opening a weld moves no row. */}
      <WeldFilterBar {...filterBar} tools={buttons} />
      <View style={styles.sideBySide}>
        <BarLayout bar={bar}>
          <WeldTable {...rows} openId={openId} sort={sort} onSort={setSort} />
        </BarLayout>
        {openId && <WeldPanel key={openId} weldId={openId} onClose={close} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row' },
  denseButton: { minHeight: size.denseTarget, paddingVertical: space.xs },
  atEnd: { marginLeft: 'auto', maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
});
