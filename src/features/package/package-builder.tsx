import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { useStatuses } from '@/app-kit/labels/use-statuses';
import { useRead, useReadKeepingLast } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { listDrawings } from '@/data/queries/drawings/drawings';
import { getPackageExtent } from '@/data/queries/reports/package-extent';
import { getNumbering } from '@/data/queries/reports/reports';
import { expiryWarning } from '@/domain/inspectors/certificate';
import { WHOLE_PACKAGE, type PackagePreset } from '@/domain/package/package';
import { extentText } from '@/domain/package/package-extent';
import type { Inspector, Project } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { FULL_REPORT, type ReportChoices } from '@/domain/reports/report';
import { Button } from '@/ui/button';
import { Deferred } from '@/ui/deferred';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';

import { AttachmentChoices } from './attachment-choices';
import { LogChoices } from './log-choices';
import { Readiness } from './readiness';
import { ScopeChoice } from './scope-choice';
import { CoverChoices } from '../reports/cover-choices';
import { DrawingChoices } from '../reports/drawing-choices';
import { FilterChoices } from '../reports/filter-choices';
import { LayoutChoices } from '../reports/layout-choices';
import { SignatureChoice } from '../reports/signature-choice';
import type { Choosing } from '../reports/use-report-choices';

interface Props {
  project: Project;
  inspector: Inspector;
  choosing: Choosing;
  failure: string | null;
  onGenerate: (choices: ReportChoices) => void;
}

export function PackageBuilder({
  project,
  inspector,
  failure,
  onGenerate,
  ...props
}: Props): ReactElement {
  const chosen = props.choosing.choices;
  const preset = chosen.preset.kind === 'package' ? chosen.preset : WHOLE_PACKAGE;
  const choices = { ...chosen, preset, hasPhotos: false };
  const choosing = { ...props.choosing, choices };
  const changePreset = (some: Partial<PackagePreset>): void =>
    choosing.change({ preset: { ...preset, ...some } });

  const projectId = project.id;
  const today = useToday();
  const { lines } = useStatuses();
  const drawings = useRead(listDrawings, projectId);
  const numbering = useRead(getNumbering, projectId, 'package');
  // Without the choices that affect no count, so that changing those runs no query.
  const scope = { ...choices, preset: WHOLE_PACKAGE, number: FULL_REPORT.number };
  const extent = useReadKeepingLast(getPackageExtent, projectId, scope, today);
  return (
    <ScrollBody
      actions={
        <>
          <Notice kind="error" message={failure} />
          <Text variant="small" tone="textMuted" numberOfLines={2}>
            {joinParts(
              extent && extentText(extent, preset),
              choices.signature ? `Signed by ${inspector.name}` : 'Unsigned',
            )}
          </Text>
          <Button
            kind="main"
            icon={FileText}
            label="Generate"
            onPress={() => onGenerate(choices)}
          />
        </>
      }
    >
      <Notice kind="warning" message={expiryWarning(inspector, today)} />
      <ScopeChoice field="testPackage" {...{ projectId, choosing }} />
      <ScopeChoice field="line" {...{ projectId, choosing }} />
      {extent && <Readiness extent={extent} />}
      <Section title="Signature">
        <SignatureChoice inspector={inspector} choosing={choosing} />
      </Section>
      <Deferred>
        {extent && (
          <AttachmentChoices
            attachments={extent.attachments}
            {...{ projectId, preset, changePreset }}
          />
        )}
        <LogChoices {...{ project, preset, changePreset }} />
        {numbering && <CoverChoices {...{ project, numbering, choosing }} />}
        <LayoutChoices choosing={choosing} />
        <FilterChoices {...{ projectId, lines, choosing }} />
        {drawings && <DrawingChoices drawings={drawings} choosing={choosing} />}
      </Deferred>
    </ScrollBody>
  );
}
