import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { drawingNameOf, getWeldDetail } from '@/data/queries/weld-detail';
import type { Id } from '@/domain/records';
import { ON_ESCAPE } from '@/ui/escape';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

import { useRead } from '../store/use-read';
import { EditWeldButton, WeldRecord } from './weld-record';

interface Props {
  weldId: Id;
  onClose: () => void;
  isBesideMap?: boolean;
}

/** Weld detail beside the map or the list, on a wide screen. */
export function WeldPanel({ weldId, onClose, isBesideMap = true }: Props): ReactElement | null {
  const detail = useRead(getWeldDetail, weldId);
  // Its place is kept while the next weld is read, so that nothing beside it moves.
  if (!detail) return detail === null ? null : <View style={styles.panel} />;
  const { weld } = detail;
  return (
    <View style={styles.panel}>
      <Row gap="xs" style={styles.heading}>
        <View style={layout.fill}>
          <Text role="heading" aria-level={2} variant="title">
            Weld {weld.code}
          </Text>
          {!isBesideMap && (
            <Text variant="small" tone="inkSoft" numberOfLines={1}>
              {drawingNameOf(detail)}
            </Text>
          )}
        </View>
        <EditWeldButton weld={weld} />
        <IconButton {...ON_ESCAPE} label="Close weld" icon={X} onPress={onClose} />
      </Row>
      <WeldRecord detail={detail} onDeleted={onClose} isBesideMap={isBesideMap} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: 400, height: '100%', borderLeftWidth: 2, borderColor: color.ink },
  heading: {
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
});
