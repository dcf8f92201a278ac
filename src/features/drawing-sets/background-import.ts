// Runs the importer of sets behind whatever screen the user is on.
import { Mutex } from 'async-mutex';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useSyncExternalStore } from 'react';

import { isOnStack } from '@/app-kit/drafts/draft-store';
import { hasIncomingSheets } from '@/data/queries/drawings/incoming-sheets';
import type { Store } from '@/data/store';
import { importIncoming } from '@/jobs/drawings/set-importer';
import { describeFailure } from '@/lib/failures';
import { holdEngine, openPdf, openSheetTurner } from '@/platform/pdf-pages';
import { pictures } from '@/platform/pictures';
import { untilNoLongJob } from '@/ui/long-job';

const AWAKE_TAG = 'drawing-set';

interface ImportStatus {
  /** While this is false, no screen queries incoming sheets. */
  hasSheets: boolean;
  /** Why the importer stopped, where it could not even note a sheet's failure. */
  failure?: string;
}

let status: ImportStatus = { hasSheets: false };
const listeners = new Set<() => void>();
const runs = new Mutex();

function setStatus(next: ImportStatus): void {
  if (next.hasSheets === status.hasSheets && next.failure === status.failure) return;
  status = next;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useImportStatus = (): ImportStatus => useSyncExternalStore(subscribe, () => status);

async function run(store: Store): Promise<void> {
  setStatus({ hasSheets: await store.read(hasIncomingSheets) });
  if (!status.hasSheets) return;
  const engine = holdEngine();
  // A browser may refuse.
  const awake = activateKeepAwakeAsync(AWAKE_TAG);
  awake.catch(() => undefined);
  try {
    await importIncoming(store, {
      openPdf,
      openSheetTurner,
      pictures,
      isInUse: isOnStack,
      untilFree: untilNoLongJob,
    });
  } finally {
    engine.close();
    await awake.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(() => undefined);
  }
  setStatus({ hasSheets: await store.read(hasIncomingSheets) });
}

/** Call it at launch, and after each command that leaves sheets to work on. */
export function continueImports(store: Store): void {
  runs
    .runExclusive(() => run(store))
    .catch((error: unknown) => setStatus({ ...status, failure: describeFailure(error) }));
}
