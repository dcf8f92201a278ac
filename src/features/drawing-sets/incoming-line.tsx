import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';

import { useRead } from '@/app-kit/queries/use-read';
import { countIncomingSheets } from '@/data/queries/drawings/incoming-sheets';
import type { Id } from '@/domain/records';
import { countOf, joinParts } from '@/domain/records/wording';
import { Button } from '@/ui/button';

import { useImportStatus } from './background-import';

/** What is left of a set, and the way back to its list. */
export function IncomingLine({ projectId }: { projectId: Id }): ReactElement | null {
  const counts = useRead(countIncomingSheets, projectId);
  const { failure } = useImportStatus();
  if (!counts) return null;
  const { toReview, queued, held, failed } = counts;
  const label = joinParts(
    queued > 0 && `${countOf(queued, 'sheet')} ${failure ? 'stopped' : 'to come'}`,
    toReview > 0 && `${countOf(toReview, 'sheet')} to review`,
    held > 0 && `${countOf(held, 'new revision')} to check`,
    failed > 0 && `${countOf(failed, 'sheet')} not imported`,
  );
  if (!label) return null;
  return (
    <Button
      label={label}
      icon={Files}
      isBusy={queued > 0 && !failure}
      onPress={() => router.navigate(`/projects/${projectId}/drawing-set`)}
    />
  );
}
