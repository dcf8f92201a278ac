import { groupInSlices } from '@/lib/group-by';
import { mapInSlices, type Progress } from '@/lib/progress';

import type { WeldMatches } from './match-welds';
import type { LoggedFacts } from './weld-log';
import { sheetKeyOf, type KnownName, type Names, type RowName, type WeldName } from './weld-names';
import { weldersText } from '../welds/weld-facts';

/** What may be a revision, or as well part of the number: `ISO-1_R2`, `ISO-1B`. */
const SUFFIX = /[-_.(/]?(R\d{1,2}|[A-Z])\)?$/;

/** A weld is recognised by a nearly equal drawing number, or by who welded it on which day. */
function cluesOf({ code, drawing }: WeldName, facts: Partial<LoggedFacts> = {}): (string | null)[] {
  const { weldDate, welders = [] } = facts;
  return [
    `${code} ${drawing?.key.replace(SUFFIX, '')} ${drawing?.sheet}`,
    weldDate ? `${code} ${weldDate} ${weldersText(welders)}` : null,
  ];
}

/**
 * Where a drawing has gone from the log and a new one has most of its welds, gives the weld that each
 * of those rows may be about. Only the user can say whether it is.
 */
export async function renumberedWelds(
  names: Names,
  { weldOf, claimed }: WeldMatches,
  progress: Progress,
): Promise<Map<RowName, KnownName>> {
  const numbersIn = (some: readonly WeldName[]): Set<string | undefined> =>
    new Set(some.map(({ drawing }) => drawing?.key));
  const [now, before] = [numbersIn(names.rows), numbersIn(names.logged)];
  const gone = names.logged.filter(({ weld, drawing }) => {
    return drawing && !claimed.has(weld) && !now.has(drawing.key);
  });
  const found = new Map<RowName, KnownName>();
  if (gone.length === 0) return found;

  const fresh = names.rows.filter((row) => !weldOf.has(row) && !before.has(row.drawing?.key));
  const goneSheets = await groupInSlices(gone, progress, sheetKeyOf);
  const byClue = await Promise.all(
    [0, 1].map((at) =>
      groupInSlices(gone, progress, (name) => cluesOf(name, name.weld.last?.facts)[at]),
    ),
  );
  await mapInSlices(
    [...(await groupInSlices(fresh, progress, sheetKeyOf)).values()],
    progress,
    (rows) => {
      const alike = new Set(
        rows.flatMap((row) =>
          cluesOf(row, row.logged.facts).flatMap((clue, at) => byClue[at]?.get(clue ?? '') ?? []),
        ),
      );
      for (const key of new Set([...alike].map((name) => sheetKeyOf(name) ?? ''))) {
        const welds = goneSheets.get(key) ?? [];
        if (2 * welds.filter((name) => alike.has(name)).length <= welds.length) continue;
        goneSheets.delete(key);
        const byCode = new Map(welds.map((name) => [name.code, name]));
        for (const row of rows) {
          const known = byCode.get(row.code);
          if (known) found.set(row, known);
        }
        return;
      }
    },
  );
  return found;
}
