import { and, eq, ne, or } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { requestName } from '@/domain/requests/request';
import { dueStages, reasonText, resultsOf } from '@/domain/requests/request-lines';
import { inStageOrder, stageKey, takesReportNumber } from '@/domain/welds/stages';
import { addToGroup } from '@/lib/group-by';

import { listRequests } from './requests';
import { readPicks } from './standing-picks';
import { welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { listHistories } from '../entries';
import { DRAWING_NAME } from '../sampling/tally-basis';
import { getStatusRules } from '../statuses/status-rules';
import { weldOrder } from '../welds/filtered-welds';

export interface DueWeld {
  id: Id;
  /** With its drawing. */
  name: string;
  reason: string;
  /** The request on which it is awaited already. */
  request: { id: Id; name: string } | null;
}

export interface DueMethod {
  method: string;
  welds: DueWeld[];
}

/** For each test, in the user's order, the welds that await it or need a re-shot. */
export async function listDueWelds(db: Db, projectId: Id): Promise<DueMethod[]> {
  const [{ openStatusIds, stageOrder }, order, requests, pickOf] = await Promise.all([
    getStatusRules(db, projectId),
    weldOrder(db, projectId),
    listRequests(db, projectId),
    readPicks(db, projectId),
  ]);
  const { id, code, stages, cutOutOn, statusId } = welds;
  const rows = await db
    .select({ id, code, stages, cutOutOn, statusId, drawingName: DRAWING_NAME })
    .from(welds)
    .where(
      and(
        eq(welds.projectId, projectId),
        or(ne(welds.awaited, []), isOneOf(statusId, openStatusIds)),
      ),
    )
    .orderBy(...order);
  const historyOf = await listHistories(
    db,
    rows.flatMap((weld) => (openStatusIds.includes(weld.statusId) ? weld.id : [])),
  );
  const requestOf = new Map<string, DueWeld['request']>();
  for (const request of requests) {
    const named = { id: request.id, name: request.number ?? `the ${requestName(request)}` };
    for (const weldId of request.awaitedIds)
      requestOf.set(weldId + stageKey(request.method), named);
  }

  const [byStage, methods] = [new Map<string, DueWeld[]>(), new Set<string>()];
  for (const weld of rows) {
    for (const method of dueStages(weld, openStatusIds).filter(takesReportNumber)) {
      const earlier = resultsOf(historyOf(weld.id), method, openStatusIds).at(-1);
      methods.add(method);
      addToGroup(byStage, stageKey(method), {
        id: weld.id,
        name: joinParts(weld.code, weld.drawingName),
        reason: reasonText(earlier, pickOf(weld.id, method)),
        request: requestOf.get(weld.id + stageKey(method)) ?? null,
      });
    }
  }
  return inStageOrder([...methods], stageOrder).map((method) => {
    return { method, welds: byStage.get(stageKey(method)) ?? [] };
  });
}
