import { useEffect, useState } from 'react';

import { readTitleBlock, type TitleBlock } from '@/domain/title-block';
import type { OpenPdf, Region } from '@/platform/pdf-pages/types';

const BOTTOM_RIGHT: Region = { x: 0.4, y: 0.5, width: 0.6, height: 0.5 };

/** Empty for a page that cannot be read: the import itself then gives the cause. */
export const titleBlockOf = (
  pdf: OpenPdf,
  pageNumber: number,
  signal: AbortSignal,
): Promise<TitleBlock> =>
  pdf.words(pageNumber, BOTTOM_RIGHT, { signal }).then(readTitleBlock, () => ({}));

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
