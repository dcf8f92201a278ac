import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { color, size, space } from './tokens';

interface Props {
  /** A switch turns something on; a checkbox picks from a list. */
  role: 'switch' | 'checkbox';
  label: string;
  detail?: string | null;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control. */
export function Toggle({ role, label, detail, isOn, onChange, disabled }: Props): ReactElement {
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {role === 'checkbox' && <CheckBox isOn={isOn} />}
      <View style={layout.fill}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="small" tone="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {role === 'switch' && (
        <View style={[styles.track, isOn && styles.on, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      )}
    </Tappable>
  );
}

export function CheckBox({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <View style={[styles.box, isOn && styles.on]}>
      {isOn && <Check color={color.paper} size={20} strokeWidth={3} />}
    </View>
  );
}

const outline = { borderWidth: 2, borderColor: color.border, backgroundColor: color.paper };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.xs },
  box: {
    ...outline,
    width: 28,
    height: 28,
    borderRadius: size.radius,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { ...outline, width: 56, height: 32, borderRadius: 16, padding: 3 },
  on: { borderColor: color.action, backgroundColor: color.action },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: color.border },
  thumbOn: { backgroundColor: color.paper },
});
