import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip, ChipRow } from '@/ui/chip';
import { Stack } from '@/ui/layout';

import { FormText } from './form-fields';

interface Props extends ComponentProps<typeof FormText> {
  suggestions: readonly string[];
}

/** A text field with chips that fill it in one tap. */
export function SuggestedText({ suggestions, ...text }: Props): ReactElement {
  const { value, onChange } = useController({ name: text.name }).field;
  return (
    <Stack gap="s">
      <FormText {...text} />
      {suggestions.length > 0 && (
        <ChipRow>
          {[...new Set(suggestions)].map((word) => (
            <Chip
              key={word}
              label={word}
              isOn={word === value}
              onPress={() => onChange(word === value ? '' : word)}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}
