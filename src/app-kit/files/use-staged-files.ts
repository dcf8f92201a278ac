import { useEffect, useRef } from 'react';

import { discardStaged } from '@/data/files/staged-files';
import type { StoredPath } from '@/domain/records';

import { useStore } from '../queries/store-context';

/** Returns `hold`, which keeps staged files until the screen closes. Unsaved ones are then deleted. */
export function useStagedFiles(): (...paths: StoredPath[]) => void {
  const store = useStore();
  const held = useRef<Set<StoredPath> | null>(null);
  useEffect(() => {
    const paths = new Set<StoredPath>();
    held.current = paths;
    return () => {
      held.current = null;
      void discardStaged(store, [...paths]);
    };
  }, [store]);
  return (...paths) => {
    if (held.current) for (const path of paths) held.current.add(path);
    else void discardStaged(store, paths);
  };
}
