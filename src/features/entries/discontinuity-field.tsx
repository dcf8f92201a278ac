import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useLabels } from '@/app-kit/labels/labels';
import { ENTRY_FIELDS } from '@/domain/entries/entry-fields';
import { Chip, ChipRow } from '@/ui/chip';
import { Field } from '@/ui/field';

const LABEL = ENTRY_FIELDS.discontinuities.label;

export function DiscontinuityField({ name = 'discontinuities' }): ReactElement | null {
  const { value, onChange } = useController<Record<string, string[]>>({ name }).field;
  const [saved] = useState(value);
  const offered = new Set([...saved, ...useLabels().pickLists.discontinuity]);
  const toggle = (word: string): void =>
    onChange(value.includes(word) ? value.filter((other) => other !== word) : [...value, word]);
  return (
    // The chosen ones are repeated in the label, since their chips may be scrolled out of sight.
    <Field label={value.length > 0 ? `${LABEL}: ${value.join(', ')}` : LABEL}>
      <ChipRow>
        {[...offered].map((word) => (
          <Chip key={word} label={word} isOn={value.includes(word)} onPress={() => toggle(word)} />
        ))}
      </ChipRow>
    </Field>
  );
}
