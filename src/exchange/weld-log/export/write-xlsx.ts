// SheetJS's free edition writes no bold, frozen or wrapping cells, and a two-line note needs the last.
import { joined } from '@/lib/pieces';
import { mapInSlices, meter, splitProgress, uncounted, type Progress } from '@/lib/progress';

import { textSource, zipWriter } from '../../zip-writer';
import { columnLetter } from '../table';
import { isEmpty, type Worksheet, type Value } from './worksheet';
import { fixedParts, MAIN, worksheetPath, STYLE } from './xlsx-parts';
import { heightOf, widthsOf } from './xlsx-sizes';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const [DAY_MS, SERIAL_OF_1970] = [86_400_000, 25_569];
const LONGEST_CELL = 32_767;

const hex = (character: string): string =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

const escaped = (text: string): string =>
  text
    .slice(0, LONGEST_CELL)
    .replace(/_(?=x[\da-f]{4}_)|[\0-\x08\x0b-\x1f\uFFFE\uFFFF]/gi, hex)
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');

const rangeOf = ({ rows }: Worksheet): string =>
  `$A$1:$${columnLetter((rows[0]?.length ?? 0) - 1)}$${rows.length}`;

async function worksheetXml(
  worksheet: Worksheet,
  indexOf: (text: string) => number,
  progress: Progress,
): Promise<string> {
  const widths = await widthsOf(worksheet.rows, uncounted(progress));
  const letters = widths.map((_, at) => columnLetter(at));
  function cell(value: Value, place: string, isHeading: boolean): string {
    if (isEmpty(value)) return '';
    if (typeof value === 'number') return `<c r="${place}" s="${STYLE.number}"><v>${value}</v></c>`;
    if (typeof value === 'string') {
      return `<c r="${place}" s="${isHeading ? STYLE.heading : STYLE.text}" t="s"><v>${indexOf(value)}</v></c>`;
    }
    const serial =
      Date.parse(`${value.day}T${value.time ?? '00:00'}:00Z`) / DAY_MS + SERIAL_OF_1970;
    return `<c r="${place}" s="${value.time ? STYLE.dateTime : STYLE.date}"><v>${serial}</v></c>`;
  }
  const rows = await mapInSlices(worksheet.rows, progress, (values, at) => {
    const cells = values.map((value, column) =>
      cell(value, `${letters[column]}${at + 1}`, at === 0),
    );
    return `<row r="${at + 1}"${heightOf(values, widths)}>${cells.join('')}</row>`;
  });
  const columns = widths.map(
    (width, at) =>
      `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1" style="${STYLE.text}"/>`,
  );
  return `<worksheet ${MAIN}><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
<sheetViews><sheetView workbookViewId="0"><pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/></sheetView></sheetViews>
<cols>${columns.join('')}</cols><sheetData>${rows.join('')}</sheetData>
<autoFilter ref="${rangeOf(worksheet).replaceAll('$', '')}"/><printOptions gridLines="1"/><pageSetup orientation="landscape" fitToHeight="0"/></worksheet>`;
}

export async function zipParts(
  parts: Record<string, string>,
  progress: Progress,
): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  const zip = zipWriter(async (piece) => void pieces.push(piece), 'deflated');
  const total = Object.values(parts).reduce((sum, { length }) => sum + length, 0);
  const advance = meter(total, progress);
  for (const [path, xml] of Object.entries(parts))
    await zip.add(path, textSource(DECLARATION + xml), advance);
  await zip.close();
  return joined(pieces);
}

/** The XML of each part of the workbook, by its path in the zip. */
export async function workbookParts(
  worksheets: Worksheet[],
  progress: Progress,
): Promise<Record<string, string>> {
  const strings = new Map<string, number>();
  const indexOf = (text: string): number => {
    if (!strings.has(text)) strings.set(text, strings.size);
    return strings.get(text) ?? 0;
  };
  const parts = fixedParts(
    worksheets.map((worksheet) => ({ name: worksheet.name, range: rangeOf(worksheet) })),
  );
  const counted = splitProgress(progress, worksheets, ({ rows }) => rows.length);
  for (const [index, [worksheet, step]] of counted.entries()) {
    parts[`xl/${worksheetPath(index)}`] = await worksheetXml(worksheet, indexOf, step);
  }
  const items = await mapInSlices(
    [...strings.keys()],
    uncounted(progress),
    (text) => `<si><t xml:space="preserve">${escaped(text)}</t></si>`,
  );
  parts['xl/sharedStrings.xml'] = `<sst ${MAIN}>${items.join('')}</sst>`;
  return parts;
}
