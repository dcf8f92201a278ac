// What importing a log would do to a project. The preview shows it, and the command carries it out.
import { drawingFinder, drawingKeyOf, type NumberedDrawing } from './drawing-numbers';
import { mergeLogged, type Merge, type ProjectWeld } from './log-merge';
import type { Id, WeldIdScope } from './records';
import { during, mapInSlices, noPause, type Pause } from './slices';
import { weldIdKey } from './weld-ids';
import type { LoggedWeld, Meanings, RowRemark } from './weld-log';

export interface ImportTarget {
  weldIdScope: WeldIdScope;
  drawings: readonly NumberedDrawing[];
  welds: readonly ProjectWeld[];
}

export interface ImportChoices {
  meanings: Meanings;
  /** The answer to an `IdClash`. Until it is given, the welds count as different. */
  idsRestart?: boolean;
  /** Lets the log overwrite what the user has edited. */
  overwritesEdits?: boolean;
}

/** One ID on two drawings, in a project whose IDs are unique. */
export interface IdClash {
  code: string;
  drawings: [string | null, string | null];
}

export interface PlannedWeld extends Merge {
  logged: LoggedWeld;
  /** Null for a weld to add. */
  current: ProjectWeld | null;
  /** The drawing that a weld with none is to have, and the number that it goes by. */
  placement: { drawingId: Id | null; loggedDrawing: string | null } | null;
}

export interface ImportPlan {
  added: PlannedWeld[];
  changed: PlannedWeld[];
  unchanged: PlannedWeld[];
  skipped: RowRemark[];
  warnings: RowRemark[];
  idClash: IdClash | null;
  makesIdsPerDrawing: boolean;
}

/** An item with no key is in no group. */
async function groupBy<Item>(
  items: readonly Item[],
  pause: Pause,
  keyOf: (item: Item) => string | null,
): Promise<Map<string, Item[]>> {
  const groups = new Map<string, Item[]>();
  await mapInSlices(items, pause, (item) => {
    const key = keyOf(item);
    if (key !== null && !groups.get(key)?.push(item)) groups.set(key, [item]);
  });
  return groups;
}

export async function planImport(
  log: readonly LoggedWeld[],
  target: ImportTarget,
  choices: ImportChoices,
  pause = noPause,
): Promise<ImportPlan> {
  const findDrawing = drawingFinder(target.drawings);
  const names = new Map(target.drawings.map(({ id, number, title }) => [id, number ?? title]));
  const drawingOf = (weld: ProjectWeld): string | null =>
    names.get(weld.drawingId ?? '') ?? weld.loggedDrawing;
  const keyOf = (drawing: string | null, code: string): string =>
    `${weldIdKey(drawing ?? '')} ${weldIdKey(code)}`;

  // A weld that the user has renamed or moved is still found by what the log called it.
  const wait = during(pause, 0, 0);
  const byPlace = await groupBy(target.welds, wait, (weld) => keyOf(drawingOf(weld), weld.code));
  const byLogged = await groupBy(
    target.welds,
    wait,
    ({ last }) => last && keyOf(last.drawing, last.code),
  );
  const byCode = await groupBy(target.welds, wait, ({ code }) => weldIdKey(code));
  const rowsByCode = await groupBy(log, wait, ({ code }) => weldIdKey(code));
  const claimed = new Set<ProjectWeld>();
  const claim = (welds: ProjectWeld[] = []): ProjectWeld | undefined => {
    const weld = welds.find((one) => !claimed.has(one));
    if (weld) claimed.add(weld);
    return weld;
  };
  const keys = await mapInSlices(log, wait, ({ drawing, code }) => keyOf(drawing, code));
  const exact = keys
    .map((key) => claim(byLogged.get(key)))
    .map((weld, index) => weld ?? claim(byPlace.get(keys[index] ?? '')));

  const plan: ImportPlan = {
    ...{ added: [], changed: [], unchanged: [], skipped: [], warnings: [] },
    idClash: null,
    makesIdsPerDrawing: false,
  };
  const isPerDrawing = target.weldIdScope === 'drawing';
  const restarts = isPerDrawing || choices.idsRestart !== false;
  const addedCodes = new Map<string, LoggedWeld>();

  await mapInSlices(log, pause, (logged, index) => {
    const { row, code, drawing } = logged;
    const skip = (reason: string): void => void plan.skipped.push({ row, reason });
    let current = exact[index];
    if (!current) {
      const codeKey = weldIdKey(code);
      const namesakes = byCode.get(codeKey) ?? [];
      const [namesake] = namesakes;
      const earlier = addedCodes.get(codeKey);
      if (byPlace.has(keys[index] ?? '')) return skip(`another row is about weld ${code} already`);
      if (drawing === null && namesakes.length > 1) {
        return skip(`weld ${code} is on several drawings, and the row names none`);
      }
      // Where one side names no drawing, one weld of that ID on each side is the same weld.
      const isOnlyOne = namesakes.length === 1 && rowsByCode.get(codeKey)?.length === 1;
      if (namesake && isOnlyOne && (drawing === null || drawingOf(namesake) === null)) {
        current = claim(namesakes);
      }
      if (!current && (namesake || earlier) && !isPerDrawing) {
        const other = namesake ? drawingOf(namesake) : (earlier?.drawing ?? null);
        plan.idClash ??= { code, drawings: [other, drawing] };
        plan.makesIdsPerDrawing = restarts;
        if (!restarts) current = claim(namesakes);
        if (!restarts && !current)
          return skip(`weld ${code} is on ${other ?? 'no drawing'} already`);
        if (current) plan.warnings.push({ row, reason: `weld ${code} stays on ${other}` });
      }
      if (!current) addedCodes.set(codeKey, earlier ?? logged);
    }
    const needsDrawing = !current || (drawing !== null && drawingKeyOf(current) === '');
    const placement = needsDrawing
      ? { drawingId: findDrawing(drawing), loggedDrawing: drawing }
      : null;
    const merge = mergeLogged(logged, current, choices);
    const isChanged = placement || merge.changes.length > 0 || merge.results.length > 0;
    const list = !current ? plan.added : isChanged ? plan.changed : plan.unchanged;
    list.push({ ...merge, logged, current: current ?? null, placement });
  });
  return plan;
}
