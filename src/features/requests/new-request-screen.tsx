import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormScreen } from '@/app-kit/forms/form-screen';
import { asFormText, useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { createRequest } from '@/data/commands/requests/requests';
import { listDueWelds, type DueMethod } from '@/data/queries/requests/due-welds';
import { listRequests } from '@/data/queries/requests/requests';
import type { Id } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import { REQUEST_LABELS, type NdeRequest } from '@/domain/requests/request';
import { requestInput } from '@/domain/requests/request-input';
import { isSameStage } from '@/domain/welds/stages';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/choices';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';

import { RequestFields } from './request-fields';

const unrequestedIds = (due: DueMethod | undefined): Id[] =>
  due?.welds.flatMap(({ id, request }) => (request ? [] : id)) ?? [];

export function NewRequestScreen(): ReactElement {
  const { projectId, method = '' } = useLocalSearchParams<{ projectId: Id; method?: string }>();
  const due = useReadOnce(listDueWelds, projectId);
  const earlier = useReadOnce(listRequests, projectId);
  if (!due || !earlier) return <AbsentScreen noun="request" />;
  const wanted = due.filter((each) => unrequestedIds(each).length > 0);
  const first =
    due.find((each) => isSameStage(each.method, method)) ??
    wanted.find((each) => isSameStage(each.method, earlier[0]?.method ?? '')) ??
    wanted[0] ??
    due[0];
  if (first) return <NewRequestForm {...{ projectId, due, first, earlier }} />;
  return (
    <Screen title="New request">
      <ScrollBody>
        <EmptyState
          title="No weld awaits a test"
          advice="Pick welds under Sampling, or require a test such as RT or UT of them. They are then listed here, along with rejects to examine again."
        >
          <Button
            label="Required stages"
            onPress={() => router.replace(`/projects/${projectId}/required-stages`)}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

interface Props {
  projectId: Id;
  due: DueMethod[];
  first: DueMethod;
  earlier: NdeRequest[];
}

function NewRequestForm({ projectId, due, first, earlier }: Props): ReactElement {
  const lastOf = (method: string): Record<'addressee', string> =>
    asFormText(
      earlier.find((request) => isSameStage(request.method, method)),
      ['addressee'],
    );
  const form = useCheckedForm(requestInput, {
    method: first.method,
    weldIds: unrequestedIds(first),
    ...lastOf(first.method),
    neededBy: '',
    instructions: '',
  });
  const method = useWatch({ control: form.control, name: 'method' });
  const dueFor = (name: string): DueMethod | undefined => due.find((each) => each.method === name);

  function choose(next: string): void {
    if (next === method) return;
    const dirty = { shouldDirty: true };
    if (form.getValues('addressee') === lastOf(method).addressee)
      form.setValue('addressee', lastOf(next).addressee, dirty);
    form.setValue('method', next, dirty);
    form.setValue('weldIds', unrequestedIds(dueFor(next)), dirty);
  }

  return (
    <FormScreen
      title={`New ${method} request`}
      form={form}
      onSave={(values, store) => createRequest(store, projectId, values)}
      onSaved={(id) => router.replace(`/requests/${id}`)}
    >
      {due.length > 1 && (
        <Choices
          label={REQUEST_LABELS.method}
          isCompact
          value={method}
          onChange={choose}
          choices={due.map((each) => {
            return {
              value: each.method,
              label: each.method,
              detail: countOf(each.welds.length, 'weld'),
            };
          })}
        />
      )}
      <RequestFields key={method} offered={dueFor(method)?.welds ?? []} />
    </FormScreen>
  );
}
