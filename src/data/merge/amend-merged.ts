// Each device amends what it knows to be printed. A merge adds only the amendments that neither could
// write, such as for an edit on one device to a record that the other had printed meanwhile.
import { str as crc32Of } from 'crc-32';

import type { Id } from '@/domain/records';
import {
  changesBetween,
  type Amendment,
  type Change,
  type PrintedRecord,
} from '@/domain/reports/amendment';
import { mergeFilterValues } from '@/domain/reports/amendment-scope';
import { weldIdSortKey } from '@/domain/welds/weld-ids';
import { groupBy } from '@/lib/group-by';
import { inBatches, mapInSlices, type Progress } from '@/lib/progress';
import { union } from '@/lib/union';

import { otherSide, rowIn, rowsIn, SIDES, type Merge, type Side } from './merge-state';
import { sheetChange } from './sheets';
import { keeperOf } from './twins';
import { addAmendments, compareWithPrinted, takeTouchedIds, type Printed } from '../amendments';
import { recordRestorations } from '../restorations';
import { amendments, days, entries, printedRecords, welds } from '../schema';
import { deleteRows, upsertRows } from '../sql/bulk';
import { isSameCell } from '../stamps/fields';
import { keyById } from '../stamps/record-tables';
import type { Db, Store } from '../store';

interface Version {
  side: Side;
  /** As that side holds it. */
  held: Printed;
  /** Under the IDs that stay, where twins were joined. */
  printed: Printed;
}

const inOrder = (numbers: string[]): string[] =>
  [...new Set(numbers)].sort((a, b) => (weldIdSortKey(a) < weldIdSortKey(b) ? -1 : 1));

function versionsOf(merge: Merge, id: Id): Version[] {
  const keptId = (own: Id): Id =>
    ([welds, entries, days].map((table) => keeperOf(merge, keyById(table, own))).find(Boolean)?.row
      .id as Id) ?? own;
  return SIDES.flatMap((side) => {
    const held = merge[side].printed.get(id);
    return held
      ? { side, held, printed: { ...held, id: keptId(id), weldId: keptId(held.weldId) } }
      : [];
  });
}

/** Returns a test of whether an amendment that exists tells the holders of that side's reports. */
function toldAlready(
  merge: Merge,
): (version: Version, found: Amendment, change: Change, now?: PrintedRecord) => boolean {
  const byRecord = groupBy(rowsIn(merge, amendments), ({ recordId, weldId }) => recordId ?? weldId);
  return ({ side, held }, found, change, now) => {
    const made = byRecord.get(found.recordId!) ?? [];
    const namesAll = ({ reportNumbers }: Printed | Amendment): boolean =>
      held.reportNumbers.every((number) => reportNumbers.includes(number));
    const onlyOn = (one: Side): Amendment[] =>
      made.filter(({ id }) => !rowIn(merge[otherSide(one)], amendments, id));
    const incoming = onlyOn(otherSide(side));
    if (found.isDeletion) {
      const told = incoming.flatMap((each) => (each.isDeletion ? each.reportNumbers : []));
      return held.reportNumbers.every((number) => told.includes(number));
    }
    // The drawing register reports once for all that pins followed a revision.
    if (change.field === 'Pin' && sheetChange(merge, found.drawingId ?? '')) return true;
    const other = merge[otherSide(side)].printed.get(found.recordId!);
    const isOverruled = onlyOn(side).some(({ changes }) =>
      changes.some(({ field }) => field === change.field),
    );
    if (!other || !namesAll(other) || isOverruled) return false;
    return changesBetween(other.record, now).every(({ field }) => field !== change.field);
  };
}

export async function amendMerged(
  store: Store,
  db: Db,
  merge: Merge,
  progress: Progress,
): Promise<void> {
  const { here, there } = merge;
  const ids = new Set(await takeTouchedIds(db));
  await mapInSlices([...there.printed], progress, ([id, theirs]) => {
    if (!isSameCell(here.printed.get(id), theirs)) ids.add(id);
  });
  for (const id of ids) for (const { printed } of versionsOf(merge, id)) ids.add(printed.id);
  const byRecord = groupBy(
    [...ids].flatMap((id) => versionsOf(merge, id)),
    ({ printed }) => printed.id,
  );
  const isTold = toldAlready(merge);
  const earlierCount = groupBy(rowsIn(merge, amendments), ({ recordId }) => recordId);

  await inBatches([...byRecord.values()], progress, async (groups) => {
    const versions = groups.flat();
    const { current, found } = await compareWithPrinted(
      db,
      versions.map(({ printed }) => printed),
      store,
    );
    const made = versions.flatMap((version, at) => {
      const amendment = found[at];
      const changes = amendment?.changes.filter(
        (change) => !isTold(version, amendment, change, current.get(version.printed.id)?.record),
      );
      if (!amendment || !changes?.length) return [];
      const reportNumbers = inOrder(amendment.reportNumbers);
      // The same on every device that makes this merge, so it is listed once.
      const name = JSON.stringify([
        changes,
        reportNumbers,
        earlierCount.get(amendment.recordId)?.length,
      ]);
      return {
        ...amendment,
        id: `${amendment.recordId}-${crc32Of(name) >>> 0}`,
        changes,
        reportNumbers,
      };
    });
    await addAmendments(db, [...new Map(made.map((each) => [each.id, each])).values()]);

    const rows = groups.map((group) => {
      const all = SIDES.flatMap((one) =>
        group.flatMap(({ side, printed }) => (side === one ? printed : [])),
      );
      const [first, numbers] = [all[0]!, union(all.flatMap(({ reportNumbers }) => reportNumbers))];
      return {
        ...first,
        weldId: current.get(first.id)?.weldId ?? first.weldId,
        record: current.get(first.id)?.record ?? first.record,
        reportNumbers: numbers,
        filterValues: all
          .map(({ filterValues }) => filterValues)
          .reduce((a, b) => mergeFilterValues(a, b)),
      };
    });
    await deleteRows(
      db,
      printedRecords,
      ['id'],
      versions.flatMap(({ held }) => (current.has(held.id) ? [] : held)),
    );
    await upsertRows(
      db,
      printedRecords,
      rows.filter(({ id }) => current.has(id)),
    );
  });
  await recordRestorations(store, db, merge.projectId, new Set());
}
