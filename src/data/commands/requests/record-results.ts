import { validate } from '@/domain/forms/fields';
import type { Id } from '@/domain/records';
import { resultsInput, type ResultsInput } from '@/domain/requests/results-input';
import { openItemName } from '@/domain/statuses/status-words';
import { epochOf, timeOf, type Instant } from '@/lib/dates';
import { Refusal } from '@/lib/failures';
import { groupBy } from '@/lib/group-by';

import { getRequestDetail, type RequestLine } from '../../queries/requests/request-detail';
import { existing } from '../../sql/existing';
import type { Store, Undo } from '../../store';
import { insertEntries, takeBackEntries, type AddedEntries } from '../entries/entries';
import { recomputeStatuses } from '../statuses/recompute-statuses';

const NOT_ASKED = { specRef: null, followUpDate: null, notes: null, dimensions: [], photos: [] };

function checkLine(line: RequestLine | undefined, performedAt: Instant): void {
  if (!line)
    throw new Refusal('One of these welds is no longer on the request. Nothing was saved.');
  const { name, result, earlier } = line;
  if (result) throw new Refusal(`Weld ${name} has its result already. Nothing was saved.`);
  // It would be saved behind that result, and leave the weld as it is.
  if (earlier && epochOf(performedAt) < epochOf(earlier.performedAt)) {
    const first = `${openItemName(earlier)}, ${timeOf(earlier.performedAt)}`;
    throw new Refusal(
      `Weld ${name} was examined again after the ${first}. Enter a later time.`,
      'performedAt',
    );
  }
}

/**
 * One entry for each weld that has a disposition, or none at all. `namedIds` are the open items that
 * the screen said it would close: it refuses to close any other.
 */
export async function recordResults(
  store: Store,
  requestId: Id,
  input: ResultsInput,
  namedIds: readonly Id[] = [],
): Promise<{ count: number; undo: Undo }> {
  const { results, ...report } = validate(resultsInput, input);
  const given = Object.entries(results).filter(([, result]) => result.dispositionId);
  if (given.length === 0) throw new Refusal('Choose a result for at least one weld.');
  const added = await store.write(async (db) => {
    const { method, lines } = existing(await getRequestDetail(db, requestId), 'request');
    const lineOf = new Map(lines.map((line) => [line.weld.id, line]));
    for (const [weldId] of given) checkLine(lineOf.get(weldId), report.performedAt);
    const all: AddedEntries[] = [];
    // Most welds of a report have the same result, and those go in together.
    for (const same of groupBy(given, ([, result]) => JSON.stringify(result)).values()) {
      const [, result] = existing(same[0], 'result');
      const entry = { ...NOT_ASKED, ...report, ...result, method, mayCloseIds: namedIds };
      all.push(
        await insertEntries(
          store,
          db,
          same.map(([weldId]) => weldId),
          entry,
        ),
      );
    }
    return all;
  });
  const undo: Undo = () =>
    store.write(async (db) => {
      for (const some of added) await takeBackEntries(db, some);
      await recomputeStatuses(
        store,
        db,
        given.map(([weldId]) => weldId),
      );
    });
  return { count: given.length, undo };
}
