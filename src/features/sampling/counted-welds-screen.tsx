import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useRead } from '@/app-kit/queries/use-read';
import { listCountedIds, listUnreadIds } from '@/data/queries/sampling/sampling';
import type { Db } from '@/data/store';
import type { Id } from '@/domain/records';
import { COUNT_NAMES } from '@/domain/sampling/counts';

import { fromParam, type Counted } from '../picks/sampling-routes';
import { SomeWelds } from '../weld-list/weld-list-screen';

const listIds = (
  db: Db,
  projectId: Id,
  counted: Counted | null,
  unread: string | null,
): Promise<Id[]> =>
  counted
    ? listCountedIds(db, projectId, counted.row, counted.count)
    : listUnreadIds(db, projectId, unread ?? '');

/** The welds behind one of the tally's numbers or warnings. */
export function CountedWeldsScreen(): ReactElement {
  const { projectId, ...params } = useLocalSearchParams<{
    projectId: Id;
    counted?: string;
    unread?: string;
  }>();
  const counted = fromParam<Counted>(params.counted);
  const ids = useRead(listIds, projectId, counted, fromParam<string>(params.unread));
  return (
    <SomeWelds
      projectId={projectId}
      title={counted ? COUNT_NAMES[counted.count] : 'Percentage not read'}
      subtitle={counted?.subtitle}
      base={ids && { ids }}
    />
  );
}
