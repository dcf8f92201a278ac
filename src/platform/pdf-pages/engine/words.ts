import { Util, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import type { PrintedText } from '@/domain/drawings/printed-text';
import { contains } from '@/lib/plane';

import type { Region } from '../types';
import { LAYER_TAG } from '../worker/messages';

/** More than any title block holds. It bounds what crosses the bridge. */
const MOST_TEXTS = 2000;
/** Dimensions run both ways, so a sheet lies on its side only if far more of its text does. */
const UPRIGHT_WEIGHT = 4;

type Item = TextItem | { type: string; tag?: string | null };

async function shownRuns(pdf: PDFDocumentProxy, page: PDFPageProxy): Promise<TextItem[]> {
  const layers = await pdf.getOptionalContentConfig();
  const isHidden = (tag?: string | null): boolean =>
    !!tag?.startsWith(LAYER_TAG) && !layers.isVisible(JSON.parse(tag.slice(LAYER_TAG.length)));
  // Not getTextContent, which iterates the stream: Safari cannot.
  const stream: ReadableStream<{ items: Item[] }> = page.streamTextContent({
    includeMarkedContent: true,
  });
  const reader = stream.getReader();
  const runs: TextItem[] = [];
  const hiding: boolean[] = [];
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    for (const item of read.value.items) {
      if ('str' in item) {
        if (item.str.trim() && !hiding.includes(true)) runs.push(item);
      } else if (item.type === 'endMarkedContent') hiding.pop();
      else hiding.push(isHidden(item.tag));
    }
  }
  return runs;
}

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
