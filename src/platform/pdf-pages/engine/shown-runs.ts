import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import { LAYER_TAG } from '../worker/messages';

type Item = TextItem | { type: string; tag?: string | null };

/** The page's runs of text, less those on hidden layers. */
export async function shownRuns(pdf: PDFDocumentProxy, page: PDFPageProxy): Promise<TextItem[]> {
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
