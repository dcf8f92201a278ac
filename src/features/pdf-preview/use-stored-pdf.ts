import { useEffect, useState } from 'react';

import { storedSource } from '@/app-kit/files/stored-source';
import { useStore } from '@/app-kit/queries/store-context';
import type { StoredPath } from '@/domain/records';
import { describeFailure } from '@/lib/failures';
import type { FileStore } from '@/platform/files/types';
import { openPdf } from '@/platform/pdf-pages';
import type { OpenPdf, Size } from '@/platform/pdf-pages/types';

type Opened = { pdf: OpenPdf; pages: Size[] } | { failure: string };

/** The app's own PDFs keep the entries of their pages together, or have one page. */
const CHUNK_BYTES = 256 * 1024;
/** Pages are measured in batches, so that rendering can run in between. */
const [FIRST_MEASURED, MEASURED_AT_ONCE] = [4, 100];

/** Open until `signal` is aborted. */
export async function openStoredPdf(
  files: FileStore,
  path: StoredPath,
  signal: AbortSignal,
): Promise<OpenPdf> {
  const source = { ...(await storedSource(files, path)), chunkBytes: CHUNK_BYTES };
  const pdf = await openPdf(source, { signal });
  if (signal.aborted) pdf.close();
  else signal.addEventListener('abort', pdf.close);
  return pdf;
}

/**
 * Keeps a stored PDF open while the caller is mounted. Undefined while it opens. Until all
 * pages are measured, the later ones are taken to be like the first.
 */
export function useStoredPdf(path: StoredPath): Opened | undefined {
  const { files } = useStore();
  const [opened, setOpened] = useState<Opened>();
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    async function open(): Promise<Opened> {
      const pdf = await openStoredPdf(files, path, signal);
      const pages = await pdf.measure(1, FIRST_MEASURED);
      const likely = Array.from({ length: pdf.pageCount }, (_, at) => pages[at] ?? pages[0]!);
      if (!signal.aborted) setOpened({ pdf, pages: likely });
      while (pages.length < pdf.pageCount) {
        pages.push(...(await pdf.measure(pages.length + 1, MEASURED_AT_ONCE)));
      }
      return { pdf, pages };
    }
    void open()
      .catch((error: unknown) => ({ failure: describeFailure(error) }))
      .then((result) => signal.aborted || setOpened(result));
    return () => controller.abort();
  }, [files, path]);
  return opened;
}
