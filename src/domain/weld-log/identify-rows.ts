// For each row: the weld that it is about, or where its new weld goes, or why it is skipped.
import { groupInSlices } from '@/lib/group-by';
import { mapInSlices, type Progress } from '@/lib/progress';

import type { ImportTarget, ProjectWeld } from './import-target';
import { matchWelds, type WeldMatches } from './match-welds';
import { renumberedWelds } from './renumbered-drawings';
import type { LoggedWeld, RowRemark } from './weld-log';
import { namesOf, sheetKeyOf, type Names, type RowName, type WeldName } from './weld-names';
import { drawingFinder, drawingKeyOf, drawingNameIn, withSheet } from '../drawings/drawing-numbers';
import type { Id, Weld } from '../records';
import { joinParts } from '../records/wording';
import { weldIdKey } from '../welds/weld-ids';

/** One ID in two places, which may be one weld or two. */
export interface IdClash {
  code: string;
  drawings: [string | null, string | null];
}

type Placement = Pick<Weld, 'drawingId' | 'loggedDrawing'>;

export interface IdentifiedRow {
  logged: LoggedWeld;
  /** Null for a weld to add. */
  current: ProjectWeld | null;
  /** Its weld ID afterwards. Only a later export of the project that it came from renames a weld. */
  code: string;
  /** The drawing that a weld with none is to have, and the number that it goes by. */
  placement: Placement | null;
}

export interface IdentifiedRows {
  rows: IdentifiedRow[];
  skipped: RowRemark[];
  warnings: RowRemark[];
  idClash: IdClash | null;
  makesIdsPerDrawing: boolean;
}

const placeOf = ({ drawing, line, spool }: WeldName): string | null =>
  drawing?.text ?? line ?? spool;

function clashOf(row: RowName, other: WeldName): IdClash {
  const part = [placeOf, ({ line }: WeldName) => line, ({ spool }: WeldName) => spool].find(
    (partOf) => partOf(other) !== partOf(row),
  );
  const nameOf = part ?? placeOf;
  return { code: row.logged.code, drawings: [nameOf(other), nameOf(row)] };
}

/** Returns a function that says where a row's drawing is. */
async function placer(
  names: Names,
  { weldOf }: WeldMatches,
  findDrawing: (number: string | null) => Id | null,
  progress: Progress,
): Promise<(row: RowName) => Placement> {
  const hasLaterSheets = new Set<string>();
  await mapInSlices([...names.rows, ...names.present], progress, ({ drawing }) => {
    if (drawing?.sheet && drawing.sheet !== '1') hasLaterSheets.add(drawing.key);
  });
  const numbersInUse = new Map<string | null, string>();
  await mapInSlices([...weldOf], progress, ([row, { loggedDrawing }]) => {
    if (!loggedDrawing || numbersInUse.has(sheetKeyOf(row))) return;
    if (drawingNameIn(loggedDrawing).key === row.drawing?.key)
      numbersInUse.set(sheetKeyOf(row), loggedDrawing);
  });
  return (row) => {
    if (!row.drawing) return { drawingId: null, loggedDrawing: null };
    const { text, number, key, sheet } = row.drawing;
    const own = row.recordId ? text : withSheet(number, hasLaterSheets.has(key) ? sheet : null);
    // A new weld waits under the same number as the others of its sheet.
    const loggedDrawing = numbersInUse.get(sheetKeyOf(row)) ?? own;
    return { drawingId: findDrawing(text) ?? findDrawing(loggedDrawing), loggedDrawing };
  };
}

