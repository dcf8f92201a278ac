// The titles, numbers and revisions of several pages that are imported together.
import type { DrawingInput } from './inputs/drawing-input';

/** By page number, only the fields that the user has typed in. */
export type TypedDetails = Record<number, Partial<DrawingInput>>;

export interface PageDetails extends DrawingInput {
  pageNumber: number;
}

/** `S-101` two pages on is `S-103`. A number with no digits has no sequel. */
function countedOn(number: string, pages: number): string {
  const [, head, digits, tail] = /^(.*\D|)(\d{1,15})(\D*)$/.exec(number.trim()) ?? [];
  if (!digits) return '';
  return `${head}${String(Number(digits) + pages).padStart(digits.length, '0')}${tail}`;
}

/** A typed number counts on down the pages, and a typed revision repeats, until the next typed one. */
export function detailsOfSet(
  pageNumbers: readonly number[],
  typed: TypedDetails,
  suggestedTitle: (pageNumber: number, index: number) => string,
): PageDetails[] {
  let numbered = { pageNumber: 0, number: '' };
  let revision = '';
  return pageNumbers.map((pageNumber, index) => {
    const own = typed[pageNumber] ?? {};
    if (own.number !== undefined) numbered = { pageNumber, number: own.number };
    revision = own.revision ?? revision;
    return {
      pageNumber,
      title: own.title?.trim() || suggestedTitle(pageNumber, index),
      number: own.number ?? countedOn(numbered.number, pageNumber - numbered.pageNumber),
      revision,
    };
  });
}
