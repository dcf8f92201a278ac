import { formatDate, dayOf, UNDATED } from '@/lib/dates';

import type { Entry, HandStatus, Id, StatusSummary } from '../records';
import { isHandStatus } from './stage-results';
import { awaitedStages } from './weld-status';

type Stages = Pick<StatusSummary, 'stages'>;

/** `Awaiting VT, UT`; empty where nothing is awaited. */
export function awaitingWords(weld: Stages): string {
  const awaited = awaitedStages(weld);
  return awaited.length > 0 ? `Awaiting ${awaited.join(', ')}` : '';
}

/** The strip of stages where no mark can be drawn: `Fit-up Accepted, VT Rejected, UT awaited`. */
export function stagesWords({ stages }: Stages, nameOf: (statusId: Id) => string): string {
  return stages
    .map(({ stage, statusId, isClosed }) =>
      statusId ? `${stage} ${nameOf(statusId)}${isClosed ? ' (closed)' : ''}` : `${stage} awaited`,
    )
    .join(', ');
}

/** `RT Reject of 5 Jan 2027`, `Hold set by hand on 5 Jan 2027` */
export function openItemName(item: Entry | HandStatus): string {
  if (isHandStatus(item))
    return `${item.statusName} set by hand on ${formatDate(dayOf(item.setAt))}`;
  const name = `${item.method} ${item.dispositionName}`;
  return item.performedAt === UNDATED ? name : `${name} of ${formatDate(dayOf(item.performedAt))}`;
}

/** `Closes the RT Reject of 5 Jan 2027`; empty for an entry with no such tick. */
export const closesWords = ({ closes }: Pick<Entry, 'closes'>): string =>
  closes.length > 0 ? `Closes the ${closes.map(({ name }) => name).join(' and the ')}` : '';
