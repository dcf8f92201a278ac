import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useStore } from '@/app-kit/queries/store-context';
import type { DayInput } from '@/domain/days/day-input';
import { DAY_FIELDS } from '@/domain/days/day-record';
import { timeOf } from '@/lib/dates';
import { Button } from '@/ui/button';
import { ClockInput } from '@/ui/clock-input';
import { Field } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { TEXT_SCALE } from '@/ui/text-scale';

type Name = 'arrival' | 'departure';

export function TimeField({ name }: { name: Name }): ReactElement {
  const store = useStore();
  const { field, fieldState } = useController<DayInput, Name>({ name });
  const { value, onChange } = field;
  const label = DAY_FIELDS[name];
  return (
    <View style={[layout.share, styles.field]}>
      <Field label={label} error={fieldState.error?.message}>
        <Row>
          <View style={layout.fill}>
            <ClockInput label={label} mode="time" value={value} onChange={onChange} />
          </View>
          {value === '' ? (
            <Button
              label="Now"
              aria-label={`${label} now`}
              onPress={() => onChange(timeOf(store.now()))}
              style={styles.action}
            />
          ) : (
            <IconButton
              label={`Clear ${label.toLowerCase()}`}
              icon={X}
              onPress={() => onChange('')}
              style={styles.action}
            />
          )}
        </Row>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexBasis: 240 * TEXT_SCALE },
  action: { minWidth: 80 },
});
