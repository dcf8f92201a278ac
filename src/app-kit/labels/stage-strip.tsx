import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusSummary } from '@/domain/records';
import { stagesWords } from '@/domain/statuses/status-words';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

import { useStatuses } from './use-statuses';

export const NO_STATUS = { colorHex: color.paper, mark: 'dash' } as const;

/** Each stage with the mark of its result: Fit-up ✓ VT ✗ UT –. */
export function StageStrip({ stages }: Pick<StatusSummary, 'stages'>): ReactElement | null {
  const statuses = useStatuses();
  if (stages.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={stagesWords({ stages }, statuses.nameOf)}
      style={styles.strip}
    >
      {stages.map((result) => (
        <StageMark key={result.stage} {...result} />
      ))}
    </View>
  );
}

function StageMark({ stage, statusId, isClosed }: StatusSummary['stages'][number]): ReactElement {
  const statuses = useStatuses();
  const status = statusId ? statuses.of(statusId) : NO_STATUS;
  return (
    <View style={styles.mark}>
      <Text variant="small" numberOfLines={1} style={styles.stage}>
        {stage}
      </Text>
      <StatusDot status={isClosed ? { ...status, colorHex: color.paper } : status} size={18} />
      {isClosed && (
        <Text variant="small" tone="textMuted">
          closed
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    maxWidth: '100%',
    columnGap: space.m,
    rowGap: 2,
  },
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
  stage: { flexShrink: 1 },
});
