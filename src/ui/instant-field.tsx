import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { dayOf, HALF_TYPED, isWholeDate, timeOf, withWallClock, type Instant } from '@/lib/dates';

import { ClockInput } from './clock-input';
import { Field, type FieldProps } from './field';
import { layout, Row } from './layout';
import { TEXT_SCALE } from './text-scale';

interface Props extends FieldProps {
  initial: Instant;
  /** Returns empty text while the day or the time is unfinished. */
  onChange: (value: Instant) => void;
}

export function InstantField({ initial, onChange, ...field }: Props): ReactElement {
  const [clock, setClock] = useState({
    start: initial,
    day: dayOf(initial),
    time: timeOf(initial),
  });

  function change(next: typeof clock): void {
    setClock(next);
    const isWhole = isWholeDate(next.day) && next.time !== '' && next.time !== HALF_TYPED;
    onChange(isWhole ? withWallClock(next.start, next.day, next.time) : '');
  }

  return (
    <Field {...field}>
      <Row style={layout.wrap}>
        <View style={[layout.share, DAY_WIDTH]}>
          <ClockInput
            label="Date"
            mode="date"
            value={clock.day}
            onChange={(day) => change({ ...clock, day })}
          />
        </View>
        <View style={layout.share}>
          <ClockInput
            label="Time"
            mode="time"
            value={clock.time}
            onChange={(time) => change({ ...clock, time })}
          />
        </View>
      </Row>
    </Field>
  );
}

const DAY_WIDTH = { flexBasis: 168 * TEXT_SCALE };
