// What a row calls its weld, and what the project and its earlier logs call theirs.
import { groupInSlices } from '@/lib/group-by';
import { mapInSlices, type Progress } from '@/lib/progress';

import {
  drawingNameIn,
  namedDrawings,
  withSheet,
  type DrawingName,
} from '../drawings/drawing-numbers';
import type { Id } from '../records';
import type { ImportTarget, ProjectWeld } from './import-target';
import type { LoggedWeld } from './weld-log';
import { weldIdKey } from '../welds/weld-ids';

export interface WeldName {
  /** The key of the weld ID. */
  code: string;
  /** `text` is as it was typed, with revision and sheet. */
  drawing: (DrawingName & { text: string }) | null;
  line: string | null;
  spool: string | null;
  recordId: Id | null;
}

export interface RowName extends WeldName {
  logged: LoggedWeld;
}

export interface KnownName extends WeldName {
  weld: ProjectWeld;
}

export interface Names {
  rows: RowName[];
  /** What a log last called each weld, so that one renamed or moved since is still found. */
  logged: KnownName[];
  present: KnownName[];
}

export const sheetKeyOf = ({ drawing }: WeldName): string | null =>
  drawing && `${drawing.key} ${drawing.sheet}`;

/** Where IDs restart and no column names the drawing, the line, spool or sheet is used instead. */
async function withDrawings(
  log: readonly LoggedWeld[],
  progress: Progress,
): Promise<readonly LoggedWeld[]> {
  const isBare = (row: LoggedWeld): boolean => row.drawing === null && !row.exported;
  const bare = log.filter(isBare);
  const ways: ((row: LoggedWeld) => Pick<LoggedWeld, 'drawing' | 'sheet'>)[] = [
    () => ({ drawing: null, sheet: null }),
    ({ facts, sheet }) => ({ drawing: facts.line, sheet }),
    ({ facts }) => ({ drawing: facts.spool, sheet: null }),
    ({ sheet }) => ({ drawing: sheet, sheet: null }),
    ({ facts, sheet }) => ({
      drawing: [facts.line, facts.spool].filter(Boolean).join(' ') || null,
      sheet,
    }),
  ];
  let best = { way: ways[0]!, toldApart: 0 };
  for (const way of ways) {
    if (best.toldApart === bare.length) break;
    const { size } = await groupInSlices(bare, progress, (row) => {
      const { drawing, sheet } = way(row);
      return `${drawing && withSheet(drawing, sheet)} ${weldIdKey(row.code)}`;
    });
    if (size > best.toldApart) best = { way, toldApart: size };
  }
  if (best.way === ways[0]) return log;
  return mapInSlices(log, progress, (row) => (isBare(row) ? { ...row, ...best.way(row) } : row));
}

export async function namesOf(
  log: readonly LoggedWeld[],
  target: ImportTarget,
  progress: Progress,
): Promise<Names> {
  const parsed = new Map<string, WeldName['drawing']>();
  function drawingIn(text: string | null | undefined): WeldName['drawing'] {
    if (!text) return null;
    if (!parsed.has(text)) parsed.set(text, { ...drawingNameIn(text), text });
    return parsed.get(text) ?? null;
  }
  const rows = await mapInSlices(await withDrawings(log, progress), progress, (logged) => ({
    logged,
    code: weldIdKey(logged.code),
    drawing: drawingIn(logged.drawing && withSheet(logged.drawing, logged.sheet)),
    line: logged.facts.line,
    spool: logged.facts.spool,
    recordId: logged.exported?.recordId ?? null,
  }));

  const register = new Map(namedDrawings(target.drawings).map((one) => [one.id, one]));
  const names: Names = { rows, logged: [], present: [] };
  await mapInSlices(target.welds, progress, (weld) => {
    const { last } = weld;
    // Version 1 kept a line as the location or, where IDs restarted, as the drawing.
    const line = last?.line === undefined ? (last?.facts.location ?? last?.drawing) : last.line;
    const common = { weld, line: line ?? null, spool: last?.facts.spool ?? null };
    const was = drawingIn(last?.drawing);
    const is = register.get(weld.drawingId ?? '') ?? drawingIn(weld.loggedDrawing);
    names.present.push({
      ...common,
      code: weldIdKey(weld.code),
      drawing: is?.sheet === null && is.key === was?.key ? { ...is, sheet: was.sheet } : is,
      recordId: weld.id,
    });
    if (!last) return;
    const recordId = last.exported?.recordId ?? null;
    names.logged.push({ ...common, code: weldIdKey(last.code), drawing: was, recordId });
  });
  return names;
}
