import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { StatusLabel } from '@/domain/records';
import { countOf, firstFew, unbroken } from '@/domain/records/wording';
import type { StatusChange } from '@/domain/statuses/status-changes';
import { Button } from '@/ui/button';
import { Glyph } from '@/ui/glyph';
import { layout, Row, Stack } from '@/ui/layout';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

import { useStatuses } from './use-statuses';

const NAMED_AT_FIRST = 12;
const MORE_AT_A_TAP = 200;

function NamedStatus({ status }: { status: StatusLabel }): ReactElement {
  return (
    <Row gap="xs" style={styles.shrinks}>
      <StatusDot status={status} size={20} />
      <Text variant="strong" style={styles.shrinks}>
        {status.name}
      </Text>
    </Row>
  );
}

function Change({ from, to, welds }: StatusChange): ReactElement {
  const statuses = useStatuses();
  const [most, setMost] = useState(NAMED_AT_FIRST);
  return (
    <Stack
      role="group"
      aria-label={`${statuses.nameOf(from)} to ${statuses.nameOf(to)}`}
      gap="xs"
      style={styles.change}
    >
      <Row style={layout.wrap}>
        <NamedStatus status={statuses.of(from)} />
        <Glyph icon={ArrowRight} color={color.text} size={20} />
        <NamedStatus status={statuses.of(to)} />
      </Row>
      <Text variant="small">
        {countOf(welds.length, 'weld')}: {firstFew(welds, most, { formatName: unbroken })}
      </Text>
      {welds.length > most && (
        <Button kind="quiet" label="Show more" onPress={() => setMost(most + MORE_AT_A_TAP)} />
      )}
    </Stack>
  );
}

/** Old status → new, each with its count and its welds. */
export function StatusChangeList({ changes }: { changes: readonly StatusChange[] }): ReactElement {
  return (
    <Stack gap="s">
      {changes.map((change) => (
        <Change key={`${change.from} ${change.to}`} {...change} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  change: { padding: space.m, borderRadius: size.radius, backgroundColor: color.ground },
  shrinks: { flexShrink: 1 },
});
