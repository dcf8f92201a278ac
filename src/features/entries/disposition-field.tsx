import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useLabels } from '@/app-kit/labels/labels';
import { ENTRY_FIELDS } from '@/domain/entries/entry-fields';
import type { EntryInput } from '@/domain/entries/entry-input';
import type { Entry } from '@/domain/records';
import { ClearChoice } from '@/ui/choices';
import { Field } from '@/ui/field';
import { layout, Row } from '@/ui/layout';

import { DispositionButton } from './disposition-button';

/** An entry being corrected offers its own disposition in the words it was saved with. */
export function DispositionField({ entry }: { entry?: Entry }): ReactElement {
  const { field } = useController<EntryInput, 'dispositionId'>({
    name: 'dispositionId',
  });
  const { dispositions } = useLabels();
  const offered = dispositions.flatMap((disposition) => {
    if (entry && disposition.id === entry.dispositionId) {
      return {
        ...disposition,
        name: entry.dispositionName ?? disposition.name,
        statusId: entry.statusId,
      };
    }
    return disposition.isHidden ? [] : disposition;
  });
  return (
    <Field label={ENTRY_FIELDS.disposition.label}>
      <Row
        role="radiogroup"
        aria-label={ENTRY_FIELDS.disposition.label}
        style={[layout.wrap, layout.even]}
      >
        {offered.map(({ id, name, statusId }) => (
          <DispositionButton
            key={id}
            name={name}
            statusId={statusId}
            isChosen={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
      </Row>
      {field.value !== '' && <ClearChoice onPress={() => field.onChange('')} />}
    </Field>
  );
}
