import { useQuery, type FetchQueryOptions, type QueryClient } from '@tanstack/react-query';
import { createContext, use, type ReactElement, type ReactNode } from 'react';

import { getLabels, type Labels } from '@/data/queries/labels/labels';
import type { Store } from '@/data/store';
import type { StatusLabel } from '@/domain/records';

import { statusesOf, type Statuses } from './statuses';
import { useStore } from '../queries/store-context';

type CurrentLabels = Omit<Labels, 'statuses'> & { statuses: Statuses };

const LabelsContext = createContext<CurrentLabels | null>(null);

const labelsIn = (store: Store): FetchQueryOptions<Labels> => ({
  queryKey: ['labels'],
  queryFn: () => store.read(getLabels),
  gcTime: Infinity,
});

/** Reads the labels at launch, so that no screen waits for them. */
export async function loadLabels(store: Store, client: QueryClient): Promise<void> {
  await client.fetchQuery(labelsIn(store));
}

export function LabelsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { data } = useQuery({ ...labelsIn(useStore()), throwOnError: true });
  const labels = data && { ...data, statuses: statusesOf(data.statuses) };
  return labels ? <LabelsContext value={labels}>{children}</LabelsContext> : null;
}

/** Puts other statuses in place of the user's, for pins that are not saved welds. */
export function WithStatuses({
  statuses,
  children,
}: {
  statuses: StatusLabel[];
  children: ReactNode;
}): ReactElement {
  const labels = { ...useLabels(), statuses: statusesOf(statuses) };
  return <LabelsContext value={labels}>{children}</LabelsContext>;
}

/** The statuses, dispositions and pick-lists as they are now. */
export function useLabels(): CurrentLabels {
  const labels = use(LabelsContext);
  if (!labels) throw new Error('Labels are read inside LabelsProvider.');
  return labels;
}
