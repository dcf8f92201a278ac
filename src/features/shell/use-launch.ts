import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { loadDrafts } from '@/app-kit/drafts/draft-store';
import { loadLabels } from '@/app-kit/labels/labels';
import { createQueryClient, withQueryRefresh } from '@/app-kit/queries/query-client';
import { openStore } from '@/data/open-store';
import type { Store } from '@/data/store';
import { instantOf } from '@/lib/dates';
import { setNextTask } from '@/lib/watch-job';
import { openDatabase } from '@/platform/database';
import { fileStore } from '@/platform/files';
import { clearLeftovers } from '@/platform/leftovers';
import { nextTask } from '@/platform/next-task';
import { keepOffline } from '@/platform/offline';

import { OTHER_TAB, launchProblemOf } from './launch-problems';
import type { Problem } from './recovery-screen';
import { withInspectorQuestion } from '../inspectors/with-inspector-question';

interface Launched {
  store: Store;
  queryClient: QueryClient;
}

type Launch = Launched | { problem: Problem };

async function launch(onBusy: () => void): Promise<Launched> {
  setNextTask(nextTask);
  fileStore.warmUp?.();
  void clearLeftovers();
  const queryClient = createQueryClient();
  const store = await openStore({
    connection: await keepOffline(openDatabase(onBusy)),
    files: fileStore,
    newId: randomUUID,
    now: () => instantOf(new Date()),
  });
  await Promise.all([loadDrafts(store), loadLabels(store, queryClient)]);
  return { store: withInspectorQuestion(withQueryRefresh(store, queryClient)), queryClient };
}

// Outside React, so that the database opens once even if the layout remounts after an error.
let launching: Promise<Launched> | undefined;

const launchOnce = (onBusy: () => void): Promise<Launched> => (launching ??= launch(onBusy));

export const launched = (): Promise<Launched> | undefined => launching;

/** Opens the records. Undefined until there is something to show. */
export function useLaunch(): Launch | undefined {
  const [state, setState] = useState<Launch>();
  useEffect(() => {
    launchOnce(() => setState({ problem: OTHER_TAB })).then(setState, (error: unknown) =>
      setState({ problem: launchProblemOf(error) }),
    );
  }, []);
  return state;
}
