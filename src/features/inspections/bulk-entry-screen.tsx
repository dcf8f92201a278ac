import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { addEntryToEach } from '@/data/commands/entries';
import { listSelectedWelds, type SelectedWeld } from '@/data/queries/welds';
import { entryInput } from '@/domain/inputs/entry-input';
import type { Id } from '@/domain/records';
import { isCutOut } from '@/domain/statuses/fixed-statuses';
import { countOf } from '@/domain/wording';
import { goBack } from '@/ui/header';
import { Later } from '@/ui/later';
import { Notice } from '@/ui/notice';

import { FormScreen } from '../forms/form-screen';
import { useCheckedForm } from '../forms/use-checked-form';
import { usePhotoIntake } from '../photos/use-photo-intake';
import { useBulkCall, type Done } from '../selection/bulk-errand';
import { SelectedWelds } from '../selection/selected-welds';
import { AbsentScreen } from '../shell/absent-screen';
import { useStore } from '../store/store-context';
import { useReadOnce } from '../store/use-read';
import { BulkForecast } from './bulk-forecast';
import { EntryFields } from './entry-fields';
import { newEntryValues } from './entry-values';
import { FractionKeys, useTypedField } from './fraction-keys';

export function BulkEntryScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const call = useBulkCall();
  const welds = useReadOnce(listSelectedWelds, call?.input ?? []);
  if (!call) return <Redirect href={`/projects/${projectId}?tab=welds`} />;
  if (!welds) return <AbsentScreen noun="welds" />;
  return (
    <BulkEntryForm
      projectId={projectId}
      selectedIds={call.input}
      selected={welds}
      onDone={call.finish}
    />
  );
}

interface Props {
  projectId: Id;
  selectedIds: readonly Id[];
  selected: SelectedWeld[];
  onDone: (done: Done) => void;
}

function BulkEntryForm({ projectId, selectedIds, selected, onDone }: Props): ReactElement {
  const store = useStore();
  const welds = useMemo(
    () => (selected.every(isCutOut) ? selected : selected.filter((weld) => !isCutOut(weld))),
    [selected],
  );
  const weldIds = welds.map(({ id }) => id);
  const leftOut = selected.length - welds.length;
  const specRef = welds[0]?.specRef ?? null;
  const isShared = welds.every((weld) => weld.specRef === specRef);
  const form = useCheckedForm(entryInput, newEntryValues(store.now(), isShared ? specRef : null));
  const photos = usePhotoIntake(form);
  const typed = useTypedField();
  const counted = countOf(welds.length, 'weld');

  return (
    <FormScreen
      title={`Inspect ${counted}`}
      subtitle="Each gets this entry"
      form={form}
      handed={selectedIds}
      hasWorkInHand={photos.hasWorkInHand}
      beforeSave={photos.settle}
      onSave={(values, store) => addEntryToEach(store, weldIds, values)}
      onSaved={(undo) => {
        onDone({ message: `Entry saved on ${counted}.`, undo });
        goBack();
      }}
      footer={
        <>
          {typed.name && <FractionKeys name={typed.name} />}
          <Later>
            <BulkForecast weldIds={weldIds} isHidden={Boolean(typed.name)} />
          </Later>
        </>
      }
    >
      <SelectedWelds welds={welds} />
      {leftOut > 0 && <Notice message={`Left out: ${countOf(leftOut, 'cut-out weld')}.`} />}
      <EntryFields projectId={projectId} photos={photos} typed={typed} />
    </FormScreen>
  );
}
