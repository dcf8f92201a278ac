import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStatuses } from '@/app-kit/labels/use-statuses';
import { useReadKeepingLast } from '@/app-kit/queries/use-read';
import { countAwaiting, countMatches } from '@/data/queries/welds/filtered-welds';
import type { Id, StatusLabel } from '@/domain/records';
import { isSameStage } from '@/domain/welds/stages';
import type { WeldFilter } from '@/domain/welds/weld-filter';
import { Chip, ChipRow } from '@/ui/chip';
import { layout, Row, Stack } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { StatusDot } from '@/ui/status-dot';
import { color, space } from '@/ui/tokens';
import { useIsShort } from '@/ui/use-is-short';
import { useStableCallback } from '@/ui/use-stable-callback';

interface Props {
  projectId: Id;
  /** The fixed part of the filter, which no chip can change. */
  base: WeldFilter;
  filter: WeldFilter;
  /** Shows every chip at once, where there is the height for it. */
  wraps?: boolean;
  onChange: (filter: WeldFilter) => void;
}

/** Search, statuses and awaited stages, for the list and the map alike. */
export function WeldFilterBar({ projectId, base, filter, wraps, onChange }: Props): ReactElement {
  const { search = '', statusIds = [], awaiting } = filter;
  const lines = useStatuses().lines;
  const isOneLine = useIsShort() && !wraps;
  // Deferred, so that the matching welds render before the counts.
  const counted = useDeferredValue(search);
  const counts =
    useReadKeepingLast(countMatches, projectId, { search: counted, awaiting, ...base }) ?? {};
  const awaited =
    useReadKeepingLast(countAwaiting, projectId, { search: counted, statusIds, ...base }) ?? [];
  const toggle = useStableCallback((id: Id) =>
    onChange({
      ...filter,
      statusIds: statusIds.includes(id)
        ? statusIds.filter((other) => other !== id)
        : [...statusIds, id],
    }),
  );

  const statusChips = lines
    .filter(({ id, isHidden }) => !isHidden || counts[id] || statusIds.includes(id))
    .map((status) => (
      <StatusChip
        key={status.id}
        status={status}
        count={counts[status.id] ?? 0}
        isOn={statusIds.includes(status.id)}
        onPress={toggle}
      />
    ));
  const isChosen = (stage: string): boolean => !!awaiting && isSameStage(stage, awaiting);
  // The chip that is on stays after its last weld has gone, or it could not be switched off.
  const emptied =
    awaiting && !awaited.some(({ stage }) => isChosen(stage))
      ? [{ stage: awaiting, count: 0 }]
      : [];
  const stageChips = [...awaited, ...emptied].map(({ stage, count }) => (
    <Chip
      key={`awaiting ${stage}`}
      label={`Awaiting ${stage}`}
      count={count}
      isOn={isChosen(stage)}
      onPress={() => onChange({ ...filter, awaiting: isChosen(stage) ? undefined : stage })}
    />
  ));
  const chips = [...(base.statusIds ? [] : statusChips), ...(base.awaiting ? [] : stageChips)];

  return (
    <Stack gap="s" style={[styles.bar, isOneLine && styles.oneLine]}>
      <View style={isOneLine && styles.search}>
        <SearchField
          placeholder={isOneLine ? 'Search' : 'Weld, drawing, welder…'}
          value={search}
          onChange={(typed) => onChange({ ...filter, search: typed })}
        />
      </View>
      <View style={isOneLine && layout.fill}>
        {wraps ? <Row style={layout.wrap}>{chips}</Row> : <ChipRow>{chips}</ChipRow>}
      </View>
    </Stack>
  );
}

interface ChipProps {
  status: StatusLabel;
  count: number;
  isOn: boolean;
  onPress: (id: Id) => void;
}

/** In `memo`, since each key that is typed makes the list of chips anew. */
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
  oneLine: { flexDirection: 'row', gap: space.xl, paddingVertical: space.xs },
  search: { width: 184 },
});
