import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_STATUS } from '@/app-kit/labels/stage-strip';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import type { EntryAttachment } from '@/data/queries/attachments/attachments';
import type { History } from '@/data/queries/entries';
import { weldHistory } from '@/domain/entries/history';
import type { FullEntry, StatusLabel, Weld } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { closingRemarks } from '@/domain/statuses/closing-entries';
import { isNote } from '@/domain/statuses/entry-order';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import { formatInstant } from '@/lib/dates';
import { layout, Section } from '@/ui/layout';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

import { EntryCard } from './entry-card';

const NOTE = { colorHex: color.paper, mark: 'ring' } as const;

interface Props {
  weld: Weld;
  history: History<FullEntry>;
  attachments: readonly EntryAttachment[];
}

/** A weld's history, newest first. */
export function Timeline({ weld, history, attachments }: Props): ReactElement {
  const statuses = useStatuses();
  const openIds = openStatusIds(statuses.all);
  const lines = weldHistory(history.entries, history.byHand, openIds).reverse();
  return (
    <Section title="History">
      {lines.length === 0 ? (
        <Text tone="textMuted">Not inspected yet.</Text>
      ) : (
        <View role="list">
          {lines.map(({ id, entry, handStatus }, index) => {
            const { statusId } = entry ?? handStatus;
            return (
              <Stop
                key={id}
                status={
                  statusId ? statuses.of(statusId) : entry && isNote(entry) ? NOTE : NO_STATUS
                }
                isLast={index === lines.length - 1}
              >
                {entry ? (
                  <EntryCard
                    entry={entry}
                    projectId={weld.projectId}
                    attachments={attachments.filter(({ entryId }) => entryId === id)}
                    weldersNow={weld.welders}
                    remark={closingRemarks(entry, history, openIds).join('\n')}
                  />
                ) : (
                  <>
                    <Text variant="strong">Set by hand to {handStatus.statusName}</Text>
                    <Text variant="small" tone="textMuted">
                      {joinParts(
                        formatInstant(handStatus.setAt),
                        handStatus.hasEnded && 'ended by a later result',
                      )}
                    </Text>
                  </>
                )}
              </Stop>
            );
          })}
        </View>
      )}
    </Section>
  );
}

interface StopProps {
  status: Pick<StatusLabel, 'colorHex' | 'mark'>;
  isLast: boolean;
  children: ReactNode;
}

function Stop({ status, isLast, children }: StopProps): ReactElement {
  return (
    <View role="listitem" style={styles.stop}>
      <View style={styles.rail}>
        <StatusDot status={status} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[layout.fill, !isLast && styles.gap]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.m },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: color.border },
  gap: { paddingBottom: space.xl },
});
