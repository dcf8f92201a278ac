import type { ReactElement } from 'react';

import type { Id, StatusLabel } from '@/domain/records';
import { Chip } from '@/ui/chip';
import { Field, type FieldProps } from '@/ui/field';
import { layout, Row } from '@/ui/layout';
import { StatusDot } from '@/ui/status-dot';

interface Props extends FieldProps {
  lines: readonly StatusLabel[];
  chosen: readonly Id[];
  onChange: (chosen: Id[]) => void;
}

/** Hidden statuses too, since welds may still have them. */
export function StatusChips({ lines, chosen, onChange, ...field }: Props): ReactElement {
  const toggle = (id: Id): void =>
    onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label} style={layout.wrap}>
        {lines.map((status) => (
          <Chip
            key={status.id}
            label={status.name}
            leading={<StatusDot status={status} size={20} />}
            isOn={chosen.includes(status.id)}
            onPress={() => toggle(status.id)}
          />
        ))}
      </Row>
    </Field>
  );
}
