import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { isBlankCheck } from '@/domain/days/checklist';
import type { DayInput } from '@/domain/days/day-input';
import { Button } from '@/ui/button';
import { Fold } from '@/ui/fold';

import { CheckRow } from './check-row';
import { QuestionFields } from './question-fields';
import { SavedChecklists } from './saved-checklists';

export function ChecklistFold(): ReactElement {
  const { field, fieldState } = useController<DayInput, 'checks'>({ name: 'checks' });
  const { value: checks, onChange } = field;
  const [isEditing, setEditing] = useState(checks.length === 0);
  const answered = checks.filter(({ answer }) => answer).length;

  function finishEditing(): void {
    const rest = checks.filter((check) => !isBlankCheck(check));
    if (rest.length < checks.length) onChange(rest);
    setEditing(rest.length === 0);
  }

  return (
    <Fold
      title="Checklist"
      summary={checks.length > 0 ? `${answered} of ${checks.length} answered` : 'None'}
      startsOpen={checks.length > 0}
      mustOpen={fieldState.invalid}
    >
      {isEditing ? (
        <>
          <QuestionFields {...{ checks, onChange }} onDone={finishEditing} />
          <SavedChecklists
            checks={checks}
            onUse={(next) => {
              onChange(next);
              setEditing(false);
            }}
          />
        </>
      ) : (
        <>
          {checks.map((check, index) => (
            <CheckRow
              key={check.id}
              number={index + 1}
              check={check}
              onChange={(next) => onChange(checks.map((each) => (each === check ? next : each)))}
            />
          ))}
          <Button icon={Pencil} label="Edit questions" onPress={() => setEditing(true)} />
        </>
      )}
    </Fold>
  );
}
