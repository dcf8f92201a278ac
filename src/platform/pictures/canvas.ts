// Runs in a browser, and in the web view that a phone uses for transparent pictures.
import type { PixelSize } from './types';

export function jpegOnWhite(
  source: CanvasImageSource,
  { widthPx, heightPx }: PixelSize,
  quality: number,
): Promise<Blob> {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: widthPx,
    height: heightPx,
  });
  return new Promise<Blob>((resolve, reject) => {
    const context = canvas.getContext('2d');
    if (!context) throw new Error('There is too little memory for this picture.');
    context.fillStyle = 'white';
    context.fillRect(0, 0, widthPx, heightPx);
    context.imageSmoothingQuality = 'high';
    context.drawImage(source, 0, 0, widthPx, heightPx);
    canvas.toBlob(
      (blob) => (blob ? resolve(blob) : reject(new Error('The picture could not be encoded.'))),
      'image/jpeg',
      quality,
    );
    // Safari frees a canvas's memory only when it is emptied.
  }).finally(() => (canvas.width = 0));
}
