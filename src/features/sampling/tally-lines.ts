import { allLotsOf } from '@/domain/sampling/all-lots';
import type { Counts } from '@/domain/sampling/counts';
import { welderName } from '@/domain/sampling/sampling-words';
import { hasShortfall } from '@/domain/sampling/shortfalls';
import type { LotTally } from '@/domain/sampling/welder-tally';
import { searchKey } from '@/domain/welds/search-key';
import { remembering } from '@/lib/remembering';

export interface TallyView {
  search: string;
  isShortOnly: boolean;
  /** Each welder's lots are added up. */
  isSummed: boolean;
}

export const WHOLE_TALLY: TallyView = { search: '', isShortOnly: false, isSummed: false };

export interface TallyLine {
  lot: LotTally;
  /** A welder's key, or null for the whole lot. */
  welder: string | null;
  name: string;
  counts: Counts;
  startsLot: boolean;
}

/** Each lot's welders, and then the lot as a whole unless it has just one. */
export function tallyLines(lots: readonly LotTally[], view: TallyView): TallyLine[] {
  const wanted = searchKey(view.search);
  const matches = remembering((text) => wanted === '' || searchKey(text).includes(wanted));
  return (view.isSummed ? allLotsOf(lots) : lots).flatMap((lot) => {
    if (view.isShortOnly && !hasShortfall(lot)) return [];
    const isLotWanted = matches(lot.name);
    const lines = lot.rows
      .filter(({ counts }) => !view.isShortOnly || counts.toPick > 0)
      .filter(({ welder }) => isLotWanted || matches(welderName(welder)))
      .map(({ key, welder, counts }, at): TallyLine => {
        return { lot, welder: key, name: welderName(welder), counts, startsLot: at === 0 };
      });
    if (!isLotWanted || (lot.rows.length === 1 && lot.rows[0]?.welder)) return lines;
    const name = view.isSummed ? 'All welders' : 'Whole lot';
    return [
      ...lines,
      { lot, welder: null, name, counts: lot.counts, startsLot: lines.length === 0 },
    ];
  });
}
