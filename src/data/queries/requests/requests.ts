import { desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import type { NumberedRequest } from '@/domain/requests/request';
import { isDue, outcomeOf } from '@/domain/requests/request-lines';
import { groupBy } from '@/lib/group-by';

import { ndeRequests, reports, requestedWelds, welds } from '../../schema';
import type { Db } from '../../store';
import { listHistories } from '../entries';
import { getStatusRules } from '../statuses/status-rules';

const NUMBERED = {
  ...getTableColumns(ndeRequests),
  number: sql<string | null>`(SELECT max(paper.number) FROM ${reports} AS paper
    WHERE paper.projectId = ${ndeRequests}.projectId AND paper.recordId = ${ndeRequests}.id
    AND paper.issuedAt IS NOT NULL)`,
};

export const getRequest = async (db: Db, id: Id): Promise<NumberedRequest | null> =>
  (await db.select(NUMBERED).from(ndeRequests).where(eq(ndeRequests.id, id)))[0] ?? null;

export interface ListedRequest extends NumberedRequest {
  weldCount: number;
  awaitedIds: Id[];
}

/** The newest first. */
export async function listRequests(db: Db, projectId: Id): Promise<ListedRequest[]> {
  const ofProject = eq(ndeRequests.projectId, projectId);
  const { requestId, weldId, earlierEntryIds } = requestedWelds;
  const [requests, lines, { openStatusIds }] = await Promise.all([
    db.select(NUMBERED).from(ndeRequests).where(ofProject).orderBy(desc(ndeRequests.createdAt)),
    db
      .select({
        ...{ requestId, weldId, earlierEntryIds, method: ndeRequests.method },
        ...{ stages: welds.stages, cutOutOn: welds.cutOutOn },
      })
      .from(ndeRequests)
      .innerJoin(requestedWelds, eq(requestId, ndeRequests.id))
      .innerJoin(welds, eq(welds.id, weldId))
      .where(ofProject),
    getStatusRules(db, projectId),
  ]);
  // Most of a job's requested welds are done with, and their histories need not be read.
  const due = lines.filter((line) => isDue(line, line.method, openStatusIds));
  const historyOf = await listHistories(
    db,
    due.map((line) => line.weldId),
  );
  const awaited = due.filter(
    (line) =>
      outcomeOf({ ...line, ...historyOf(line.weldId) }, line, openStatusIds).state === 'awaited',
  );
  const linesOf = groupBy(lines, (line) => line.requestId);
  const awaitedOf = groupBy(awaited, (line) => line.requestId);
  return requests.map((request) => ({
    ...request,
    weldCount: linesOf.get(request.id)?.length ?? 0,
    awaitedIds: awaitedOf.get(request.id)?.map((line) => line.weldId) ?? [],
  }));
}
