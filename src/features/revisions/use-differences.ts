import { useEffect, useState } from 'react';

import { storedSource } from '@/app-kit/files/stored-source';
import { useStore } from '@/app-kit/queries/store-context';
import { discardStaged, stageStream } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import { pinPlace } from '@/domain/pins/pin-arrangement';
import type { Sheet, StoredPath, Weld } from '@/domain/records';
import { UNMOVED, type Alignment } from '@/domain/revisions/alignment';
import { describeFailure, LOW_STORAGE } from '@/lib/failures';
import { comparePictures } from '@/platform/pdf-pages';
import type { Compared, Comparison } from '@/platform/pdf-pages/types';
import { color } from '@/ui/tokens';

/** A 3 mm letter on an A1 sheet is still 11 pixels high, at little over half the memory of 4096. */
const LONGEST_SIDE = 3072;
const NOT_COMPARED = 'The sheets could not be overlaid: a picture is damaged, or memory is short.';

export interface SheetPair {
  older: Sheet;
  newer: Sheet;
  alignment: Alignment;
  /** At their places on the newer sheet. */
  welds: readonly Weld[];
  trial?: Comparison['trial'];
}

export interface Differences {
  /** Neither this nor `failure` is there while the sheets are being compared. */
  path?: StoredPath;
  failure?: string;
  /** The welds around whose pins the drawing has changed. */
  affected: Weld[];
  /** How well each alignment in the pair's `trial` fits. */
  fits?: number[];
}

const UNDER_WAY: Differences = { affected: [] };

/**
 * Tolerance in pixels. Lines that were rescaled or matched by hand are further out than a
 * reprint's.
 */
function slackFor({ older, newer, alignment }: SheetPair): number {
  const isUnmoved = alignment.every((term, at) => term === UNMOVED[at]);
  return isUnmoved && older.widthPx === newer.widthPx ? 1 : 2;
}

async function stageDifferences(
  store: Store,
  pair: SheetPair,
  signal: AbortSignal,
): Promise<Differences> {
  const pinned = pair.welds.filter(pinPlace);
  const comparison = {
    alignment: pair.alignment,
    trial: pair.trial,
    longestSide: LONGEST_SIDE,
    slack: slackFor(pair),
    colors: { removed: color.removed, added: color.added },
    spots: pinned.flatMap((weld) => pinPlace(weld) ?? []),
  };
  const older = await storedSource(store.files, pair.older.imagePath);
  const newer = await storedSource(store.files, pair.newer.imagePath);
  let compared: Compared = { changedSpots: [], fits: [] };
  const path = await stageStream(store, 'drawings', 'png', async (write) => {
    compared = await comparePictures(older, newer, comparison, { write, signal });
  });
  return {
    path,
    fits: compared.fits,
    affected: compared.changedSpots.flatMap((index) => pinned[index] ?? []),
  };
}

/** Makes the overlay of two sheets, in a file that is kept until `pair` changes. */
export function useDifferences(pair: SheetPair): Differences {
  const store = useStore();
  const [made, setMade] = useState<Differences & { pair: SheetPair }>();
  useEffect(() => {
    const controller = new AbortController();
    const making = stageDifferences(store, pair, controller.signal).catch(
      (error: unknown): Differences => ({
        affected: [],
        failure: describeFailure(error) === LOW_STORAGE ? LOW_STORAGE : NOT_COMPARED,
      }),
    );
    void making.then((result) => controller.signal.aborted || setMade({ ...result, pair }));
    return () => {
      controller.abort();
      void making.then(({ path }) => discardStaged(store, path ? [path] : []));
    };
  }, [store, pair]);
  return made?.pair === pair ? made : UNDER_WAY;
}
