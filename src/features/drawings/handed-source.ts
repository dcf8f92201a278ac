import type { Href } from 'expo-router';

import { createErrand } from '../shell/errand';
import { closeSource, type DrawingSource } from './drawing-source';

const errand = createErrand<DrawingSource, never>();

/** Opens the screen that works on the file, and closes the file when that screen goes. */
export function handOver(source: DrawingSource, screen: Href): void {
  void errand.send(screen, source).then(() => closeSource(source));
}

/** Null on a screen that was reached by its address alone. */
export const useHandedSource = (): DrawingSource | null => errand.useCall()?.input ?? null;
