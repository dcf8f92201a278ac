import { cellAddress } from '../table';
import type { ReadRow } from './row-differences';

const DECIMAL = /^(\d+[.,])(\d*[1-9])$/;

/**
 * A spreadsheet makes 1.1 of the ID 1.10. Returns a function that says so of a second row for 1.1,
 * where it disagrees with the first, or where the log has a 1.9 or a 1.11 and no 1.10.
 */
export function lostZeroFinder(
  rows: readonly ReadRow[],
  idColumn: number,
): (later: ReadRow, disagrees: boolean) => string | null {
  const codes = new Set(rows.map(({ weld }) => weld.code));
  return ({ weld: { code, row } }, disagrees) => {
    const [, whole, decimals] = DECIMAL.exec(code) ?? [];
    if (!whole || codes.has(`${code}0`)) return null;
    const hasNeighbour = codes.has(`${code}1`) || codes.has(`${whole}${10 * Number(decimals) - 1}`);
    return disagrees || hasNeighbour
      ? `${cellAddress(row, idColumn)} repeats ${code}, which may be the ID ${code}0 that the spreadsheet took for a number`
      : null;
  };
}
