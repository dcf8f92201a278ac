import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import type { Id } from '@/domain/records';
import { Button } from '@/ui/button';
import { ON_ESCAPE } from '@/ui/escape';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';

import { bulkScreen, type Done } from './bulk-screen';
import { SelectionCount } from './selection-count';
import type { Selection } from './use-selection';
import { startNotice } from '../notices/start-notice';

interface Props {
  projectId: Id;
  selection: Selection;
  /** The welds that the filter shows; undefined while they are being read. */
  shownIds: readonly Id[] | undefined;
  /** Lists the selectable welds, after waiting for any save or search under way. */
  listAll: () => Promise<readonly Id[]> | readonly Id[];
  onDone: (done: Done) => void;
}

/** What the list and the map offer while welds are being selected. Goes in an action bar. */
export function SelectionActions({
  projectId,
  selection,
  shownIds,
  listAll,
  onDone,
}: Props): ReactElement {
  const isEmpty = !selection.ids?.size;
  // Deselects welds that the filter hides, so that none is changed without being shown.
  const { keepOnly } = selection;
  useEffect(() => shownIds && keepOnly(shownIds), [shownIds, keepOnly]);
  const selectAll = useAction(async () => selection.set(await listAll()));
  const listChosen = async (): Promise<Id[]> =>
    (await listAll()).filter((id) => selection.ids?.has(id));
  const issueNotice = useAction(async () => {
    const chosen = await listChosen();
    if (chosen.length > 0 && (await startNotice(projectId, chosen))) selection.set(null);
  });
  const open = useAction(async (form: 'inspect' | 'edit-welds') => {
    const chosen = await listChosen();
    const done =
      chosen.length > 0 && (await bulkScreen.open(`/projects/${projectId}/${form}`, chosen));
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
          disabled={isEmpty}
          onPress={() => open('edit-welds')}
          style={[styles.tight, styles.wide]}
        />
        <Button
          label="Issue notice"
          disabled={isEmpty}
          onPress={issueNotice}
          style={[styles.tight, styles.narrow]}
        />
        <Button
          kind="main"
          label="Inspect selected"
          disabled={isEmpty}
          onPress={() => open('inspect')}
          style={[styles.tight, styles.wide]}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tight: { paddingHorizontal: 0, paddingVertical: 0 },
  wide: { flex: 4 },
  narrow: { flex: 3 },
});
