import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { readTitleBlock, TITLE_BLOCK_REGION, type TitleBlock } from '@/domain/drawings/title-block';
import { rootMessage } from '@/lib/failures';
import type { OpenPdf } from '@/platform/pdf-pages/types';

/** `failure` is a message for the user, set if the page's text could not be read. */
export type ReadBlock = TitleBlock & { failure?: string };

const titleBlockOf = (pdf: OpenPdf, pageNumber: number, signal: AbortSignal): Promise<ReadBlock> =>
  pdf.words(pageNumber, TITLE_BLOCK_REGION, { signal }).then(readTitleBlock, (error: unknown) => ({
    failure: `The title block could not be read, so enter what it says. (${rootMessage(error)})`,
  }));

/**
 * Reads one page's title block, and returns any failure. It uses a layout effect, to queue ahead of
 * the slower rendering of the sheet.
 */
export function useTitleBlock(
  pdf: OpenPdf | null,
  pageNumber: number,
  onRead: (block: TitleBlock) => void,
): string | undefined {
  const notifyRead = useEffectEvent(onRead);
  const [last, setLast] = useState<{ pageNumber: number; failure?: string }>();
  useLayoutEffect(() => {
    if (!pdf) return;
    const work = new AbortController();
    void titleBlockOf(pdf, pageNumber, work.signal).then(({ failure, ...block }) => {
      if (work.signal.aborted) return;
      setLast({ pageNumber, failure });
      notifyRead(block);
    });
    return () => work.abort();
  }, [pdf, pageNumber]);
  return last?.pageNumber === pageNumber ? last.failure : undefined;
}

/** Reads the pages' title blocks one by one, and keeps earlier results when the pages change. */
export function useTitleBlocks(
  pdf: OpenPdf,
  pageNumbers: readonly number[],
): Record<number, ReadBlock> {
  const [blocks, setBlocks] = useState<Record<number, ReadBlock>>({});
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
