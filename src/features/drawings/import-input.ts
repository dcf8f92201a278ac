import type { Href } from 'expo-router';
import { useEffect } from 'react';

import { createResultScreen } from '@/app-kit/navigation/screen-result';
import { closeSource, type DrawingSource } from '@/jobs/drawings/drawing-source';

const importScreen = createResultScreen<DrawingSource, never>();

/** Opens the screen that works on the file. */
export const openWithSource = (source: DrawingSource, screen: Href): void =>
  void importScreen.open(screen, source);

/** The picked source, closed when the screen unmounts. Null if the screen was reached by its URL. */
export function useImportInput(): DrawingSource | null {
  const source = importScreen.useInput()?.input ?? null;
  useEffect(() => () => void (source && closeSource(source)), [source]);
  return source;
}
