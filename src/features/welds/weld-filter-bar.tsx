import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Id } from '@/domain/records';
import type { WeldFilter } from '@/domain/weld-filter';
import { Chip, ChipRow } from '@/ui/chip';
import { Stack } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { StatusDot } from '@/ui/status-badge';
import { color, space } from '@/ui/tokens';

import type { Statuses } from '../statuses/use-statuses';

interface Props {
  filter: WeldFilter;
  onChange: (filter: WeldFilter) => void;
  statuses: Statuses;
  counts: Record<Id, number>;
}

export function WeldFilterBar({ filter, onChange, statuses, counts }: Props): ReactElement {
  const { statusIds } = filter;
  const toggle = (id: Id): void =>
    onChange({
      ...filter,
      statusIds: statusIds.includes(id)
        ? statusIds.filter((other) => other !== id)
        : [...statusIds, id],
    });

  return (
    <Stack gap="s" style={styles.bar}>
      <SearchField
        placeholder="Search by weld ID"
        value={filter.search}
        onChange={(search) => onChange({ ...filter, search })}
      />
      <ChipRow>
        {statuses.all
          .filter(({ id, isHidden }) => !isHidden || counts[id])
          .map((status) => (
            <Chip
              key={status.id}
              label={status.name}
              count={counts[status.id] ?? 0}
              leading={<StatusDot status={status} size={20} />}
              isOn={statusIds.includes(status.id)}
              onPress={() => toggle(status.id)}
            />
          ))}
      </ChipRow>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
});
