import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead, useReadKeepingLast, useReadOnce } from '@/app-kit/queries/use-read';
import { getProject } from '@/data/queries/projects/projects';
import { getPickPool, type PickPool, type PickSource } from '@/data/queries/sampling/pick-pool';
import { listWeldRows } from '@/data/queries/welds/filtered-welds';
import type { Id } from '@/domain/records';
import { countOf, joinParts } from '@/domain/records/wording';
import { BarLayout } from '@/ui/bar-layout';
import { EmptyState } from '@/ui/empty-state';
import { layout, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';

import { PickActions } from './pick-actions';
import { fromParam } from '../picks/sampling-routes';
import { useSelection } from '../selection/use-selection';
import { WeldRows } from '../weld-list/weld-rows';

const FIRST_PAGE = 24;
/** Up to this many welds are quicker scrolled than searched. */
const FEW_WELDS = 8;
const NO_ROW: PickSource = { lot: '', welder: null };

/** The unexamined welds of a shortfall, or those that can be a reject's tracers. */
export function PickScreen(): ReactElement {
  const { projectId, ...params } = useLocalSearchParams<{ projectId: Id; source?: string }>();
  const source = fromParam<PickSource>(params.source) ?? NO_ROW;
  const pool = useReadOnce(getPickPool, projectId, source);
  if (pool === null) return <AbsentScreen noun="lot" record={pool} />;
  return (
    <Screen
      title={'rejectedId' in source ? 'Pick tracers' : 'Pick welds'}
      subtitle={pool && joinParts(pool.method, pool.lotName)}
    >
      {pool && <Candidates {...{ projectId, source, pool }} />}
    </Screen>
  );
}

function poolText({ method, welders, toPick, rejected, candidates }: PickPool): string {
  const whose = welders.length > 0 ? ` by welder ${welders.join(' or ')}` : '';
  const left = `This lot has ${countOf(candidates.length, 'weld')}${whose} with no ${method}.`;
  if (rejected) return `For the reject of weld ${rejected.name}. ${left}`;
  return toPick > 0 ? `${toPick} still to pick. ${left}` : left;
}

function Candidates({
  projectId,
  source,
  pool,
}: {
  projectId: Id;
  source: PickSource;
  pool: PickPool;
}): ReactElement | null {
  const [{ search, most }, setView] = useState({ search: '', most: FIRST_PAGE });
  const ids = pool.candidates.map(({ weldId }) => weldId);
  const scope = useRead(getProject, projectId)?.weldIdScope;
  const welds = useReadKeepingLast(listWeldRows, projectId, scope, { ids, search }, most);
  const selection = useSelection();
  const selected = selection.ids ?? new Set<Id>();

  if (ids.length === 0) {
    return pool.rejected && pool.welders.length === 0 ? (
      <EmptyState
        title="No welder given"
        advice="Tracers are welds by the same welder. Edit the rejected weld, and say who made it."
      />
    ) : (
      <EmptyState
        title="No weld left to pick"
        advice={`Each of these welds in this lot has ${pool.method} or awaits it. To examine one of another lot, add ${pool.method} to its required stages.`}
      />
    );
  }
  if (!welds) return null;
  return (
    <BarLayout bar={<PickActions {...{ projectId, source, pool }} weldIds={[...selected]} />}>
      <View style={[layout.fill, layout.column]}>
        <WeldRows
          welds={welds}
          selectedIds={selected}
          onPress={selection.toggle}
          onNearEnd={() => welds.length === most && setView({ search, most: most * 2 })}
          head={
            <Stack gap="m" style={layout.padded}>
              <Text>{poolText(pool)}</Text>
              {ids.length > FEW_WELDS && (
                <SearchField
                  placeholder="Weld, spool or drawing"
                  value={search}
                  onChange={(next) => setView({ search: next, most: FIRST_PAGE })}
                />
              )}
            </Stack>
          }
          empty={<EmptyState title="No weld matches" advice="Try another search." />}
        />
      </View>
    </BarLayout>
  );
}
