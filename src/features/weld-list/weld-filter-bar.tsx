import { memo, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useStatuses } from '@/app-kit/labels/use-statuses';
import { useReadKeepingLast } from '@/app-kit/queries/use-read';
import { countForChips, type ChipCounts } from '@/data/queries/welds/filtered-welds';
import type { Id, StatusLabel } from '@/domain/records';
import { openItemsFirst } from '@/domain/statuses/fixed-statuses';
import { isSameStage } from '@/domain/welds/stages';
import {
  isFiltering,
  narrowed,
  type FieldFilter,
  type WeldFilter,
} from '@/domain/welds/weld-filter';
import { Chip, ChipRow } from '@/ui/chip';
import { BarText } from '@/ui/large-text';
import { layout, Row, Stack } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { StatusDot } from '@/ui/status-dot';
import { color, size, space } from '@/ui/tokens';
import { useIsShort } from '@/ui/use-is-short';
import { useStableCallback } from '@/ui/use-stable-callback';

import { AddValue, ChosenValues } from '../weld-fields/field-filter-chips';

const UNCOUNTED: ChipCounts = { counts: {}, awaited: [] };

interface Props {
  projectId: Id;
  /** The fixed part of the filter, which no chip can change. */
  base: WeldFilter;
  filter: WeldFilter;
  /** Shows every chip at once, where there is the height for it. */
  wraps?: boolean;
  /** The buttons of a table, which share its dense lines with the search and the chips. */
  tools?: ReactNode;
  onChange: (filter: WeldFilter) => void;
}

/** Search, field values, statuses and awaited stages, for the list and the map alike. */
export function WeldFilterBar({
  projectId,
  base,
  filter,
  wraps,
  tools,
  onChange,
}: Props): ReactElement {
  const { search = '', statusIds = [], awaiting, values } = filter;
  const lines = openItemsFirst(useStatuses().lines);
  const isOneLine = useIsShort() && !wraps;
  // Deferred, so that the matching welds render before the counts.
  const counted = useDeferredValue(search);
  const { counts, awaited } =
    useReadKeepingLast(
      countForChips,
      projectId,
      narrowed(base, { search: counted, statusIds, awaiting, values }),
    ) ?? UNCOUNTED;
  const toggle = useStableCallback((id: Id) =>
    onChange({
      ...filter,
      statusIds: statusIds.includes(id)
        ? statusIds.filter((other) => other !== id)
        : [...statusIds, id],
    }),
  );
  const setValues = useStableCallback((next: FieldFilter) => onChange({ ...filter, values: next }));

  const style = tools ? styles.dense : undefined;
  const statusChips = lines
    .filter(({ id, isHidden }) => !isHidden || counts[id] || statusIds.includes(id))
    .map((status) => (
      <StatusChip
        key={status.id}
        status={status}
        count={counts[status.id] ?? 0}
        isOn={statusIds.includes(status.id)}
        onPress={toggle}
        style={style}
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
      style={style}
      isOn={isChosen(stage)}
      onPress={() => onChange({ ...filter, awaiting: isChosen(stage) ? undefined : stage })}
    />
  ));
  const byField = {
    projectId,
    values,
    style,
    onChange: setValues,
  };
  const chips = [
    ...(isFiltering({ values }) ? [<ChosenValues key="values" {...byField} />] : []),
    ...(base.statusIds ? [] : statusChips),
    ...(base.awaiting ? [] : stageChips),
  ];
  const finding = (
    <Row gap="xs" style={(isOneLine || Boolean(tools)) && styles.search}>
      <View style={layout.fill}>
        <SearchField
          placeholder={isOneLine || tools ? 'Search' : 'Weld, drawing, welder…'}
          value={search}
          onChange={(typed) => onChange({ ...filter, search: typed })}
          style={style}
        />
      </View>
      <AddValue {...byField} isIcon />
    </Row>
  );

  if (tools) {
    return (
      <BarText>
        <View style={styles.toolbar}>
          {finding}
          {chips}
          {tools}
        </View>
      </BarText>
    );
  }
  return (
    <Stack gap="s" style={[styles.bar, isOneLine && styles.oneLine]}>
      {finding}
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
  style?: ViewStyle;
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
  search: { width: 244 },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.s - 2,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
  dense: { minHeight: size.denseTarget },
});
