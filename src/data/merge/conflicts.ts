// One field with two values, of which neither replaced the other.
import { str as crc32Of } from 'crc-32';

import type { BackupRow } from '@/domain/backup/backup';
import type { Drawing, Id, Weld } from '@/domain/records';
import { revisionName } from '@/domain/revisions/revisions';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import { hasFieldValue } from '@/domain/welds/project-fields';
import { weldIdSortKey } from '@/domain/welds/weld-ids';
import { epochOf } from '@/lib/dates';

import {
  ask,
  makePresent,
  mergedProject,
  otherSide,
  rowIn,
  SIDES,
  type Merge,
  type Side,
} from './merge-state';
import { deviceName, fieldWords, recordName } from './merge-words';
import type { HeldRecord } from './project-copy';
import {
  hasFollowedSheet,
  placedOnOf,
  sheetIdOf,
  sideWithNewRevision,
  sideWithSamePlace,
} from './sheets';
import { drawings, entries, lostValues, welds, type PlacedOn } from '../schema';
import { isBlank, textOf, type Field } from '../stamps/fields';
import { filesOf, type RecordTable } from '../stamps/record-tables';

/** Each device's version of a record. */
export type Rivals = Record<Side, HeldRecord>;

export const isUnasked = ({ rules: { unasked } }: RecordTable, field: string): boolean =>
  unasked === 'all' || (unasked?.includes(field) ?? false);

/** Higher for the value that is less likely to pass a weld. */
function cautionOf(merge: Merge, { table: { table }, row }: HeldRecord, { name }: Field): number {
  if (table === welds)
    return mergedProject(merge).stageRules.filter(
      ({ field, value }) =>
        field === name.replace('ownValues.', '') &&
        hasFieldValue(row as unknown as Weld, field, value),
    ).length;
  if (table !== entries) return 0;
  const isOpen = openStatusIds(merge.labels.statuses).includes(row.statusId as Id);
  if (name === 'performedAt') return (isOpen ? 1 : -1) * epochOf(row.performedAt as string);
  // An open item, then no result, and last one that passes the weld.
  return name === 'result' ? 2 * Number(isOpen) + Number(!row.statusId) : 0;
}

/** How strongly a version is the default. It is the same on both devices, so they agree unasked. */
function meritOf(merge: Merge, rivals: Rivals, side: Side, field: Field): (number | string)[] {
  const { row } = rivals[side];
  const values = field.valuesIn(row);
  return [
    cautionOf(merge, rivals[side], field),
    field.name === 'sheet' ? weldIdSortKey(String(row.revision ?? '')) : '',
    Number(field.name === 'place' && !hasFollowedSheet(merge, side, rivals[side])),
    Number(!isBlank(values)),
    textOf(values).length,
    textOf(values),
  ];
}

function defaultSide(merge: Merge, rivals: Rivals, field: Field): Side {
  const [own, theirs] = [
    meritOf(merge, rivals, 'here', field),
    meritOf(merge, rivals, 'there', field),
  ];
  const at = own.findIndex((merit, index) => merit !== theirs[index]);
  return at >= 0 && own[at]! < theirs[at]! ? 'there' : 'here';
}

function joinedLists({ here, there }: Rivals, { name }: Field): BackupRow {
  const all = [here, there].flatMap(({ row }) => row[name] as unknown[]);
  const texts = [...new Set(all.map((each) => JSON.stringify(each)))].sort();
  return { [name]: texts.map((text) => JSON.parse(text) as unknown) };
}

function askAboutRevisions(merge: Merge, rivals: Rivals, answer: Side): Side {
  const drawingOn = (side: Side): Drawing => rivals[side].row as unknown as Drawing;
  if (sheetIdOf(rivals.here.row) === sheetIdOf(rivals.there.row)) return answer;
  const revised = sideWithNewRevision(merge, rivals);
  if (revised) return revised;
  return ask(merge, {
    id: `${rivals.here.key} sheet`,
    kind: 'revision',
    subject: recordName(merge, rivals.here),
    detail: 'Each device shows another revision. Which is current?',
    options: SIDES.map((value) => {
      return { value, label: `${deviceName(merge, value)}: ${revisionName(drawingOn(value))}` };
    }),
    answer,
  });
}

const sheetUnder = (merge: Merge, { row, deletion }: HeldRecord, side: Side): PlacedOn | null =>
  deletion?.sheetId
    ? { sheetId: deletion.sheetId, quarterTurns: deletion.quarterTurns }
    : placedOnOf(rowIn(merge[side], drawings, row.drawingId));

export function keepLostValue(
  merge: Merge,
  loser: HeldRecord,
  side: Side,
  field: Field,
  placedOn = field.name === 'place' ? sheetUnder(merge, loser, side) : null,
): void {
  const lost = field.valuesIn(loser.row);
  if (isBlank(lost)) return;
  const { label, text } = fieldWords(merge, loser, field);
  makePresent(merge, lostValues, {
    // The same on every device that settles this conflict, so it is listed once.
    id: `${loser.key.split('/').slice(1).join('-')}-${crc32Of(field.name + textOf(lost)) >>> 0}`,
    projectId: merge.projectId,
    recordKey: loser.key,
    field: field.name,
    lost,
    path: filesOf(loser.table, lost)[0] ?? null,
    placedOn,
    subject: recordName(merge, loser),
    label,
    words: text,
    heldBy: merge[side].inspectorName,
    lostAt: merge.now,
  });
}

/** Where the other side has only put a logged weld on that same drawing, which nobody does by hand. */
function sideWithOnlyPin(rivals: Rivals): Side | undefined {
  const { drawingId, loggedDrawing } = rivals.here.row;
  if (!loggedDrawing || drawingId !== rivals.there.row.drawingId) return undefined;
  const [pinned, other] = SIDES.filter((side) => rivals[side].row.pinX !== null);
  return other ? undefined : pinned;
}

function winningSide(merge: Merge, rivals: Rivals, field: Field): Side {
  const { table, key } = rivals.here;
  const answer = defaultSide(merge, rivals, field);
  if (isUnasked(table, field.name)) return answer;
  if (table.table === drawings && field.name === 'sheet')
    return askAboutRevisions(merge, rivals, answer);
  // The label goes with its sheet: see `mergeSheets`.
  if (table.table === drawings && field.name === 'revision')
    if (sheetIdOf(rivals.here.row) !== sheetIdOf(rivals.there.row)) return answer;
  const unmoved =
    table.table === welds &&
    field.name === 'place' &&
    (sideWithSamePlace(merge, rivals) ?? sideWithOnlyPin(rivals));
  if (unmoved) return unmoved;

  const wordsOn = (side: Side): ReturnType<typeof fieldWords> =>
    fieldWords(merge, rivals[side], field);
  const winner = ask(merge, {
    id: `${key} ${field.name}`,
    kind: 'field',
    subject: recordName(merge, rivals.here),
    detail: `The devices disagree on “${wordsOn('here').label}”. Which is right?`,
    options: SIDES.map((value) => {
      return { value, label: `${deviceName(merge, value)}: ${wordsOn(value).text}` };
    }),
    answer,
  });
  keepLostValue(merge, rivals[otherSide(winner)], otherSide(winner), field);
  return winner;
}

/** Returns the field's values. Those that lose go to Recently deleted. */
export function settleConflict(merge: Merge, rivals: Rivals, field: Field): BackupRow {
  if (rivals.here.table.rules.lists?.includes(field.name)) return joinedLists(rivals, field);
  return field.valuesIn(rivals[winningSide(merge, rivals, field)].row);
}
