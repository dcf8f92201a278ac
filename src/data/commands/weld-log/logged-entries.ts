import { resultText } from '@/domain/entries/imported-entries';
import type { Entry, HandStatus, Id } from '@/domain/records';
import type { PlannedWeld } from '@/domain/weld-log/import-plan';
import { toMinute, UNDATED, type Instant } from '@/lib/dates';

import type { Store } from '../../store';

export interface LoggedLines {
  added: Entry[];
  changed: Entry[];
  byHand: HandStatus[];
}

/** The entry keeps what it said before, so that the history shows it. */
function asCorrected(before: Entry, after: Entry, fileName: string, now: Instant): Entry {
  if (resultText(before) === resultText(after)) return after;
  const { method, dispositionName, performedAt, reportNumber, repair, followUpDate } = before;
  const earlier = {
    ...{ method, dispositionName, performedAt, reportNumber, repair, followUpDate },
    importedFrom: before.importedFrom,
    correctedAt: now,
  };
  const earlierValues = [...(before.earlierValues ?? []), earlier];
  return { ...after, earlierValues, importedFrom: fileName, editedAt: now };
}

/** The planned lines of one weld's history, as rows to save. They have no inspector. */
export function loggedLines(
  store: Store,
  weld: PlannedWeld & { id: Id },
  importedFrom: string,
  now: Instant,
): LoggedLines {
  const { id: weldId, logged, current } = weld;
  const ids = new Map(weld.newEntries.map(({ id }) => [id, store.newId()]));
  const withId = <Line extends { id: Id }>(line: Line): Line => ({
    ...line,
    id: ids.get(line.id) ?? line.id,
  });
  const welders = logged.facts.welders.length > 0 ? logged.facts.welders : (current?.welders ?? []);
  return {
    added: weld.newEntries.map((entry) =>
      Object.assign(withId(entry), {
        ...{ weldId, welders, importedFrom, createdAt: now },
        closes: entry.closes.map(withId),
      }),
    ),
    changed: weld.changedEntries.map(({ before, after }) =>
      asCorrected(before, after, importedFrom, now),
    ),
    byHand: weld.newByHand.map((handStatus) => ({
      ...handStatus,
      id: store.newId(),
      weldId,
      setAt: handStatus.setAt === UNDATED ? toMinute(now) : handStatus.setAt,
    })),
  };
}
