import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { countMatches } from '@/data/queries/filtered-welds';
import type { Id, StatusLabel } from '@/domain/records';
import type { WeldFilter } from '@/domain/weld-filter';
import { Chip, ChipRow } from '@/ui/chip';
import { Stack } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { StatusDot } from '@/ui/status-dot';
import { color, space } from '@/ui/tokens';
import { useSteadyCallback } from '@/ui/use-steady-callback';

import { useStatuses } from '../statuses/use-statuses';
import { useReadSteadily } from '../store/use-read';

interface Props {
  projectId: Id;
  filter: WeldFilter;
  onChange: (filter: WeldFilter) => void;
}

/** Search and statuses, for the list and the map alike. */
export function WeldFilterBar({ projectId, filter, onChange }: Props): ReactElement {
  const { search = '', statusIds = [], ...base } = filter;
  const lines = useStatuses().lines;
  // The welds that match come first.
  const counted = useDeferredValue(search);
  const counts = useReadSteadily(countMatches, projectId, { ...base, search: counted }) ?? {};
  const toggle = useSteadyCallback((id: Id) =>
    onChange({
      ...filter,
      statusIds: statusIds.includes(id)
        ? statusIds.filter((other) => other !== id)
        : [...statusIds, id],
    }),
  );

  return (
    <Stack gap="s" style={styles.bar}>
      <SearchField
        placeholder="Weld, drawing, welder…"
        value={search}
        onChange={(typed) => onChange({ ...filter, search: typed })}
      />
      <ChipRow>
        {lines
          .filter(({ id, isHidden }) => !isHidden || counts[id] || statusIds.includes(id))
          .map((status) => (
            <StatusChip
              key={status.id}
              status={status}
              count={counts[status.id] ?? 0}
              isOn={statusIds.includes(status.id)}
              onPress={toggle}
            />
          ))}
      </ChipRow>
    </Stack>
  );
}

interface ChipProps {
  status: StatusLabel;
  count: number;
  isOn: boolean;
  onPress: (id: Id) => void;
}

const StatusChip = memo(function StatusChip({ status, onPress, ...chip }: ChipProps): ReactElement {
  return (
    <Chip
      {...chip}
      label={status.name}
      leading={<StatusDot status={status} size={20} />}
      onPress={() => onPress(status.id)}
    />
  );
});

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
});
