import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip, ChipRow } from '@/ui/chip';
import { Stack } from '@/ui/layout';

import { FormText } from './form-fields';

interface Props extends ComponentProps<typeof FormText> {
  suggestions: readonly string[];
  /** The field takes several words, and a chip adds its own or takes it out. */
  isList?: boolean;
}

/** A text field with chips that fill it in one tap. */
export function SuggestedText({ suggestions, isList, ...text }: Props): ReactElement {
  const { field } = useController<Record<string, string | undefined>>({ name: text.name });
  const split = (typed: string): string[] =>
    (isList ? typed.split(',') : [typed]).flatMap((word) => word.trim() || []);
  const chosen = split(field.value ?? '');
  const offered = [...new Set(suggestions.flatMap(split))];

  function toggle(word: string): void {
    const others = isList ? chosen.filter((other) => other !== word) : [];
    field.onChange((chosen.includes(word) ? others : [...others, word]).join(', '));
  }

  // A lone chip that repeats the field would offer nothing.
  const isWorthShowing = offered.some((word) => !chosen.includes(word)) || offered.length > 1;
  return (
    <Stack gap="s">
      <FormText autoCorrect={false} {...text} />
      {isWorthShowing && (
        <ChipRow>
          {offered.map((word) => (
            <Chip
              key={word}
              label={word}
              isOn={chosen.includes(word)}
              onPress={() => toggle(word)}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}
