import type { ReactElement } from 'react';

import type { Drawing, Id } from '@/domain/records';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { PageSteps, type PageSetDraft } from './page-steps';
import { useStoredSource } from '../drawings/use-stored-source';

interface Props {
  projectId: Id;
  register: readonly Drawing[];
  soFar: Required<PageSetDraft>;
}

/** Resumes an import of several pages that were being named when the app was killed. */
export function ResumedSet({ soFar, ...props }: Props): ReactElement {
  const { source, failure } = useStoredSource(soFar.sourcePath, soFar.fileName);
  if (source?.pdf)
    return <PageSteps {...props} source={source} pdf={source.pdf} firstShown={1} resumed={soFar} />;
  return (
    <Screen title="New drawings" subtitle={soFar.fileName}>
      {failure && <EmptyState title="Import this file again" advice={failure} />}
    </Screen>
  );
}
