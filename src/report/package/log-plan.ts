// Fits the weld log's columns to the page. The type never shrinks: fields that find no column go
// under each row, and stages that find none go on in a further table.
import { shareWidth } from '../parts/table';

interface Measured {
  least: number;
  wanted: number;
}

/** Between a cell's edge and its text. */
export const LOG_INSET = 4;

const leastOf = (columns: readonly Measured[]): number =>
  columns.reduce((sum, { least }) => sum + least + 2 * LOG_INSET, 0);

/** In order, in the fewest runs of about one length that each fit `room`. */
export function splitStages<Column extends Measured>(
  stages: readonly Column[],
  room: number,
): Column[][] {
  for (let count = 1; ; count++) {
    const startOf = (run: number): number => Math.floor((run * stages.length) / count);
    const runs = Array.from({ length: count }, (_, run) =>
      stages.slice(startOf(run), startOf(run + 1)),
    );
    if (count >= stages.length || runs.every((run) => leastOf(run) <= room)) return runs;
  }
}

export const roomBeside = (columns: readonly Measured[], width: number): number =>
  width - leastOf(columns);

/** Those that fit `room`, taken in their order. */
export function fittingIn<Column extends Measured>(
  candidates: readonly Column[],
  room: number,
): Column[] {
  const taken: Column[] = [];
  for (const column of candidates) if (leastOf([...taken, column]) <= room) taken.push(column);
  return taken;
}

/** Spare room goes first to the columns that wrap, then to all alike. */
export function placeColumns<Column extends Measured>(
  columns: readonly Column[],
  width: number,
): (Column & { x: number; width: number })[] {
  const spare = roomBeside(columns, width);
  const lacking = columns.map(({ least, wanted }) => wanted - least);
  const over = spare - lacking.reduce((sum, each) => sum + each);
  const added =
    over >= 0 ? lacking.map((each) => each + over / columns.length) : shareWidth(lacking, spare);
  let edge = 0;
  return columns.map((column, index) => {
    const placed = { ...column, x: edge + LOG_INSET, width: column.least + (added[index] || 0) };
    edge += placed.width + 2 * LOG_INSET;
    return placed;
  });
}
