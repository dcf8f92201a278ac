import { useState, type ComponentProps, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Stack } from '@/ui/layout';

import { ChipsOrOther } from './chips-or-other';
import { FormText } from './form-fields';

interface Props extends ComponentProps<typeof FormText> {
  suggestions: readonly string[];
  /** The field takes several words, and a chip adds its own or takes it out. */
  isList?: boolean;
}

/** Chips that fill a field in one tap. Its box shows only for text that no chip holds. */
export function SuggestedText({ suggestions, isList, ...text }: Props): ReactElement {
  const { field, fieldState } = useController<Record<string, string | undefined>>({
    name: text.name,
  });
  const split = (typed: string): string[] =>
    (isList ? typed.split(',') : [typed]).flatMap((word) => word.trim() || []);
  const chosen = split(field.value ?? '');
  const [first] = useState(chosen);
  const [isTyping, setTyping] = useState(false);
  const words = suggestions.flatMap(split);
  // The initial value's chips come first, so that no value is saved from a chip out of sight.
  const offered = [...new Set([...first.filter((word) => words.includes(word)), ...words])];
  const hasBox = isTyping || words.length === 0 || chosen.some((word) => !words.includes(word));

  function toggle(word: string): void {
    const others = isList ? chosen.filter((other) => other !== word) : [];
    field.onChange((chosen.includes(word) ? others : [...others, word]).join(', '));
    setTyping(false);
  }

  const chips = offered.length > 0 && (
    <ChipsOrOther label={text.label} onOther={hasBox ? undefined : () => setTyping(true)}>
      {offered.map((word) => (
        <Chip key={word} label={word} isOn={chosen.includes(word)} onPress={() => toggle(word)} />
      ))}
    </ChipsOrOther>
  );
  if (!hasBox) {
    return (
      <Field label={text.label} hint={text.hint} error={fieldState.error?.message}>
        {chips}
      </Field>
    );
  }
  return (
    <Stack gap="s">
      <FormText
        autoCorrect={false}
        autoFocus={isTyping}
        {...text}
        onFocus={() => setTyping(true)}
      />
      {chips}
    </Stack>
  );
}
