import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { useLabels } from '@/app-kit/labels/labels';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { addEntryToEach } from '@/data/commands/entries/entries';
import { getStageInHand } from '@/data/queries/statuses/stage-in-hand';
import { getWeldsAndRules } from '@/data/queries/statuses/welds-and-rules';
import { listSelectedWelds, type SelectedWeld } from '@/data/queries/welds/welds';
import type { Store } from '@/data/store';
import { planBulkEntry, toInspectTogether } from '@/domain/entries/bulk-entry';
import { entryInput, type EntryInput } from '@/domain/entries/entry-input';
import { newEntryValues } from '@/domain/entries/entry-values';
import type { Id } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import { isNote } from '@/domain/statuses/entry-order';
import { Refusal } from '@/lib/failures';
import { Deferred } from '@/ui/deferred';
import { goBack } from '@/ui/header';
import { Notice } from '@/ui/notice';

import { askIfNote } from './ask-if-note';
import { BulkClosingField } from './bulk-closing-field';
import { EntryFields } from './entry-fields';
import { FractionKeys, useTypedField } from './fraction-keys';
import { StatusForecast } from './status-forecast';
import { useBulkPlan } from './use-bulk-plan';
import { draftEntryOf } from './use-draft-entry';
import { usePhotoIntake } from '../photos/use-photo-intake';
import { useBulkInput, type Done } from '../selection/bulk-screen';
import { SelectedWelds } from '../selection/selected-welds';

export function BulkEntryScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const request = useBulkInput();
  const welds = useReadOnce(listSelectedWelds, request?.input ?? []);
  const stage = useReadOnce(getStageInHand, projectId);
  if (!request) return <Redirect href={`/projects/${projectId}?tab=welds`} />;
  if (!welds || !stage) return <AbsentScreen noun="welds" />;
  return (
    <BulkEntryForm
      projectId={projectId}
      selectedIds={request.input}
      welds={toInspectTogether(welds)}
      selectedCount={welds.length}
      stage={stage}
      onDone={request.finish}
    />
  );
}

interface Props {
  projectId: Id;
  selectedIds: readonly Id[];
  /** Those of the selected welds that can be inspected. */
  welds: readonly SelectedWeld[];
  selectedCount: number;
  stage: string;
  onDone: (done: Done) => void;
}

function BulkEntryForm({
  projectId,
  selectedIds,
  welds,
  selectedCount,
  stage,
  onDone,
}: Props): ReactElement {
  const store = useStore();
  const { dispositions } = useLabels();
  const weldIds = welds.map(({ id }) => id);
  const leftOut = selectedCount - welds.length;
  const specRef = welds[0]?.specRef ?? null;
  const isShared = welds.every((weld) => weld.specRef === specRef);
  const form = useCheckedForm(
    entryInput,
    newEntryValues(store.now(), stage, isShared ? specRef : null),
  );
  const photos = usePhotoIntake(form);
  const typed = useTypedField();

  async function save(typedValues: EntryInput, saver: Store): Promise<Done> {
    const read = await store.read((db) => getWeldsAndRules(db, projectId, weldIds));
    const values = await askIfNote(
      typedValues,
      read.welds.some(({ entries }) => entries.some(({ statusId }) => statusId)),
    );
    const included = isNote(values)
      ? read.welds
      : planBulkEntry(draftEntryOf(values, dispositions), read.welds, read.rules, values.closesIds)
          .included;
    if (included.length === 0)
      throw new Refusal(
        'Each of these welds has an open item that this would close. To close them, tick the box.',
      );
    const undo = await addEntryToEach(
      saver,
      included.map(({ id }) => id),
      values,
    );
    const skipped = read.welds.length - included.length;
    const rest = skipped > 0 ? ` ${skipped} with an open item left out.` : '';
    return {
      message: `${isNote(values) ? 'Note' : 'Entry'} saved on ${countOf(included.length, 'weld')}.${rest}`,
      what: isNote(values)
        ? countOf(included.length, 'note')
        : countOf(included.length, 'entry', 'entries'),
      undo,
    };
  }

  return (
    <FormScreen
      title={`Inspect ${countOf(welds.length, 'weld')}`}
      subtitle="Each gets this entry"
      form={form}
      screenInput={selectedIds}
      hasPendingWork={photos.hasPendingWork}
      beforeSave={photos.waitForAll}
      onSave={save}
      onSaved={(done) => {
        onDone(done);
        goBack();
      }}
      footer={
        <>
          {typed.name && <FractionKeys name={typed.name} />}
          <Deferred>
            <BulkForecast projectId={projectId} weldIds={weldIds} isHidden={Boolean(typed.name)} />
          </Deferred>
        </>
      }
    >
      <SelectedWelds welds={welds} />
      {leftOut > 0 && <Notice message={`Left out: ${countOf(leftOut, 'cut-out weld')}.`} />}
      <EntryFields projectId={projectId} photos={photos} typed={typed}>
        <Deferred>
          <BulkClosingField projectId={projectId} weldIds={weldIds} />
        </Deferred>
      </EntryFields>
    </FormScreen>
  );
}

function BulkForecast({
  projectId,
  weldIds,
  isHidden,
}: {
  projectId: Id;
  weldIds: readonly Id[];
  isHidden: boolean;
}): ReactElement | null {
  const plan = useBulkPlan(projectId, weldIds);
  if (!plan || isHidden) return null;
  return <StatusForecast draft={plan.draft} welds={plan.included} rules={plan.rules} />;
}
