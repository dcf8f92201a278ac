import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ScrollViewProps } from 'react-native';

import { withPaywall, useAction } from '@/app-kit/actions/use-action';
import type { Saving } from '@/app-kit/drafts/use-draft-writer';
import type { PageDetails, TypedDetails } from '@/domain/drawings/drawing-set';
import type { Drawing, Id } from '@/domain/records';
import { countOf, joinParts } from '@/domain/records/wording';
import type { DrawingSource } from '@/jobs/drawings/drawing-source';
import { importPages } from '@/jobs/drawings/import-pages';
import { describeFailure } from '@/lib/failures';
import type { OpenPdf } from '@/platform/pdf-pages/types';
import { pictures } from '@/platform/pictures';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { KeyboardAwareScrollView } from '@/ui/keyboard';
import { layout, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Progress } from '@/ui/progress';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { size, space } from '@/ui/tokens';

import { SetRow } from './set-row';
import type { ReadBlock } from '../drawings/use-title-blocks';

interface Props {
  projectId: Id;
  source: DrawingSource;
  pdf: OpenPdf;
  register: readonly Drawing[];
  pages: PageDetails[];
  printed: Record<number, ReadBlock>;
  typed: TypedDetails;
  onType: (typed: TypedDetails) => void;
  saving: Saving;
  onSaved: () => void;
}

const aboveKeyboard = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <KeyboardAwareScrollView {...props} bottomOffset={size.mainTarget + 2 * space.xl} />
);

/** Names several pages, and imports them. Leaving it cancels the work. */
export function SetForm({
  projectId,
  source,
  pdf,
  register,
  pages,
  printed,
  typed,
  onType,
  saving,
  onSaved,
}: Props): ReactElement {
  const [done, setDone] = useState<number | null>(null);
  const [failure, setFailure] = useState<string>();
  const work = useRef<AbortController>(null);
  const cancel = (): void => work.current?.abort();
  useEffect(() => () => work.current?.abort(), []);

  const save = useAction(async () => {
    work.current = new AbortController();
    const watch = { signal: work.current.signal, onProgress: setDone };
    setFailure(undefined);
    try {
      if (
        await withPaywall(() =>
          saving((store) => importPages(store, pictures, projectId, source, pages, watch)),
        )
      )
        return onSaved();
    } catch (error) {
      if (!watch.signal.aborted) setFailure(describeFailure(error));
    }
    setDone(null);
  });

  return (
    <Screen
      title="New drawings"
      subtitle={joinParts(countOf(pages.length, 'page'), source.file.name)}
    >
      {done === null ? (
        <FlatList
          data={pages}
          keyExtractor={({ pageNumber }) => String(pageNumber)}
          renderItem={({ item }) => (
            <SetRow
              projectId={projectId}
              pdf={pdf}
              register={register}
              page={item}
              unread={printed[item.pageNumber]?.failure}
              typedTitle={typed[item.pageNumber]?.title}
              onType={(change) =>
                onType({ ...typed, [item.pageNumber]: { ...typed[item.pageNumber], ...change } })
              }
            />
          )}
          ListHeaderComponent={
            <Text variant="small" tone="textMuted">
              Check each against its title block. Where that could not be read, a number that you
              type goes on down the pages, and a revision repeats.
            </Text>
          }
          renderScrollComponent={aboveKeyboard}
          initialNumToRender={3}
          windowSize={5}
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
          style={layout.fill}
          contentContainerStyle={[layout.column, layout.padded]}
        />
      ) : (
        <Stack style={[layout.column, layout.padded, styles.waiting]}>
          <Progress
            label={`Preparing drawing ${done + 1} of ${pages.length}`}
            fraction={done / pages.length}
          />
          <Text tone="textMuted">Keep the app open until this is done.</Text>
        </Stack>
      )}
      <ActionBar>
        <Notice kind="error" message={failure} />
        {/* Placed away from Save, so that a second tap on Save cannot cancel. */}
        {done !== null && <Button label="Cancel" onPress={cancel} />}
        <Button kind="main" label="Save" isBusy={done !== null} onPress={save} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1, justifyContent: 'center' } });
