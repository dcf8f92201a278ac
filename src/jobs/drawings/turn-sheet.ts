import { discardStaged, stageStream } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import type { Sheet, StoredPath } from '@/domain/records';
import { sheetOf } from '@/domain/revisions/revisions';
import { Refusal } from '@/lib/failures';
import type { SheetTurner } from '@/platform/pdf-pages/types';

import { stagingTogether, type Track } from '../staging-together';

const FORMATS = { png: 'png', jpg: 'jpeg', pdf: 'pdf' } as const;

/** Stages a copy of a sheet, turned clockwise by quarters. With no turn, it returns the sheet itself. */
export async function turnSheet(
  store: Store,
  openTurner: () => SheetTurner,
  sheet: Sheet,
  quarters: number,
  signal?: AbortSignal,
): Promise<Sheet> {
  const turns = quarters & 3;
  if (turns === 0) return sheet;
  const turner = openTurner();

  /** Null where the file is lost or damaged. */
  async function turnFile(
    path: StoredPath,
    extension: keyof typeof FORMATS,
    track: Track,
  ): Promise<StoredPath | null> {
    const file = await store.files.open(path);
    if (!file) return null;
    let isTurned = false;
    const copy = await track(
      stageStream(store, 'drawings', extension, async (write) => {
        isTurned = await turner.turn(file, FORMATS[extension], turns, { write, signal });
      }),
    );
    if (!isTurned) await discardStaged(store, [copy]);
    return isTurned ? copy : null;
  }

  return stagingTogether(store, signal, async (track) => {
    const { widthPx, heightPx, quarterTurns, ...kept } = sheetOf(sheet);
    const extension = sheet.imagePath.endsWith('.png') ? 'png' : 'jpg';
    const imagePath = await turnFile(sheet.imagePath, extension, track);
    const thumbnailPath = imagePath && (await turnFile(sheet.thumbnailPath, 'jpg', track));
    if (!imagePath || !thumbnailPath)
      throw new Refusal('This drawing’s picture is missing or damaged, so it cannot be rotated.');
    return {
      ...{ ...kept, imagePath, thumbnailPath },
      pdfPath: sheet.pdfPath && (await turnFile(sheet.pdfPath, 'pdf', track)),
      ...(turns % 2 ? { widthPx: heightPx, heightPx: widthPx } : { widthPx, heightPx }),
      quarterTurns: (quarterTurns + turns) & 3,
    };
  }).finally(() => turner.close());
}
