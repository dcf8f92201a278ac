// The titles, numbers and revisions of several pages that are imported together.
import type { DrawingInput } from './drawing-input';
import type { TitleBlock } from './title-block';
import { weldIdKey, weldIdSortKey } from '../welds/weld-ids';

/** By page number, only the fields that the user has typed in. */
export type TypedDetails = Record<number, Partial<DrawingInput>>;

export interface PageDetails extends DrawingInput {
  pageNumber: number;
}

/** A number that logged welds wait for. */
export interface AwaitedDrawing {
  number: string;
  key: string;
  weldCount: number;
}

/** In natural order, with the spellings of one number taken together. */
export function awaitedDrawings(
  logged: readonly { number: string | null; weldCount: number }[],
): AwaitedDrawing[] {
  const byOrder = new Map<string, AwaitedDrawing>();
  for (const { number, weldCount } of logged) {
    if (!number) continue;
    const order = weldIdSortKey(number);
    const known = byOrder.get(order) ?? { number, key: weldIdKey(number), weldCount: 0 };
    byOrder.set(order, { ...known, weldCount: known.weldCount + weldCount });
  }
  return [...byOrder].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, drawing]) => drawing);
}

/** `S-101` two pages on is `S-103`. A number with no digits cannot be counted on. */
function countedOn(number: string, pages: number): string {
  const [, head, digits, tail] = /^(.*\D|)(\d{1,15})(\D*)$/.exec(number.trim()) ?? [];
  if (!digits) return '';
  return `${head}${String(Number(digits) + pages).padStart(digits.length, '0')}${tail}`;
}

interface Known {
  suggestedTitle: (pageNumber: number, index: number) => string;
  /** By page number. */
  printed?: Record<number, TitleBlock>;
  awaited?: readonly AwaitedDrawing[];
}

/**
 * A page's typed values come first, then its title block's. Failing those, the last typed revision
 * repeats, and the last typed number continues through the log's drawings or else counts up.
 */
export function detailsOfSet(
  pageNumbers: readonly number[],
  typed: TypedDetails,
  { suggestedTitle, printed = {}, awaited = [] }: Known,
): PageDetails[] {
  let numbered = { pageNumber: 0, number: '', inLog: -1 };
  let revision = '';
  return pageNumbers.map((pageNumber, index) => {
    const [own, block] = [typed[pageNumber] ?? {}, printed[pageNumber] ?? {}];
    if (own.number !== undefined) {
      const sought = weldIdKey(own.number);
      const inLog = awaited.findIndex(({ key }) => key === sought);
      numbered = { pageNumber, number: own.number, inLog };
    }
    const pagesOn = pageNumber - numbered.pageNumber;
    const following =
      numbered.inLog < 0
        ? countedOn(numbered.number, pagesOn)
        : (awaited[numbered.inLog + pagesOn]?.number ?? '');
    revision = own.revision ?? revision;
    return {
      pageNumber,
      title: own.title?.trim() || block.title || suggestedTitle(pageNumber, index),
      number: own.number ?? block.number ?? following,
      revision: own.revision ?? block.revision ?? revision,
    };
  });
}
