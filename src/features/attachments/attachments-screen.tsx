import { router, useLocalSearchParams } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { listCitedAttachments } from '@/data/queries/attachments/citations';
import { THE_PROJECT } from '@/domain/attachments/attachment';
import {
  citedByText,
  searchAttachments,
  type CitedAttachment,
} from '@/domain/attachments/citations';
import type { Id } from '@/domain/records';
import { ActionBar } from '@/ui/action-bar';
import { BarLayout } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { layout } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';

import { attachFile } from './attach-file';
import { attachmentChooser } from './attachment-chooser';
import { AttachmentRow } from './attachment-row';

const FEW = 6;

export function AttachmentsScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const store = useStore();
  const chooser = attachmentChooser.useInput();
  const all = useRead(listCitedAttachments, projectId);
  const [search, setSearch] = useState('');
  const add = useAction(() =>
    attachFile(store, projectId, () => [THE_PROJECT], { offersSaved: false }),
  );

  function choose(file: CitedAttachment): void {
    chooser?.finish(file);
    goBack();
  }

  const bar = (
    <ActionBar>
      <Button kind="main" icon={Paperclip} label="Attach file" onPress={add} />
    </ActionBar>
  );
  return (
    <Screen title={chooser ? 'Choose an attachment' : 'Attachments'}>
      <BarLayout bar={!chooser && bar}>
        <View style={[layout.fill, layout.column]}>
          {all && (all.length > FEW || search !== '') && (
            <View style={layout.padded}>
              <SearchField placeholder="Name, weld or welder" value={search} onChange={setSearch} />
            </View>
          )}
          <LongList
            data={all && searchAttachments(all, search)}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              all && <NoAttachments projectId={projectId} isSearch={search !== ''} />
            }
            renderItem={({ item }) => (
              <AttachmentRow
                file={item}
                onPress={chooser ? () => choose(item) : undefined}
                action={
                  !chooser && (
                    <IconButton
                      label={`Edit ${item.name}`}
                      icon={Pencil}
                      onPress={() => router.navigate(`/attachments/${item.id}`)}
                    />
                  )
                }
              >
                <Text variant="small" tone="textMuted">
                  {citedByText(item.citations, 3)}
                </Text>
              </AttachmentRow>
            )}
          />
        </View>
      </BarLayout>
    </Screen>
  );
}

function NoAttachments({
  projectId,
  isSearch,
}: {
  projectId: Id;
  isSearch: boolean;
}): ReactElement {
  if (isSearch)
    return <EmptyState title="Nothing matches" advice="Try a part of the name, or a weld ID." />;
  return (
    <EmptyState
      icon={Paperclip}
      title="No attachments yet"
      advice="Attach the job’s papers here, such as a WPS. A lab’s report goes on its entry, from Entry options. The turnover package carries them all."
    >
      <Button
        kind="quiet"
        label="Turnover package"
        onPress={() => router.navigate(`/projects/${projectId}/package`)}
      />
    </EmptyState>
  );
}
