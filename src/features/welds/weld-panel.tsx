import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeldDetail } from '@/data/queries/weld-detail';
import type { Id } from '@/domain/records';
import { ON_ESCAPE } from '@/ui/escape';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

import { useRead } from '../store/use-read';
import { EditWeldButton, WeldRecord } from './weld-record';

/** Weld detail beside the map, on a wide screen. Fills its parent. */
export function WeldPanel({
  weldId,
  onClose,
}: {
  weldId: Id;
  onClose: () => void;
}): ReactElement | null {
  const detail = useRead(getWeldDetail, weldId);
  if (!detail) return null;
  const { weld } = detail;
  return (
    <View style={layout.fill}>
      <Row gap="xs" style={styles.heading}>
        <Text role="heading" aria-level={2} variant="title" style={layout.fill}>
          Weld {weld.code}
        </Text>
        <EditWeldButton weld={weld} />
        <IconButton {...ON_ESCAPE} label="Close weld" icon={X} onPress={onClose} />
      </Row>
      <WeldRecord detail={detail} onDeleted={onClose} isBesideMap />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
});
