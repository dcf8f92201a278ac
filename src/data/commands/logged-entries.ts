import { instantOf, localDate, UNDATED } from '@/domain/dates';
import { usualKind } from '@/domain/history';
import type { PlannedWeld } from '@/domain/import-plan';
import { IMPORTED } from '@/domain/imported-entries';
import type { Entry, Id } from '@/domain/records';
import { compareEntries, nextSequence } from '@/domain/status';

import { insertRows } from '../bulk';
import { listHistories } from '../queries/entries';
import { entries } from '../schema';
import type { Db, Store } from '../store';
import { dispositionWords } from './entries';

export type ImportedWeld = PlannedWeld & { id: Id };

/** A log's results as entries in nobody's name. The caller settles the welds. */
export async function insertLoggedEntries(
  store: Store,
  db: Db,
  welds: readonly ImportedWeld[],
  importedFrom: string,
): Promise<Id[]> {
  const used = new Set(welds.flatMap(({ results }) => results.map((r) => r.dispositionId)));
  const words = new Map<Id, Awaited<ReturnType<typeof dispositionWords>>>();
  for (const id of used) words.set(id, await dispositionWords(db, id));
  const historyOf = await listHistories(
    db,
    welds.flatMap(({ current }) => current?.id ?? []),
  );
  const createdAt = store.now();

  const rows = welds.flatMap(({ id: weldId, results, logged }) => {
    const history = historyOf(weldId);
    const first = nextSequence(history.entries, history.byHand);
    const earlier: Pick<Entry, 'method'>[] = [...history.entries];
    return results
      .map((result, index) => ({
        ...result,
        // The start of its day, so that an entry made in the app on that day is the later.
        performedAt: result.day ? instantOf(localDate(result.day, '00:00')) : UNDATED,
        sequence: first + index,
      }))
      .sort(compareEntries)
      .map((result) => {
        const kind = usualKind(result.method, earlier);
        earlier.push(result);
        return {
          ...result,
          ...words.get(result.dispositionId),
          id: store.newId(),
          weldId,
          kind,
          discontinuities: [],
          welders: logged.facts.welders,
          inspectorName: IMPORTED,
          importedFrom,
          createdAt,
        };
      });
  });
  await insertRows(db, entries, rows);
  return rows.map(({ id }) => id);
}
