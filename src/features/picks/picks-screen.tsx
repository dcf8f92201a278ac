import { router, useLocalSearchParams } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { listPicks } from '@/data/queries/sampling/picks';
import { listCountedIds } from '@/data/queries/sampling/sampling';
import type { Db } from '@/data/store';
import type { Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import {
  isInForce,
  PICK_STATES,
  pickKindText,
  pickStateText,
  picksText,
  type ListedPick,
} from '@/domain/sampling/picks';
import { methodOfLot } from '@/domain/sampling/welder-tally';
import { isSameStage } from '@/domain/welds/stages';
import { formatInstant } from '@/lib/dates';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { layout } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { confirmWithdrawal } from './confirm-withdrawal';
import { fromParam, type Counted } from './sampling-routes';

async function listNewestFirst(
  db: Db,
  projectId: Id,
  tracers: Counted | null,
): Promise<ListedPick[]> {
  const picks = (await listPicks(db, projectId)).reverse();
  if (!tracers) return picks;
  const ids = new Set(await listCountedIds(db, projectId, tracers.row, 'tracers'));
  return picks.filter(
    ({ kind, weldId, method, withdrawnAt }) =>
      kind === 'tracer' &&
      !withdrawnAt &&
      ids.has(weldId) &&
      isSameStage(method, methodOfLot(tracers.row.lot)),
  );
}

/** Every pick of a project, or the tracers of one row of its tally. */
export function PicksScreen(): ReactElement {
  const { projectId, counted } = useLocalSearchParams<{ projectId: Id; counted?: string }>();
  const store = useStore();
  const tracers = fromParam<Counted>(counted);
  const picks = useRead(listNewestFirst, projectId, tracers);
  const withdraw = useAction((pick: ListedPick) => confirmWithdrawal(store, pick));

  const renderPick = ({ item: pick }: { item: ListedPick }): ReactElement => (
    <ListRow
      aria-label={`Weld ${pick.weldName}, ${pickKindText(pick)}, ${PICK_STATES[pick.state]}`}
      title={`Weld ${pick.weldName}`}
      onPress={() => router.navigate(`/welds/${pick.weldId}`)}
      action={
        pick.state === 'awaited' && (
          <IconButton
            icon={Undo2}
            label={`Withdraw ${pick.weldName}`}
            onPress={() => withdraw(pick)}
          />
        )
      }
    >
      <Text variant="small">{joinParts(pick.method, pickKindText(pick))}</Text>
      <Text variant="label" tone={isInForce(pick) ? 'text' : 'warning'}>
        {pickStateText(pick)}
      </Text>
      <Text variant="small" tone="textMuted">
        {joinParts(pick.welder && `Welder ${pick.welder}`, pick.lot)}
        {'\n'}
        {joinParts(formatInstant(pick.pickedAt), pick.pickedBy)}
      </Text>
    </ListRow>
  );
  return (
    <Screen title={tracers ? 'Tracers' : 'Picks'} subtitle={tracers?.subtitle}>
      {picks && (
        <View style={[layout.fill, layout.column]}>
          <LongList
            data={picks}
            keyExtractor={({ id }) => id}
            renderItem={renderPick}
            ListHeaderComponent={
              !tracers && picks.length > 0 ? (
                <Text variant="label" style={layout.padded}>
                  {picksText(picks)}
                </Text>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon={ListChecks}
                title="No picks yet"
                advice="In the tally, tap Still to pick. Every pick is listed here, withdrawn ones too."
              />
            }
          />
        </View>
      )}
    </Screen>
  );
}
