import type { SQL } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { valuesOf } from '@/domain/reports/printed-record';
import { REQUEST_LABELS } from '@/domain/requests/request';
import { formatDate } from '@/lib/dates';
import { Refusal } from '@/lib/failures';

import type { DescribedSubject, PartReader, PrintedSubject } from './snapshot-part';
import { ndeRequests, requestedWelds, welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Db } from '../../store';
import { getRequestDetail } from '../requests/request-detail';

/** The paper lists only what is still awaited, so that a later issue has no weld shot twice. */
export async function isAwaitedOn(db: Db, requestId: Id): Promise<SQL> {
  const { lines } = existing(await getRequestDetail(db, requestId), 'request');
  const ids = lines.flatMap(({ state, weld }) => (state === 'awaited' ? weld.id : []));
  if (ids.length === 0) throw new Refusal('No weld of this request is awaited any more.');
  return isOneOf(welds.id, ids);
}

export const readRequest: PartReader = async (db, { choices: { preset } }) => {
  if (preset.kind !== 'request') return {};
  const { lines, rules, ...request } = existing(
    await getRequestDetail(db, preset.recordId),
    'request',
  );
  const reasons = Object.fromEntries(lines.map(({ weld, reason }) => [weld.id, reason]));
  return { request: { ...request, reasons }, subjects: [{ subject: 'request', id: request.id }] };
};

async function describeRequest(db: Db, id: Id): Promise<DescribedSubject[]> {
  const request = await getRequestDetail(db, id);
  if (!request) return [];
  const { number, method, addressee, neededBy, instructions, lines } = request;
  const values = valuesOf([
    ['method', REQUEST_LABELS.method, method],
    ['addressee', REQUEST_LABELS.addressee, addressee],
    ['neededBy', REQUEST_LABELS.neededBy, neededBy && formatDate(neededBy), neededBy],
    ['instructions', REQUEST_LABELS.instructions, instructions],
    [
      'welds',
      'Welds',
      lines.map(({ name }) => name).join(', '),
      lines.map(({ name }) => name).sort(),
    ],
  ]);
  return [{ id, name: `Request ${number}`, values }];
}

export const printedRequest: PrintedSubject = {
  idColumns: [ndeRequests.id, requestedWelds.requestId],
  describe: async (db, ids) => (await Promise.all(ids.map((id) => describeRequest(db, id)))).flat(),
};
