import type { FoundWeld } from '@/domain/weld-finder/found-weld';
import { proposeWelds } from '@/domain/weld-finder/propose-welds';
import { sizeForPage, sizeForPicture } from '@/domain/weld-finder/working-size';
import type { Progress } from '@/lib/progress';

import { pixelsOf, release } from './canvas';
import { inkOf } from './ink';
import { withPage } from './kept-page';
import { otherEvents } from './other-events';
import { paintPage } from './paint-page';
import { readInk } from './read-ink';
import { sheetTextsOf } from './sheet-texts';
import type { Work } from './work';

const SLICE_MS = 16;
/** Of the task's time, roughly, before the search starts. */
const READING_SHARE = 0.5;
const INK = { byBrightness: true };

function searchProgress({ signal, advance }: Work): Progress {
  let due = 0;
  return async (fraction) => {
    if (fraction) advance(READING_SHARE + (1 - READING_SHARE) * fraction);
    if (Date.now() < due) return;
    await otherEvents();
    signal.throwIfAborted();
    due = Date.now() + SLICE_MS;
  };
}

export const findOnPage = (pageNumber: number, work: Work): Promise<FoundWeld[]> =>
  withPage(work.reading, pageNumber, async (page) => {
    const within = sizeForPage(page.getViewport({ scale: 1 }));
    const context = await paintPage(page, { within }, work.signal);
    const [ink, texts] = await Promise.all([
      inkOf(pixelsOf(context), INK).finally(() => release(context)),
      work.reading.document.then((pdf) => sheetTextsOf(page, pdf, within)),
    ]);
    return proposeWelds(ink, texts, searchProgress(work));
  });

export async function findOnPicture(_: null, work: Work): Promise<FoundWeld[]> {
  const { source } = work.reading;
  const ink = await readInk(await source.readRange(0, source.size), sizeForPicture, INK);
  return proposeWelds(ink, [], searchProgress(work));
}
