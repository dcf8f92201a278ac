import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormDate, FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { addEntry, updateEntry } from '@/data/commands/entries/entries';
import { drawingNameOf, getWeldDetail, type WeldDetail } from '@/data/queries/weld-detail';
import { ENTRY_FIELDS } from '@/domain/entries/entry-fields';
import { noteInput } from '@/domain/entries/entry-input';
import { newNoteValues, savedEntryValues } from '@/domain/entries/entry-values';
import type { FullEntry, Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';

import { confirmDeleteEntry } from './confirm-delete-entry';
import { PerformedAtField } from './performed-at-field';
import { PhotoSection } from '../photos/photo-section';
import { usePhotoIntake } from '../photos/use-photo-intake';

export function NoteFormScreen(): ReactElement {
  const { weldId, entryId } = useLocalSearchParams<{ weldId: Id; entryId?: Id }>();
  const detail = useReadOnce(getWeldDetail, weldId);
  if (!detail) return <AbsentScreen noun="weld" record={detail} />;
  const note = detail.history.entries.find(({ id }) => id === entryId);
  if (entryId && !note) return <AbsentScreen noun="note" record={null} />;
  return <NoteForm key={entryId ?? weldId} detail={detail} note={note} />;
}

function NoteForm({ detail, note }: { detail: WeldDetail; note?: FullEntry }): ReactElement {
  const store = useStore();
  const form = useCheckedForm(
    noteInput,
    note ? savedEntryValues(note) : newNoteValues(store.now()),
  );
  const photos = usePhotoIntake(form);
  return (
    <FormScreen
      title={note ? 'Edit note' : 'New note'}
      subtitle={joinParts(`Weld ${detail.weld.code}`, drawingNameOf(detail))}
      form={form}
      hasPendingWork={photos.hasPendingWork}
      beforeSave={photos.waitForAll}
      onSave={async (values, store) =>
        note ? updateEntry(store, note.id, values) : addEntry(store, detail.weld.id, values)
      }
      removal={note && { label: 'Delete note', remove: () => confirmDeleteEntry(store, note) }}
    >
      <FormText
        name="observation"
        label="Note"
        hint="A note changes no status and closes nothing."
        multiline
      />
      <PhotoSection intake={photos} />
      <PerformedAtField label="Noted on" />
      {/* One that was saved from the entry form may have these. */}
      {note?.followUpDate ? (
        <FormDate name="followUpDate" label={ENTRY_FIELDS.followUpDate.label} />
      ) : null}
      {note?.notes ? <FormText name="notes" label={ENTRY_FIELDS.notes.label} multiline /> : null}
    </FormScreen>
  );
}