/** `idsRestart` answers the `IdClash`. Until it is given, the welds count as different. */
export async function identifyRows(
  log: readonly LoggedWeld[],
  target: ImportTarget,
  idsRestart: boolean | undefined,
  progress: Progress,
): Promise<IdentifiedRows> {
  const names = await namesOf(log, target, progress);
  const findDrawing = drawingFinder(
    target.drawings,
    [...names.rows, ...names.logged].map(({ drawing }) => drawing?.text ?? null),
  );
  const matches = await matchWelds(names, findDrawing, progress);
  const { weldOf, claimed, ambiguous } = matches;
  const renumbered = await renumberedWelds(names, matches, progress);
  const placementOf = await placer(names, matches, findDrawing, progress);
  const byCode = await groupInSlices(names.present, progress, ({ code }) => code);
  const spotOf = (place: Placement, code: string): string => `${drawingKeyOf(place)} ${code}`;
  const taken = new Map<string, WeldName>();
  await mapInSlices(names.present, progress, (name) =>
    taken.set(spotOf(name.weld, name.code), name),
  );
  // In a log with no drawings, the line number serves as one if it did before, or if the ID is
  // taken.
  const isOnLineOfItsOwn = (row: RowName): boolean =>
    weldOf.has(row) ? weldOf.get(row)?.loggedDrawing === placeOf(row) : byCode.has(row.code);
  const ownLines = await groupInSlices(names.rows, progress, (row) =>
    !row.drawing && !row.recordId && isOnLineOfItsOwn(row) ? placeOf(row) : null,
  );

  const isPerDrawing = target.basis.weldIdScope === 'drawing';
  const firstAdded = new Map<string, RowName>();
  const found: IdentifiedRows = {
    ...{ rows: [], skipped: [], warnings: [] },
    idClash: null,
    makesIdsPerDrawing: false,
  };
  const skip = ({ logged: { row } }: RowName, reason: string): void =>
    void found.skipped.push({ row, reason });
  const warn = ({ logged: { row } }: RowName, reason: string): void =>
    void found.warnings.push({ row, reason });
  /** Claims an ID on a drawing. False if another weld has it there. */
  const take = (spot: string, row: RowName): boolean => !taken.has(spot) && !!taken.set(spot, row);

  function update(row: RowName, current: ProjectWeld): void {
    const { logged } = row;
    const own = weldIdKey(current.code);
    const wasRenamed =
      own !== row.code && row.recordId && current.last?.exported?.code === current.code;
    const isRenamed =
      wasRenamed && (isPerDrawing || !byCode.has(row.code)) && take(spotOf(current, row.code), row);
    if (isRenamed) taken.delete(spotOf(current, own));
    else if (own !== row.code) warn(row, `weld ${logged.code} is ${current.code} in this project`);

    const code = isRenamed ? row.code : own;
    const { drawingId, loggedDrawing } = current;
    const needsPlace =
      !drawingId && ([null, row.line].includes(loggedDrawing) || renumbered.has(row));
    const place = row.drawing && needsPlace ? placementOf(row) : null;
    const placement = place && take(spotOf(place, code), row) ? place : null;
    if (placement) taken.delete(spotOf(current, code));
    found.rows.push({ logged, current, code: isRenamed ? logged.code : current.code, placement });
  }

  function add(row: RowName): void {
    const { logged, code } = row;
    const waitingFor = (number: string | null): Placement => ({
      drawingId: findDrawing(number),
      loggedDrawing: number,
    });
    const goesByLine = !row.drawing && idsRestart !== false && ownLines.has(placeOf(row) ?? '');
    let placement = goesByLine ? waitingFor(placeOf(row)) : placementOf(row);
    // One drawing may show several lines or spools, each with its own weld 1.
    const holder = taken.get(spotOf(placement, code));
    const part = (['line', 'spool'] as const).find((key) => {
      return row[key] && holder?.[key] && row[key] !== holder[key];
    });
    if (part) placement = waitingFor(joinParts(placement.loggedDrawing, row[part]));
    // Two welds in the file have the same name, so the row number keeps them apart.
    else if (holder && 'logged' in holder)
      placement = waitingFor(joinParts(placement.loggedDrawing, `row ${logged.row}`));
    if (!take(spotOf(placement, code), row))
      return skip(row, `another weld has the ID ${logged.code} there already`);
    if (!firstAdded.has(code)) firstAdded.set(code, row);
    found.rows.push({ logged, current: null, code: logged.code, placement });
  }

  function identifyUnmatched(row: RowName): void {
    const { code } = row.logged;
    const namesakes = byCode.get(row.code) ?? [];
    const [free, rival] = namesakes.filter(({ weld }) => !claimed.has(weld));
    if (ambiguous.has(row) && row.drawing) {
      const { number } = row.drawing;
      return skip(row, `${number} has more than one weld ${code}, and the row does not say which`);
    }
    if (!row.recordId && placeOf(row) === null && namesakes.length > 1)
      return skip(row, `weld ${code} is on several drawings, and the row names none`);

    // Rows of an export with record IDs of their own are different welds for certain.
    const namesake = row.recordId ? free : (free ?? namesakes[0] ?? firstAdded.get(row.code));
    const other = renumbered.get(row) ?? (isPerDrawing && row.drawing ? undefined : namesake);
    if (other) found.idClash ??= clashOf(row, other);
    if (!other || idsRestart !== false) return add(row);

    const same = renumbered.get(row) ?? (rival ? undefined : free);
    if (!same || claimed.has(same.weld))
      return skip(row, `weld ${code} is on ${placeOf(other) ?? 'no drawing'} already`);
    claimed.add(same.weld);
    update(row, same.weld);
    if (same.drawing && !found.rows.at(-1)?.placement)
      warn(row, `weld ${code} stays on ${same.drawing.text}`);
  }

  const repeatedIds = (): number =>
    taken.size - new Set([...taken.keys()].map((spot) => spot.slice(spot.lastIndexOf(' ')))).size;
  const repeatedBefore = repeatedIds();
  // Known welds first, since a renamed one frees its ID.
  await mapInSlices([...weldOf], progress, ([row, weld]) => update(row, weld));
  await mapInSlices(names.rows, progress, (row) => weldOf.has(row) || identifyUnmatched(row));
  found.rows.sort((a, b) => a.logged.row - b.logged.row);
  found.makesIdsPerDrawing = !isPerDrawing && repeatedIds() > repeatedBefore;
  return found;
}
