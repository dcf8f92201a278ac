import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import type { Attachment } from '@/domain/attachments/attachment';
import { certifiedAuthor } from '@/domain/entries/entry-author';
import { ENTRY_FIELDS, type EntryFieldKey } from '@/domain/entries/entry-fields';
import { ENTRY_KIND_NAMES } from '@/domain/entries/history';
import { whenPerformed } from '@/domain/entries/imported-entries';
import type { FullEntry, Id, Weld } from '@/domain/records';
import { joinParts, measurement, revisionText } from '@/domain/records/wording';
import { isImported, isNote } from '@/domain/statuses/entry-order';
import { repairText, weldersText } from '@/domain/welds/weld-facts';
import { formatInstant } from '@/lib/dates';
import { ask } from '@/ui/ask';
import { IconButton } from '@/ui/icon-button';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TitleBlock, type Fact } from '@/ui/title-block';
import { space } from '@/ui/tokens';

import { EarlierValues } from './earlier-values';
import { attachToEntry } from '../attachments/attach-file';
import { AttachedFiles } from '../attachments/attached-files';
import { confirmDeleteEntry } from '../entries/confirm-delete-entry';
import { openEntryForm, openNoteForm } from '../entries/open-entry-form';
import { PhotoStrip } from '../photos/photo-strip';

interface Props {
  entry: FullEntry;
  projectId: Id;
  attachments: readonly Attachment[];
  /** The weld's current welders. */
  weldersNow: Weld['welders'];
  /** What it closes, what closed it, or that it does not count. */
  remark: string;
}

export function EntryCard({
  entry,
  projectId,
  attachments,
  weldersNow,
  remark,
}: Props): ReactElement {
  const store = useStore();
  const kind = ENTRY_KIND_NAMES[entry.kind];
  const welders = weldersText(entry.welders);
  const when = whenPerformed(entry);
  const noun = isNote(entry) ? 'note' : 'entry';
  const field = (key: EntryFieldKey): Fact => [
    ENTRY_FIELDS[key].label,
    ENTRY_FIELDS[key].text(entry),
  ];

  const openMenu = useAction(async () => {
    const choice = await ask({
      title: joinParts(kind, when),
      answers: [
        ...(isNote(entry)
          ? []
          : [{ value: 'follow', label: 'Reinspect by this method', icon: RotateCw }]),
        ...(!isImported(entry) ? [{ value: 'edit', label: `Edit ${noun}`, icon: Pencil }] : []),
        { value: 'attach', label: 'Attach file', icon: Paperclip },
        { value: 'delete', label: `Delete ${noun}`, icon: Trash, kind: 'danger' },
      ],
    });
    if (choice === 'follow') openEntryForm(entry.weldId, { stage: entry.method });
    if (choice === 'edit')
      (isNote(entry) ? openNoteForm : openEntryForm)(entry.weldId, { entryId: entry.id });
    if (choice === 'attach') await attachToEntry(store, projectId, entry);
    if (choice === 'delete') await confirmDeleteEntry(store, entry);
  });

  return (
    <Stack gap="s">
      <Row style={styles.heading}>
        <View style={layout.fill}>
          <Text variant="strong">
            {joinParts(
              isNote(entry) ? kind : (entry.dispositionName ?? 'No disposition'),
              entry.method,
            )}
          </Text>
          <View style={styles.when}>
            {!isNote(entry) && <Text variant="small" tone="textMuted">{`${kind} · `}</Text>}
            <Text variant="small" tone="textMuted">
              {when}
            </Text>
          </View>
        </View>
        <IconButton label="Entry options" icon={Ellipsis} onPress={openMenu} style={styles.menu} />
      </Row>
      {remark !== '' && <Text variant="label">{remark}</Text>}
      {entry.repair && <Text variant="label">{repairText(entry.repair)}</Text>}
      {entry.observation !== null && <Text selectable>{entry.observation}</Text>}
      <PhotoStrip photos={entry.photos} weldId={entry.weldId} />
      <TitleBlock
        facts={[
          field('discontinuities'),
          ...entry.dimensions.map(
            (dimension) => [dimension.label, measurement(dimension)] as const,
          ),
          field('reportNumber'),
          ['Welder at the time', welders !== weldersText(weldersNow) ? welders : null],
          field('specRef'),
          field('followUpDate'),
          field('notes'),
        ]}
      />
      {attachments.length > 0 && (
        <AttachedFiles files={attachments} owner={{ entryId: entry.id }} />
      )}
      <Text variant="small" tone="textMuted">
        {joinParts(
          certifiedAuthor(entry),
          revisionText(entry.drawingRevision),
          entry.importedFrom,
          entry.editedAt && `edited ${formatInstant(entry.editedAt)}`,
        )}
      </Text>
      <EarlierValues entry={entry} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A narrow screen breaks the line before the date, not inside it.
  when: { flexDirection: 'row', flexWrap: 'wrap' },
  heading: { alignItems: 'flex-start' },
  menu: { marginVertical: -space.s, marginRight: -space.s },
});
