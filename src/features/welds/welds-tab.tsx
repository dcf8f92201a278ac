import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { listDrawings } from '@/data/queries/drawings';
import { listWelds } from '@/data/queries/welds';
import type { Project } from '@/domain/records';
import { countByStatus, filterWelds, NO_FILTER } from '@/domain/weld-filter';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';

import { useWithinLimit } from '../paywall/use-within-limit';
import { useStatuses } from '../statuses/use-statuses';
import { useRead } from '../store/use-read';
import { WeldFilterBar } from './weld-filter-bar';
import { WeldRow } from './weld-row';

export function WeldsTab({ project }: { project: Project }): ReactElement | null {
  const welds = useRead(listWelds, project.id);
  const drawings = useRead(listDrawings, project.id);
  const statuses = useStatuses();
  const withinLimit = useWithinLimit();
  const [filter, setFilter] = useState(NO_FILTER);
  const shown = useMemo(() => filterWelds(welds ?? [], filter), [welds, filter]);
  const counts = useMemo(() => countByStatus(welds ?? []), [welds]);
  if (!welds || !drawings || !statuses) return null;

  const addWeld = (): void =>
    withinLimit({ limit: 'welds', projectId: project.id }, () =>
      router.navigate(`/projects/${project.id}/new-weld`),
    );

  return (
    <>
      <View style={[layout.fill, layout.column]}>
        {welds.length === 0 ? (
          <EmptyState
            icon={ListChecks}
            title="No welds yet"
            advice="Open a drawing and press and hold on a joint to pin a weld there."
          />
        ) : (
          <>
            <WeldFilterBar
              filter={filter}
              onChange={setFilter}
              statuses={statuses}
              counts={counts}
            />
            <FlashList
              data={shown}
              keyExtractor={(weld) => weld.id}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => (
                <WeldRow
                  weld={item}
                  status={statuses.of(item.statusId)}
                  drawing={drawings.find(({ id }) => id === item.drawingId)}
                />
              )}
              ListEmptyComponent={
                <EmptyState title="No weld matches" advice="Try another ID or status.">
                  <Button label="Show all welds" onPress={() => setFilter(NO_FILTER)} />
                </EmptyState>
              }
            />
          </>
        )}
      </View>
      {filter.search === '' && (
        <ActionBar>
          <Button icon={Plus} label="New weld" onPress={addWeld} />
        </ActionBar>
      )}
    </>
  );
}
