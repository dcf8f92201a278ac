import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { dayOf, formatDate, instantOf, localDate, timeOf } from '@/lib/dates';

import { Button } from '../button';
import { inputStyles } from '../field';
import { BottomModal } from '../modal';
import { Tappable } from '../tappable';
import { Text } from '../text';
import type { ClockInputProps } from './types';

/** How a field's text becomes the `Date` that the system's picker takes, and back. */
interface Conversion {
  timeZoneName?: string;
  toDate(value: string): Date;
  toValue(date: Date): string;
}

// Hermes and the system disagree about a zone's offset in years when its rules were different.
const CONVERSIONS: Record<ClockInputProps['mode'], Conversion> = {
  time: {
    timeZoneName: 'UTC',
    toDate: (time) => new Date(`2000-01-15T${time || timeOf(instantOf(new Date()))}:00Z`),
    toValue: (date) => timeOf(date.toISOString()),
  },
  // Local noon keeps its day despite that. With UTC, the calendar would mark the wrong day as today
  // for part of each day.
  date: {
    toDate: (day) => localDate(day || dayOf(instantOf(new Date()))),
    toValue: (date) => dayOf(instantOf(date)),
  },
};

/** The system's own date or time picker. */
export function ClockInput({ label, mode, value, onChange }: ClockInputProps): ReactElement {
  const [picked, setPicked] = useState<Date | null>(null);
  const { timeZoneName, toDate, toValue } = CONVERSIONS[mode];
  const close = (): void => setPicked(null);
  const shown = value === '' ? 'Not set' : mode === 'date' ? formatDate(value) : value;

  function accept(date: Date): void {
    close();
    onChange(toValue(date));
  }

  function open(): void {
    Keyboard.dismiss();
    const start = toDate(value);
    if (Platform.OS === 'ios') setPicked(start);
    // As a component, Android's dialog would jump back to its start at every render of the form.
    else
      DateTimePickerAndroid.open({
        mode,
        timeZoneName,
        value: start,
        onValueChange: (_, date) => accept(date),
      });
  }

  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={[inputStyles.box, styles.box]}
      >
        <Text tone={value ? 'text' : 'textMuted'}>{shown}</Text>
      </Tappable>
      {picked && (
        <BottomModal title={label} onClose={close}>
          <DateTimePicker
            mode={mode}
            timeZoneName={timeZoneName}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant="light"
            value={picked}
            onValueChange={(_, date) => setPicked(date)}
            style={styles.picker}
          />
          <Button kind="main" label="Done" onPress={() => accept(picked)} />
        </BottomModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  picker: { alignSelf: 'center' },
});
