// Stands in for the native sides of expo-image and the image manipulator.
// Pictures are really decoded, scaled and encoded.
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createCanvas, Image, type Canvas } from '@napi-rs/canvas';

import { deviceFolder } from './device-folder';

interface Size {
  width: number;
  height: number;
}

const newCachePath = () => join(deviceFolder, 'Caches', `${randomUUID()}.jpg`);

function scaled(source: Canvas | Image, { width, height }: Size) {
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').drawImage(source, 0, 0, width, height);
  return canvas;
}

class ImageRef {
  constructor(private held: Canvas | null) {}

  get canvas() {
    if (!this.held) throw new Error('Cannot use shared object that was already released');
    return this.held;
  }

  get width() {
    return this.canvas.width;
  }

  get height() {
    return this.canvas.height;
  }

  async saveAsync({ compress = 1 }) {
    const path = newCachePath();
    writeFileSync(path, this.canvas.encodeSync('jpeg', Math.round(compress * 100)));
    return { uri: pathToFileURL(path).href, width: this.width, height: this.height };
  }

  release() {
    this.held = null;
  }
}

export const nativeImage = {
  Image: ImageRef,
  async loadAsync({ uri }: { uri: string }, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    const image = Object.assign(new Image(), { src: readFileSync(fileURLToPath(uri)) });
    await image.decode();
    const scale = Math.min(1, maxWidth / image.width, maxHeight / image.height);
    const [width, height] = [Math.round(image.width * scale), Math.round(image.height * scale)];
    return new ImageRef(scaled(image, { width, height }));
  },
  clearDiskCache: async () => true,
  clearMemoryCache: async () => true,
};

export const nativeManipulator = {
  manipulate(source: ImageRef) {
    let { canvas } = source;
    return {
      resize(size: Size) {
        canvas = scaled(canvas, size);
        return this;
      },
      renderAsync: async () => new ImageRef(canvas),
      release() {},
    };
  },
};
