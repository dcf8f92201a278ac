import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing, Id, Weld } from '@/domain/records';
import { standingWords } from '@/domain/standing';
import { weldersText } from '@/domain/weld-facts';
import { joinParts, weldName } from '@/domain/wording';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { CheckBox } from '@/ui/toggle';

import { StandingDots } from '../statuses/standing-dots';
import type { Statuses } from '../statuses/use-statuses';

interface Props {
  weld: Weld;
  statuses: Statuses;
  drawing: Drawing | undefined;
  /** Given while welds are being selected. */
  isSelected?: boolean;
  onPress: (id: Id) => void;
}

export const WeldRow = memo(function WeldRow({
  weld,
  statuses,
  drawing,
  isSelected,
  onPress,
}: Props): ReactElement {
  const standing = standingWords(weld, statuses.of(weld.statusId).name);
  const isSelecting = isSelected !== undefined;
  return (
    <ListRow
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={weldName(weld.code, standing)}
      title={weld.code}
      detail={joinParts(
        drawing?.number ?? drawing?.title ?? weld.loggedDrawing,
        weld.pinX === null && 'No pin yet',
        weld.size,
        weldersText(weld.welders),
      )}
      leading={
        <>
          {isSelecting && <CheckBox isOn={isSelected} />}
          <StandingDots weld={weld} statuses={statuses} size={32} />
        </>
      }
      trailing={
        <View style={styles.status}>
          <Text variant="label" style={styles.words}>
            {standing.replaceAll(' · ', '\n')}
          </Text>
        </View>
      }
      onPress={() => onPress(weld.id)}
    />
  );
});

const styles = StyleSheet.create({ status: { maxWidth: '40%' }, words: { textAlign: 'right' } });
