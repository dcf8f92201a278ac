import { Util, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PrintedText } from '@/domain/drawings/printed-text';
import { contains } from '@/lib/plane';

import type { Region } from '../types';
import { shownRuns } from './shown-runs';

/** More than any title block holds. It bounds what crosses the bridge. */
const MOST_TEXTS = 2000;
/** Dimensions run both ways, so a sheet lies on its side only if far more of its text does. */
const UPRIGHT_WEIGHT = 4;

/** The horizontal text that starts in the region, with the page rotated to read. A scan has none. */
export async function wordsOf(
  page: PDFPageProxy,
  pdf: PDFDocumentProxy,
  region: Region,
): Promise<PrintedText[]> {
  const runs = await shownRuns(pdf, page);
  const turns = [0, 90, 180, 270].map((turn) => {
    const view = page.getViewport({ scale: 1, rotation: page.rotate + turn });
    const texts = runs.flatMap(({ str, transform, ...size }) => {
      const [across, slope, , , x, baseline] = Util.transform(view.transform, transform);
      if (Math.abs(slope) > across / 10) return [];
      const [width, height] = [size.width * page.userUnit, size.height * page.userUnit];
      return { text: str.trim(), x, y: baseline - height, width, height };
    });
    return { view, texts, weight: texts.length * (turn === 0 ? UPRIGHT_WEIGHT : 1) };
  });
  const { view, texts } = turns.reduce((best, each) => (each.weight > best.weight ? each : best));
  return texts
    .filter(({ x, y, height }) =>
      contains(region, { x: x / view.width, y: (y + height) / view.height }),
    )
    .sort((a, b) => a.x + a.y - b.x - b.y)
    .slice(-MOST_TEXTS);
}
