import { fromBase64 } from '@exodus/bytes/base64.js';

import { dispatcher, EngineLost, type JobOptions } from './dispatcher';
import type {
  ByteSource,
  Compared,
  Comparison,
  OpenPdf,
  Output,
  Overlay,
  SheetTurner,
  Watch,
  WeldFinder,
} from './types';

const writingTo = ({ write, ...watch }: Output): JobOptions => ({
  ...watch,
  onPiece: (piece) => write(fromBase64(piece)),
});

/** Preloads the engine while the user is busy, since in a browser its code takes a second to load. */
export const expectPdf = (): void => void import('./pdf-engine').catch(() => undefined);

/** Rejects with a `Refusal` that names the cause. The caller closes what it opens. */
export async function openPdf(source: ByteSource, watch?: Watch): Promise<OpenPdf> {
  const id = dispatcher.attach(source);
  const close = (): void => dispatcher.detach(id);
  try {
    return {
      pageCount: await dispatcher.run(id, 'countPages', null, watch),
      measure: (first, count) => dispatcher.run(id, 'measure', { first, count }),
      bookmarks: () => dispatcher.run(id, 'bookmarks', null),
      words: (pageNumber, region, options) =>
        dispatcher.run(id, 'words', { pageNumber, region }, options),
      render: (view, output) => dispatcher.run(id, 'render', view, writingTo(output)),
      async picture(view, options) {
        let uri = `data:image/${view.format};base64,`;
        const onPiece = (piece: string): void => void (uri += piece);
        const size = await dispatcher.run(id, 'render', view, { ...options, onPiece });
        return { ...size, uri };
      },
      extract: (pageNumber, output) =>
        dispatcher.run(id, 'extract', pageNumber, writingTo(output)).catch((error: unknown) => {
          // The one job that needs the whole file in memory.
          if (error instanceof EngineLost) return false;
          throw error;
        }),
      close,
    };
  } catch (error) {
    close();
    throw error;
  }
}

/** Writes a JPEG of a picture with strokes over it. False if the picture cannot be read. */
export function drawOverPicture(
  picture: ByteSource,
  overlay: Overlay,
  output: Output,
): Promise<boolean> {
  const id = dispatcher.attach(picture);
  return dispatcher
    .run(id, 'drawOver', overlay, writingTo(output))
    .finally(() => dispatcher.detach(id));
}

/** Writes a PNG of two pictures' differences. */
export function comparePictures(
  older: ByteSource,
  newer: ByteSource,
  comparison: Comparison,
  output: Output,
): Promise<Compared> {
  const olderBytes = older.size;
  // A job has one source. The engine reads each picture apart, so no range spans both.
  const id = dispatcher.attach({
    size: olderBytes + newer.size,
    readRange: (start, end) =>
      start < olderBytes
        ? older.readRange(start, end)
        : newer.readRange(start - olderBytes, end - olderBytes),
  });
  return dispatcher
    .run(id, 'compare', { ...comparison, olderBytes }, writingTo(output))
    .finally(() => dispatcher.detach(id));
}

/** The engine stops with its last source. An empty one saves starting a web view for every file. */
export function holdEngine(): { close(): void } {
  const held = dispatcher.attach({ size: 0, readRange: async () => new Uint8Array() });
  return { close: () => dispatcher.detach(held) };
}

function reading<Result>(
  source: ByteSource,
  run: (id: number) => Promise<Result>,
): Promise<Result> {
  const id = dispatcher.attach(source);
  return run(id).finally(() => dispatcher.detach(id));
}

/** The caller closes what it opens. */
export const openSheetTurner = (): SheetTurner => ({
  turn: (file, format, turns, output) =>
    reading(file, (id) =>
      format === 'pdf'
        ? dispatcher.run(id, 'turnPage', turns, writingTo(output))
        : dispatcher.run(id, 'turnPicture', { turns, format }, writingTo(output)),
    ),
  ...holdEngine(),
});

/** The caller closes what it opens. */
export function openWeldFinder(): WeldFinder {
  return {
    onPage: (pdf, watch) => reading(pdf, (id) => dispatcher.run(id, 'findOnPage', 1, watch)),
    onPicture: (picture, watch) =>
      reading(picture, (id) => dispatcher.run(id, 'findOnPicture', null, watch)),
    ...holdEngine(),
  };
}
