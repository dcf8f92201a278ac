import FilePlus from 'lucide-react-native/icons/file-plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';

import { getProjectInspector } from '@/data/queries/inspectors';
import { getLastReport, type Report } from '@/data/queries/reports';
import type { Id, Inspector, Project } from '@/domain/records';
import { Button } from '@/ui/button';

import { useRead } from '../store/use-read';
import { GenerationProgress } from './generation-progress';
import { ReportBuilder } from './report-builder';
import { ReportPreview } from './report-preview';
import { useGeneration } from './use-generation';
import { useReportChoices } from './use-report-choices';

export function ReportTab({ project }: { project: Project }): ReactElement | null {
  const inspector = useRead(getProjectInspector, project.id);
  const last = useRead(getLastReport, project.id);
  if (!inspector || last === undefined) return null;
  // The key: what was signed for one inspector is forgotten when the project gets another.
  return <Reporting key={inspector.id} {...{ project, inspector, last }} />;
}

interface Props {
  project: Project;
  inspector: Inspector;
  last: Report | null;
}

function Reporting({ project, inspector, last }: Props): ReactElement | null {
  const choosing = useReportChoices(inspector, last?.format);
  const [openId, setOpenId] = useState<Id | null>(null);
  const { step, failure, start, cancel } = useGeneration(project.id, setOpenId);

  if (step) return <GenerationProgress step={step} onCancel={cancel} />;
  // A draft just made shows once it has been read back; the one before it must not flash up.
  if (openId && openId !== last?.id) return null;
  if (openId && last?.pdfPath && !last.isWithdrawn) {
    const close = (): void => {
      if (last.issuedAt && choosing.choices.number.trim() === last.number) {
        choosing.change({ number: '' });
      }
      setOpenId(null);
    };
    return (
      <ReportPreview
        report={last}
        path={last.pdfPath}
        action={
          <Button
            kind="quiet"
            icon={last.issuedAt ? FilePlus : SlidersHorizontal}
            label={last.issuedAt ? 'New report' : 'Options'}
            onPress={close}
          />
        }
      />
    );
  }
  return (
    <ReportBuilder
      {...{ project, inspector, last, choosing, failure }}
      onOpenLast={() => setOpenId(last?.id ?? null)}
      onGenerate={() => {
        setOpenId(null);
        start(choosing.choices);
      }}
    />
  );
}
