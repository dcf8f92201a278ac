import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StatusTally } from '@/app-kit/labels/status-tally';
import type { WorkLeft } from '@/data/queries/overview/overview';
import { isOpen } from '@/domain/notices/notice';
import type { Id } from '@/domain/records';
import { countOf, joinParts } from '@/domain/records/wording';
import { totalOf } from '@/domain/statuses/tally';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

/** The project at a glance, at the head of its first tab. */
export function OverviewLink({
  projectId,
  work,
}: {
  projectId: Id;
  work: WorkLeft;
}): ReactElement | null {
  if (totalOf(work.tally) === 0) return null;
  const awaiting = joinParts(
    ...work.awaiting.map(({ stage, count }) => `Awaiting\u00a0${stage}\u00a0${count}`),
  );
  const openCount = work.notices.filter(isOpen).length;
  const draftCount = work.notices.length - openCount;
  const others = joinParts(
    openCount > 0 && countOf(openCount, 'open notice'),
    draftCount > 0 && countOf(draftCount, 'draft notice'),
    work.overdue > 0 && `${countOf(work.overdue, 'follow-up')} overdue`,
    work.dueToday > 0 && `${countOf(work.dueToday, 'follow-up')} due today`,
    work.dueLater > 0 && countOf(work.dueLater, 'later follow-up'),
    work.unplaced > 0 && `${work.unplaced} to place`,
  );
  return (
    <ListRow
      title="What is left to do"
      onPress={() => router.navigate(`/projects/${projectId}/overview`)}
    >
      {awaiting !== '' && <Text variant="label">{awaiting}</Text>}
      {others !== '' && (
        <Text variant="small" tone="textMuted">
          {others}
        </Text>
      )}
      <StatusTally tally={work.tally} />
    </ListRow>
  );
}
