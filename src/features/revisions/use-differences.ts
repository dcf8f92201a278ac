import { useEffect, useState } from 'react';

import { discardStaged, stageStream } from '@/data/staged-files';
import type { Store } from '@/data/store';
import type { Alignment } from '@/domain/alignment';
import { describeFailure, LOW_STORAGE } from '@/domain/failures';
import { pinPlace } from '@/domain/pin-arrangement';
import type { StoredPath, Weld } from '@/domain/records';
import { comparePictures } from '@/platform/pdf-pages';
import { color } from '@/ui/tokens';

import { useStore } from '../store/store-context';
import { storedSource } from '../store/stored-source';

/** A 3 mm letter on an A1 sheet is still 11 pixels high, at little over half the memory of 4096. */
const LONGEST_SIDE = 3072;
/** In pixels. Two scans of one line, matched by hand, lie about this far apart. */
const SLACK = 2;
const NOT_COMPARED = 'The sheets could not be overlaid: a picture is damaged, or memory is short.';

export interface SheetPair {
  olderPath: StoredPath;
  newerPath: StoredPath;
  alignment: Alignment;
  /** At their places on the newer sheet. */
  welds: readonly Weld[];
}

export interface Differences {
  /** Neither this nor `failure` is there while the sheets are being compared. */
  path?: StoredPath;
  failure?: string;
  /** The welds around whose pins the drawing has changed. */
  affected: Weld[];
}

const UNDER_WAY: Differences = { affected: [] };

async function stageDifferences(
  store: Store,
  pair: SheetPair,
  signal: AbortSignal,
): Promise<Differences> {
  const pinned = pair.welds.filter(pinPlace);
  const comparison = {
    alignment: pair.alignment,
    longestSide: LONGEST_SIDE,
    slack: SLACK,
    colors: { removed: color.removed, added: color.added },
    spots: pinned.flatMap((weld) => pinPlace(weld) ?? []),
  };
  const older = await storedSource(store.files, pair.olderPath);
  const newer = await storedSource(store.files, pair.newerPath);
  let changed: number[] = [];
  const path = await stageStream(store, 'drawings', 'png', async (write) => {
    changed = await comparePictures(older, newer, comparison, { write, signal });
  });
  return { path, affected: changed.flatMap((index) => pinned[index] ?? []) };
}

/** The overlay of two sheets, in a file that lasts while `pair` stays the same. */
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
