import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { addEntry, updateEntry } from '@/data/commands/entries';
import { getFullHistory, type History } from '@/data/queries/entries';
import { getWeld } from '@/data/queries/welds';
import { entryInput } from '@/domain/inputs/entry-input';
import type { FullEntry, Id, Weld } from '@/domain/records';
import { Section } from '@/ui/layout';

import { FormDate, FormText } from '../forms/form-fields';
import { FormScreen } from '../forms/form-screen';
import { useCheckedForm } from '../forms/use-checked-form';
import { PhotoSection } from '../photos/photo-section';
import { usePhotoIntake } from '../photos/use-photo-intake';
import { AbsentScreen } from '../shell/absent-screen';
import { useStore } from '../store/store-context';
import { useRead } from '../store/use-read';
import { RememberedText } from '../welds/remembered-text';
import { confirmDeleteEntry } from './confirm-delete-entry';
import { DimensionRows } from './dimension-rows';
import { DispositionField } from './disposition-field';
import { newEntryValues, savedEntryValues } from './entry-values';
import { OccasionFields } from './occasion-fields';
import { StatusForecast } from './status-forecast';

export function EntryFormScreen(): ReactElement {
  const { weldId, entryId } = useLocalSearchParams<{ weldId: Id; entryId?: Id }>();
  const weld = useRead(getWeld, weldId);
  const history = useRead(getFullHistory, weldId);
  if (!weld || !history) return <AbsentScreen noun="weld" record={weld} />;
  const entry = history.entries.find(({ id }) => id === entryId);
  if (entryId && !entry) return <AbsentScreen noun="entry" record={null} />;
  // The key: nothing typed or photographed for one record may show up on another.
  return <EntryForm key={entryId ?? weldId} weld={weld} history={history} entry={entry} />;
}

interface Props {
  weld: Weld;
  history: History<FullEntry>;
  entry: FullEntry | undefined;
}

function EntryForm({ weld, history, entry }: Props): ReactElement {
  const store = useStore();
  const form = useCheckedForm(
    entryInput,
    entry ? savedEntryValues(entry) : newEntryValues(weld, history.entries, store.now()),
  );
  const photos = usePhotoIntake(form);
  const isFirst = form.formState.defaultValues?.kind === 'initial';

  return (
    <FormScreen
      title={entry ? 'Edit entry' : isFirst ? 'New inspection' : 'New reinspection'}
      subtitle={`Weld ${weld.code}`}
      form={form}
      hasWorkInHand={photos.waiting > 0}
      beforeSave={photos.settle}
      onSave={async (values) =>
        entry ? updateEntry(store, entry.id, values) : addEntry(store, weld.id, values)
      }
      removal={entry && { label: 'Delete entry', remove: () => confirmDeleteEntry(store, entry) }}
      footer={<StatusForecast history={history} entry={entry} />}
    >
      <DispositionField entry={entry} />
      <FormText name="observation" label="Observation" multiline />
      <PhotoSection intake={photos} />
      <DimensionRows />
      <Section title="Details">
        <OccasionFields />
        <RememberedText projectId={weld.projectId} name="specRef" label="Specification reference" />
        <FormDate name="followUpDate" label="Follow-up date" />
        <FormText name="notes" label="Notes" multiline />
      </Section>
    </FormScreen>
  );
}
