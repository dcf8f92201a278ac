import type { ReactElement } from 'react';

import { useWithinLimit } from '@/app-kit/actions/use-within-limit';
import type { Id } from '@/domain/records';

import { SourceButton } from './source-button';

export function ImportAction({ projectId }: { projectId: Id }): ReactElement {
  const withinLimit = useWithinLimit();
  return (
    <SourceButton
      label="Import drawing"
      question="Import a drawing from"
      next={`/projects/${projectId}/import`}
      gate={(start) => withinLimit({ limit: 'drawings', projectId }, start)}
    />
  );
}
