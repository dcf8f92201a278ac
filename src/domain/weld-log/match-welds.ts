// Which weld of the project each row of a log is about.
import { groupInSlices } from '@/lib/group-by';
import { mapInSlices, type Progress } from '@/lib/progress';

import type { Id } from '../records';
import type { ProjectWeld } from './import-target';
import { isElsewhere, resemblance } from './resemblance';
import { sheetKeyOf, type KnownName, type Names, type RowName, type WeldName } from './weld-names';
import { weldIdKey } from '../welds/weld-ids';

export interface WeldMatches {
  weldOf: Map<RowName, ProjectWeld>;
  claimed: Set<ProjectWeld>;
  /** Rows that fit several welds equally. */
  ambiguous: Set<RowName>;
}

/** One way to match: a row and a weld are candidates if their keys are equal and they fit. */
interface Way {
  keyOf(name: WeldName): string | null;
  rowKeyOf?(row: RowName): string | null;
  fits?(row: RowName, known: KnownName): boolean;
}

/** Comparing more pairs under one key would hold up the screen, and would only be guessing. */
const MOST_PAIRS = 2500;

const withCode =
  (partOf: (name: WeldName) => string | null | undefined) =>
  (name: WeldName): string | null => {
    const part = partOf(name);
    return part ? `${name.code} ${weldIdKey(part)}` : null;
  };

/** Whether it names a real drawing, not a line or spool used in place of one. */
const namesDrawing = ({ drawing, line, spool }: WeldName): boolean =>
  drawing !== null &&
  ![line, spool, `${line}${spool}`].some((part) => part && weldIdKey(part) === drawing.key);

/** A row copied in a spreadsheet has its original's record ID, so the weld ID is tried with it first. */
const BY_RECORD: Way[] = [
  { keyOf: withCode(({ recordId }) => recordId) },
  { keyOf: ({ recordId }) => recordId },
];

function sheetsFit(row: RowName, known: KnownName): boolean {
  const [given, own] = [row.drawing?.sheet, known.drawing?.sheet];
  if (!given || given === (own ?? '1')) return true;
  return !own && known.weld.last !== null && resemblance(row, known) >= 0;
}

const BY_DRAWING: Way[] = [
  { keyOf: withCode(({ drawing }) => drawing?.text) },
  { keyOf: (name) => name.drawing && `${name.code} ${sheetKeyOf(name)}` },
  { keyOf: withCode(({ drawing }) => drawing?.key), fits: sheetsFit },
];

const lacksDrawing = (row: RowName, known: KnownName): boolean =>
  !(namesDrawing(row) && namesDrawing(known)) && !isElsewhere(row, known);

const WITHOUT_DRAWING: Way[] = [
  { keyOf: ({ code, drawing }) => (drawing ? null : code), fits: lacksDrawing },
  { keyOf: withCode(({ line }) => line), fits: lacksDrawing },
  { keyOf: withCode(({ spool }) => spool), fits: lacksDrawing },
  {
    keyOf: withCode(({ drawing }) => drawing?.key),
    rowKeyOf: withCode(({ line, spool }) => line ?? spool),
    fits: lacksDrawing,
  },
];

/** Two welds of one key, which older records may hold, differ in how their IDs are typed. */
function score(row: RowName, known: KnownName): number {
  const isAsTyped = [known.weld.code, known.weld.last?.code].includes(row.logged.code);
  const clues = (isAsTyped ? 100 : 0) - (isElsewhere(row, known) ? 100 : 0);
  return clues + 2 * resemblance(row, known) + (row.drawing?.sheet === '1' ? 1 : 0);
}

/** Those with the highest score. */
function best<Item>(items: readonly Item[], scoreOf: (item: Item) => number): readonly Item[] {
  if (items.length < 2) return items;
  const scores = items.map(scoreOf);
  const highest = Math.max(...scores);
  return items.filter((_, at) => scores[at] === highest);
}

/**
 * The logged names that still identify their welds. A renamed or moved weld keeps its old one until
 * the log has its new name, or gives the old one to another weld.
 */
