import { useEffect, useState } from 'react';

import { describeFailure } from '@/domain/failures';
import type { StoredPath } from '@/domain/records';
import type { FileStore } from '@/platform/files/types';
import { openPdf } from '@/platform/pdf-pages';
import type { OpenPdf, Size } from '@/platform/pdf-pages/types';

import { useStore } from '../store/store-context';
import { storedSource } from '../store/stored-source';

type Opened = { pdf: OpenPdf; pages: Size[] } | { failure: string };

/** Open until `signal` is aborted. */
export async function openStoredPdf(
  files: FileStore,
  path: StoredPath,
  signal: AbortSignal,
): Promise<OpenPdf> {
  const pdf = await openPdf(await storedSource(files, path), { signal });
  if (signal.aborted) pdf.close();
  else signal.addEventListener('abort', pdf.close);
  return pdf;
}

/** Keeps a stored PDF open while the caller is mounted. Undefined while it opens. */
export function useStoredPdf(path: StoredPath): Opened | undefined {
  const { files } = useStore();
  const [opened, setOpened] = useState<Opened>();
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    async function open(): Promise<Opened> {
      const pdf = await openStoredPdf(files, path, signal);
      return { pdf, pages: await pdf.measure() };
    }
    void open()
      .catch((error: unknown) => ({ failure: describeFailure(error) }))
      .then((result) => signal.aborted || setOpened(result));
    return () => controller.abort();
  }, [files, path]);
  return opened;
}
