import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRead } from '@/app-kit/queries/use-read';
import { listIssues } from '@/data/queries/reports/issues';
import type { Id } from '@/domain/records';
import { paperName } from '@/domain/reports/report-series';
import { dayOf, formatDate } from '@/lib/dates';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

export function LastIssue({ projectId }: { projectId: Id }): ReactElement | null {
  const last = useRead(listIssues, projectId)?.at(-1);
  if (!last) return null;
  const issued = `Issued on ${formatDate(dayOf(last.issuedAt))} as ${paperName(last)}.`;
  return (
    <Notice
      message={`${issued} A change leaves an amendment, and Generate makes issue ${last.issue + 1}.`}
    >
      <Button label="Open issued letter" onPress={() => router.navigate(`/reports/${last.id}`)} />
    </Notice>
  );
}
