import type { ReactElement } from 'react';

import type { Entry, Id } from '@/domain/records';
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
  const suggest = useSuggestions(projectId);
  return (
    <>
      <MethodField earlier={entry ? undefined : earlier} />
      <DispositionField entry={entry} />
      {earlier && (earlier.length > 0 || entry?.repair) && (
        <RepairFields earlier={earlier} welders={suggest('welders')} />
      )}
      <FormText name="observation" label="Observation" multiline />
      <DiscontinuityField />
      <PhotoSection intake={photos} />
      <DimensionRows typed={typed} />
      <Section title="Details">
        <PerformedAtField />
        {earlier && <FormChoices name="kind" label="Type" choices={KINDS} isCompact />}
        <SuggestedText
          name="specRef"
          label="Specification reference"
          suggestions={suggest('specRef')}
        />
        <FormDate name="followUpDate" label="Follow-up date" />
        <FormText name="notes" label="Notes" multiline />
      </Section>
    </>
  );
}
