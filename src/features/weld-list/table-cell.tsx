import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_STATUS } from '@/app-kit/labels/stage-strip';
import type { Statuses } from '@/app-kit/labels/statuses';
import type { TableWeld } from '@/data/queries/weld-table';
import type { StageCell } from '@/domain/entries/stage-columns';
import { joinParts } from '@/domain/records/wording';
import { fieldText } from '@/domain/welds/project-fields';
import { isSameStage } from '@/domain/welds/stages';
import { isStageColumn, stageOfColumn } from '@/domain/welds/weld-sort';
import { formatDate } from '@/lib/dates';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';
import { color } from '@/ui/tokens';

import { CELL_PADDING, type TableColumn } from './table-columns';
import { tableStyles } from './table-styles';

function stageContent(
  { statusId, isClosed, result, reportNumber, day }: StageCell,
  statuses: Statuses,
): ReactElement {
  const status = statusId ? statuses.of(statusId) : NO_STATUS;
  return (
    <>
      <StatusDot status={isClosed ? { ...status, colorHex: color.paper } : status} size={18} />
      <Text
        variant="small"
        tone={statusId ? 'text' : 'textMuted'}
        numberOfLines={1}
        style={styles.shrinking}
      >
        {joinParts(result, reportNumber, day && formatDate(day))}
      </Text>
    </>
  );
}

/** A function and no component, since a screen holds some three hundred cells. */
export function tableCell(
  weld: TableWeld,
  { key, width }: TableColumn,
  statuses: Statuses,
): ReactElement {
  if (key === 'status') {
    const status = statuses.of(weld.statusId);
    return (
      <View key={key} style={[tableStyles.cell, { width }]}>
        <StatusDot status={status} size={20} />
        <Text variant="label" numberOfLines={1} style={styles.shrinking}>
          {status.name}
        </Text>
      </View>
    );
  }
  if (isStageColumn(key)) {
    const cell = weld.stageCells.find(({ stage }) => isSameStage(stage, stageOfColumn(key)));
    return (
      <View key={key} style={[tableStyles.cell, { width }]}>
        {cell && stageContent(cell, statuses)}
      </View>
    );
  }
  return (
    <Text
      key={key}
      variant={key === 'code' ? 'label' : 'small'}
      numberOfLines={1}
      style={[styles.text, { width }]}
    >
      {key === 'code' ? weld.code : key === 'drawing' ? weld.place : fieldText(weld, key)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: CELL_PADDING },
  shrinking: { flexShrink: 1 },
});
