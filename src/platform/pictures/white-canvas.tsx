'use dom';

import { toBase64 } from '@exodus/bytes/base64.js';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';

import { jpegOnWhite } from './canvas';

/** Long messages between the app and a web view can kill the view. */
const PIECE_LENGTH = 512 * 1024;

interface Props {
  quality: number;
  /** Returns a part of a PNG in base64, and nothing past its end. */
  read(start: number, length: number): Promise<string>;
  /** Takes a part of the JPEG in base64. */
  write(piece: string): Promise<void>;
  finish(failure: string | null): Promise<void>;
  dom?: DOMProps;
}

async function flatten({ quality, read, write }: Props): Promise<void> {
  let png = '';
  for (let piece; (piece = await read(png.length, PIECE_LENGTH));) png += piece;
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error('The picture could not be laid on white.'));
    image.src = `data:image/png;base64,${png}`;
  });
  const size = { widthPx: image.naturalWidth, heightPx: image.naturalHeight };
  const blob = await jpegOnWhite(image, size, quality);
  const jpeg = toBase64(new Uint8Array(await blob.arrayBuffer()));
  for (let start = 0; start < jpeg.length; start += PIECE_LENGTH) {
    await write(jpeg.slice(start, start + PIECE_LENGTH));
  }
}

/** Lays one PNG on white, which a phone's image manipulator cannot do. */
export default function WhiteCanvas(props: Props): null {
  const start = useEffectEvent(() => {
    flatten(props).then(
      () => props.finish(null),
      (error: Error) => props.finish(error.message),
    );
  });
  // It is mounted once for each picture.
  useEffect(() => start(), []);
  return null;
}
