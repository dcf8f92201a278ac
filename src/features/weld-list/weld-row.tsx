import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StageStrip } from '@/app-kit/labels/stage-strip';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import type { ListedWeld } from '@/data/queries/welds/filtered-welds';
import type { Id } from '@/domain/records';
import { joinParts, weldName } from '@/domain/records/wording';
import { isCutOut } from '@/domain/statuses/fixed-statuses';
import { weldersText } from '@/domain/welds/weld-facts';
import { IS_TEXT_LARGE } from '@/ui/large-text';
import { ListRow } from '@/ui/list-row';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';
import { CheckBox } from '@/ui/toggle';

interface Props {
  weld: ListedWeld;
  /** Given while welds are being selected. */
  isSelected?: boolean;
  onPress: (id: Id) => void;
}

/** Several welders get a line of their own, so that none is parted from its pass. */
function detailOf(weld: ListedWeld): string {
  const { drawingName, size, pinX, welders } = weld;
  const place = joinParts(
    drawingName,
    size,
    pinX === null && !isCutOut(weld) && 'No\u00a0pin\u00a0yet',
  );
  if (welders.length > 1) return `${place}\nWelders ${weldersText(welders)}`.trimStart();
  return joinParts(place, welders[0] && `Welder\u00a0${weldersText(welders)}`);
}

/** In `memo`, since the list calls `renderItem` for every row whenever its data changes. */
export const WeldRow = memo(function WeldRow({ weld, isSelected, onPress }: Props): ReactElement {
  const statuses = useStatuses();
  const status = statuses.of(weld.statusId);
  const isSelecting = isSelected !== undefined;
  const strip = <StageStrip stages={weld.stages} />;
  // A lone stage fits under the status, so a job that uses only VT keeps rows of two lines.
  const isUnderStatus = weld.stages.length === 1;
  const words = (
    <View style={!IS_TEXT_LARGE && styles.status}>
      <Text variant="label" style={!IS_TEXT_LARGE && styles.name}>
        {status.name}
      </Text>
      {isUnderStatus && strip}
    </View>
  );
  return (
    <ListRow
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={weldName(weld.code, status.name)}
      title={weld.code}
      detail={detailOf(weld)}
      leading={
        <>
          {isSelecting && <CheckBox isOn={isSelected} />}
          <StatusDot status={status} size={32} />
        </>
      }
      trailing={!IS_TEXT_LARGE && words}
      onPress={() => onPress(weld.id)}
    >
      {IS_TEXT_LARGE && words}
      {!isUnderStatus && strip}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  status: { maxWidth: '40%', flexShrink: 0, alignItems: 'flex-end' },
  name: { textAlign: 'right' },
});
