import type { Href } from 'expo-router';
import type { ReactElement } from 'react';

import { openSource, type DrawingOrigin } from '@/jobs/drawings/drawing-source';
import { openPdf } from '@/platform/pdf-pages';

import { openWithSource } from './import-input';
import { OriginButton, useOpening } from './origin-button';
import { pickDrawingFile } from './pick-drawing-file';

interface Props {
  label: string;
  question: string;
  /** The screen that receives the file. */
  next: Href;
}

/** Picks and opens the file of one sheet. */
export function SourceButton({ next, ...button }: Props): ReactElement {
  const opening = useOpening();
  const pickAndOpen = (origin: DrawingOrigin): void =>
    opening.attempt(async () => {
      const file = await pickDrawingFile(origin);
      if (!file) return;
      await opening.show(async (signal) =>
        openWithSource(await openSource(openPdf, origin, file, signal), next),
      );
    });
  return <OriginButton {...button} opening={opening} onChoose={pickAndOpen} />;
}
