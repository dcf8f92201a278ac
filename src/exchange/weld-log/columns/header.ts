import { isOwnLayout } from '../own-layout';
import { MOST_COLUMNS, textOf, type TableRow } from '../table';
import { meaningUnder, type Meaning } from './heading-meaning';

/** A cover block can be long, but a header is never further down than this many filled rows. */
export const HEADER_SEARCH_ROWS = 80;
const DEEPEST_HEADER = 3;

export interface Header {
  /** Where its last row is among the table's rows. */
  index: number;
  /** By column, with the headings above it in front. */
  headings: string[];
  meanings: (Meaning | null)[];
  /** How much it looks like a weld log's. Zero without a column for the weld ID. */
  score: number;
}

const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** A heading reaches over the cells merged with it or, where merges were lost, the blanks beside it. */
function spread(row: TableRow, below: TableRow, width: number, isLeftwards: boolean): string[] {
  const headings = Array<string>(width).fill('');
  const columns = [...headings.keys()];
  let reaching = '';
  for (const column of isLeftwards ? columns.reverse() : columns) {
    const own = textOf(row.cells[row.spans?.get(column) ?? column]);
    const hasOneBelow = Boolean(below.cells[column]) && !below.continued?.includes(column);
    const heading: string = own || (hasOneBelow && !row.spans ? reaching : '');
    reaching = hasOneBelow ? heading : '';
    headings[column] = heading;
  }
  return headings;
}

function scoreOf(meanings: (Meaning | null)[]): number {
  const known = meanings.filter((meaning) => meaning !== null);
  const idRank = Math.max(0, ...known.map(({ field, rank }) => (field === 'code' ? rank : 0)));
  const kinds = new Set(known.map(({ field, method, pass }) => `${field} ${method} ${pass}`));
  // A column headed only `No` is a weld's where the rest is plainly about welding.
  const isWelding = known.some(({ field }) => ['welders', 'wps', 'weldDate'].includes(field));
  if (idRank === 0 || (idRank === 1 && !(isWelding && kinds.size > 3))) return 0;
  // `Weld` or `Joint` alone is also a word of ordinary prose.
  if (idRank === 2 && kinds.size === 1 && meanings.length > 1) return 0;
  const withMethod = known.filter(({ method, field }) => method && field !== 'bare').length;
  return idRank + kinds.size + known.length / 10 + withMethod / 2;
}

function stacked(
  rows: readonly TableRow[],
  index: number,
  depth: number,
  isLeftwards = false,
): Header {
  const [last, ...above] = rows.slice(index - depth + 1, index + 1).reverse() as [TableRow];
  const widest = Math.max(...[last, ...above].map(({ cells }) => cells.length));
  const width = Math.min(widest, MOST_COLUMNS);
  const uppers = (above as TableRow[])
    .map((row) => spread(row, last, width, isLeftwards))
    .reverse();
  const columns = Array.from({ length: width }, (_, column) => {
    const own = textOf(last.cells[last.spans?.get(column) ?? column]);
    const texts = [...new Set([...uppers.map((row) => row[column] ?? ''), own])].filter(Boolean);
    const lower = texts.pop() ?? '';
    const meaning =
      meaningUnder(texts.join(' '), lower) ??
      (texts.length > 1 ? meaningUnder(texts.at(-1) ?? '', lower) : null);
    return { heading: oneLine([...texts, lower].join(' ')), meaning };
  });
  const meanings = columns.map(({ meaning }) => meaning);
  const headings = columns.map(({ heading }) => heading);
  return { index, headings, meanings, score: scoreOf(meanings) };
}

const isTitle = ({ cells }: TableRow): boolean => cells.every((cell, at) => at === 0 || !cell);

/** The header that ends on that row, with the rows above it where they belong to it. */
export function headerAt(rows: readonly TableRow[], index: number): Header {
  let best = stacked(rows, index, 1);
  for (let depth = 2; depth <= Math.min(DEEPEST_HEADER, index + 1); depth++) {
    const [top, next] = [rows[index - depth + 1]!, rows[index - depth + 2]!];
    if (top.number + 1 !== next.number || isTitle(top)) break;
    const deeper = stacked(rows, index, depth);
    if (deeper.score > best.score) best = deeper;
    if (deeper.score === 0 || top.cells.filter(Boolean).length < 2) continue;
    // Each method may stand over the last of its columns. That is rare, so it must fit clearly better.
    const mirrored = stacked(rows, index, depth, true);
    if (mirrored.score > best.score + 0.9) best = mirrored;
  }
  return best;
}

/** Skips data rows quickly in a worksheet that is not a log, since scoring a heading is slow. */
function isMostlyValues({ cells }: TableRow): boolean {
  const texts = cells.filter(Boolean).map(textOf);
  return (
    texts.filter((text) => /\d/.test(text) && !/\p{L}{4}/u.test(text)).length > texts.length / 2
  );
}

export function findHeader(rows: readonly TableRow[]): Header | null {
  let best: Header | null = null;
  for (let index = 0; index < Math.min(rows.length, HEADER_SEARCH_ROWS); index++) {
    // Rows of welds follow a convincing header, and a header repeated among them is no better.
    if (best && best.score >= 8 && index > best.index + 12) break;
    if (isMostlyValues(rows[index]!)) continue;
    const header = headerAt(rows, index);
    // An own field's name and its first value could otherwise pass for a heading of two rows.
    if (isOwnLayout(header.headings)) return header;
    const idColumn = header.meanings.findIndex((meaning) => meaning?.field === 'code');
    const isWeld = /^\d+$/.test(textOf(rows[index]?.cells[idColumn]));
    if (!isWeld && header.score > (best?.score ?? 0)) best = header;
  }
  return best;
}
