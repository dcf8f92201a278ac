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

import type { Statuses } from './statuses';
import { useStatuses } from './use-statuses';

const NAMED_AT_FIRST = 12;
const MORE_AT_A_TAP = 200;
/** In place of the status that a new weld never had. */
const NEW = 'New';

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

function Change({
  from,
  to,
  welds,
  statuses,
}: StatusChange & { statuses: Statuses }): ReactElement {
  const [most, setMost] = useState(NAMED_AT_FIRST);
  return (
    <Stack
      role="group"
      aria-label={`${from ? statuses.nameOf(from) : NEW} to ${statuses.nameOf(to)}`}
      gap="xs"
      style={styles.change}
    >
      <Row style={layout.wrap}>
        {from ? <NamedStatus status={statuses.of(from)} /> : <Text variant="strong">{NEW}</Text>}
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

interface Props {
  changes: readonly StatusChange[];
  /** In place of the device's own. */
  statuses?: Statuses;
}

/** Old status → new, each with its count and its welds. */
export function StatusChangeList({ changes, statuses }: Props): ReactElement {
  const own = useStatuses();
  return (
    <Stack gap="s">
      {changes.map((change) => (
        <Change key={`${change.from} ${change.to}`} {...change} statuses={statuses ?? own} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  change: { padding: space.m, borderRadius: size.radius, backgroundColor: color.ground },
  shrinks: { flexShrink: 1 },
});
