import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useLabels } from '@/app-kit/labels/labels';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { listStagesToRequire } from '@/data/queries/welds/values-in-use';
import type { Id } from '@/domain/records';
import { includesStage, inStageOrder, isSameStage } from '@/domain/welds/stages';
import { Chip } from '@/ui/chip';
import { Field, type FieldProps } from '@/ui/field';
import { layout, Row } from '@/ui/layout';

interface Props extends Omit<FieldProps, 'error'> {
  name: string;
  projectId: Id;
  /** Stages that the project requires anyway, shown on and disabled. */
  inherited?: readonly string[];
  /** In a bulk edit: stages that only some of the welds require, until the user taps them. */
  mixed?: { stages: string[]; onChange: (stages: string[]) => void };
}

/** A form's list of required stages. The chips wrap, so that none that is on is out of sight. */
export function StageChips({
  name,
  projectId,
  inherited = [],
  mixed,
  ...words
}: Props): ReactElement {
  const { field, fieldState } = useController<Record<string, string[] | undefined>>({ name });
  const chosen = field.value ?? [];
  const [first] = useState([...chosen, ...(mixed?.stages ?? [])]);
  const listed = useLabels().pickLists.method;
  const offered = useReadOnce(listStagesToRequire, projectId) ?? listed;

  function toggle(stage: string): void {
    const isOther = (other: string): boolean => !isSameStage(other, stage);
    mixed?.onChange(mixed.stages.filter(isOther));
    field.onChange(includesStage(chosen, stage) ? chosen.filter(isOther) : [...chosen, stage]);
  }

  return (
    <Field {...words} error={fieldState.error?.message}>
      <Row role="group" aria-label={words.label} style={layout.wrap}>
        {inStageOrder([...offered, ...first, ...inherited], listed).map((stage) => {
          const isChosen = includesStage(chosen, stage);
          const isMixed = includesStage(mixed?.stages ?? [], stage);
          const isFixed = !isChosen && !isMixed && includesStage(inherited, stage);
          return (
            <Chip
              key={stage}
              label={isMixed ? `${stage} (some)` : stage}
              isOn={isChosen || isFixed}
              disabled={isFixed}
              onPress={() => toggle(stage)}
            />
          );
        })}
      </Row>
    </Field>
  );
}
