import { useLocalSearchParams } from 'expo-router';
import ListRestart from 'lucide-react-native/icons/list-restart';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { useReadKeepingLast } from '@/app-kit/queries/use-read';
import { getDeletedPage } from '@/data/queries/deleted/deleted-items';
import type { DeletedItem } from '@/domain/deleted/deleted-item';
import type { Id } from '@/domain/records';
import { EmptyState } from '@/ui/empty-state';
import { layout, Stack } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { color } from '@/ui/tokens';

import { confirmRestore } from './confirm-restore';
import { DeletedRow } from './deleted-row';
import { DeletedSummary } from './deleted-summary';

const PAGE = 30;
const FEW = 6;

export function DeletedScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const store = useStore();
  const [search, setSearch] = useState('');
  const [most, setMost] = useState(PAGE);
  const page = useReadKeepingLast(getDeletedPage, projectId, search, most);
  const restore = useAction((item: DeletedItem) => confirmRestore(store, item));

  function searchFor(text: string): void {
    setSearch(text);
    setMost(PAGE);
  }

  return (
    <Screen title="Recently deleted">
      {page?.count === 0 && (
        <EmptyState
          icon={ListRestart}
          title="Nothing here"
          advice="Deleted welds and entries wait here with their photos, until you restore them or empty the list."
        />
      )}
      {page && page.count > 0 && (
        <View style={[layout.fill, layout.column]}>
          <LongList
            data={page.items}
            keyExtractor={({ key }) => key}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => page.matchCount > most && setMost(2 * page.items.length)}
            ListHeaderComponent={
              <Stack gap="m" style={[layout.padded, styles.head]}>
                <DeletedSummary projectId={projectId} count={page.count} />
                {(page.count > FEW || search !== '') && (
                  <SearchField placeholder="Weld ID" value={search} onChange={searchFor} />
                )}
              </Stack>
            }
            ListEmptyComponent={
              <EmptyState title="Nothing matches" advice="Try a part of the weld ID." />
            }
            renderItem={({ item }) => <DeletedRow item={item} onRestore={() => restore(item)} />}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { borderBottomWidth: 2, borderColor: color.text } });
