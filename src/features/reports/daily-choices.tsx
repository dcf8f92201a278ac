import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '@/domain/records';
import { choicesFault } from '@/domain/reports/report';
import type { Preset } from '@/domain/reports/report-kinds';
import { addDays, formatDate, isWholeDate, type CalendarDate } from '@/lib/dates';
import { Chip, ChipRow } from '@/ui/chip';
import { ClockInput } from '@/ui/clock-input';
import { DateField } from '@/ui/date-field';
import { Field } from '@/ui/field';
import { layout, Row } from '@/ui/layout';
import { TEXT_SCALE } from '@/ui/text-scale';

import type { Choosing } from './use-report-choices';
import type { OpenDay } from '../days/day-form';
import { DayRecords } from '../days/day-records';

/** The record of an earlier day of a longer range is reached by choosing that day alone. */
const MOST_DAY_CHIPS = 31;

/** The last day first. */
const daysOf = (from: CalendarDate, to: CalendarDate): CalendarDate[] =>
  Array.from({ length: MOST_DAY_CHIPS }, (_, back) => addDays(to, -back)).filter(
    (day) => day >= from,
  );

interface Props {
  project: Project;
  preset: Extract<Preset, { kind: 'daily' }>;
  choosing: Choosing;
  dayRef: Ref<OpenDay>;
  onDayChanged: () => void;
}

/** The day or days of a Daily, and the record of one of them. */
export function DailyChoices(props: Props): ReactElement {
  const { project, preset, choosing, dayRef, onDayChanged } = props;
  const [picked, pick] = useState<CalendarDate>();
  const set = (next: Preset): void => choosing.change({ preset: next });
  const fault = choicesFault(choosing.choices) ?? undefined;
  const days = fault ? [] : daysOf(preset.from, preset.to ?? preset.from);
  const shown = days.find((day) => day === picked) ?? days[0];
  return (
    <>
      <Row style={styles.dates}>
        <View style={[layout.share, styles.date]}>
          <Field label="Day" error={isWholeDate(preset.from) ? undefined : fault}>
            <ClockInput
              label="Day"
              mode="date"
              value={preset.from}
              onChange={(from) => set({ ...preset, from })}
            />
          </Field>
        </View>
        <View style={[layout.share, preset.to ? styles.dateWithClear : styles.date]}>
          <DateField
            label="Last day"
            hint="For a range of days."
            value={preset.to ?? ''}
            error={isWholeDate(preset.from) ? fault : undefined}
            onChange={(to) => set({ ...preset, to: to || null })}
          />
        </View>
      </Row>
      {days.length > 1 && (
        <Field label="Record to show" hint="The report prints the record of each day.">
          <View role="radiogroup" aria-label="Record to show">
            <ChipRow>
              {days.map((day) => (
                <Chip
                  key={day}
                  role="radio"
                  label={formatDate(day)}
                  isOn={day === shown}
                  onPress={() => pick(day)}
                />
              ))}
            </ChipRow>
          </View>
        </Field>
      )}
      {shown && <DayRecords project={project} day={shown} ref={dayRef} onChange={onDayChanged} />}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexWrap: 'wrap', alignItems: 'flex-start' },
  date: { flexBasis: 160 * TEXT_SCALE },
  dateWithClear: { flexBasis: 224 * TEXT_SCALE },
});
