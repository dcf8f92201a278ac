import { eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import type { NumberedRequest } from '@/domain/requests/request';
import { outcomeOf, reasonText, type LineOutcome } from '@/domain/requests/request-lines';
import type { StatusRules } from '@/domain/statuses/weld-status';

import { getRequest } from './requests';
import { readPicks } from './standing-picks';
import { requestedWelds, welds } from '../../schema';
import { existing } from '../../sql/existing';
import type { Db } from '../../store';
import { DRAWING_NAME } from '../sampling/tally-basis';
import { getWeldsAndRules } from '../statuses/welds-and-rules';
import { weldOrder } from '../welds/filtered-welds';
import type { WeldWithHistory } from '../welds/welds-with-history';

export interface RequestLine extends LineOutcome {
  weld: WeldWithHistory;
  /** With its drawing. */
  name: string;
  reason: string;
}

export interface RequestDetail extends NumberedRequest {
  /** In the order of the weld list. */
  lines: RequestLine[];
  rules: StatusRules;
}

export async function getRequestDetail(db: Db, id: Id): Promise<RequestDetail | null> {
  const request = await getRequest(db, id);
  if (!request) return null;
  const { projectId, method } = request;
  const order = await weldOrder(db, projectId);
  const rows = await db
    .select({
      id: welds.id,
      earlierEntryIds: requestedWelds.earlierEntryIds,
      drawingName: DRAWING_NAME,
    })
    .from(requestedWelds)
    .innerJoin(welds, eq(welds.id, requestedWelds.weldId))
    .where(eq(requestedWelds.requestId, id))
    .orderBy(...order);
  const [{ welds: found, rules }, pickOf] = await Promise.all([
    getWeldsAndRules(
      db,
      projectId,
      rows.map((row) => row.id),
    ),
    readPicks(db, projectId),
  ]);
  const weldOf = new Map(found.map((weld) => [weld.id, weld]));
  const lines = rows.map((row): RequestLine => {
    const weld = existing(weldOf.get(row.id), 'weld');
    const outcome = outcomeOf(weld, { ...row, method }, rules.openStatusIds);
    const reason = reasonText(outcome.earlier, pickOf(weld.id, method));
    return { ...outcome, weld, reason, name: joinParts(weld.code, row.drawingName) };
  });
  return { ...request, lines, rules };
}
