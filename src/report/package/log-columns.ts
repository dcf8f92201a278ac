import type { LoggedResult } from '@/domain/package/log-rows';
import type { ReportWeld } from '@/domain/reports/report';
import { fieldText, type ProjectField } from '@/domain/welds/project-fields';
import { mapInSlices } from '@/lib/progress';

import { entryPhrases, PHRASE_GAP, phraseLines, resultsCell, type LogSetting } from './log-cells';
import { mapTarget } from '../composition';
import { widthOf } from '../layout/lines';
import { paragraph, type Strip } from '../layout/strips';
import { KEY_WIDTH, statusKey } from '../parts/status-key';
import type { TextStyle } from '../pdf/canvas';

export interface LogRow {
  weld: ReportWeld;
  /** By stage. */
  results: LoggedResult[][];
}

export interface LogColumn {
  head: string;
  /** Of its text: the least at which no value breaks, and the most that it has use for. */
  least: number;
  wanted: number;
  cell(row: LogRow, width: number): Strip[];
  link?(row: LogRow): string | undefined;
}

/** One long value wraps, rather than take the room of other columns. */
const WIDEST_UNBROKEN = 84;
const WIDEST = 150;
/** Measuring only the longest few keeps a long log cheap; wider text still wraps. */
const MEASURED_TEXTS = 40;

function widest(texts: readonly string[], style: TextStyle): number {
  const longest = [...new Set(texts)].sort((a, b) => b.length - a.length).slice(0, MEASURED_TEXTS);
  return Math.max(0, ...longest.map((text) => widthOf(text, style)));
}

const wordsIn = (texts: readonly string[]): string[] =>
  [...new Set(texts)].flatMap((text) => text.split(' '));

function sized(
  { type }: LogSetting,
  head: string,
  unbroken: number,
  whole: number,
): Pick<LogColumn, 'head' | 'least' | 'wanted'> {
  const least =
    Math.min(WIDEST_UNBROKEN, Math.max(unbroken, widest(wordsIn([head]), type.label))) + 1;
  const headInTwoLines = 0.6 * widthOf(head, type.label);
  return { head, least, wanted: Math.max(least, headInTwoLines, Math.min(WIDEST, whole) + 1) };
}

export function weldColumn(setting: LogSetting, welds: readonly ReportWeld[]): LogColumn {
  const { names, styles, type, hasMap } = setting;
  const style = { ...type.strong, leading: styles.plain.leading };
  const drawingOf = (weld: ReportWeld): string =>
    names.drawing(weld.drawingId) ?? weld.loggedDrawing ?? '';
  const drawings = welds.map(drawingOf);
  const width = Math.max(
    widest(
      welds.map(({ code }) => code),
      style,
    ),
    widest(drawings, styles.muted),
  );
  return {
    ...sized(setting, drawings.some(Boolean) ? 'Weld and drawing' : 'Weld', width, width),
    cell: ({ weld }, room) => [
      ...paragraph(weld.code, style, room),
      ...paragraph(drawingOf(weld), styles.muted, room),
    ],
    link: ({ weld: { drawingId, pinX } }) =>
      drawingId && pinX !== null && hasMap(drawingId) ? mapTarget(drawingId) : undefined,
  };
}

export function statusColumn(setting: LogSetting, welds: readonly ReportWeld[]): LogColumn {
  const {
    status,
    styles: { strong: style },
  } = setting;
  const names = welds.map(({ statusId }) => status(statusId).name);
  return {
    ...sized(
      setting,
      'Status',
      KEY_WIDTH + widest(wordsIn(names), style),
      KEY_WIDTH + widest(names, style),
    ),
    cell: ({ weld }, width) => statusKey(setting, status(weld.statusId), width, { style }),
  };
}

/** A list breaks after its commas, so that `07 (root)` stays whole. */
const itemsIn = (text: string): string[] => text.replaceAll(', ', ',\n').split('\n');

export function fieldColumn(
  setting: LogSetting,
  welds: readonly ReportWeld[],
  { key, label }: ProjectField,
): LogColumn {
  const style = setting.styles.plain;
  const texts = [...new Set(welds.map((weld) => fieldText(weld, key)))];
  const space = widthOf(' ', style);
  return {
    ...sized(setting, label, widest(texts.flatMap(itemsIn), style), widest(texts, style)),
    cell: ({ weld }, width) =>
      phraseLines(
        setting,
        itemsIn(fieldText(weld, key)).map((text) => ({ text, style })),
        width,
        space,
      ),
  };
}

export async function stageColumn(
  setting: LogSetting,
  rows: readonly LogRow[],
  stage: string,
  index: number,
): Promise<LogColumn> {
  const { strong } = setting.styles;
  const results = rows.flatMap((row) => row.results[index] ?? []);
  const verdicts = results.map(({ words }) => words);
  let [unbroken, whole] = [
    KEY_WIDTH + widest(wordsIn(verdicts), strong),
    KEY_WIDTH + widest(verdicts, strong),
  ];
  await mapInSlices(results, setting.progress, ({ entry }) => {
    const widths = entry
      ? entryPhrases(setting, entry).map(({ text, style }) => widthOf(text, style))
      : [0];
    unbroken = Math.max(unbroken, ...widths);
    whole = Math.max(
      whole,
      widths.reduce((sum, width) => sum + PHRASE_GAP + width),
    );
  });
  return {
    ...sized(setting, stage, unbroken, whole),
    cell: (row, width) => resultsCell(setting, row.results[index] ?? [], width),
  };
}
