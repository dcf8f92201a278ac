import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { openStore, type Store } from '@/data/store';
import { instantOf } from '@/domain/dates';
import { setNextTask } from '@/domain/pace';
import { openDatabase } from '@/platform/database';
import { fileStore } from '@/platform/files';
import { clearLeftovers } from '@/platform/leftovers';
import { nextTask } from '@/platform/next-task';
import { keepOffline } from '@/platform/offline';

import { loadDrafts } from '../drafts/draft-book';
import { loadLabels } from '../store/labels';
import { createQueryClient, refreshing } from '../store/query-client';
import { OTHER_TAB, troubleOf } from './launch-trouble';
import type { Trouble } from './trouble-screen';

interface Launched {
  store: Store;
  queryClient: QueryClient;
}

type Launch = Launched | { trouble: Trouble };

async function launch(onBusy: () => void): Promise<Launched> {
  setNextTask(nextTask);
  void clearLeftovers();
  const queryClient = createQueryClient();
  const store = await openStore({
    connection: await keepOffline(openDatabase(onBusy)),
    files: fileStore,
    newId: randomUUID,
    now: () => instantOf(new Date()),
  });
  await Promise.all([loadDrafts(store), loadLabels(store, queryClient)]);
  return { store: refreshing(store, queryClient), queryClient };
}

// Outlives the layout, which mounts again after an error: the database opens once.
let launching: Promise<Launched> | undefined;

export const launched = (): Promise<Launched> | undefined => launching;

/** Opens the records. Undefined until there is something to show. */
export function useLaunch(): Launch | undefined {
  const [state, setState] = useState<Launch>();
  useEffect(() => {
    launching ??= launch(() => setState({ trouble: OTHER_TAB }));
    launching.then(setState, (error: unknown) => setState({ trouble: troubleOf(error) }));
  }, []);
  return state;
}
