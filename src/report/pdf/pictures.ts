import type { StoredPath } from '@/domain/records';

import type { Numbered, PdfDocument } from './pdfkit';

export interface Picture {
  object: Numbered;
  width: number;
  height: number;
}

export type ReadFile = (path: StoredPath) => Promise<Uint8Array>;

/** Null for a file that is missing or damaged. */
export type LoadPicture = (path: StoredPath) => Promise<Picture | null>;

const JPEG_END = '\xFF\xD9';
const PNG_END = 'IEND';
const TAIL_BYTES = 64;

/** A file cut short still has a good header, and would print as half a picture. */
export function isWhole(bytes: Uint8Array): boolean {
  const tail = String.fromCharCode(...bytes.subarray(-TAIL_BYTES));
  return tail.includes(bytes[0] === 0xff ? JPEG_END : PNG_END);
}

/** Each file is embedded once, unchanged, and its bytes are released straight away. */
export function pictureLoader(document: PdfDocument, read: ReadFile): LoadPicture {
  const pictures = new Map<StoredPath, Promise<Picture | null>>();

  function embed(bytes: Uint8Array): Picture | null {
    const image = isWhole(bytes) ? document.openImage(bytes) : null;
    if (!image?.width || !image.height) return null;
    const { width, height, bits, colorSpace } = image;
    if (colorSpace !== 'DeviceRGB') {
      image.embed(document);
      return { object: { id: image.obj.id }, width, height };
    }
    // A photo: pdfkit would copy its bytes first.
    const id = document.reserve();
    const shape = `/Width ${width}/Height ${height}/BitsPerComponent ${bits}`;
    document.putStream(id, `/Subtype/Image${shape}/ColorSpace/DeviceRGB/Filter/DCTDecode`, bytes);
    return { object: { id }, width, height };
  }

  return (path) => {
    const picture =
      pictures.get(path) ??
      read(path)
        .then(embed)
        .catch(() => null);
    pictures.set(path, picture);
    return picture;
  };
}
