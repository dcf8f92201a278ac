import { useEffect, useLayoutEffect, useState } from 'react';

import { readTitleBlock, type TitleBlock } from '@/domain/title-block';
import type { OpenPdf, Region } from '@/platform/pdf-pages/types';
import { useSteadyCallback } from '@/ui/use-steady-callback';

const BOTTOM_RIGHT: Region = { x: 0.4, y: 0.5, width: 0.6, height: 0.5 };

/** Empty for a page that cannot be read: the import itself then gives the cause. */
const titleBlockOf = (pdf: OpenPdf, pageNumber: number, signal: AbortSignal): Promise<TitleBlock> =>
  pdf.words(pageNumber, BOTTOM_RIGHT, { signal }).then(readTitleBlock, () => ({}));

/** Reads one page. A layout effect, so that it goes before the drawing of the sheet, which takes longer. */
export function useTitleBlock(
  pdf: OpenPdf | null,
  pageNumber: number,
  onRead: (block: TitleBlock) => void,
): void {
  const handOver = useSteadyCallback(onRead);
  useLayoutEffect(() => {
    if (!pdf) return;
    const work = new AbortController();
    void titleBlockOf(pdf, pageNumber, work.signal).then((block) => {
      if (!work.signal.aborted) handOver(block);
    });
    return () => work.abort();
  }, [pdf, pageNumber, handOver]);
}

/** Reads the pages in turn, and keeps what it has read when others are asked for. */
export function useTitleBlocks(
  pdf: OpenPdf,
  pageNumbers: readonly number[],
): Record<number, TitleBlock> {
  const [blocks, setBlocks] = useState<Record<number, TitleBlock>>({});
  const next = pageNumbers.find((page) => !blocks[page]);
  useEffect(() => {
    if (next === undefined) return;
    const work = new AbortController();
    void titleBlockOf(pdf, next, work.signal).then((block) => {
      if (!work.signal.aborted) setBlocks((read) => ({ ...read, [next]: block }));
    });
    return () => work.abort();
  }, [pdf, next]);
  return blocks;
}
