import type { ComponentProps, ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormText } from '@/app-kit/forms/form-fields';
import { statusLabelInput, type StatusLabelInput } from '@/domain/labels/label-input';
import { STATUS_COLORS } from '@/domain/labels/labels';
import type { StatusLabel } from '@/domain/records';
import { STATUS_MARKS, type StatusMark } from '@/domain/records/status-marks';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { StatusDot } from '@/ui/status-dot';
import { Tappable } from '@/ui/tappable';
import { color, size, space } from '@/ui/tokens';

const CHANGED = { shouldDirty: true, shouldValidate: true };

interface Swatch {
  name: string;
  look: ComponentProps<typeof StatusDot>['status'];
  isChosen: boolean;
  choose: () => void;
}

function Swatches({ label, swatches }: { label: string; swatches: Swatch[] }): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {swatches.map(({ name, look, isChosen, choose }) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isChosen}
            onPress={choose}
            style={[styles.swatch, isChosen && styles.chosen]}
          >
            <StatusDot status={look} size={36} />
          </Tappable>
        ))}
      </View>
    </Field>
  );
}

interface Props {
  others: readonly StatusLabel[];
  isMarkFixed: boolean;
}

/** Each swatch shows the status as it would look. */
export function LookFields({ others, isMarkFixed }: Props): ReactElement {
  const { control, setValue } = useFormContext<StatusLabelInput>();
  const [typed, mark] = useWatch({ control, name: ['colorHex', 'mark'] });
  const colorHex = statusLabelInput.shape.colorHex.safeParse(typed).data ?? color.paper;
  const twin = others.find((other) => other.colorHex === colorHex && other.mark === mark);
  return (
    <>
      <Swatches
        label="Colour"
        swatches={Object.entries(STATUS_COLORS).map(([name, hex]) => ({
          name,
          look: { colorHex: hex, mark },
          isChosen: hex === colorHex,
          choose: () => setValue('colorHex', hex, CHANGED),
        }))}
      />
      {!isMarkFixed && (
        <Swatches
          label="Mark"
          swatches={(Object.keys(STATUS_MARKS) as StatusMark[]).map((name) => ({
            name: name.charAt(0).toUpperCase() + name.slice(1),
            look: { colorHex, mark: name },
            isChosen: name === mark,
            choose: () => setValue('mark', name, CHANGED),
          }))}
        />
      )}
      <Notice
        kind="warning"
        message={twin && `“${twin.name}” has this colour and mark. Their pins would look the same.`}
      />
      <FormText name="colorHex" label="Colour code" hint="For any other colour." isCode />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: color.rule,
    borderRadius: size.radius,
  },
  chosen: { borderWidth: 3, borderColor: color.action, backgroundColor: color.actionTint },
});
