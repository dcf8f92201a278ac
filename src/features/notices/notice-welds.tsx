import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStatuses } from '@/app-kit/labels/use-statuses';
import type { NoticeWeld } from '@/domain/notices/notice';
import { joinParts, weldName } from '@/domain/records/wording';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

const [FIRST_SHOWN, MORE_AT_A_TIME] = [5, 25];

/** With their statuses as they are now. Those with an open item come first. */
export function NoticeWelds({ welds }: { welds: readonly NoticeWeld[] }): ReactElement {
  const statuses = useStatuses();
  const [count, setCount] = useState(FIRST_SHOWN);
  const shown = [...welds]
    .sort((a, b) => Number(b.hasOpenItem) - Number(a.hasOpenItem))
    .slice(0, count);
  return (
    <View style={styles.rows}>
      {shown.map(({ id, name, statusId, sortOrder }) =>
        statusId ? (
          <ListRow
            key={id}
            aria-label={weldName(name, statuses.of(statusId).name)}
            title={name}
            detail={joinParts(
              statuses.of(statusId).name,
              sortOrder === null && 'Replaces a cut-out weld',
            )}
            leading={<StatusDot status={statuses.of(statusId)} size={32} />}
            onPress={() => router.navigate(`/welds/${id}`)}
          />
        ) : (
          <Text key={id} tone="textMuted" style={styles.deleted}>
            {name} was deleted.
          </Text>
        ),
      )}
      {welds.length > count && (
        <Button kind="quiet" label="More welds" onPress={() => setCount(count + MORE_AT_A_TIME)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.l, marginTop: -space.m },
  deleted: { padding: space.l },
});
