import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Id } from '@/domain/records';
import type { WeldFilter } from '@/domain/welds/weld-filter';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { color, space } from '@/ui/tokens';

import { useLogExport } from './use-log-export';

interface Props {
  projectId: Id;
  /** The list's filter, which an export follows. */
  getFilter: () => WeldFilter;
  onImport?: () => void;
}

/** At the head of a list of welds, and scrolling away with it. */
export function LogButtons({ projectId, getFilter, onImport }: Props): ReactElement {
  const { start } = useLogExport(projectId);
  const look = { kind: 'quiet', style: styles.button } as const;
  return (
    <Row style={[layout.wrap, styles.row]}>
      {onImport && <Button {...look} label="Import weld log" onPress={onImport} />}
      <Button {...look} label="Export weld log" onPress={() => start('xlsx', getFilter())} />
      <Button
        {...look}
        label="CSV"
        aria-label="Export as CSV"
        onPress={() => start('csv', getFilter())}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingHorizontal: space.xs, borderBottomWidth: 1, borderColor: color.rule },
  button: { flexGrow: 1, paddingHorizontal: space.s },
});
