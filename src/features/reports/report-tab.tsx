import { useState, type ReactElement } from 'react';

import { listDrawings } from '@/data/queries/drawings';
import { getProjectInspector } from '@/data/queries/inspectors';
import { getDraft } from '@/data/queries/reports';
import type { Id, Inspector, Project } from '@/domain/records';

import { useRead } from '../store/use-read';
import { DraftPreview } from './draft-preview';
import { GenerationProgress } from './generation-progress';
import { ReportBuilder } from './report-builder';
import { useGeneration } from './use-generation';
import { useReportChoices } from './use-report-choices';

export function ReportTab({ project }: { project: Project }): ReactElement | null {
  const inspector = useRead(getProjectInspector, project.id);
  // The key: what was signed for one inspector is forgotten when the project gets another.
  return inspector ? (
    <Report key={inspector.id} projectId={project.id} inspector={inspector} />
  ) : null;
}

function Report({
  projectId,
  inspector,
}: {
  projectId: Id;
  inspector: Inspector;
}): ReactElement | null {
  const drawings = useRead(listDrawings, projectId);
  const draft = useRead(getDraft, projectId);
  const choosing = useReportChoices(inspector);
  const [openDraftId, setOpenDraftId] = useState<Id | null>(null);
  const { step, failure, start, cancel } = useGeneration(projectId, setOpenDraftId);

  if (step) return <GenerationProgress step={step} onCancel={cancel} />;
  // A draft just made shows once it has been read back; the one before it must not flash up.
  if (!drawings || draft === undefined || (openDraftId && openDraftId !== draft?.id)) return null;
  if (openDraftId && draft?.isCurrent) {
    return <DraftPreview draft={draft} onClose={() => setOpenDraftId(null)} />;
  }
  return (
    <ReportBuilder
      {...{ inspector, drawings, draft, choosing, failure }}
      onOpenDraft={() => setOpenDraftId(draft?.id ?? null)}
      onGenerate={() => {
        setOpenDraftId(null);
        start(choosing.choices);
      }}
    />
  );
}
