import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '@/app-kit/queries/store-context';
import { useRead, useReadKeepingLast } from '@/app-kit/queries/use-read';
import type { UndoOffer } from '@/app-kit/undo/undo-offer';
import { getProject } from '@/data/queries/projects/projects';
import { listWeldIds, listWeldRows } from '@/data/queries/welds/filtered-welds';
import type { Id } from '@/domain/records';
import { isFiltering, NO_FILTER, type WeldFilter } from '@/domain/welds/weld-filter';
import { ActionBar } from '@/ui/action-bar';
import { BarLayout } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { layout, Row } from '@/ui/layout';
import { useStableCallback } from '@/ui/use-stable-callback';

import { useOpenWeld } from './use-open-weld';
import { WeldFilterBar } from './weld-filter-bar';
import { WeldPanel } from './weld-panel';
import { WeldRows } from './weld-rows';
import { startInspectionQueue } from '../entries/inspection-queue';
import { ListSelectionActions } from '../selection/list-selection-actions';
import { useSelection } from '../selection/use-selection';
import { LogButtons } from '../weld-log/log-buttons';

const FIRST_PAGE = 24;

interface Props {
  projectId: Id;
  /** The fixed part of the filter. The user's search and statuses narrow it further. */
  base?: WeldFilter;
  /** Shown beside Select. */
  action?: ReactNode;
  undo: UndoOffer;
  onImport?: () => void;
}

export function WeldList({
  projectId,
  base = NO_FILTER,
  action,
  undo,
  onImport,
}: Props): ReactElement | null {
  const store = useStore();
  const [{ own, most }, setView] = useState({ own: NO_FILTER, most: FIRST_PAGE });
  const filter = { ...own, ...base };
  const scope = useRead(getProject, projectId)?.weldIdScope;
  const welds = useReadKeepingLast(listWeldRows, projectId, scope, filter, most);
  const selection = useSelection();
  const { besideId: openId, open: openWeld, close } = useOpenWeld();

  const setFilter = (next: WeldFilter): void => setView({ own: next, most: FIRST_PAGE });
  const showMore = (): void => {
    if (welds?.length === most) setView((view) => ({ ...view, most: most * 2 }));
  };
  const listAll = (): Promise<Id[]> => store.read((db) => listWeldIds(db, projectId, filter));
  // Stable callbacks: both read the filter, and the rows must not re-render at each keystroke.
  const open = useStableCallback((id: Id) => {
    openWeld(id);
    startInspectionQueue([]);
    // In a later task, so that the opened weld's queries run first.
    setTimeout(() => void listAll().then(startInspectionQueue));
  });

  const getFilter = useStableCallback(() => filter);
  const head = <LogButtons projectId={projectId} getFilter={getFilter} onImport={onImport} />;
  const isEmpty = welds?.length === 0 && !isFiltering(filter);
  const isNarrowed = isFiltering(own);
  const empty = isEmpty ? (
    <EmptyState
      icon={ListChecks}
      title="No welds yet"
      advice="Open a drawing and press and hold on a joint to pin a weld there, or import the contractor’s weld log."
    />
  ) : !isNarrowed ? (
    <EmptyState title="None left" advice="No weld belongs in this list now." />
  ) : (
    <EmptyState title="No weld matches" advice="Try another search or status.">
      <Button label="Show all welds" onPress={() => setFilter(NO_FILTER)} />
    </EmptyState>
  );

  if (!welds) return null;
  const buttons = (
    <>
      {undo.line}
      <Row>
        {action}
        {!isEmpty && (
          <Button
            icon={ListChecks}
            label="Select"
            onPress={() => selection.set([])}
            style={layout.fill}
          />
        )}
      </Row>
    </>
  );
  const bar = (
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
        buttons
      )}
    </ActionBar>
  );
  const list = (
    <BarLayout bar={bar}>
      <View style={[layout.fill, layout.column]}>
        {!isEmpty && (
          <WeldFilterBar projectId={projectId} base={base} filter={own} onChange={setFilter} />
        )}
        <WeldRows
          welds={welds}
          openId={openId}
          selectedIds={selection.ids}
          onPress={selection.ids ? selection.toggle : open}
          onNearEnd={showMore}
          head={head}
          empty={empty}
        />
      </View>
    </BarLayout>
  );
  return (
    <View style={styles.sideBySide}>
      {list}
      {openId && <WeldPanel key={openId} weldId={openId} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({ sideBySide: { flex: 1, flexDirection: 'row' } });
