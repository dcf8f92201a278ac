import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing, StatusLabel, Weld } from '@/domain/records';
import { joinParts, weldName } from '@/domain/wording';
import { ListRow } from '@/ui/list-row';
import { StatusDot } from '@/ui/status-badge';
import { Text } from '@/ui/text';

interface Props {
  weld: Weld;
  status: StatusLabel;
  drawing: Drawing | undefined;
}

export function WeldRow({ weld, status, drawing }: Props): ReactElement {
  return (
    <ListRow
      aria-label={weldName(weld.code, status.name)}
      title={weld.code}
      detail={joinParts(
        drawing?.number ?? drawing?.title,
        weld.pinX === null && 'No pin yet',
        weld.jointType,
        weld.size,
      )}
      leading={<StatusDot status={status} size={32} />}
      trailing={
        <View style={styles.status}>
          <Text variant="label" style={styles.words}>
            {status.name}
          </Text>
        </View>
      }
      onPress={() => router.navigate(`/welds/${weld.id}`)}
    />
  );
}

const styles = StyleSheet.create({ status: { maxWidth: '40%' }, words: { textAlign: 'right' } });
