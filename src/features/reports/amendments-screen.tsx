import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRead } from '@/app-kit/queries/use-read';
import { listAmendments } from '@/data/queries/reports/amendments';
import type { Id } from '@/domain/records';
import { layout } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { AmendmentCard } from './amendment-card';

/** All of a project's amendments, those of deleted welds included. */
export function AmendmentsScreen(): ReactElement {
  const amendments = useRead(listAmendments, useLocalSearchParams<{ projectId: Id }>().projectId);
  return (
    <Screen title="Amendments">
      <View style={[layout.fill, layout.column]}>
        <LongList
          data={amendments && [...amendments].reverse()}
          ListHeaderComponent={
            <Text variant="small" tone="textMuted" style={styles.item}>
              Changes to what an issued report printed, newest first. Later reports print them too.
            </Text>
          }
          renderItem={({ item }) => (
            <View style={styles.item}>
              <AmendmentCard amendment={item} namesWeld />
            </View>
          )}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.l, paddingVertical: space.m },
});
