// A pin is a fraction of one sheet. Where the copies show different sheets of a drawing, or one
// sheet turned two ways, pins from the one that gives way are carried onto the other.
import type { BackupRow } from '@/domain/backup/backup';
import { hasSeen } from '@/domain/merge/stamp';
import { arrangementOf, pinColumns } from '@/domain/pins/pin-arrangement';
import type { Id, Weld } from '@/domain/records';
import {
  alignmentOf,
  carried,
  chained,
  inverseOf,
  UNMOVED,
  type Alignment,
} from '@/domain/revisions/alignment';
import { asStored, turnedPin, UNTURNED, type Turned } from '@/domain/revisions/quarter-turns';
import { alignmentOntoCurrent, isSuperseded, sheetOf } from '@/domain/revisions/revisions';
import { groupBy } from '@/lib/group-by';
import { distance } from '@/lib/plane';

import {
  changedIn,
  edit,
  GONE,
  makePresent,
  otherSide,
  put,
  rowIn,
  rowsIn,
  setPresence,
  SIDES,
  type Merge,
  type Side,
} from './merge-state';
import { isPresent, type HeldRecord, type ProjectCopy } from './project-copy';
import { drawings, revisionPins, revisions, welds, type PlacedOn } from '../schema';
import { fieldNamed, textOf } from '../stamps/fields';
import { keyById, recordTable } from '../stamps/record-tables';

/** As a fraction of the sheet. Carrying a pin there and back moves it by less. */
const SAME_PLACE = 1e-6;

const SHEET = fieldNamed(recordTable(drawings), 'sheet');
const PLACE = fieldNamed(recordTable(welds), 'place');

export const sheetIdOf = (drawing: BackupRow): Id => (drawing.revisionId ?? drawing.id) as Id;

type PastRevision = typeof revisions.$inferSelect;

export const placedOnOf = (drawing: BackupRow | undefined): PlacedOn | null =>
  drawing ? { sheetId: sheetIdOf(drawing), quarterTurns: drawing.quarterTurns as number } : null;

const pastByCopy = new WeakMap<ProjectCopy, Map<Id, PastRevision[]>>();

/** Oldest first. */
function pastRevisions(copy: ProjectCopy, drawingId: Id): PastRevision[] {
  if (!pastByCopy.has(copy)) {
    const all = rowsIn(copy, revisions).sort((a, b) => a.sequence - b.sequence);
    pastByCopy.set(
      copy,
      groupBy(all, (past) => past.drawingId),
    );
  }
  return pastByCopy.get(copy)!.get(drawingId) ?? [];
}

/** From one of a drawing's sheets, turned that way, onto the one that this copy shows. */
const toCurrent = (
  copy: ProjectCopy,
  drawingId: Id,
  sheetId: Id,
  { quarterTurns }: Turned = UNTURNED,
): Alignment | null =>
  alignmentOntoCurrent(
    { sheetId, quarterTurns },
    rowIn(copy, drawings, drawingId)!,
    pastRevisions(copy, drawingId),
  );

/** The side with a new revision, where the other has only turned the sheet that it supersedes. */
export function sideWithNewRevision(
  merge: Merge,
  rivals: Record<Side, HeldRecord>,
): Side | undefined {
  return SIDES.find((side) => {
    const [own, other] = [rivals[side].row, rivals[otherSide(side)].row];
    const isUnknownThere = !merge[otherSide(side)].records.has(keyById(revisions, sheetIdOf(own)));
    const history = pastRevisions(merge[side], own.id as Id).filter(isSuperseded);
    return isUnknownThere && history.some(({ id }) => id === sheetIdOf(other));
  });
}

/** Whether that side last moved the weld's pin along with its sheet, and not by hand. */
export function hasFollowedSheet(merge: Merge, side: Side, { row, stamps }: HeldRecord): boolean {
  const drawing = merge[side].records.get(keyById(drawings, row.drawingId));
  const [pin, sheet] = [stamps[PLACE.name], drawing?.stamps[SHEET.name]];
  return pin !== undefined && pin.deviceId === sheet?.deviceId && pin.count === sheet.count;
}

interface SheetChange {
  winner: Side;
  /** From the other side's sheet onto the winner's. */
  alignment: Alignment;
}

/** Null where both copies show the same sheet. */
export function sheetChange(merge: Merge, drawingId: Id): SheetChange | null {
  const shown = (holder: Merge | ProjectCopy): string | undefined => {
    const drawing = rowIn(holder, drawings, drawingId);
    return drawing && textOf(SHEET.valuesIn(drawing));
  };
  const [own, theirs] = [shown(merge.here), shown(merge.there)];
  if (!own || !theirs || own === theirs) return null;
  const winner = shown(merge) === own ? 'here' : 'there';
  const [kept, lost] = [merge[winner], merge[otherSide(winner)]];
  const from = rowIn(lost, drawings, drawingId)!;
  // By way of the latest sheet that both know.
  for (const id of [
    ...pastRevisions(lost, drawingId).map((past) => past.id),
    sheetIdOf(from),
  ].reverse()) {
    const [back, on] = [toCurrent(lost, drawingId, id), toCurrent(kept, drawingId, id)];
    if (back && on) return { winner, alignment: chained(inverseOf(back), on) };
  }
  return { winner, alignment: alignmentOf(from, rowIn(kept, drawings, drawingId)!, null) };
}

