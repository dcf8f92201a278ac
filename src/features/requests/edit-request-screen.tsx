import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '@/app-kit/forms/form-screen';
import { asFormText, useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { deleteRequest, updateRequest } from '@/data/commands/requests/requests';
import { listDueWelds, type DueWeld } from '@/data/queries/requests/due-welds';
import { getRequestDetail, type RequestDetail } from '@/data/queries/requests/request-detail';
import type { Id } from '@/domain/records';
import { requestName } from '@/domain/requests/request';
import { requestInput } from '@/domain/requests/request-input';
import { LINE_STATES } from '@/domain/requests/request-lines';
import { isSameStage } from '@/domain/welds/stages';
import { confirm } from '@/ui/ask';
import { Notice } from '@/ui/notice';

import { RequestFields } from './request-fields';

export function EditRequestScreen(): ReactElement {
  const request = useReadOnce(
    getRequestDetail,
    useLocalSearchParams<{ requestId: Id }>().requestId,
  );
  if (!request) return <AbsentScreen noun="request" record={request} />;
  return <EditRequestForm request={request} />;
}

function EditRequestForm({ request }: { request: RequestDetail }): ReactElement {
  const { id, projectId, method, number, lines } = request;
  const store = useStore();
  const due = useReadOnce(listDueWelds, projectId)?.find((each) =>
    isSameStage(each.method, method),
  );
  const ownIds = new Set(lines.map(({ weld }) => weld.id));
  const form = useCheckedForm(requestInput, {
    ...asFormText(request, ['method', 'addressee', 'neededBy', 'instructions']),
    weldIds: [...ownIds],
  });
  const offered: DueWeld[] = [
    ...lines.map(({ weld, name, reason, state }) => {
      return {
        id: weld.id,
        name,
        reason: state === 'awaited' ? reason : LINE_STATES[state],
        request: null,
      };
    }),
    ...(due?.welds ?? []).filter((weld) => !ownIds.has(weld.id)),
  ];

  async function remove(): Promise<boolean> {
    const issued = number ? ' Its PDF stays among the issued reports, so tell the crew.' : '';
    const effect = `Its welds keep their results, and those with none stay awaited.${issued}`;
    const isSure = await confirm(`Delete ${requestName(request)}?`, effect, 'Delete');
    if (isSure) await deleteRequest(store, id);
    return isSure;
  }

  // Past the request's own screen. A form opened by its URL has none behind it.
  const leave = (): void =>
    router.canDismiss() ? router.dismiss(2) : router.replace(`/projects/${projectId}/requests`);

  return (
    <FormScreen
      title="Edit request"
      subtitle={requestName(request)}
      form={form}
      onSave={(values, saver) => updateRequest(saver, id, values)}
      removal={{ label: 'Delete request', remove, onRemoved: leave }}
    >
      <Notice
        message={
          number && `${number} has been issued. After a change, generate it again for the crew.`
        }
      />
      <RequestFields offered={offered} />
    </FormScreen>
  );
}
