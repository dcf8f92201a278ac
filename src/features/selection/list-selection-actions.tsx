import type { ComponentProps, ReactElement } from 'react';

import { useRead } from '@/app-kit/queries/use-read';
import { listWeldIds } from '@/data/queries/welds/filtered-welds';
import type { WeldFilter } from '@/domain/welds/weld-filter';

import { SelectionActions } from './selection-actions';

type Props = Omit<ComponentProps<typeof SelectionActions>, 'shownIds'> & { filter: WeldFilter };

/** A list holds only the rows scrolled to, so the rest of its welds are read here, while selecting. */
export function ListSelectionActions({ filter, ...props }: Props): ReactElement {
  return <SelectionActions {...props} shownIds={useRead(listWeldIds, props.projectId, filter)} />;
}
