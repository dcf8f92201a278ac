import { readFileName } from './file-name';
import type { IncomingSheet, SheetDetails } from './incoming-sheet';
import { drawingNameIn } from '../drawings/drawing-numbers';
import { weldIdKey } from '../welds/weld-ids';

export interface Reading {
  details: SheetDetails;
  /** Why the details need a look. */
  doubt: string | null;
}

/** A file name cannot hold every mark that a drawing number can. */
const lettersOf = (text: string): string => weldIdKey(text).replace(/[^\p{L}\d]/gu, '');

function doubtOf(sheet: IncomingSheet, named: SheetDetails): string | null {
  const { number, revision } = sheet.printed ?? {};
  if (!number) return named.number ? 'The number is from the file name.' : 'No number was found.';
  // The name of a file of several pages is that of the whole set.
  if (sheet.pageCount > 1) return null;
  const isNamed =
    lettersOf(sheet.fileName).includes(lettersOf(number)) ||
    lettersOf(number).includes(lettersOf(named.number));
  if (!isNamed) return `The file name says ${named.number}.`;
  return revision && named.revision && revisionKey(revision) !== revisionKey(named.revision)
    ? `The file name says Rev ${named.revision}.`
    : null;
}

/** The same for `01` and `1`. */
export const revisionKey = (label: string): string =>
  weldIdKey(label).replace(/^(\D*)0+(?=\d)/, '$1');

/** A number that ends in its sheet, such as `ISO-1 Sh 2`, gives that up to the sheet's own field. */
function withSheetApart(details: SheetDetails): SheetDetails {
  const { number, sheet } = drawingNameIn(details.number);
  return sheet ? { ...details, number, sheet } : details;
}

/** What the user typed; or else each detail from the title block, or failing that the file name. */
export function readingOf(sheet: IncomingSheet): Reading {
  if (sheet.typed) return { details: withSheetApart(sheet.typed), doubt: null };
  const named = readFileName(sheet.fileName);
  const ofPage = sheet.pageCount > 1 && {
    sheet: '',
    title: named.title && `${named.title}, page ${sheet.pageNumber}`,
  };
  const details = withSheetApart({ ...named, ...ofPage, ...sheet.printed });
  return {
    details: { ...details, title: details.title || details.number },
    doubt: doubtOf(sheet, named),
  };
}
