import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { dayOf, formatDate, instantOf, localDate, timeOf } from '@/domain/dates';

import { Button } from '../button';
import { inputStyles } from '../field';
import { Sheet } from '../sheet';
import { Tappable } from '../tappable';
import { Text } from '../text';
import type { ClockInputProps } from './types';

/** The system's own date or time picker. */
export function ClockInput({ label, mode, value, onChange }: ClockInputProps): ReactElement {
  const [picked, setPicked] = useState<Date | null>(null);
  const close = (): void => setPicked(null);
  const shown = value === '' ? 'Not set' : mode === 'date' ? formatDate(value) : value;

  function open(): void {
    Keyboard.dismiss();
    const start =
      value === ''
        ? new Date()
        : mode === 'date'
          ? localDate(value)
          : localDate('2000-01-15', value);
    if (Platform.OS === 'ios') setPicked(start);
    // As a component, Android's dialog would jump back to its start at every render of the form.
    else
      DateTimePickerAndroid.open({ mode, value: start, onValueChange: (_, date) => accept(date) });
  }

  function accept(date: Date): void {
    close();
    onChange((mode === 'date' ? dayOf : timeOf)(instantOf(date)));
  }

  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={[inputStyles.box, styles.box]}
      >
        <Text tone={value ? 'ink' : 'inkSoft'}>{shown}</Text>
      </Tappable>
      {picked && (
        <Sheet title={label} onClose={close}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant="light"
            value={picked}
            onValueChange={(_, date) => setPicked(date)}
            style={styles.picker}
          />
          <Button kind="main" label="Done" onPress={() => accept(picked)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  picker: { alignSelf: 'center' },
});
