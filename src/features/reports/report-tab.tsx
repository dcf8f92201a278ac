import FilePlus from 'lucide-react-native/icons/file-plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';

import { useStatuses } from '@/app-kit/labels/use-statuses';
import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { getProjectInspector } from '@/data/queries/projects/inspectors';
import { getLastReport, type Report } from '@/data/queries/reports/reports';
import type { Id, Project } from '@/domain/records';
import type { BuilderKind } from '@/domain/reports/report';
import type { CalendarDate } from '@/lib/dates';
import { Button } from '@/ui/button';

import { BackToBuilder } from './back-to-builder';
import { GenerationProgress } from './generation-progress';
import { ReportBuilder } from './report-builder';
import { ReportPreview } from './report-preview';
import { useGeneration } from './use-generation';
import { useReportChoices, type Choosing, type ChoosingFor } from './use-report-choices';

interface TabProps {
  project: Project;
  isShown: boolean;
  onlyKind?: BuilderKind;
}

/** It stays mounted behind the other tabs to keep the choices, but runs no query there. */
export function ReportTab(props: TabProps): ReactElement {
  const { id, inspectorId, asksInspector } = props.project;
  const [firstId, setFirstId] = useState(asksInspector ? null : inspectorId);
  if (firstId === null && !asksInspector) setFirstId(inspectorId);
  // The key resets the choices and the signature for another project or inspector. Saying who is
  // inspecting resets nothing, since that can be asked in the middle of signing.
  const laterId = firstId === null || firstId === inspectorId ? '' : inspectorId;
  return <KeptChoices key={`${id} ${laterId}`} {...props} />;
}

function KeptChoices({ project, isShown, onlyKind }: TabProps): ReactElement | null {
  const choosingFor = useReportChoices(project.id, onlyKind);
  return isShown ? <Reporting {...{ project, choosingFor }} hasKinds={!onlyKind} /> : null;
}

interface Props {
  project: Project;
  choosingFor: ChoosingFor;
  hasKinds: boolean;
}

function whyOutdated(last: Report | null, { agreesWith }: Choosing): string | null {
  if (last?.isWithdrawn) return 'The records have changed since the last draft. Generate it again.';
  return last?.choices && !agreesWith(last.choices)
    ? 'The last draft has other choices or another signature. Generate it again.'
    : null;
}

function Reporting({ project, choosingFor, hasKinds }: Props): ReactElement | null {
  const inspector = useRead(getProjectInspector, project.id);
  const last = useRead(getLastReport, project.id);
  const today = useToday();
  const statuses = useStatuses().all;
  const [openId, setOpenId] = useState<Id | null>(null);
  // Midnight must not swap the day's record under someone who is writing it.
  const [heldDay, holdDay] = useState<CalendarDate | null>(null);
  const { step, failure, start, cancel } = useGeneration(project.id, setOpenId);
  if (!inspector || last === undefined) return null;
  const choosing = choosingFor({
    inspector,
    today: heldDay ?? today,
    statuses,
    format: last?.format,
  });

  if (step) {
    return (
      <>
        <BackToBuilder onBack={cancel} />
        <GenerationProgress step={step} onCancel={cancel} />
      </>
    );
  }
  // A draft just made shows once it has been read back; the one before it must not flash up.
  if (openId && openId !== last?.id) return null;
  if (openId && last?.pdfPath && !last.isWithdrawn) {
    return (
      <>
        <BackToBuilder onBack={() => setOpenId(null)} />
        <ReportPreview
          report={last}
          path={last.pdfPath}
          onIssued={() => {
            holdDay(null);
            if (choosing.choices.number.trim() === last.number) choosing.change({ number: '' });
          }}
          action={
            <Button
              kind="quiet"
              icon={last.issuedAt ? FilePlus : SlidersHorizontal}
              label={last.issuedAt ? 'New report' : 'Options'}
              onPress={() => setOpenId(null)}
            />
          }
        />
      </>
    );
  }
  return (
    <ReportBuilder
      {...{ project, inspector, today, last, choosing, failure, hasKinds }}
      onDayChanged={() => holdDay(heldDay ?? today)}
      outdated={whyOutdated(last, choosing)}
      onOpenLast={() => setOpenId(last?.id ?? null)}
      onGenerate={() => {
        setOpenId(null);
        start(choosing.choices);
      }}
    />
  );
}
