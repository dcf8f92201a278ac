import type { TableRow } from '../table';
import type { Header } from './header';

const OF_RESULTS = ['result', 'bare'];

function lastFilled(rows: readonly TableRow[], columns: number[]): number {
  return rows.findLastIndex(({ cells }) => columns.some((column) => cells[column]));
}

/** Runs of columns with an empty one between them. */
function blocksOf({ headings }: Header): number[][] {
  const blocks: number[][] = [[]];
  headings.forEach((heading, column) => (heading ? blocks.at(-1)?.push(column) : blocks.push([])));
  return blocks.filter((block) => block.length > 0);
}

/**
 * The columns of lists that share the log's rows and say nothing of its welds, such as a register
 * of welders. An empty column alone proves nothing, since logs use them as spacers.
 */
export function sideColumns(header: Header, rows: readonly TableRow[], id: number): Set<number> {
  const fieldOf = (column: number): string | undefined => header.meanings[column]?.field;
  const blocks = blocksOf(header);
  const main = blocks.find((block) => block.includes(id)) ?? [];
  const facts = main.filter((column) => column !== id && fieldOf(column));
  const mainFields = new Set(main.map(fieldOf));
  const lastWeld = lastFilled(rows, facts.length > 0 ? facts : [id]);
  const holdsNoWeld = ({ cells }: TableRow, among: number[]): boolean =>
    !cells[id] || (among.length > 0 && !among.some((column) => cells[column]));
  const strays = (columns: number[], among: number[]): number =>
    rows.filter((row) => holdsNoWeld(row, among) && columns.some((c) => row.cells[c])).length;

  const isSide = (block: number[]): boolean => {
    const fields = block.flatMap((column) => fieldOf(column) ?? []);
    const hasOwnIds = block.some((column) => {
      return fieldOf(column) === 'code' && (header.meanings[column]?.rank ?? 0) > 1;
    });
    if (hasOwnIds) return true;
    if (fields.some((field) => OF_RESULTS.includes(field))) return false;
    const filled = rows.filter(({ cells }) => block.some((column) => cells[column])).length;
    return (
      fields.some((field) => mainFields.has(field)) ||
      strays(block, facts) > filled / 10 ||
      (block.length <= 3 && filled > 0 && lastFilled(rows, block) < lastWeld / 2)
    );
  };
  // With no empty column between, a second list of welders is known by rows where it alone has
  // values.
  const firstWelder = main.find((column) => fieldOf(column) === 'welders') ?? Infinity;
  const unspaced = main.filter((column) => {
    if (fieldOf(column) !== 'welders' || column <= firstWelder) return false;
    const before = facts.filter((other) => other < column);
    return fieldOf(column - 1) !== 'welders' && strays([column], before) > 0;
  });
  return new Set([
    ...blocks.filter((block) => block !== main && isSide(block)).flat(),
    ...unspaced,
  ]);
}
