import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';

import { pickDocument, pickDocuments } from '@/app-kit/files/pick-document';
import type { DrawingOrigin } from '@/jobs/drawings/drawing-source';
import type { PickedFile } from '@/platform/files/types';
import { expectPdf } from '@/platform/pdf-pages';
import type { Answer } from '@/ui/ask';

import { pickPictures } from '../pictures/pick-pictures';

export const ORIGINS: Answer<DrawingOrigin>[] = [
  { value: 'library', label: 'Photo library', icon: Images },
  { value: 'camera', label: 'Camera', icon: Camera },
  { value: 'pdf', label: 'PDF file', icon: FileText },
];

export async function pickDrawingFile(origin: DrawingOrigin): Promise<PickedFile | null> {
  if (origin !== 'pdf') return (await pickPictures(origin))[0] ?? null;
  const picking = pickDocument(['application/pdf']);
  expectPdf();
  return picking;
}

/** Windows and some Android apps give a zip the second type. */
const SET_TYPES = [
  'application/pdf',
  'application/zip',
  'application/x-zip-compressed',
  'image/jpeg',
  'image/png',
];

/** As many as the user likes. The file picker offers zips and pictures too. */
export function pickDrawingFiles(origin: DrawingOrigin): Promise<PickedFile[]> {
  if (origin !== 'pdf') return pickPictures(origin, { multiple: origin === 'library' });
  const picking = pickDocuments(SET_TYPES);
  expectPdf();
  return picking;
}
