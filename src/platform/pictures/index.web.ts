import { takePicture } from './browser-camera';
import { jpegOnWhite } from './canvas';
import { fitWithin, largestOf } from './fit';
import { Undecodable, type PictureCopy, type Pictures } from './types';
import { pickedFrom } from '../files/browser-file';

function chooseFiles(multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple, hidden: true });
  // Safari sends no events to an input outside the document.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  }).finally(() => input.remove());
}

export const pictures: Pictures = {
  pick: async (source, multiple) =>
    (await (source === 'camera' ? takePicture() : chooseFiles(multiple))).map((file) =>
      pickedFrom(file),
    ),

  async shrink(file, facts, sizes) {
    const blob = new Blob([(await file.readRange(0, file.size)) as Uint8Array<ArrayBuffer>]);
    const { widthPx, heightPx } = fitWithin(facts, largestOf(sizes));
    // One side only, so that the shape is the decoder's own even where the header misleads.
    const side = widthPx >= heightPx ? { resizeWidth: widthPx } : { resizeHeight: heightPx };
    const bitmap = await createImageBitmap(blob, {
      ...(widthPx < facts.widthPx || heightPx < facts.heightPx ? side : {}),
      resizeQuality: 'high',
    }).catch((cause: unknown) => Promise.reject(new Undecodable(file.name, { cause })));
    try {
      const copies: PictureCopy[] = [];
      for (const { longestSide, quality } of sizes) {
        const size = fitWithin({ widthPx: bitmap.width, heightPx: bitmap.height }, longestSide);
        const jpeg = await jpegOnWhite(bitmap, size, quality);
        copies.push({ ...size, bytes: new Uint8Array(await jpeg.arrayBuffer()) });
      }
      return copies;
    } finally {
      bitmap.close();
    }
  },

  openSettings: null,
};
