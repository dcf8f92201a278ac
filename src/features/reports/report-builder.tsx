import FileText from 'lucide-react-native/icons/file-text';
import { useRef, type ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import { useRead } from '@/app-kit/queries/use-read';
import { listDrawings } from '@/data/queries/drawings/drawings';
import { getNumbering, type Report } from '@/data/queries/reports/reports';
import { expiryWarning } from '@/domain/inspectors/certificate';
import type { Inspector, Project } from '@/domain/records';
import { countOf, fileSize, joinParts } from '@/domain/records/wording';
import { filteredValues, filteredValueText } from '@/domain/welds/weld-filter';
import type { CalendarDate } from '@/lib/dates';
import { Button } from '@/ui/button';
import { Deferred } from '@/ui/deferred';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';

import { ContentChoices } from './content-choices';
import { CoverChoices } from './cover-choices';
import { DailyChoices } from './daily-choices';
import { DrawingChoices } from './drawing-choices';
import { EarlierReports } from './earlier-reports';
import { FilterChoices } from './filter-choices';
import { LayoutChoices } from './layout-choices';
import { LetterLink } from './letter-link';
import { PackageLink } from './package-link';
import { PresetChoices } from './preset-choices';
import { SignatureChoice } from './signature-choice';
import { SizeOffer } from './size-offer';
import { useEstimate } from './use-estimate';
import type { Choosing } from './use-report-choices';
import type { OpenDay } from '../days/day-form';

interface Props {
  project: Project;
  inspector: Inspector;
  today: CalendarDate;
  last: Report | null;
  /** Why the last draft is not offered. */
  outdated: string | null;
  choosing: Choosing;
  failure: string | null;
  /** False on a screen that is for one kind. */
  hasKinds: boolean;
  onDayChanged: () => void;
  onOpenLast: () => void;
  onGenerate: () => void;
}

export function ReportBuilder(props: Props): ReactElement | null {
  const { project, inspector, today, last, outdated, choosing, failure, hasKinds, onDayChanged } =
    props;
  const { choices } = choosing;
  const drawings = useRead(listDrawings, project.id);
  const numbering = useRead(getNumbering, project.id, 'report');
  const lines = useStatuses()?.lines;
  const estimate = useEstimate(project.id, choices, today);
  const dayRef = useRef<OpenDay>(null);
  const afterSavingDay = useAction(async (goOn: () => void) => {
    await dayRef.current?.save();
    goOn();
  });
  const onOpenLast = (): void => afterSavingDay(props.onOpenLast);
  const onGenerate = (): void => afterSavingDay(props.onGenerate);
  if (!drawings || !numbering || !lines) return null;
  return (
    <ScrollBody
      actions={
        <>
          <Notice kind="error" message={failure} />
          <Text variant="small" tone="textMuted" numberOfLines={2}>
            {joinParts(
              estimate?.isCurrent && countOf(estimate.weldCount, 'weld'),
              choices.welder && `welder ${choices.welder}`,
              ...filteredValues(choices.values).map((pair) => filteredValueText(project, pair)),
              choices.statusIds.length > 0 && 'filtered',
              estimate?.isCurrent && `about ${fileSize(estimate.bytes[choices.photoSize])}`,
              choices.signature ? `Signed by ${inspector.name}` : 'Unsigned',
            )}
          </Text>
          <Button kind="main" icon={FileText} label="Generate" onPress={onGenerate} />
        </>
      }
    >
      <Notice kind="warning" message={expiryWarning(inspector, today)} />
      <SizeOffer estimate={estimate} choosing={choosing} />
      {hasKinds && <PresetChoices {...{ lines, choosing }} />}
      {choices.preset.kind === 'daily' && (
        <DailyChoices
          project={project}
          preset={choices.preset}
          dayRef={dayRef}
          {...{ choosing, onDayChanged }}
        />
      )}
      <ContentChoices {...{ lines, choosing }} />
      <PackageLink projectId={project.id} />
      <EarlierReports projectId={project.id} {...{ last, outdated, onOpenLast }} />
      <Section title="Signature">
        <SignatureChoice inspector={inspector} choosing={choosing} />
      </Section>
      <Deferred>
        <CoverChoices {...{ project, numbering, choosing }} />
        <LayoutChoices choosing={choosing} />
        <FilterChoices projectId={project.id} {...{ lines, choosing }} />
        {choices.preset.kind === 'full' && <LetterLink projectId={project.id} />}
        <DrawingChoices drawings={drawings} choosing={choosing} />
      </Deferred>
    </ScrollBody>
  );
}
