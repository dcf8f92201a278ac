import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRead } from '@/app-kit/queries/use-read';
import { listFieldsInUse } from '@/data/queries/welds/fields-in-use';
import { listValuesInUse } from '@/data/queries/welds/values-in-use';
import type { Id } from '@/domain/records';
import { isOwnKey } from '@/domain/records/own-fields';
import { countOf } from '@/domain/records/wording';
import {
  isGroupingKey,
  type FieldKey,
  type GroupingKey,
  type ProjectField,
} from '@/domain/welds/project-fields';
import { searchKey } from '@/domain/welds/search-key';
import { inValueOrder } from '@/domain/welds/value-order';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { layout, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { BottomModal } from '@/ui/modal';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

const MOST_WITHOUT_SEARCH = 8;
/** A job can have a thousand spools, and the rest are quicker searched for than scrolled to. */
const MOST_LISTED = 30;

interface Props {
  projectId: Id;
  onChoose: (key: GroupingKey, value: string) => void;
  onClose: () => void;
}

/** Asks for a field, and then for one of the values that the project's welds have in it. */
export function ValuePicker({ projectId, onChoose, onClose }: Props): ReactElement | null {
  const inUse = useRead(listFieldsInUse, projectId);
  const [field, setField] = useState<ProjectField<GroupingKey>>();
  if (!inUse) return null;
  const rank = (key: FieldKey): number =>
    key === 'line' || key === 'testPackage' || isOwnKey(key) ? 0 : 1;
  const fields = inUse
    .flatMap(({ key, label }) => (isGroupingKey(key) ? { key, label } : []))
    .sort((a, b) => rank(a.key) - rank(b.key));
  return (
    <BottomModal visible title={field?.label ?? 'Filter by field'} onClose={onClose}>
      {fields.length === 0 && <Text>No weld has a value to filter by yet.</Text>}
      {field ? (
        <Values projectId={projectId} field={field} onChoose={onChoose} />
      ) : (
        <Row style={layout.wrap}>
          {fields.map((each) => (
            <Chip key={each.key} label={each.label} onPress={() => setField(each)} />
          ))}
        </Row>
      )}
      <Button kind="quiet" label="Cancel" onPress={onClose} />
    </BottomModal>
  );
}

function Values({
  projectId,
  field: { key },
  onChoose,
}: Omit<Props, 'onClose'> & { field: ProjectField<GroupingKey> }): ReactElement | null {
  const values = useRead(listValuesInUse, projectId, key);
  const [search, setSearch] = useState('');
  if (!values) return null;
  const sorted = inValueOrder(values, ({ value }) => value);
  const found = search
    ? sorted.filter(({ value }) => searchKey(value).includes(searchKey(search)))
    : sorted;
  return (
    <>
      {values.length > MOST_WITHOUT_SEARCH && (
        <SearchField placeholder="Search" value={search} onChange={setSearch} />
      )}
      <View style={styles.edgeToEdge}>
        {found.slice(0, MOST_LISTED).map(({ value, weldCount }) => (
          <ListRow
            key={value}
            title={value}
            trailing={
              <Text variant="small" tone="textMuted">
                {countOf(weldCount, 'weld')}
              </Text>
            }
            onPress={() => onChoose(key, value)}
          />
        ))}
      </View>
      {found.length === 0 && <Text>No value matches.</Text>}
      {found.length > MOST_LISTED && (
        <Text tone="textMuted">Search to find the other {found.length - MOST_LISTED}.</Text>
      )}
      <Button label="Welds with none" onPress={() => onChoose(key, '')} />
    </>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.l } });
