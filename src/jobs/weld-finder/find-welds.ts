import type { Sheet } from '@/domain/records';
import type { FoundWeld } from '@/domain/weld-finder/found-weld';
import { describeFailure, Refusal } from '@/lib/failures';
import { stopIfCancelled, type Watch } from '@/lib/watch-job';
import type { FileStore } from '@/platform/files/types';
import type { WeldFinder } from '@/platform/pdf-pages/types';

type SheetFiles = Pick<Sheet, 'imagePath' | 'pdfPath'>;

export type Finding = { welds: FoundWeld[] } | { failure: string };

interface SetWatch<Item> extends Watch {
  /** Called as each sheet is done, so that the first can be looked at while the rest are searched. */
  onFound: (sheet: Item, finding: Finding) => void;
}

/** A stored PDF has one page, so nearly all of it is read. */
const CHUNK_BYTES = 256 * 1024;

async function search(
  files: FileStore,
  finder: WeldFinder,
  sheet: SheetFiles,
  watch: Watch,
): Promise<FoundWeld[]> {
  const page = sheet.pdfPath && (await files.open(sheet.pdfPath));
  try {
    if (page) return await finder.onPage({ ...page, chunkBytes: CHUNK_BYTES }, watch);
  } catch (error) {
    // The picture of a page that cannot be read still shows its dots, though not their numbers.
    if (!(error instanceof Refusal)) throw error;
  }
  const picture = await files.open(sheet.imagePath);
  if (!picture) throw new Refusal('This drawing’s picture is no longer on this device.');
  return finder.onPicture(picture, watch);
}

/** The weld dots of a stored drawing, in order along the pipe. It saves nothing. */
export function findWelds(
  files: FileStore,
  openFinder: () => WeldFinder,
  sheet: SheetFiles,
  watch: Watch = {},
): Promise<FoundWeld[]> {
  const finder = openFinder();
  return search(files, finder, sheet, watch).finally(() => finder.close());
}

/** One sheet is in memory at a time. One that fails does not stop the rest; Cancel does, and rejects. */
export async function findWeldsInSet<Item extends SheetFiles>(
  files: FileStore,
  openFinder: () => WeldFinder,
  sheets: readonly Item[],
  { signal, onProgress, onFound }: SetWatch<Item>,
): Promise<void> {
  const finder = openFinder();
  try {
    for (const [done, sheet] of sheets.entries()) {
      const advance = (fraction: number): void => onProgress?.((done + fraction) / sheets.length);
      const finding = await search(files, finder, sheet, { signal, onProgress: advance }).then(
        (welds) => ({ welds }),
        (error: unknown) => ({ failure: describeFailure(error) }),
      );
      stopIfCancelled(signal);
      advance(1);
      onFound(sheet, finding);
    }
  } finally {
    finder.close();
  }
}
