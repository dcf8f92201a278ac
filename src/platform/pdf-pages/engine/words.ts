import { Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PrintedText } from '@/domain/title-block';

import type { Region } from '../types';

/** More than any title block holds. It bounds what crosses the bridge. */
const MOST_TEXTS = 2000;

/** The runs of level text that start in the region. A scan has none. */
export async function wordsOf(page: PDFPageProxy, region: Region): Promise<PrintedText[]> {
  const view = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const texts = items.flatMap((item) => {
    if (!('str' in item) || !item.str.trim()) return [];
    const [across, slope, , , x, baseline] = Util.transform(view.transform, item.transform);
    const [left, top] = [x / view.width - region.x, baseline / view.height - region.y];
    const isInside = left >= 0 && left <= region.width && top >= 0 && top <= region.height;
    if (!isInside || Math.abs(slope) > across / 10) return [];
    const { width, height } = item;
    return { text: item.str.trim(), x, y: baseline - height, width, height };
  });
  return texts.slice(-MOST_TEXTS);
}
