// A signature must not come to stand under other words: a notice that one device closed while the
// other changed it is reopened, or stays as it was signed.
import type { Id } from '@/domain/records';
import { groupBy } from '@/lib/group-by';

import { keepLostValue } from './conflicts';
import {
  ask,
  changedIn,
  edit,
  GONE,
  otherSide,
  PRESENT,
  presentIn,
  setPresence,
  SIDES,
  type Merge,
  type Side,
} from './merge-state';
import { deviceInProse, recordName } from './merge-words';
import { isPresent, type HeldRecord, type ProjectCopy } from './project-copy';
import { notices, noticeWelds } from '../schema';
import { fieldNamed, fieldsBetween, textOf, type Field } from '../stamps/fields';
import { recordTable } from '../stamps/record-tables';

const CLOSING = fieldNamed(recordTable(notices), 'closing');

/** How the merged notice differs from the one that a side holds with the same closing. */
interface Unsigned {
  side: Side;
  signed: HeldRecord;
  fields: Field[];
  added: HeldRecord[];
  removed: HeldRecord[];
}

/** Reads the cited welds once, for all notices. */
function unsignedFinder(merge: Merge): (notice: HeldRecord) => Unsigned[] {
  const citedIn = (holder: Merge | ProjectCopy): Map<unknown, HeldRecord[]> =>
    groupBy(presentIn(holder, noticeWelds), ({ row }) => row.noticeId);
  const [cited, citedOn] = [
    citedIn(merge),
    { here: citedIn(merge.here), there: citedIn(merge.there) },
  ];
  // From the merged row, since the weld may have been joined to its twin.
  const weldOf = ({ key }: HeldRecord): Id => merge.records.get(key)!.row!.weldId as Id;
  const onlyIn = (some: HeldRecord[] = [], others: HeldRecord[] = []): HeldRecord[] => {
    const ids = new Set(others.map(weldOf));
    return some.filter((each) => !ids.has(weldOf(each)));
  };
  return ({ key, table, row }) =>
    SIDES.flatMap((side) => {
      const signed = merge[side].records.get(key);
      if (!isPresent(signed)) return [];
      const differs = ({ valuesIn }: Field): boolean =>
        textOf(valuesIn(signed.row)) !== textOf(valuesIn(row));
      if (differs(CLOSING)) return [];
      const [then, now] = [citedOn[side].get(row.id), cited.get(row.id)];
      const fields = fieldsBetween(table, signed.row, row).filter(differs);
      return { side, signed, fields, added: onlyIn(now, then), removed: onlyIn(then, now) };
    });
}

function settle(merge: Merge, notice: HeldRecord, unsigned: Unsigned): void {
  const { side, signed, fields, added, removed } = unsigned;
  const answer = ask(merge, {
    id: `${notice.key} stays closed`,
    kind: 'closing',
    subject: recordName(merge, notice),
    detail: `It was closed on ${deviceInProse(merge, side)} without the changes made on ${deviceInProse(merge, otherSide(side))}. Does it stay closed?`,
    options: [
      { value: 'open', label: 'No, reopen it with the changes' },
      { value: 'closed', label: 'Yes, without the changes' },
    ],
    answer: 'open',
  });
  if (answer === 'open') {
    keepLostValue(merge, notice, side, CLOSING);
    return edit(merge, notice.key, CLOSING.valuesIn({}));
  }
  for (const field of fields) {
    keepLostValue(merge, notice, otherSide(side), field);
    edit(merge, notice.key, field.valuesIn(signed.row));
  }
  for (const { key } of added) setPresence(merge, key, GONE);
  for (const { key } of removed) setPresence(merge, key, PRESENT);
}

export function settleClosedNotices(merge: Merge): void {
  if ([notices, noticeWelds].every((table) => changedIn(merge, table).length === 0)) return;
  const unsignedIn = unsignedFinder(merge);
  for (const notice of presentIn(merge, notices).filter(({ row }) => row.closing)) {
    const found = unsignedIn(notice);
    const isAsSigned = found.some(
      ({ fields, added, removed }) => fields.length + added.length + removed.length === 0,
    );
    if (found[0] && !isAsSigned) settle(merge, notice, found[0]);
  }
}
