// Unlike a lost photo, a lost signature or seal stops the paper: it must not go out without one
// by accident.
import { signatureFromSvg, type Signature } from '@/domain/inspectors/signature';
import type { StoredPath } from '@/domain/records';
import { Refusal } from '@/lib/failures';

import type { LoadPicture, Picture, ReadFile } from './pdf/pictures';

export function readSignature(path: StoredPath, read: ReadFile): Promise<Signature> {
  return read(path)
    .then(signatureFromSvg)
    .catch(() => {
      throw new Refusal('The signature could not be read. Sign again, or choose No signature.');
    });
}

export async function readSeal(
  path: StoredPath | null,
  picture: LoadPicture,
): Promise<Picture | null> {
  if (!path) return null;
  const seal = await picture(path);
  if (seal) return seal;
  throw new Refusal(
    'The stamp or seal could not be read. Choose its picture again in the inspector’s profile, or remove it there.',
  );
}
