// An open file cannot travel in an address, so the Drawings tab leaves it here for the next screen.
import { useEffect, useState } from 'react';

import { closeSource, type DrawingSource } from './drawing-source';

let handed: DrawingSource | null = null;

export function handOver(source: DrawingSource): void {
  if (handed) closeSource(handed);
  handed = source;
}

/** Closed when the screen goes. Null on a screen that was reached by its address alone. */
export function useHandedSource(): DrawingSource | null {
  const [source] = useState(handed);
  useEffect(() => {
    handed = null;
    return () => void (source && closeSource(source));
  }, [source]);
  return source;
}
