import { useRef, useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { FormText } from '@/app-kit/forms/form-fields';
import { useLabels } from '@/app-kit/labels/labels';
import type { EntryInput } from '@/domain/entries/entry-input';
import { usualKind } from '@/domain/entries/history';
import type { Entry } from '@/domain/records';
import { inStageOrder, isSameStage } from '@/domain/welds/stages';
import { Chip, ChipRow } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Stack } from '@/ui/layout';
import { space } from '@/ui/tokens';

interface Props {
  /** Stages that these welds use, which the user's list may lack. */
  inUse: readonly string[];
  /** The weld's earlier entries. If given, choosing a stage also sets initial or reinspection. */
  earlier?: readonly Entry[];
}

export function StageField({ inUse, earlier }: Props): ReactElement {
  const { setValue } = useFormContext<EntryInput>();
  const { field, fieldState } = useController<EntryInput, 'method'>({ name: 'method' });
  const [first] = useState(field.value);
  const [isTyping, setTyping] = useState(first === '');
  const listed = useLabels().pickLists.method;
  // For scrolling to the chosen stage, which may be off screen.
  const row = useRef<ScrollView>(null);
  const screen = useWindowDimensions();
  const offered = inStageOrder([...listed, ...inUse, first].filter(Boolean), listed);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hidden = layout.x + layout.width + space.xxl - screen.width;
    if (hidden > 0) row.current?.scrollTo({ x: hidden, animated: false });
  }

  function choose(stage: string): void {
    setTyping(stage === '');
    field.onChange(stage);
    if (earlier) setValue('kind', usualKind(stage, earlier));
  }

  return (
    <>
      <Field label="Stage" error={isTyping ? undefined : fieldState.error?.message}>
        <Stack role="radiogroup" aria-label="Stage">
          <ChipRow ref={row}>
            {offered.map((stage) => (
              <Chip
                key={stage}
                role="radio"
                label={stage}
                isOn={!isTyping && isSameStage(stage, field.value)}
                onLayout={isSameStage(stage, first) ? reveal : undefined}
                onPress={() => choose(stage)}
              />
            ))}
            <Chip role="radio" label="Other" isOn={isTyping} onPress={() => choose('')} />
          </ChipRow>
        </Stack>
      </Field>
      {isTyping && <FormText name="method" label="Other stage" autoFocus autoCorrect={false} />}
    </>
  );
}
