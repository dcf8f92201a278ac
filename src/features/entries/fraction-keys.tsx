import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FRACTIONS, withFraction } from '@/domain/entries/fractions';
import { Chip, ChipRow } from '@/ui/chip';

export interface TypedField {
  /** The measurement field that has the keyboard, if one does. */
  name: string | null;
  watch(name: string): { onFocus(): void; onBlur(): void };
  stop(): void;
}

export function useTypedField(): TypedField {
  const [name, setName] = useState<string | null>(null);
  return {
    name,
    stop: () => setName(null),
    watch: (watched) => ({
      onFocus: () => setName(watched),
      onBlur: () => setName((current) => (current === watched ? null : current)),
    }),
  };
}

/** In a browser, pressing a key would take the focus from the field. Phones ignore this. */
const KEEP_FOCUS = { onMouseDown: (event: Event): void => event.preventDefault() } as object;

/** Sits above the keyboard while a measurement is typed. */
export function FractionKeys({ name }: { name: string }): ReactElement {
  const { value = '', onChange } = useController<Record<string, string | undefined>>({
    name,
  }).field;
  return (
    <View role="group" aria-label="Fraction keys" {...KEEP_FOCUS}>
      <ChipRow>
        {FRACTIONS.map((fraction) => (
          <Chip
            key={fraction}
            label={fraction}
            repeats
            onPress={() => onChange(withFraction(value, fraction))}
          />
        ))}
      </ChipRow>
    </View>
  );
}
