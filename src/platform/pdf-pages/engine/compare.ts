import { inverseOf } from '@/domain/revisions/alignment';

import type { TaskInput } from '../protocol';
import type { Compared, Size } from '../types';
import { differencesOf, fitOf } from './differences';
import { laidOver } from './ink';
import { opaquePng } from './opaque-png';
import { overlayOf } from './overlay';
import { readInk } from './read-ink';
import type { Work } from './work';

function shrunk({ width, height }: Size, scale: number): Size {
  return { width: width * Math.min(1, scale), height: height * Math.min(1, scale) };
}

/** The job's source is the older picture and then the newer. */
export async function compare(
  { olderBytes, alignment, longestSide, trial, ...comparison }: TaskInput<'compare'>,
  { reading: { source }, signal, send }: Work,
): Promise<Compared> {
  const newer = await readInk(await source.readRange(olderBytes, source.size), (own) =>
    shrunk(own, longestSide / Math.max(own.width, own.height)),
  );
  const size = { width: newer.width, height: newer.height };
  const [a, b, c, d] = alignment;
  const areaOnNewer = Math.abs(a * d - b * c) * size.width * size.height;
  const older = await readInk(await source.readRange(0, olderBytes), (own) =>
    shrunk(own, Math.sqrt(areaOnNewer / (own.width * own.height))),
  );
  signal.throwIfAborted();
  const laid = await laidOver(older, size, inverseOf(alignment));
  const differences = await differencesOf(laid, newer, comparison);
  signal.throwIfAborted();
  await send(await opaquePng(overlayOf(newer, differences, comparison.colors)));
  const fits = trial?.alignments.map((each) => fitOf(older, newer, each, trial.area)) ?? [];
  return { changedSpots: differences.changedSpots, fits: await Promise.all(fits) };
}
