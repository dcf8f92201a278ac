// Reads a drawing's details from a file name such as `S-101_Sh2_RevB_Column splices.pdf`.
import { baseName, type SheetDetails } from './incoming-sheet';
import { DRAWING_EXTENSION, namesNothing } from '../drawings/drawing-title';
import { DATE } from '../drawings/title-block-words';

/** What a browser or a file manager adds to a second file of one name. */
const COPY_MARK = /(?:\s\(\d{1,2}\)|\s(?:- )?copy(?: \d+)?)+$/i;
const END = String.raw`[)\]]?(?![a-z\d])`;
const REVISIONS = [
  new RegExp(
    String.raw`[\s,_([.-]rev(?:ision)?[\s._-]*([a-z]?\d{1,2}[a-z]?|[a-z]{1,2})${END}`,
    'i',
  ),
  /\[([A-Z]?\d{1,2}|[A-Z])\]/,
  /\(([A-Z])\)/,
];
const SHEETS = [
  new RegExp(
    String.raw`[\s,_(-](?:sheet|sht|sh)[\s._-]*0*(\d{1,3})(?:[\s_]*of[\s_]*\d+)?${END}`,
    'i',
  ),
  new RegExp(String.raw`[\s,_(]0*(\d{1,3})[\s_]*of[\s_]*\d+${END}`, 'i'),
];
/** Straight after the number: `_B`, ` R0`. */
const BARE_REVISIONS = [/^[\s_]R(\d{1,2})(?=$|[\s_])/, /^_([A-Z])(?=$|_)/, /^ ([A-Z])$/];
/** A word with a digit, with the short codes that are joined to it: `FR 3000.01`, `2041_ST_001`. */
const NUMBER =
  /(?:^|[\s_,])((?:[A-Z]{1,3}[ _])?[^\s_,]*\d[^\s_,]*(?:(?:_[A-Z]{1,3})*_[A-QS-Z]*\d[^\s_,]*)*)/g;
/** A date or a running number in front only sorts the files. */
const SORTING_PREFIX = /^(?:\d{1,3}[.)]?(?: - | )|(?:20\d\d-?[01]\d-?[0-3]\d)[\s_-]+)(?=\D.*\d)/;
const EDGES = /^[\s,.–-]+|[\s,–-]+$/g;

/** What the first pattern that matches has captured, and the text without that match. */
function take(text: string, patterns: readonly RegExp[]): [value: string, rest: string] {
  const pattern = patterns.find((each) => each.test(text));
  return pattern ? [pattern.exec(text)?.[1] ?? '', text.replace(pattern, '')] : ['', text];
}

/** Not a date, a count as in `Level 2`, or a phrase such as `frame-3p`. */
const isNumber = (text: string): boolean =>
  !DATE.test(text) && !/^\d{1,2}$/.test(text) && !/\p{Ll}{4}/u.test(text);

export function readFileName(fileName: string): SheetDetails {
  const name = baseName(fileName).replace(DRAWING_EXTENSION, '').replace(COPY_MARK, '');
  const asTitle = (text: string): string => text.replace(/[_\s]+/g, ' ').replace(EDGES, '');
  if (namesNothing(asTitle(name))) return { number: '', sheet: '', title: '', revision: '' };

  const [marked, unrevised] = take(name.replace(SORTING_PREFIX, ''), REVISIONS);
  const [sheet, rest] = take(unrevised, SHEETS);
  const found = [...rest.matchAll(NUMBER)].find(([, text = '']) => isNumber(text));
  if (!found) return { number: '', sheet, title: asTitle(rest), revision: marked.toUpperCase() };
  const [bare, after] = take(rest.slice(found.index + found[0].length), BARE_REVISIONS);
  return {
    number: (found[1] ?? '').replace(EDGES, ''),
    sheet,
    title: asTitle(`${asTitle(rest.slice(0, found.index))} ${asTitle(after)}`),
    revision: (marked || bare).toUpperCase(),
  };
}
