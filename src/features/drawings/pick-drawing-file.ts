import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';

import { pickDocument } from '@/app-kit/files/pick-document';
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
