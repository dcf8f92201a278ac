import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useReadKeepingLast } from '@/app-kit/queries/use-read';
import { listWeldRows } from '@/data/queries/welds/filtered-welds';
import { listWeldsById } from '@/data/queries/welds/welds';
import type { Id, Weld } from '@/domain/records';
import type { CutOutInput } from '@/domain/welds/cut-out-input';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { BottomModal } from '@/ui/modal';
import { Notice } from '@/ui/notice';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';

import { WeldRow } from '../weld-list/weld-row';

const MOST_OFFERED = 5;

/** The replacements that are in the records already, such as those that a weld log brought. */
export function LinkedWeldsField({ weld }: { weld: Weld }): ReactElement {
  const { field, fieldState } = useController<CutOutInput, 'linkedIds'>({ name: 'linkedIds' });
  const ids = field.value ?? [];
  const linked = useReadKeepingLast(listWeldsById, ids) ?? [];
  const [isChoosing, setChoosing] = useState(false);

  function finish(id: Id | null): void {
    setChoosing(false);
    if (id) field.onChange([...ids, id]);
  }

  return (
    <>
      {linked.map(({ id, code }) => (
        <Row key={id}>
          <Text variant="strong" style={layout.fill}>
            Weld {code}
          </Text>
          <IconButton
            icon={X}
            label={`Unlink weld ${code}`}
            onPress={() => field.onChange(ids.filter((other) => other !== id))}
          />
        </Row>
      ))}
      <Notice kind="error" message={fieldState.error?.message} />
      <Button icon={Link} label="Link an existing weld" onPress={() => setChoosing(true)} />
      {isChoosing && <Chooser weld={weld} takenIds={[weld.id, ...ids]} onDone={finish} />}
    </>
  );
}

interface ChooserProps {
  weld: Weld;
  takenIds: Id[];
  onDone: (id: Id | null) => void;
}

function Chooser({ weld, takenIds, onDone }: ChooserProps): ReactElement {
  const [search, setSearch] = useState('');
  const filter = search ? { search } : { drawingId: weld.drawingId ?? undefined };
  const most = MOST_OFFERED + takenIds.length + 1;
  const rows = useReadKeepingLast(listWeldRows, weld.projectId, 'project', filter, most);
  const found = rows?.filter(({ id }) => !takenIds.includes(id));
  return (
    <BottomModal visible title={`Which weld replaces ${weld.code}?`} onClose={() => onDone(null)}>
      <SearchField placeholder="Weld, drawing, welder…" value={search} onChange={setSearch} />
      <View>
        {found?.slice(0, MOST_OFFERED).map((row) => (
          <WeldRow key={row.id} weld={row} onPress={onDone} />
        ))}
      </View>
      {found?.length === 0 && <Text tone="textMuted">No other weld here. Search for its ID.</Text>}
      {found?.[MOST_OFFERED] && <Text tone="textMuted">Search to find the others.</Text>}
      <Button kind="quiet" label="Cancel" onPress={() => onDone(null)} />
    </BottomModal>
  );
}
