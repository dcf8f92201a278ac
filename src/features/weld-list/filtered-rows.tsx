import { useState, type ReactElement } from 'react';

import { useRead, useReadKeepingLast } from '@/app-kit/queries/use-read';
import { getProject } from '@/data/queries/projects/projects';
import { listWeldRows } from '@/data/queries/welds/filtered-welds';
import type { Id } from '@/domain/records';
import type { WeldFilter } from '@/domain/welds/weld-filter';
import { useStableCallback } from '@/ui/use-stable-callback';

import { WeldRows } from './weld-rows';

export interface RowsProps {
  projectId: Id;
  filter: WeldFilter;
  /** Given while welds are being selected. */
  selectedIds: ReadonlySet<Id> | null;
  onPress: (id: Id) => void;
  empty: ReactElement;
}

const FIRST_PAGE = 24;

/** The welds of a phone, read as far as the list has been scrolled. */
export function FilteredRows({ projectId, filter, ...props }: RowsProps): ReactElement | null {
  const view = JSON.stringify(filter);
  const [reached, setReached] = useState({ view, most: FIRST_PAGE });
  const most = reached.view === view ? reached.most : FIRST_PAGE;
  const scope = useRead(getProject, projectId)?.weldIdScope;
  const welds = useReadKeepingLast(listWeldRows, projectId, scope, filter, most);
  const showMore = useStableCallback(() => {
    if (welds?.length === most) setReached({ view, most: most * 2 });
  });
  return welds ? <WeldRows {...props} welds={welds} onNearEnd={showMore} /> : null;
}
