import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ListedWeld } from '@/data/queries/filtered-welds';
import type { Id } from '@/domain/records';
import { standingWords } from '@/domain/standing';
import { weldersText } from '@/domain/weld-facts';
import { joinParts, weldName } from '@/domain/wording';
import { IS_TEXT_LARGE } from '@/ui/large-text';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { CheckBox } from '@/ui/toggle';

import { StandingDots } from '../statuses/standing-dots';
import { useStatuses } from '../statuses/use-statuses';

interface Props {
  weld: ListedWeld;
  /** Given while welds are being selected. */
  isSelected?: boolean;
  onPress: (id: Id) => void;
}

export const WeldRow = memo(function WeldRow({ weld, isSelected, onPress }: Props): ReactElement {
  const statuses = useStatuses();
  const standing = standingWords(weld, statuses.of(weld.statusId).name);
  const isSelecting = isSelected !== undefined;
  const words = (
    <Text variant="label" style={!IS_TEXT_LARGE && styles.status}>
      {standing.replaceAll(' · ', '\n')}
    </Text>
  );
  return (
    <ListRow
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={weldName(weld.code, standing)}
      title={weld.code}
      detail={joinParts(
        weld.drawingName,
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
      trailing={!IS_TEXT_LARGE && words}
      onPress={() => onPress(weld.id)}
    >
      {IS_TEXT_LARGE && words}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  status: { maxWidth: '40%', flexShrink: 0, textAlign: 'right' },
});
