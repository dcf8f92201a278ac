import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FormText } from '@/app-kit/forms/form-fields';
import type { ProjectInput } from '@/domain/projects/project-input';
import { EXAMINATION_KEYS, EXAMINATION_NAMES } from '@/domain/records/examination';
import { countOf, joinParts } from '@/domain/records/wording';
import { Fold } from '@/ui/fold';
import { Text } from '@/ui/text';

const OTHER_KEYS = EXAMINATION_KEYS.filter((key) => key !== 'standard');

/** Takes the whole state, since the library changes `errors` in place. */
const isMarked = ({ errors }: { errors: object }): boolean => 'examination' in errors;

export function ExaminationFields({ startsOpen }: { startsOpen: boolean }): ReactElement {
  const typed = useWatch<ProjectInput, 'examination'>({ name: 'examination' });
  const hasError = isMarked(useFormState());
  const standard = typed.standard?.trim();
  const others = OTHER_KEYS.filter((key) => typed[key]?.trim()).length;
  const given = joinParts(
    standard,
    others > 0 && countOf(others, standard ? 'more detail' : 'detail'),
  );
  return (
    <Fold
      title="Examination details"
      summary={given || 'Acceptance standard, contractor, procedure and more'}
      startsOpen={startsOpen}
      mustOpen={hasError}
    >
      <Text variant="small" tone="textMuted">
        All optional. They are printed at the head of this project’s reports.
      </Text>
      <FormText
        name="examination.standard"
        label={EXAMINATION_NAMES.standard}
        autoFocus={startsOpen}
      />
      {OTHER_KEYS.map((key) => (
        <FormText key={key} name={`examination.${key}`} label={EXAMINATION_NAMES[key]} />
      ))}
    </Fold>
  );
}
