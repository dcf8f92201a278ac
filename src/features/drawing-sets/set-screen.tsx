import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { showFailure, useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { discardSheets, tickSheets } from '@/data/commands/drawing-sets/review';
import { getDrawingSet } from '@/data/queries/drawings/incoming-sheets';
import { linesOfSet, type SetLine } from '@/domain/drawing-sets/set-list';
import { countOf } from '@/domain/records/wording';
import { confirm } from '@/ui/ask';
import { BarLayout } from '@/ui/bar-layout';
import { IconButton } from '@/ui/icon-button';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { useStableCallback } from '@/ui/use-stable-callback';

import { SetActions } from './set-actions';
import { SetFilters } from './set-filters';
import { SetLineRow } from './set-line-row';

const TITLE = 'New drawings';

/** Lines that arrive above those in view must not scroll the list. */
const STAYS_PUT = { disabled: true };

/** The review list of a set, and afterwards what is left of it. */
export function SetScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const store = useStore();
  const set = useRead(getDrawingSet, projectId);
  const [chosenTag, setTag] = useState<string | null>(null);
  const leave = useStableCallback(() => router.dismissTo(`/projects/${projectId}`));
  const isEmpty = set?.sheets.length === 0;
  useFocusEffect(() => {
    if (isEmpty) leave();
  });

  const onOpen = useStableCallback(({ id }: SetLine) =>
    router.navigate(`/projects/${projectId}/drawing-set/${id}`),
  );
  const onTick = useStableCallback(({ id, isTicked }: SetLine) => {
    // Not `useAction`, which would drop a quick tick of the next line.
    tickSheets(store, [id], !isTicked).catch(showFailure);
  });
  const onDiscard = useStableCallback(
    useAction(async ({ id, kind, heading }: SetLine) => {
      const outcome = 'The drawing stays at its present revision.';
      if (kind === 'failed' || (await confirm(`Discard ${heading}?`, outcome, 'Discard')))
        await discardSheets(store, [id]);
    }),
  );
  const discardAll = useAction(async () => {
    const ids = set?.sheets.map(({ id }) => id) ?? [];
    const outcome = 'Drawings that have come in already stay, and so do your own files.';
    if (await confirm(`Discard ${countOf(ids.length, 'sheet')}?`, outcome, 'Discard'))
      await discardSheets(store, ids);
  });

  if (!set || isEmpty) return <Screen title={TITLE} />;
  const lines = linesOfSet(set.sheets, set.reviewed);
  const tagged = lines.filter(({ tags }) => tags.includes(chosenTag ?? ''));
  const [tag, shown] = tagged.length > 0 ? [chosenTag, tagged] : [null, lines];
  return (
    <Screen
      title={TITLE}
      subtitle={countOf(set.sheets.length, 'sheet')}
      actions={<IconButton label="Discard all" icon={Trash} onPress={discardAll} />}
    >
      <BarLayout bar={<SetActions projectId={projectId} set={set} onSaved={leave} />}>
        <LongList
          data={shown}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SetLineRow line={item} {...{ onOpen, onTick, onDiscard }} />}
          maintainVisibleContentPosition={STAYS_PUT}
          ListHeaderComponent={<SetFilters {...{ lines, shown, tag }} onChoose={setTag} />}
        />
      </BarLayout>
    </Screen>
  );
}
