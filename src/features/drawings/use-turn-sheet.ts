import { useStagedFiles } from '@/app-kit/files/use-staged-files';
import { useStore } from '@/app-kit/queries/store-context';
import type { Sheet } from '@/domain/records';
import { filesOf } from '@/jobs/drawings/stage-sheet';
import { turnSheet } from '@/jobs/drawings/turn-sheet';
import { openSheetTurner } from '@/platform/pdf-pages';

/** Returns a function that stages a turned copy. Unless it is saved, the copy goes with the screen. */
export function useTurnSheet(): (sheet: Sheet, turns?: number) => Promise<Sheet> {
  const store = useStore();
  const hold = useStagedFiles();
  return async (sheet, turns) => {
    const turned = await turnSheet(store, openSheetTurner, sheet, turns ?? 0);
    if (turned !== sheet) hold(...filesOf(turned));
    return turned;
  };
}
