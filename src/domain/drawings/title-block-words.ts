// The labels of a title block, and what a value under each may look like.

export const NUMBER =
  /^(?:(?:drawing|dwg|drg|iso|isometric|document|doc)\.?\s*(?:(?:drawing|dwg|drg)\.?\s*)?(?:(?:number|no|nr)\b|#)|zeichnungs-?(?:nummer|nr)\b)\.?/i;
/** Building drawings are numbered by sheet, but elsewhere that only counts pages. */
export const SHEET_NUMBER = /^sheet(?:\s*(?:number|no))?\b\.?/i;
export const SHEET = /^(?:sheet|sht|sh|blatt)\b\.?(?:\s*(?:number|no|nr)\b\.?)?/i;
/** `2`, `02 OF 05`, `2/5`: the sheet, and how many there are. */
export const SHEET_COUNT = /^0*([1-9]\d{0,2})(?:\s*(?:of|von|\/)\s*0*(\d{1,3})?)?$/i;
/** An isometric often goes by the line that it shows. */
export const LINE_NUMBER = /^(?:pipe\s*)?line\s*(?:number|no|nr|ref)\b\.?/i;
export const TITLE = /^(?:(?:drawing|dwg|sheet)\.?\s*(?:title|name)|title|benennung)\b/i;
export const DESCRIPTION = /^description\b/i;
export const REVISION =
  /^(?:(?:current\s+)?rev(?:ision)?|issue)\b\.?(?:\s*(?:number|no|nr)\b\.?)?/i;
const OTHER_LABEL = /^(?:size|scale|date|weight|material|drawn|checked|approved)\b|:$/i;

const LABELS = [NUMBER, SHEET_NUMBER, LINE_NUMBER, TITLE, DESCRIPTION, REVISION, OTHER_LABEL];
export const isLabel = (text: string): boolean => LABELS.some((label) => label.test(text));

/** Over a list of other drawings. */
export const REFERENCES = /^ref(?:erence)?s?\b/i;
/** Beside REV in the head of a table of revisions. */
export const CHANGE_COLUMN =
  /^(?:revision\s+|rev\.?\s+)?(?:description|details|remarks|amendments?|change|issued for)\b/i;

export const DATE =
  /^(?:\d\d?([./-])\d\d?\1(?:\d\d|(?:19|20)\d\d)|(?:19|20)\d\d([./-])\d\d?\2\d\d?|\d\d?[ ./-]?[a-z]{3}[ ./-]?(?:19|20)?\d\d)(?:\s|$)/i;
/** `1 OF 3`, `1/2`, `1:10`, and a lone digit or paper size. */
const COUNT_OR_SIZE = /^(?:\d{1,3}\s*(?:of|[/:])\s*\d{1,3}|\d|A[0-4])$/i;

export const isNumber = (text: string): boolean =>
  text.length <= 60 && /\d/.test(text) && !DATE.test(text) && !COUNT_OR_SIZE.test(text);
export const isSheetNumber = (text: string): boolean =>
  /^[A-Z]{1,3}[- .]?\d[\d.]*[A-Z]?$/.test(text) && !COUNT_OR_SIZE.test(text);
export const isTitle = (text: string): boolean => text.length <= 120 && /\p{L}{3}/u.test(text);

/** Short words that stand near REV. */
const SHORT_WORD = /^(?:BY|NO|OF|SH|DR|MM|NA|ID|XX)$/;
/** `B`, `AA`, `0`, `01`, `T0`, `P02`, `1A`, `A.1` */
export const isRevision = (text: string): boolean =>
  /^(?:[A-Z]{1,2}|[A-Z]{0,2}\.?\d{1,3}[A-Z]?|\d\.\d\d?)$/.test(text) && !SHORT_WORD.test(text);
