// An entry closes only what its device held. Two lines of a weld that no copy held together are marked
// as unseen by each other, which the status rule respects whatever their dates say.
import type { Entry, HandStatus, Id } from '@/domain/records';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import { isOpenAmong, isTickedToClose } from '@/domain/statuses/open-items';
import { currentResults, isHandStatus } from '@/domain/statuses/stage-results';
import { openItemName } from '@/domain/statuses/status-words';
import { isSameStage } from '@/domain/welds/stages';

import { keepSavedOrder, keyOfLine, lineVersions, type VersionOn } from './line-versions';
import { ask, changedIn, edit, rowsIn, SIDES, type Merge, type Side } from './merge-state';
import { lineName, recordName } from './merge-words';
import { isPresent, type HeldRecord } from './project-copy';
import { historiesIn, type History } from '../queries/entries';
import { entries, handStatuses, welds } from '../schema';
import { keyById } from '../stamps/record-tables';

type Line = Entry | HandStatus;

/** A line that differs in one of these is another line, as far as closing goes. */
const DECIDING = ['method', 'statusName', 'dispositionName', 'performedAt'];

/** Returns a test of whether one copy held both lines, as they now read, on one weld. */
function heldTogether(merge: Merge, versionOn: VersionOn): (a: Line, b: Line) => boolean {
  function weldOn(side: Side, line: Line): unknown {
    const [key, held] = [keyOfLine(line), versionOn(side, line)];
    const { row } = merge.records.get(key) as HeldRecord;
    const isSame =
      held?.key !== key || DECIDING.every((column) => held.row[column] === row[column]);
    return isSame ? held?.row.weldId : undefined;
  }
  return (a, b) => SIDES.some((side) => weldOn(side, a) && weldOn(side, a) === weldOn(side, b));
}

/** Returns the lines that each has newly met, by its ID. */
function markUnseen(
  merge: Merge,
  lines: Line[],
  wereHeld: (a: Line, b: Line) => boolean,
): Map<Id, Id[]> {
  return new Map(
    lines.map((line) => {
      const known = line.unseenIds ?? [];
      const met = lines.flatMap((other) =>
        other === line || known.includes(other.id) || wereHeld(line, other) ? [] : other.id,
      );
      if (met.length > 0) edit(merge, keyOfLine(line), { unseenIds: [...known, ...met].sort() });
      return [line.id, met];
    }),
  );
}

function askAboutClosing(
  merge: Merge,
  weldId: Id,
  before: History<Entry>,
  met: Map<Id, Id[]>,
): void {
  const openIds = openStatusIds(merge.labels.statuses);
  const asNow = <L extends Line>(line: L): L =>
    merge.records.get(keyOfLine(line))!.row as unknown as L;
  // A tick was for the item as its device held it, so one on an item that has changed is asked again.
  for (const entry of before.entries) {
    const closes = entry.closes.filter(({ id }) => !met.get(entry.id)?.includes(id));
    if (closes.length < entry.closes.length) edit(merge, keyOfLine(entry), { closes });
  }
  const wasTicked = ({ id }: Entry, item: Line): boolean =>
    before.entries.some((entry) => entry.id === id && isTickedToClose(entry, item));
  const history = { entries: before.entries.map(asNow), byHand: before.byHand.map(asNow) };
  const { openItems, results, rivals } = currentResults(history, openIds);
  const passes = [...results, ...rivals].filter(
    (entry) => entry.statusId && !isOpenAmong(openIds)(entry),
  );
  for (const item of openItems) {
    const tick = { id: item.id, name: openItemName(item) };
    const ticked = (entry: Entry): Entry => ({ ...entry, closes: [...asNow(entry).closes, tick] });
    const wouldClose = (entry: Entry): boolean => {
      const all = history.entries.map((each) => (each === entry ? ticked(each) : each));
      return !currentResults({ ...history, entries: all }, openIds).openItems.includes(item);
    };
    const closer = passes.findLast(
      (entry) =>
        met.get(entry.id)?.includes(item.id) &&
        (isHandStatus(item) || isSameStage(entry.method, item.method) || wasTicked(entry, item)) &&
        wouldClose(entry),
    );
    if (!closer) continue;
    const answer = ask(merge, {
      id: `${keyOfLine(closer)} closes ${item.id}`,
      kind: 'closing',
      subject: recordName(merge, merge.records.get(keyById(welds, weldId)) as HeldRecord),
      detail: `The ${lineName(closer)} was recorded without the ${lineName(item)} in view. Does it close it?`,
      options: [
        { value: 'open', label: `No, the ${tick.name} stays open` },
        { value: 'closed', label: `Yes, the ${closer.dispositionName} closes it` },
      ],
      answer: 'open',
    });
    if (answer === 'closed') edit(merge, keyOfLine(closer), { closes: ticked(closer).closes });
  }
}

export function settleUnseenLines(merge: Merge): void {
  const changed = [...changedIn(merge, entries), ...changedIn(merge, handStatuses)].filter(
    isPresent,
  );
  const historyOf = historiesIn(rowsIn(merge, entries), rowsIn(merge, handStatuses));
  const versionOn = lineVersions(merge);
  const wereHeld = heldTogether(merge, versionOn);
  for (const weldId of new Set(changed.map(({ row }) => row.weldId as Id))) {
    const history = historyOf(weldId);
    const lines = [...history.entries, ...history.byHand];
    keepSavedOrder(merge, lines, versionOn);
    const met = markUnseen(merge, lines, wereHeld);
    if ([...met.values()].some((ids) => ids.length > 0))
      askAboutClosing(merge, weldId, history, met);
  }
}
