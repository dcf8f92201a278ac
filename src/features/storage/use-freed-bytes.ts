import { useQuery } from '@tanstack/react-query';

import { useStore } from '@/app-kit/queries/store-context';
import { listFreedFiles } from '@/data/queries/deleted/freed-files';
import type { Id } from '@/domain/records';

import { projectBytes } from './project-bytes';

/** The size of the files that emptying Recently deleted frees; undefined until it is measured. */
export function useFreedBytes(projectId: Id): number | undefined {
  const store = useStore();
  return useQuery({
    queryKey: ['freed', projectId],
    queryFn: ({ signal }) => projectBytes(store, projectId, signal, listFreedFiles),
  }).data;
}
