import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NO_STATUS } from '@/app-kit/labels/stage-strip';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import type { RequestLine } from '@/data/queries/requests/request-detail';
import { dayPerformed } from '@/domain/entries/imported-entries';
import type { Entry } from '@/domain/records';
import { joinParts, unbroken } from '@/domain/records/wording';
import { LINE_STATES } from '@/domain/requests/request-lines';
import { formatDate } from '@/lib/dates';
import { ListRow } from '@/ui/list-row';
import { StatusDot } from '@/ui/status-dot';

function resultLine(result: Entry): string {
  const [day, { dispositionName, reportNumber }] = [dayPerformed(result), result];
  return joinParts(dispositionName, unbroken(reportNumber ?? ''), day && unbroken(formatDate(day)));
}

/** Its mark is that of the result for this request, which the weld's status may have left behind. */
export function RequestLineRow({ line }: { line: RequestLine }): ReactElement {
  const statuses = useStatuses();
  const { weld, name, reason, state, result } = line;
  return (
    <ListRow
      aria-label={`Weld ${name}, ${result?.dispositionName ?? LINE_STATES[state]}`}
      title={name}
      detail={
        result ? resultLine(result) : joinParts(LINE_STATES[state], state === 'awaited' && reason)
      }
      leading={<StatusDot status={result?.statusId ? statuses.of(result.statusId) : NO_STATUS} />}
      onPress={() => router.push(`/welds/${weld.id}`)}
    />
  );
}
