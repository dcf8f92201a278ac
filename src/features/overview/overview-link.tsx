import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import type { WorkLeft } from '@/data/queries/overview';
import type { Id } from '@/domain/records';
import { totalOf } from '@/domain/statuses/tally';
import { countOf, joinParts } from '@/domain/wording';
import { ListRow } from '@/ui/list-row';

import { StatusTally } from '../statuses/status-tally';

/** The project at a glance, at the head of its first tab. */
export const OverviewLink = memo(function OverviewLink({
  projectId,
  work,
}: {
  projectId: Id;
  work: WorkLeft;
}): ReactElement | null {
  if (totalOf(work.tally) === 0) return null;
  return (
    <ListRow
      title="What is left to do"
      detail={joinParts(
        work.overdue > 0 && `${countOf(work.overdue, 'follow-up')} overdue`,
        work.due > 0 && `${countOf(work.due, 'follow-up')} due`,
        work.unplaced > 0 && `${work.unplaced} to place`,
      )}
      onPress={() => router.navigate(`/projects/${projectId}/overview`)}
    >
      <StatusTally tally={work.tally} />
    </ListRow>
  );
});
