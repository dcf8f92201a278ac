import type { ComponentProps, ReactElement } from 'react';

import { listWeldIds } from '@/data/queries/filtered-welds';
import type { WeldFilter } from '@/domain/weld-filter';

import { useRead } from '../store/use-read';
import { SelectionActions } from './selection-actions';

type Props = Omit<ComponentProps<typeof SelectionActions>, 'shownIds'> & { filter: WeldFilter };

/** A list holds only the rows scrolled to, so the rest of its welds are read here, while selecting. */
export function ListSelectionActions({ filter, ...props }: Props): ReactElement {
  return <SelectionActions {...props} shownIds={useRead(listWeldIds, props.projectId, filter)} />;
}
