import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormChoices, FormDate, FormText } from '@/app-kit/forms/form-fields';
import { SuggestedText } from '@/app-kit/forms/suggested-text';
import type { WeldDetail } from '@/data/queries/weld-detail';
import { ENTRY_FIELDS } from '@/domain/entries/entry-fields';
import type { EntryInput } from '@/domain/entries/entry-input';
import type { Entry, Id } from '@/domain/records';
import { isNote } from '@/domain/statuses/entry-order';
import { takesReportNumber } from '@/domain/welds/stages';
import { Deferred } from '@/ui/deferred';
import { Section } from '@/ui/layout';

import { ClosingField } from './closing-field';
import { DimensionRows } from './dimension-rows';
import { DiscontinuityField } from './discontinuity-field';
import { DispositionField } from './disposition-field';
import type { TypedField } from './fraction-keys';
import { PerformedAtField } from './performed-at-field';
import { RepairFields } from './repair-fields';
import { StageField } from './stage-field';
import { TechnicianFields } from './technician-fields';
import { AttachmentsField } from '../attachments/attachments-field';
import { PhotoSection } from '../photos/photo-section';
import type { PhotoIntake } from '../photos/use-photo-intake';
import { useRecentFacts, useSuggestions } from '../welds/use-suggestions';

const KINDS = [
  { value: 'initial', label: 'Initial' },
  { value: 'reinspection', label: 'Reinspection' },
];

interface Subject {
  projectId: Id;
  /** Absent for a bulk entry, where each weld's own history decides the entry's type. */
  detail?: WeldDetail;
  /** The entry being corrected. */
  entry?: Entry;
}

interface Props extends Subject {
  photos: PhotoIntake;
  typed: TypedField;
  /** Shown under the disposition. */
  children?: ReactElement;
}

/** The fields of `entryInput`. What a reject needs comes first, and fits a phone's screen. */
export function EntryFields({
  photos,
  typed,
  children,
  projectId,
  detail,
  entry,
}: Props): ReactElement {
  const subject = { projectId, detail, entry };
  return (
    <>
      <Result {...subject} />
      {children}
      <Findings />
      <Deferred>
        <PhotoSection intake={photos} />
        <Attachments projectId={projectId} />
        <Circumstances {...subject} />
        <DimensionRows typed={typed} />
        <Details {...subject} />
      </Deferred>
    </>
  );
}

const useIsTest = (): boolean =>
  takesReportNumber(useWatch<EntryInput, 'method'>({ name: 'method' }));

function Result({ detail, entry }: Subject): ReactElement {
  return (
    <>
      <StageField
        inUse={detail?.weld.stages.map(({ stage }) => stage) ?? []}
        earlier={entry ? undefined : detail?.history.entries}
      />
      <DispositionField entry={entry} />
      {detail && <ClosingField history={detail.history} rules={detail.rules} entry={entry} />}
    </>
  );
}

function Findings(): ReactElement {
  return (
    <>
      <ReportNumber />
      <DiscontinuityField />
      <FormText name="observation" label={ENTRY_FIELDS.observation.label} multiline style={SHORT} />
    </>
  );
}

const SHORT = { minHeight: 72 };

function ReportNumber(): ReactElement | null {
  const isTest = useIsTest();
  const isTyped = useWatch<EntryInput, 'reportNumber'>({ name: 'reportNumber' }) !== '';
  return isTest || isTyped ? (
    <FormText name="reportNumber" label={ENTRY_FIELDS.reportNumber.label} isCode />
  ) : null;
}

/** Only a test has a lab's report. Any other entry takes a file from its options. */
function Attachments({ projectId }: Subject): ReactElement | null {
  const isTest = useIsTest();
  const files = useWatch<EntryInput, 'attachments'>({ name: 'attachments' });
  return isTest || files?.length ? <AttachmentsField projectId={projectId} /> : null;
}

/** The date field sits higher up for a test such as RT, whose result often comes days later. */
function PerformedAt({ ofTest }: { ofTest: boolean }): ReactElement | null {
  return useIsTest() === ofTest ? <PerformedAtField label="Inspected on" /> : null;
}

function Circumstances({ projectId, detail, entry }: Subject): ReactElement {
  const suggest = useSuggestions(projectId);
  const earlier = detail?.history.entries.filter((each) => each !== entry && !isNote(each)) ?? [];
  return (
    <>
      <PerformedAt ofTest />
      {entry?.technicianName ? <TechnicianFields /> : null}
      {(earlier.length > 0 || entry?.repair) && (
        <RepairFields earlier={earlier} welders={suggest('welders')} />
      )}
    </>
  );
}

function Details({ projectId, detail }: Subject): ReactElement {
  const suggest = useSuggestions(projectId);
  const isRead = useRecentFacts(projectId) !== undefined;
  return (
    <Section title="Details">
      <FormDate name="followUpDate" label={ENTRY_FIELDS.followUpDate.label} />
      <PerformedAt ofTest={false} />
      {detail && (
        <FormChoices name="kind" label={ENTRY_FIELDS.kind.label} choices={KINDS} isCompact />
      )}
      {isRead && (
        <SuggestedText
          name="specRef"
          label={ENTRY_FIELDS.specRef.label}
          suggestions={suggest('specRef')}
        />
      )}
      <FormText name="notes" label={ENTRY_FIELDS.notes.label} multiline />
    </Section>
  );
}
