import { useEffect, useRef } from 'react';

import { discardStaged } from '@/data/staged-files';
import type { StoredPath } from '@/domain/records';

import { useStore } from './store-context';

/** Gives `hold`, which keeps staged files until the screen closes. Those not saved by then go. */
export function useStagedFiles(): (...paths: StoredPath[]) => void {
  const store = useStore();
  const held = useRef<StoredPath[] | null>(null);
  useEffect(() => {
    const paths: StoredPath[] = [];
    held.current = paths;
    return () => {
      held.current = null;
      void discardStaged(store, paths);
    };
  }, [store]);
  return (...paths) => {
    if (held.current) held.current.push(...paths);
    else void discardStaged(store, paths);
  };
}
