import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Id } from '@/domain/records';
import { Button } from '@/ui/button';
import { ON_ESCAPE } from '@/ui/escape';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';

import { useAction } from '../store/use-action';
import { bulkWork, type Done } from './bulk-errand';
import { SelectionCount } from './selection-count';
import type { Selection } from './use-selection';

interface Props {
  projectId: Id;
  selection: Selection;
  /** The welds that the filter shows. */
  listAll: () => Promise<readonly Id[]> | readonly Id[];
  onDone: (done: Done) => void;
}

/** What the list and the map offer while welds are being selected. Goes in an action bar. */
export function SelectionActions({ projectId, selection, listAll, onDone }: Props): ReactElement {
  const ids = [...(selection.ids ?? [])];
  const selectAll = useAction(async () => selection.set(await listAll()));
  const open = useAction(async (form: 'inspect' | 'edit-welds') => {
    const done = await bulkWork.send(`/projects/${projectId}/${form}`, ids);
    if (!done) return;
    selection.set(null);
    onDone(done);
  });
  return (
    <>
      <Row>
        <IconButton
          label="End selection"
          icon={X}
          onPress={() => selection.set(null)}
          {...ON_ESCAPE}
        />
        <SelectionCount selection={selection} listAll={listAll} />
        <Button label="Select all" onPress={selectAll} />
      </Row>
      <Row style={layout.even}>
        <Button
          label="Edit selected"
          disabled={ids.length === 0}
          onPress={() => open('edit-welds')}
          style={styles.edit}
        />
        <Button
          kind="main"
          label="Inspect selected"
          disabled={ids.length === 0}
          onPress={() => open('inspect')}
          style={styles.inspect}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ edit: { flex: 4 }, inspect: { flex: 5 } });