async function loggedNamesInUse(names: Names, progress: Progress): Promise<KnownName[]> {
  const keyOf = ({ code, drawing }: WeldName): string => `${code} ${drawing?.key}`;
  const presentOf = new Map(names.present.map((name) => [name.weld, name]));
  const rows = await groupInSlices(names.rows, progress, keyOf);
  const welds = await groupInSlices(names.present, progress, keyOf);
  const find = <Name extends WeldName>(
    among: Map<string, Name[]>,
    name: WeldName,
  ): Name | undefined =>
    among.get(keyOf(name))?.find(({ drawing }) => {
      return (drawing?.sheet ?? '1') === (name.drawing?.sheet ?? '1');
    });

  const loggedKeys = new Set(names.logged.map(keyOf));
  const inUse = await mapInSlices(names.logged, progress, (logged) => {
    const present = presentOf.get(logged.weld) ?? logged;
    const oldRow = keyOf(present) !== keyOf(logged) && find(rows, logged);
    if (!oldRow) return true;
    const [newRow, successor] = [find(rows, present), find(welds, logged)];
    const asBefore = resemblance(oldRow, logged);
    if (newRow) {
      const asNow = resemblance(newRow, present);
      return asNow === asBefore ? loggedKeys.has(keyOf(present)) : asNow < asBefore;
    }
    return !successor || resemblance(oldRow, successor) <= Math.max(0, asBefore);
  });
  return names.logged.filter((_, at) => inUse[at]);
}

/** Tries the most reliable ways first, each on the rows and welds that are still unmatched. */
export async function matchWelds(
  names: Names,
  findDrawing: (number: string | null) => Id | null,
  progress: Progress,
): Promise<WeldMatches> {
  const matches: WeldMatches = { weldOf: new Map(), claimed: new Set(), ambiguous: new Set() };
  const { weldOf, claimed, ambiguous } = matches;
  if (names.present.length === 0) return matches;

  function pair(rows: RowName[], welds: KnownName[], { fits = () => true }: Way): void {
    if (rows.length * welds.length > MOST_PAIRS) return;
    for (const row of rows) {
      const free = welds.filter((known) => !claimed.has(known.weld) && fits(row, known));
      const [known, rival] = best(free, (each) => score(row, each));
      if (rival) ambiguous.add(row);
      if (!known || rival) continue;
      const open = rows.filter((each) => !weldOf.has(each) && fits(each, known));
      // Of rows that are alike in everything, the first is the old one: a log grows at its end.
      if (best(open, (each) => score(each, known))[0] !== row) continue;
      weldOf.set(row, known.weld);
      claimed.add(known.weld);
    }
  }

  async function match(known: readonly KnownName[], ways: readonly Way[]): Promise<void> {
    for (const way of ways) {
      const free = known.filter(({ weld }) => !claimed.has(weld));
      const open = free.length > 0 ? names.rows.filter((row) => !weldOf.has(row)) : [];
      const rows = await groupInSlices(open, progress, way.rowKeyOf ?? way.keyOf);
      if (rows.size === 0) continue;
      const welds = await groupInSlices(free, progress, way.keyOf);
      await mapInSlices([...rows], progress, ([key, some]) =>
        pair(some, welds.get(key) ?? [], way),
      );
    }
  }

  const rowsByCode = await groupInSlices(names.rows, progress, ({ code }) => code);
  const weldsByCode = await groupInSlices(names.present, progress, ({ code }) => code);
  const onItsDrawing: Way = {
    keyOf: withCode(({ drawing }) => drawing?.key),
    fits: ({ drawing }, { weld }) =>
      Boolean(drawing?.sheet && weld.drawingId && findDrawing(drawing.text) === weld.drawingId),
  };
  const byIdAlone: Way = {
    keyOf: ({ code }) => code,
    fits: (row, known) =>
      (row.drawing === null
        ? !weldsByCode.get(row.code)?.[1]
        : known.drawing === null && (known.weld.last !== null || !rowsByCode.get(row.code)?.[1])) &&
      !isElsewhere(row, known),
  };
  const logged = await loggedNamesInUse(names, progress);
  await match(names.present, BY_RECORD);
  await match(names.logged, BY_RECORD);
  await match(logged, BY_DRAWING);
  await match(names.present, [...BY_DRAWING, onItsDrawing]);
  await match(logged, [...WITHOUT_DRAWING, byIdAlone]);
  await match(names.present, [...WITHOUT_DRAWING, byIdAlone]);
  return matches;
}
