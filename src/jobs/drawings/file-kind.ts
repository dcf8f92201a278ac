import { DRAWING_EXTENSION } from '@/domain/drawings/drawing-title';
import type { PickedFile } from '@/platform/files/types';

/** By its name or, since some apps share a file without an extension, by its first bytes. */
export async function kindOfFile(file: PickedFile): Promise<'pdf' | 'zip' | 'picture'> {
  if (/\.pdf$/i.test(file.name)) return 'pdf';
  if (/\.zip$/i.test(file.name)) return 'zip';
  if (DRAWING_EXTENSION.test(file.name)) return 'picture';
  const head = String.fromCharCode(...(await file.readRange(0, Math.min(4, file.size))));
  // Office files are zips too.
  if (head === 'PK\x03\x04' && !/\.[a-z]{3,4}$/i.test(file.name)) return 'zip';
  return head.startsWith('\xFF\xD8') || head === '\x89PNG' ? 'picture' : 'pdf';
}
