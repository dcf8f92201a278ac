import { useEffect, useState, type ReactElement } from 'react';

import { useStore } from '@/app-kit/queries/store-context';
import type { Drawing, Id } from '@/domain/records';
import { closeSource, type DrawingSource } from '@/jobs/drawings/drawing-source';
import { describeFailure } from '@/lib/failures';
import type { OpenPdf } from '@/platform/pdf-pages/types';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { PageSteps, type PageSetDraft } from './page-steps';
import { reopenSource } from './reopen-source';

interface Props {
  projectId: Id;
  register: readonly Drawing[];
  soFar: Required<PageSetDraft>;
}

/** Resumes an import of several pages that were being named when the app was killed. */
export function ResumedSet({ soFar, ...props }: Props): ReactElement {
  const { files } = useStore();
  const [source, setSource] = useState<DrawingSource & { pdf: OpenPdf }>();
  const [failure, setFailure] = useState<string>();
  useEffect(() => {
    const opening = reopenSource(files, soFar.sourcePath, soFar.fileName);
    opening.then(setSource, (error: unknown) => setFailure(describeFailure(error)));
    return () => void opening.then(closeSource, () => undefined);
  }, [files, soFar]);
  if (source)
    return <PageSteps {...props} source={source} pdf={source.pdf} firstShown={1} resumed={soFar} />;
  return (
    <Screen title="New drawings" subtitle={soFar.fileName}>
      {failure && <EmptyState title="Import this file again" advice={failure} />}
    </Screen>
  );
}
