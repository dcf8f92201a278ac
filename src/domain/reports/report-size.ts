import type { Photo, StoredPath } from '../records';
import type { ReportChoices } from './report';

/** Most mail servers take this much. */
export const EMAIL_BYTES = 20_000_000;

/** How many photos are sampled for size, since measuring thousands is slow. */
export const PHOTOS_WEIGHED = 200;

/** Up to this many welds a report is deflated whatever it holds, which takes little time. */
const SMALL_REPORT_WELDS = 30;

/** From so many photos a weld, the text is a small share of the file even undeflated. */
const MANY_PHOTOS = { full: 1 / 3, small: 1 };

export const isMostlyPhotos = (
  { photos, welds }: Record<'photos' | 'welds', number>,
  size: ReportChoices['photoSize'],
): boolean => welds > SMALL_REPORT_WELDS && photos >= MANY_PHOTOS[size] * welds;

/** What each adds to the file, besides pictures. Fitted to real reports; a test holds them to it. */
const BYTES = {
  welds: 430,
  records: 1420,
  entries: 100,
  historyLines: 220,
  characters: 1,
  dimensions: 40,
  photos: 300,
  amendments: 400,
};
const BYTES_OF_MAP = 3500;
/** Mostly the fonts, which grow with the letters in use. */
const BYTES_TO_START = { empty: 31_000, withWelds: 46_000 };
const GROWTH_UNDEFLATED = 3;

export interface ReportExtent {
  /** The file of each drawing that gets a map. */
  sheets: StoredPath[];
  counts: Record<keyof typeof BYTES, number>;
  /** A photo that entries share is stored once. */
  photoFileCount: number;
  somePhotos: Pick<Photo, 'path' | 'smallPath'>[];
  /** A Daily's general photos, which are all weighed. */
  dayPhotos: Pick<Photo, 'path' | 'smallPath'>[];
}

/** The file's size with either size of photo. Pictures go into it as they are stored. */
export async function estimateBytes(
  { sheets, counts, photoFileCount, somePhotos, dayPhotos }: ReportExtent,
  sizeOf: (path: StoredPath) => Promise<number | null>,
): Promise<Record<ReportChoices['photoSize'], number>> {
  async function weigh(paths: readonly StoredPath[]): Promise<number> {
    let bytes = 0;
    for (const path of paths) bytes += (await sizeOf(path)) ?? 0;
    return bytes;
  }
  const keys = Object.keys(BYTES) as (keyof typeof BYTES)[];
  const text = keys.reduce((sum, key) => sum + counts[key] * BYTES[key], 0);
  const rest =
    BYTES_TO_START[counts.welds > 0 ? 'withWelds' : 'empty'] +
    sheets.length * BYTES_OF_MAP +
    (await weigh(sheets));
  const share = photoFileCount / (somePhotos.length || 1);
  async function withPhotos(
    size: ReportChoices['photoSize'],
    file: 'path' | 'smallPath',
  ): Promise<number> {
    const photos = share * (await weigh(somePhotos.map((photo) => photo[file])));
    const general = await weigh(dayPhotos.map((photo) => photo[file]));
    return rest + general + text * (isMostlyPhotos(counts, size) ? GROWTH_UNDEFLATED : 1) + photos;
  }
  return { full: await withPhotos('full', 'path'), small: await withPhotos('small', 'smallPath') };
}
