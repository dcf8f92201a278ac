// Reads a drawing's number, title and revision from the words printed in its title block. It only
// proposes, and gives nothing where it is unsure: the user sees the block beside the fields.
import type { DrawingInput } from './inputs/drawing-input';
import { distance, type Box } from './plane';

/** A run of text, in points from the sheet's top left. */
export interface PrintedText extends Box {
  text: string;
}

export type TitleBlock = Partial<DrawingInput>;

const NUMBER =
  /^(?:(?:drawing|dwg|drg|iso|isometric|document|doc)\.?\s*(?:number|no|nr|#)|zeichnungs-?(?:nummer|nr))\b\.?/i;
/** Building drawings are numbered by sheet, but elsewhere that only counts pages. */
const SHEET_NUMBER = /^sheet(?:\s*(?:number|no))?\b\.?/i;
const TITLE = /^(?:(?:drawing|dwg|sheet)\.?\s*(?:title|name)|title|benennung)\b/i;
const DESCRIPTION = /^description\b/i;
const REVISION = /^rev(?:ision)?\b\.?(?:\s*no\b\.?)?/i;
const OTHER_LABEL = /^(?:size|scale|date|weight|material|drawn|checked|approved)\b|:$/i;
const LABELS = [NUMBER, SHEET_NUMBER, TITLE, DESCRIPTION, REVISION, OTHER_LABEL];

/** In heights of the number's own lettering: a label further off belongs to some table. */
const BLOCK_REACH = 16;

const isNumber = (text: string): boolean => text.length <= 60 && /\d/.test(text);
const isSheetNumber = (text: string): boolean => /^[A-Z]{1,3}[- .]?\d[\d.]*[A-Z]?$/.test(text);
const isTitle = (text: string): boolean => text.length <= 120 && /\p{L}{3}/u.test(text);
/** Beside REV in the head of a table stand other short words. */
const COLUMN_HEAD = /^(?:BY|NO|OF|SH|SHT|DRN|DWN|DR|CHK|CKD|APP|APR|APD|ENG|EC[NO]|QTY)$/;
const isRevision = (text: string): boolean =>
  /^[A-Z\d]{1,3}$/.test(text) && !COLUMN_HEAD.test(text);

/** What a label heads: the rest of its run, or else the text under it, or else that beside it. */
function valueOf(label: PrintedText, name: RegExp, texts: readonly PrintedText[]): PrintedText[] {
  const rest = label.text.replace(name, '').replace(/^[\s:]+/, '');
  if (rest) return [{ ...label, text: rest }];
  const [right, bottom] = [label.x + label.width, label.y + label.height];
  const isLevel = ({ y, height }: Box): boolean => y < bottom - 1 && y + height > label.y;
  const next = texts
    .filter((text) => isLevel(text) && text.x >= right)
    .sort((a, b) => a.x - b.x)[0];
  const cellEnd = Math.min(next?.x ?? Infinity, right + 12 * label.height) - label.height;
  const under = texts
    .filter((text) => !isLevel(text) && text.y > label.y && text.y < bottom + 4 * label.height)
    .filter(({ x }) => x > label.x - label.height && x < Math.max(right, cellEnd))
    .sort((a, b) => a.y - b.y || a.x - b.x)[0];
  const beside = next && next.x < right + 4 * label.height ? next : undefined;
  // A value is never lettered smaller than its label.
  return [under, beside].flatMap((value) =>
    value && value.height >= label.height && !LABELS.some((other) => other.test(value.text))
      ? value
      : [],
  );
}

export function readTitleBlock(texts: readonly PrintedText[]): TitleBlock {
  const found = (name: RegExp, fits: (text: string) => boolean): PrintedText[] =>
    texts
      .filter(({ text }) => name.test(text))
      .flatMap((label) => valueOf(label, name, texts).find(({ text }) => fits(text)) ?? []);

  // Parts lists and reference drawings have the same labels, further from the corner.
  const [number] = [...found(NUMBER, isNumber), ...found(SHEET_NUMBER, isSheetNumber)].sort(
    (a, b) => b.x + 2 * b.y - (a.x + 2 * a.y),
  );
  if (!number) return {};
  const nearest = (values: PrintedText[]): string | undefined =>
    values
      .filter((value) => distance(value, number) < BLOCK_REACH * number.height + number.width)
      .sort((a, b) => distance(a, number) - distance(b, number))[0]?.text;
  const level = found(REVISION, isRevision).filter(
    // A table of revisions starts with the first, which may be long out of date.
    ({ y }) => Math.abs(y - number.y) < 3 * number.height,
  );
  const title = nearest(found(TITLE, isTitle)) ?? nearest(found(DESCRIPTION, isTitle));
  const revision = nearest(level);
  return { number: number.text, ...(title && { title }), ...(revision && { revision }) };
}
