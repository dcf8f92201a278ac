import { instantOf, localDate, UNDATED, type CalendarDate, type Instant } from '@/domain/dates';
import { usualKind } from '@/domain/history';
import type { PlannedWeld } from '@/domain/import-plan';
import { IMPORTED } from '@/domain/imported-entries';
import type { Entry, Id } from '@/domain/records';
import { compareEntries, nextSequence } from '@/domain/statuses/entry-order';

import { existing } from '../existing';
import { listHistories } from '../queries/entries';
import type { Db, Store } from '../store';
import { dispositionWords } from './entries';

/** The start of its day, so that an entry made in the app on that day is the later. */
const startOf = (day: CalendarDate | null): Instant =>
  day ? instantOf(localDate(day, '00:00')) : UNDATED;

/** For each weld, the entries that its new results make. They are in nobody's name. */
export async function loggedEntries(
  store: Store,
  db: Db,
  welds: readonly (PlannedWeld & { id: Id })[],
  importedFrom: string,
): Promise<Map<Id, Entry[]>> {
  const all = welds.flatMap(({ results }) => results);
  const words = new Map<Id, Awaited<ReturnType<typeof dispositionWords>>>();
  for (const id of new Set(all.map(({ dispositionId }) => dispositionId))) {
    words.set(id, await dispositionWords(db, id));
  }
  const starts = new Map([...new Set(all.map(({ day }) => day))].map((day) => [day, startOf(day)]));
  const historyOf = await listHistories(
    db,
    welds.flatMap(({ current }) => current?.id ?? []),
  );
  const createdAt = store.now();

  function entriesOf({ id: weldId, results, logged }: (typeof welds)[number]): Entry[] {
    const history = historyOf(weldId);
    const first = nextSequence(history.entries, history.byHand);
    const inOrder = results
      .map((result, index) => ({
        ...result,
        kind: 'initial' as const,
        performedAt: starts.get(result.day) ?? UNDATED,
        sequence: first + index,
      }))
      .sort(compareEntries);
    return inOrder.map(({ method, dispositionId, reportNumber, performedAt, sequence }, index) => ({
      id: store.newId(),
      weldId,
      sequence,
      kind: usualKind(method, [...history.entries, ...inOrder.slice(0, index)]),
      method,
      reportNumber,
      performedAt,
      dispositionId,
      ...existing(words.get(dispositionId), 'disposition'),
      welders: logged.facts.welders,
      importedFrom,
      inspectorName: IMPORTED,
      inspectorId: null,
      inspectorCert: null,
      createdAt,
      editedAt: null,
      discontinuities: [],
      repair: null,
      closes: [],
      observation: null,
      specRef: null,
      followUpDate: null,
      notes: null,
      drawingRevision: null,
    }));
  }
  return new Map(welds.map((weld) => [weld.id, entriesOf(weld)]));
}
