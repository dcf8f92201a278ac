import { pickDocument } from '@/app-kit/files/pick-document';
import type { DrawingOrigin } from '@/jobs/drawings/drawing-source';
import type { PickedFile } from '@/platform/files/types';
import { expectPdf } from '@/platform/pdf-pages';

import { pickPictures } from '../pictures/pick-pictures';

export async function pickDrawingFile(origin: DrawingOrigin): Promise<PickedFile | null> {
  if (origin !== 'pdf') return (await pickPictures(origin))[0] ?? null;
  const picking = pickDocument(['application/pdf']);
  expectPdf();
  return picking;
}
