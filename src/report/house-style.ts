// Every colour, rule and size of type in the report. Colour is kept for statuses, and for one
// blue that still reads as dark in greyscale.
import type { ReportChoices } from '@/domain/reports/report';
import { REPORT_KINDS } from '@/domain/reports/report-kinds';

import type { Pen, TextStyle } from './pdf/canvas';
import type { Typeface, Weight } from './pdf/typeface';

export const APP_NAME = 'Welding Inspection Report';

export const reportTitle = ({ preset }: ReportChoices): string => REPORT_KINDS[preset.kind].title;

export const COLOR = {
  paper: '#FFFFFF',
  ground: '#EEF1F5',
  text: '#111820',
  textMuted: '#4A5563',
  accent: '#0B4A8F',
} as const;

export const RULE = {
  heavy: { color: COLOR.text, width: 1.1 },
  plain: { color: '#6B7785', width: 0.5 },
  hair: { color: '#C3CBD5', width: 0.4 },
} as const satisfies Record<string, Pen>;

export const MARGIN = 48;
/** Between a cell's edge and its text. */
export const INSET = 6;
export const SECTION_GAP = 22;

const TYPE = {
  title: ['strong', 30, 36, COLOR.text],
  longTitle: ['strong', 19, 24, COLOR.text],
  figure: ['strong', 17, 21, COLOR.text],
  heading: ['strong', 13, 18, COLOR.accent],
  subheading: ['strong', 11, 15, COLOR.text],
  lead: ['regular', 10, 13.5, COLOR.text],
  body: ['regular', 8.5, 11.5, COLOR.text],
  strong: ['strong', 8.5, 11.5, COLOR.text],
  soft: ['regular', 8.5, 11.5, COLOR.textMuted],
  label: ['strong', 7, 10, COLOR.textMuted],
  caption: ['regular', 7.5, 10, COLOR.text],
  small: ['regular', 7.5, 10, COLOR.textMuted],
  footer: ['regular', 7, 9.5, COLOR.textMuted],
} as const satisfies Record<string, [Weight, size: number, leading: number, color: string]>;

export type Styles = Record<keyof typeof TYPE, TextStyle>;

export function stylesOf(typeface: Typeface): Styles {
  const styles = Object.entries(TYPE).map(([name, [weight, size, leading, color]]) => [
    name,
    { fontFace: typeface[weight], size, leading, color },
  ]);
  return Object.fromEntries(styles) as Styles;
}
