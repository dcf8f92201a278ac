import type { Href } from 'expo-router';
import { useEffect } from 'react';

import { createErrand } from '../shell/errand';
import { closeSource, type DrawingSource } from './drawing-source';

const errand = createErrand<DrawingSource, never>();

/** Opens the screen that works on the file. */
export const handOver = (source: DrawingSource, screen: Href): void =>
  void errand.send(screen, source);

/** Closed when the screen goes. Null on a screen that was reached by its address alone. */
export function useHandedSource(): DrawingSource | null {
  const source = errand.useCall()?.input ?? null;
  useEffect(() => () => void (source && closeSource(source)), [source]);
  return source;
}
