import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { countOf, joinParts } from '@/domain/records/wording';
import { HEADER_SEARCH_ROWS } from '@/exchange/weld-log/columns/header';
import { keptLabel, withProjectFields } from '@/exchange/weld-log/columns/kept-columns';
import { hasIdColumn, layoutAt, withRole } from '@/exchange/weld-log/find-layout';
import { columnLetter, textOf, type TableRow } from '@/exchange/weld-log/table';
import type { OpenedLog } from '@/jobs/weld-log/open-log';
import { ask } from '@/ui/ask';
import { Fold } from '@/ui/fold';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { chooseRole, roleName } from './choose-role';
import { Paged } from './paged';
import type { LogDraft } from './use-log-draft';

const SAMPLED_ROWS = 300;

const rowName = (row: TableRow | undefined): string =>
  `Row ${row?.number}: ${row?.cells.map(textOf).filter(Boolean).join(', ').replace(/\s+/g, ' ').slice(0, 50)}`;

export function ColumnMapping({ draft, log }: { draft: LogDraft; log: OpenedLog }): ReactElement {
  const { layout, setLayout } = draft;
  const { table, header, columns } = layout;
  const { ownFields } = log.target.basis;
  const body = table.rows.slice(header.index + 1, header.index + 1 + SAMPLED_ROWS);
  const listed = header.headings
    .map((heading, column) => ({
      column,
      name:
        (heading || `Column ${columnLetter(column)}`) +
        (table.hiddenColumns?.has(column) ? ' (hidden)' : ''),
      samples: [...new Set(body.flatMap(({ cells }) => textOf(cells[column]) || []))].slice(0, 3),
    }))
    .filter(({ column, samples }) => header.headings[column] || samples.length > 0);
  const unread = listed.filter(({ column, samples }) => !columns[column] && samples.length > 0);

  const chooseWorksheet = useAction(async () => {
    const answers = log.layouts.map((value) => ({
      value,
      label: joinParts(value.table.name, value.weldCount > 0 && countOf(value.weldCount, 'row')),
    }));
    setLayout((await ask({ title: 'Which sheet holds the welds?', answers })) ?? layout);
  });
  const chooseHeader = useAction(async () => {
    const rows = table.rows.slice(0, HEADER_SEARCH_ROWS);
    const answers = rows.map((row, value) => ({ value, label: rowName(row) }));
    const index = await ask({ title: 'Which row holds the headings?', answers });
    if (index !== null) setLayout(withProjectFields(layoutAt(table, index, log.saved), ownFields));
  });
  const chooseColumn = useAction(async (column: number, name: string) => {
    const methods = new Set([...columns.flatMap((role) => role?.method ?? []), ...log.methods]);
    const role = await chooseRole(name, [...methods], {
      label: keptLabel(layout, column),
      ownFields,
    });
    if (role !== undefined) setLayout(withRole(layout, column, role));
  });

  const names = unread
    .slice(0, 12)
    .map(({ name }) => name)
    .join(', ');
  return (
    <Fold
      title="Columns"
      summary={
        unread.length > 0
          ? `Not imported: ${names}${unread.length > 12 ? ' and more' : ''}`
          : 'Every column is read'
      }
      startsOpen={!hasIdColumn(layout)}
    >
      <View style={styles.rows}>
        {log.layouts.length > 1 && (
          <ListRow title="Sheet" detail={table.name} onPress={chooseWorksheet} />
        )}
        <ListRow
          title="Heading row"
          detail={rowName(table.rows[header.index])}
          onPress={chooseHeader}
        />
        <Paged items={listed} first={40}>
          {({ column, name, samples }) => (
            <ListRow
              aria-label={`${name}: ${roleName(columns[column])}`}
              title={name}
              detail={samples.join(' · ').slice(0, 200)}
              trailing={
                <Text
                  variant="label"
                  tone={columns[column] ? 'action' : 'textMuted'}
                  style={styles.role}
                >
                  {roleName(columns[column])}
                </Text>
              }
              onPress={() => chooseColumn(column, name)}
            />
          )}
        </Paged>
      </View>
    </Fold>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.l, marginTop: -space.l },
  role: { maxWidth: '42%', textAlign: 'right' },
});
