// The system knows each zone's past rules, and Hermes applies today's to every year. So the phone
// here is in Istanbul, which changed its offset in 2016, whatever zone JavaScript takes it to be in.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ClockInput } from '@/ui/clock-input';

import { tap } from './support/controls';

jest.mock('@/ui/modal', () => ({ BottomModal: require('react-native').View }));

const isAndroid = Platform.OS === 'android';

function openPicker(mode: 'date' | 'time', value: string) {
  const dialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  const onChange = jest.fn();
  render(<ClockInput label="When" mode={mode} value={value} onChange={onChange} />);
  tap(screen.getByLabelText('When'));
  const picker = isAndroid
    ? dialog.mock.lastCall![0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
  const timeZone = picker.timeZoneName ?? 'Europe/Istanbul';
  return {
    time: picker.value.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' }),
    /** Returns what the form is told. */
    moveOn(hours: number) {
      act(() => picker.onValueChange({}, new Date(picker.value.getTime() + hours * 3_600_000)));
      if (!isAndroid) tap(screen.getByText('Done'));
      return onChange.mock.lastCall[0];
    },
  };
}

test.each([
  ['13:30', '14:30'],
  ['00:00', '01:00'],
  ['22:59', '23:59'],
])('the time picker opens at %s, and an hour on is recorded as %s', (time, later) => {
  const picker = openPicker('time', time);
  expect(picker.time).toBe(time);
  expect(picker.moveOn(1)).toBe(later);
});

test('with no time set, it opens at the time on the wall', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 9, 15) });
  expect(openPicker('time', '').time).toBe('09:15');
  jest.useRealTimers();
});

test('the day that is chosen is recorded, even if the system is an hour out with JavaScript', () => {
  for (const hours of [23, 25])
    expect(openPicker('date', '2015-01-31').moveOn(hours)).toBe('2015-02-01');
});