/** From the sheet on which that side placed the weld, onto the merged one. Null where it is not known. */
function alignmentFor(merge: Merge, side: Side, { row, deletion }: HeldRecord): Alignment | null {
  const drawingId = row.drawingId as Id;
  const change = sheetChange(merge, drawingId);
  const own = deletion?.sheetId
    ? toCurrent(merge[side], drawingId, deletion.sheetId, deletion)
    : UNMOVED;
  return own && change && change.winner !== side ? chained(own, change.alignment) : own;
}

const placeOf = ({ row }: HeldRecord, alignment: Alignment | null): ReturnType<typeof carried> =>
  alignment
    ? carried(alignment, arrangementOf(row as unknown as Weld))
    : { pin: null, balloon: null };

/** Where two pins are one spot on different sheets: the side whose sheet stays. */
export function sideWithSamePlace(merge: Merge, rivals: Record<Side, HeldRecord>): Side | null {
  const { drawingId } = rivals.here.row;
  const change = drawingId === rivals.there.row.drawingId && sheetChange(merge, drawingId as Id);
  if (!change) return null;
  const [own, theirs] = SIDES.map(
    (side) => placeOf(rivals[side], alignmentFor(merge, side, rivals[side])).pin,
  );
  return (own && theirs ? distance(own, theirs) < SAME_PLACE : own === theirs)
    ? change.winner
    : null;
}

/** The winner's history stands. Sheets that only the other side has join it as reverted ones. */
function mergeHistory(merge: Merge, drawingId: Id, { winner, alignment }: SheetChange): void {
  const [kept, lost] = [merge[winner], merge[otherSide(winner)]];
  const [current, outgoing] = [
    rowIn(kept, drawings, drawingId)!,
    rowIn(lost, drawings, drawingId)!,
  ];
  // Turning a sheet changes neither its label nor its history.
  if (current.revisionId === outgoing.revisionId) return;
  const history = pastRevisions(kept, drawingId);
  edit(merge, keyById(drawings, drawingId), { revision: current.revision });
  const lostStamp = lost.records.get(keyById(drawings, drawingId))!.stamps[SHEET.name];
  const isUnseen = lostStamp && !hasSeen(kept.seen, lostStamp);
  for (const past of history) {
    // The side that turned a sheet no longer has the unturned files.
    const turned = isUnseen && past.id === sheetIdOf(outgoing) && sheetOf(outgoing);
    makePresent(merge, revisions, { ...past, ...turned });
  }
  const asPast = merge.records.get(keyById(revisions, sheetIdOf(current)));
  if (isPresent(asPast)) setPresence(merge, asPast.key, GONE);

  const last = {
    ...sheetOf(outgoing),
    id: sheetIdOf(outgoing),
    revision: outgoing.revision,
    endedAt: merge.now,
  };
  const rivals = [...pastRevisions(lost, drawingId), last].filter(
    ({ id }) => id !== sheetIdOf(current) && !kept.records.has(keyById(revisions, id)),
  );
  rivals.forEach((rival, at) => {
    const onward = toCurrent(lost, drawingId, rival.id);
    makePresent(merge, revisions, {
      ...rival,
      drawingId,
      sequence: (history.at(-1)?.sequence ?? 0) + 1 + at,
      toNext: null,
      fromCurrent: onward && asStored(inverseOf(chained(onward, alignment)), current, UNTURNED),
    });
  });
  if (!rivals.includes(last)) return;
  for (const weld of rowsIn(lost, welds)) {
    if (weld.drawingId !== drawingId || weld.pinX === null) continue;
    const pin = turnedPin(weld, outgoing, UNTURNED);
    makePresent(merge, revisionPins, { revisionId: last.id, weldId: weld.id, ...pin });
  }
}

function carryPin(merge: Merge, weld: HeldRecord): void {
  const place = textOf(PLACE.valuesIn(weld.row));
  const alignments = SIDES.flatMap((side) => {
    const own = merge[side].records.get(weld.key) as HeldRecord | undefined;
    return own?.row && textOf(PLACE.valuesIn(own.row)) === place
      ? [alignmentFor(merge, side, own)]
      : [];
  });
  if (!alignments.includes(UNMOVED))
    edit(merge, weld.key, pinColumns(placeOf(weld, alignments[0] ?? null)));
  if (!weld.deletion) return;
  const drawing = rowIn(merge, drawings, weld.row.drawingId)!;
  const sheet = { sheetId: sheetIdOf(drawing), quarterTurns: drawing.quarterTurns };
  put(merge, { ...merge.records.get(weld.key)!, deletion: { ...weld.deletion, ...sheet } });
}

export function mergeSheets(merge: Merge): void {
  for (const { row } of changedIn(merge, drawings).filter(isPresent)) {
    const change = sheetChange(merge, row.id as Id);
    if (change) mergeHistory(merge, row.id as Id, change);
  }
  for (const weld of changedIn(merge, welds)) {
    if (weld.presence === 'gone' || weld.row?.pinX == null) continue;
    // One that stays in Recently deleted as it was is carried when it is restored.
    const isAsDeleted = SIDES.some((side) => {
      const own = merge[side].records.get(weld.key);
      return (
        own?.deletion &&
        own.deletion === weld.deletion &&
        textOf(PLACE.valuesIn(own.row!)) === textOf(PLACE.valuesIn(weld.row!))
      );
    });
    if (!isAsDeleted) carryPin(merge, weld as HeldRecord);
  }
}
