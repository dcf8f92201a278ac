import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { addEntry, updateEntry } from '@/data/commands/entries/entries';
import { drawingNameOf, getWeldDetail, type WeldDetail } from '@/data/queries/weld-detail';
import type { Store } from '@/data/store';
import { entryInput, type EntryInput } from '@/domain/entries/entry-input';
import { newEntryValues, savedEntryValues } from '@/domain/entries/entry-values';
import type { FullEntry, Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { tickedItems } from '@/domain/statuses/closing';

import { askIfNote, confirmNoDisposition } from './ask-if-note';
import { confirmDeleteEntry } from './confirm-delete-entry';
import { EntryFields } from './entry-fields';
import { FractionKeys, useTypedField } from './fraction-keys';
import type { EntryFormParams } from './open-entry-form';
import { StatusForecast } from './status-forecast';
import { useDraftEntry } from './use-draft-entry';
import { useNextWeld } from './use-next-weld';
import { usePhotoIntake } from '../photos/use-photo-intake';

export function EntryFormScreen(): ReactElement {
  const { weldId, entryId, stage, dispositionId } = useLocalSearchParams<
    { weldId: Id } & EntryFormParams
  >();
  // The weld's card has read this already, so the form opens in one render.
  const detail = useRead(getWeldDetail, weldId);
  if (!detail) return <AbsentScreen noun="weld" record={detail} />;
  const entry = detail.history.entries.find(({ id }) => id === entryId);
  if (entryId && !entry) return <AbsentScreen noun="entry" record={null} />;
  // The key resets the form, so that nothing typed or photographed carries over to another record.
  return <EntryForm key={entryId ?? weldId} {...{ detail, entry, stage, dispositionId }} />;
}

interface Props extends EntryFormParams {
  detail: WeldDetail;
  entry: FullEntry | undefined;
}

function EntryForm(props: Props): ReactElement {
  // As they were when it opened, so that Save does not render the whole form again.
  const [{ detail, entry, stage, dispositionId = '' }] = useState(props);
  const { weld, history, stageInHand, attachments } = detail;
  const store = useStore();
  const form = useCheckedForm(
    entryInput,
    entry
      ? {
          ...savedEntryValues(entry),
          attachments: attachments.filter(({ entryId }) => entryId === entry.id),
        }
      : {
          ...newEntryValues(store.now(), stage ?? stageInHand, weld.specRef, history.entries),
          dispositionId,
        },
  );
  const photos = usePhotoIntake(form);
  const typed = useTypedField();
  const goToNext = useNextWeld(weld.id);
  const isFirst = useWatch({ control: form.control, name: 'kind' }) === 'initial';
  const isInRound = !entry && !stage;

  async function save(typedValues: EntryInput, saver: Store): Promise<void> {
    if (entry) {
      await confirmNoDisposition(typedValues, entry);
      return updateEntry(saver, entry.id, typedValues);
    }
    const values = await askIfNote(
      typedValues,
      history.entries.some(({ statusId }) => statusId),
    );
    await addEntry(saver, weld.id, values, { isInRound });
  }

  return (
    <FormScreen
      title={entry ? 'Edit entry' : isFirst ? 'New inspection' : 'New reinspection'}
      subtitle={joinParts(`Weld ${weld.code}`, drawingNameOf(detail))}
      form={form}
      hasPendingWork={photos.hasPendingWork}
      beforeSave={photos.waitForAll}
      onSave={save}
      otherSave={goToNext && isInRound ? { label: 'Save and next', onSaved: goToNext } : undefined}
      removal={entry && { label: 'Delete entry', remove: () => confirmDeleteEntry(store, entry) }}
      footer={
        typed.name ? <FractionKeys name={typed.name} /> : <Forecast detail={detail} entry={entry} />
      }
    >
      <EntryFields projectId={weld.projectId} {...{ photos, typed, detail, entry }} />
    </FormScreen>
  );
}

function Forecast({ detail: { weld, history, rules }, entry }: Props): ReactElement {
  const draft = useDraftEntry(entry);
  const ticked = useWatch<EntryInput, 'closesIds'>({ name: 'closesIds' });
  const closes = tickedItems(draft, ticked ?? [], history, rules);
  return (
    <StatusForecast draft={{ ...draft, closes }} welds={[{ ...weld, ...history }]} rules={rules} />
  );
}
