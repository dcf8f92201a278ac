import { valuesOf } from '@/domain/reports/printed-record';
import { pickKindText, withdrawalText } from '@/domain/sampling/picks';
import { formatInstant } from '@/lib/dates';

import { getFilterValues } from './filter-values';
import type { PrintedSubject } from './snapshot-part';
import { picks } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import { withPresentWelds } from '../sampling/picks';

/** Its result is a new entry, and its weld's end is the weld's amendment, so neither is watched here. */
export const printedPick: PrintedSubject = {
  idColumns: [picks.id],
  async describe(db, ids) {
    const rows = await db.select().from(picks).where(isOneOf(picks.id, ids));
    const valuesByWeld = await getFilterValues(db, rows);
    return (await withPresentWelds(db, rows)).map((pick) => ({
      id: pick.id,
      name: `${pick.method} pick of ${pick.weldName}`,
      values: valuesOf([
        ['kind', 'How', pickKindText(pick), pick.kind],
        ['pickedAt', 'Picked', formatInstant(pick.pickedAt), pick.pickedAt],
        [
          'withdrawal',
          'Withdrawn',
          withdrawalText(pick),
          [pick.withdrawnAt, pick.withdrawalReason],
        ],
      ]),
      filterValues: valuesByWeld.get(pick.weldId),
    }));
  },
};
