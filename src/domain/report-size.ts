import type { Drawing, Photo, StoredPath } from './records';
import type { ReportChoices } from './report';

/** Most mail servers take this much. */
export const EMAIL_BYTES = 20_000_000;

/** The rest are taken to be like them, since asking for thousands of sizes is slow. */
export const PHOTOS_WEIGHED = 200;

/** What each adds to the file, besides pictures. Fitted to real reports; a test holds them to it. */
const BYTES = {
  welds: 700,
  records: 500,
  entries: 100,
  historyLines: 200,
  characters: 1,
  dimensions: 20,
  photos: 250,
  amendments: 300,
};
const BYTES_OF_EMPTY_REPORT = 25_000;
const BYTES_OF_MAP = 3000;

export interface ReportExtent {
  drawings: Drawing[];
  counts: Record<keyof typeof BYTES, number>;
  /** A photo that entries share is stored once. */
  photoFileCount: number;
  somePhotos: Pick<Photo, 'path' | 'smallPath'>[];
}

/** The file's size with either size of photo. Pictures go into it as they are stored. */
export async function estimateBytes(
  { drawings, counts, photoFileCount, somePhotos }: ReportExtent,
  sizeOf: (path: StoredPath) => Promise<number | null>,
): Promise<Record<ReportChoices['photoSize'], number>> {
  async function weigh(paths: readonly StoredPath[]): Promise<number> {
    let bytes = 0;
    for (const path of paths) bytes += (await sizeOf(path)) ?? 0;
    return bytes;
  }
  let rest = BYTES_OF_EMPTY_REPORT + drawings.length * BYTES_OF_MAP;
  for (const key of Object.keys(BYTES) as (keyof typeof BYTES)[]) rest += counts[key] * BYTES[key];
  rest += await weigh(drawings.map(({ pdfPath, imagePath }) => pdfPath ?? imagePath));
  const share = photoFileCount / (somePhotos.length || 1);
  return {
    full: rest + share * (await weigh(somePhotos.map(({ path }) => path))),
    small: rest + share * (await weigh(somePhotos.map(({ smallPath }) => smallPath))),
  };
}

/** `140 KB`, `4.3 MB`, `212 MB` */
export function fileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  return `${(kilobytes / 1000).toFixed(kilobytes < 100_000 ? 1 : 0)} MB`;
}
