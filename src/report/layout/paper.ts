import type { ReportChoices } from '@/domain/reports/report';
import { fitInside, type Size } from '@/lib/plane';

const US_LETTER: Size = { width: 612, height: 792 };

/** Upright, in points. */
const PAPERS = {
  letter: US_LETTER,
  a4: { width: 595.28, height: 841.89 },
  tabloid: { width: 792, height: 1224 },
  a3: { width: 841.89, height: 1190.55 },
} satisfies Record<string, Size>;

export const paperOf = ({ paper }: ReportChoices): Size => PAPERS[paper];

export const mapPaperOf = ({ paper, mapPaper }: ReportChoices): Size =>
  PAPERS[mapPaper === 'same' ? paper : mapPaper];

export const landscape = ({ width, height }: Size): Size => ({
  width: height,
  height: width,
});

/** The largest size of that shape that fits the room. */
export function sizeToFit(shape: Size, room: Size): Size {
  const { width, height } = fitInside({ x: 0, y: 0, ...room }, shape);
  return { width, height };
}
