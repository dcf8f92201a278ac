import { useLocalSearchParams } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { addEntry, updateEntry } from '@/data/commands/entries';
import type { History } from '@/data/queries/entries';
import { drawingNameOf, getWeldDetail, type WeldDetail } from '@/data/queries/weld-detail';
import { entryInput } from '@/domain/inputs/entry-input';
import type { Entry, FullEntry, Id, Weld } from '@/domain/records';
import { latestEntry } from '@/domain/statuses/entry-order';
import { joinParts } from '@/domain/wording';

import { FormScreen } from '../forms/form-screen';
import { useCheckedForm } from '../forms/use-checked-form';
import { usePhotoIntake } from '../photos/use-photo-intake';
import { AbsentScreen } from '../shell/absent-screen';
import { useStore } from '../store/store-context';
import { useRead } from '../store/use-read';
import { confirmDeleteEntry } from './confirm-delete-entry';
import { EntryFields } from './entry-fields';
import { newEntryValues, savedEntryValues } from './entry-values';
import { FractionKeys, useTypedField } from './fraction-keys';
import { StatusForecast } from './status-forecast';
import { useNextWeld } from './use-next-weld';

export function EntryFormScreen(): ReactElement {
  const { weldId, entryId, followsId } = useLocalSearchParams<{
    weldId: Id;
    entryId?: Id;
    followsId?: Id;
  }>();
  const detail = useRead(getWeldDetail, weldId);
  if (!detail) return <AbsentScreen noun="weld" record={detail} />;
  const { weld, history } = detail;
  const entry = history.entries.find(({ id }) => id === entryId);
  if (entryId && !entry) return <AbsentScreen noun="entry" record={null} />;
  const followed =
    history.entries.find(({ id }) => id === followsId) ?? latestEntry(history.entries);
  // The key: nothing typed or photographed for one record may show up on another.
  return (
    <OpenedEntryForm
      key={entryId ?? weldId}
      weld={weld}
      drawingName={drawingNameOf(detail)}
      history={history}
      rules={detail.rules}
      entry={entry}
      followed={followed}
    />
  );
}

interface Props {
  weld: Weld;
  drawingName: string | null;
  history: History<FullEntry>;
  rules: WeldDetail['rules'];
  entry: FullEntry | undefined;
  followed: Entry | undefined;
}

/** Keeps the records that it opened with, so that Save does not draw the whole form again. */
const OpenedEntryForm = memo(EntryForm, () => true);

function EntryForm({ weld, drawingName, history, rules, entry, followed }: Props): ReactElement {
  const store = useStore();
  const form = useCheckedForm(
    entryInput,
    entry ? savedEntryValues(entry) : newEntryValues(store.now(), weld.specRef, followed),
  );
  const photos = usePhotoIntake(form);
  const typed = useTypedField();
  const goToNext = useNextWeld(weld.id);
  const earlier = useMemo(
    () => history.entries.filter(({ id }) => id !== entry?.id),
    [history, entry],
  );
  const isFirst = useWatch({ control: form.control, name: 'kind' }) === 'initial';

  return (
    <FormScreen
      title={entry ? 'Edit entry' : isFirst ? 'New inspection' : 'New reinspection'}
      subtitle={joinParts(`Weld ${weld.code}`, drawingName)}
      form={form}
      hasWorkInHand={photos.hasWorkInHand}
      beforeSave={photos.settle}
      onSave={async (values, store) =>
        entry ? updateEntry(store, entry.id, values) : addEntry(store, weld.id, values)
      }
      otherSave={goToNext && !entry ? { label: 'Save and next', onSaved: goToNext } : undefined}
      removal={entry && { label: 'Delete entry', remove: () => confirmDeleteEntry(store, entry) }}
      footer={
        typed.name ? (
          <FractionKeys name={typed.name} />
        ) : (
          <StatusForecast welds={[{ ...weld, ...history }]} rules={rules} entry={entry} />
        )
      }
    >
      <EntryFields
        projectId={weld.projectId}
        photos={photos}
        typed={typed}
        earlier={earlier}
        entry={entry}
      />
    </FormScreen>
  );
}
