import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { EntryInput } from '@/domain/inputs/entry-input';
import type { Entry, Id } from '@/domain/records';
import { DEFAULT_STAGE, isSameStage } from '@/domain/statuses/stages';
import { Later } from '@/ui/later';
import { Section } from '@/ui/layout';

import { FormChoices, FormDate, FormText } from '../forms/form-fields';
import { SuggestedText } from '../forms/suggested-text';
import { PhotoSection } from '../photos/photo-section';
import type { PhotoIntake } from '../photos/use-photo-intake';
import { useSuggestions } from '../welds/use-suggestions';
import { DimensionRows } from './dimension-rows';
import { DiscontinuityField } from './discontinuity-field';
import { DispositionField } from './disposition-field';
import type { TypedField } from './fraction-keys';
import { MethodField } from './method-field';
import { PerformedAtField } from './performed-at-field';
import { RepairFields } from './repair-fields';

const KINDS = [
  { value: 'initial', label: 'Initial' },
  { value: 'reinspection', label: 'Reinspection' },
];

interface Props {
  projectId: Id;
  photos: PhotoIntake;
  typed: TypedField;
  /** The weld's other entries. Absent for many welds, where each one's history gives its type. */
  earlier?: readonly Entry[];
  /** The entry being corrected. */
  entry?: Entry;
}

/** The fields of `entryInput`, the most used first. */
export function EntryFields({ projectId, photos, typed, earlier, entry }: Props): ReactElement {
  return (
    <>
      <Findings projectId={projectId} earlier={earlier} entry={entry} />
      <Later>
        <Discontinuities />
        <PhotoSection intake={photos} />
        <Dimensions typed={typed} />
        <Details projectId={projectId} hasKind={earlier !== undefined} />
      </Later>
    </>
  );
}

// Each part follows the form by itself, and is not drawn again with the screen around it.
const Discontinuities = memo(DiscontinuityField);
const Dimensions = memo(DimensionRows);

const Findings = memo(function Findings({
  projectId,
  earlier,
  entry,
}: Omit<Props, 'photos' | 'typed'>): ReactElement {
  return (
    <>
      <MethodField earlier={entry ? undefined : earlier} />
      <DispositionField entry={entry} />
      <PerformedAt forVisual={false} />
      {earlier && (earlier.length > 0 || entry?.repair) && (
        <Repair projectId={projectId} earlier={earlier} />
      )}
      <FormText name="observation" label="Observation" multiline />
    </>
  );
});

const Details = memo(function Details({
  projectId,
  hasKind,
}: {
  projectId: Id;
  hasKind: boolean;
}): ReactElement {
  return (
    <Section title="Details">
      <PerformedAt forVisual />
      {hasKind && <FormChoices name="kind" label="Type" choices={KINDS} isCompact />}
      <SpecRef projectId={projectId} />
      <FormDate name="followUpDate" label="Follow-up date" />
      <FormText name="notes" label="Notes" multiline />
    </Section>
  );
});

/** A look is recorded on the spot. A test's result often comes days later, so its date is in sight. */
function PerformedAt({ forVisual }: { forVisual: boolean }): ReactElement | null {
  const method = useWatch<EntryInput, 'method'>({ name: 'method' });
  return isSameStage(method, DEFAULT_STAGE) === forVisual ? <PerformedAtField /> : null;
}

function Repair({
  projectId,
  earlier,
}: {
  projectId: Id;
  earlier: readonly Entry[];
}): ReactElement {
  const suggest = useSuggestions(projectId);
  return <RepairFields earlier={earlier} welders={suggest('welders')} />;
}

function SpecRef({ projectId }: { projectId: Id }): ReactElement {
  const suggest = useSuggestions(projectId);
  return (
    <SuggestedText
      name="specRef"
      label="Specification reference"
      suggestions={suggest('specRef')}
    />
  );
}
