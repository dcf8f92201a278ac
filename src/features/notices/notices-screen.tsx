import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRead } from '@/app-kit/queries/use-read';
import { listNotices } from '@/data/queries/notices/notices';
import type { Id } from '@/domain/records';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';

import { NoticeRow } from './notice-row';

export function NoticesScreen(): ReactElement {
  const notices = useRead(listNotices, useLocalSearchParams<{ projectId: Id }>().projectId);
  const closedLast = [...(notices ?? [])]
    .reverse()
    .sort((a, b) => Number(a.closing !== null) - Number(b.closing !== null));
  return (
    <Screen title="Notices">
      {notices?.length === 0 ? (
        <EmptyState
          title="No notices"
          advice="Open a weld or select several, then tap Issue notice."
        />
      ) : (
        <View style={[layout.fill, layout.column]}>
          <LongList data={closedLast} renderItem={({ item }) => <NoticeRow notice={item} />} />
        </View>
      )}
    </Screen>
  );
}
