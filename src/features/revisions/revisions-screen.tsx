import { router, useLocalSearchParams } from 'expo-router';
import Redo from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { deleteRevision, makeCurrentAgain, revertTo } from '@/data/commands/drawings/revisions';
import { getDrawing } from '@/data/queries/drawings/drawings';
import {
  getOutcomeOfReturn,
  listInspectedRevisionIds,
  listPastRevisions,
} from '@/data/queries/drawings/revisions';
import { joinParts } from '@/domain/records/wording';
import { returnWords } from '@/domain/revisions/revision-outcome';
import {
  isOnRecord,
  isSuperseded,
  revisionEndText,
  revisionName,
  type PastRevision,
} from '@/domain/revisions/revisions';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { layout, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';

import { SheetThumbnail } from '../drawings/sheet-thumbnail';
import { SourceButton } from '../drawings/source-button';

export function RevisionsScreen(): ReactElement {
  const { drawingId } = useLocalSearchParams<{ drawingId: string }>();
  const store = useStore();
  const drawing = useRead(getDrawing, drawingId);
  const all = useRead(listPastRevisions, drawingId);
  const inspectedIds = useRead(listInspectedRevisionIds, drawingId);

  const effectOfReturn = (past: PastRevision): Promise<string> =>
    store.read(async (db) => returnWords(await getOutcomeOfReturn(db, past)));
  const revert = useAction(async (past: PastRevision) => {
    if (await confirm(`Revert to ${revisionName(past)}?`, await effectOfReturn(past), 'Revert'))
      await revertTo(store, past.id);
  });
  const makeCurrent = useAction(async (past: PastRevision) => {
    const question = `Make ${revisionName(past)} current again?`;
    if (await confirm(question, await effectOfReturn(past), 'Make current'))
      await makeCurrentAgain(store, past.id);
  });
  const remove = useAction(async (past: PastRevision) => {
    const message = 'No entry was made on this sheet. This cannot be undone.';
    if (await confirm(`Delete ${revisionName(past)}?`, message, 'Delete'))
      await deleteRevision(store, past.id);
  });

  if (!drawing || !all || !inspectedIds)
    return <AbsentScreen noun="drawing" record={drawing && undefined} />;
  const previous = all.findLast(isSuperseded);
  return (
    <Screen title="Revisions" subtitle={joinParts(drawing.number, drawing.title)}>
      <ScrollBody
        isPadded={false}
        actions={
          <SourceButton
            label="Add revision"
            question="Add a revision from"
            next={`/drawings/${drawingId}/revisions/new`}
          />
        }
      >
        <ListRow
          aria-label={`${revisionName(drawing)}, current`}
          title={revisionName(drawing)}
          detail="current"
          leading={<SheetThumbnail sheet={drawing} />}
          onPress={() => router.dismissTo(`/drawings/${drawingId}`)}
        />
        {[...all].reverse().map((past) => (
          <ListRow
            key={past.id}
            aria-label={`${revisionName(past)}, ${revisionEndText(past)}`}
            title={revisionName(past)}
            detail={revisionEndText(past)}
            leading={<SheetThumbnail sheet={past} />}
            action={
              !isOnRecord(past, inspectedIds) && (
                <IconButton
                  label={`Delete ${revisionName(past)}`}
                  icon={Trash}
                  onPress={() => remove(past)}
                />
              )
            }
            onPress={() => router.navigate(`/drawings/${drawingId}/revisions/${past.id}`)}
          />
        ))}
        <Stack style={layout.padded}>
          {all
            .filter((past) => !isSuperseded(past))
            .map((past) => (
              <Button
                key={past.id}
                label={`Make ${revisionName(past)} current again`}
                icon={Redo}
                onPress={() => makeCurrent(past)}
              />
            ))
            .reverse()}
          {previous ? (
            <Button
              label={`Revert to ${revisionName(previous)}`}
              icon={Undo}
              onPress={() => revert(previous)}
            />
          ) : (
            <Text tone="textMuted">
              When this sheet is reissued, add the revision here. You see what changed, and every
              weld is kept.
            </Text>
          )}
        </Stack>
      </ScrollBody>
    </Screen>
  );
}
