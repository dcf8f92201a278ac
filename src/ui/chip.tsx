import { Children, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsDeferred } from './deferred';
import { IS_TEXT_LARGE } from './large-text';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { color, size, space } from './tokens';
import { useIsWide } from './use-is-wide';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  /** Given for a chip that stays on; it is then a checkbox unless `role` says otherwise. */
  isOn?: boolean;
  leading?: ReactNode;
  count?: number;
}

export function Chip({ label, isOn, leading, count, style, ...props }: Props): ReactElement {
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isOn}
      {...props}
      style={[styles.chip, isOn && styles.on, style]}
    >
      {leading}
      <Text
        variant="label"
        tone={isOn ? 'action' : 'text'}
        numberOfLines={IS_TEXT_LARGE ? 2 : 1}
        style={styles.label}
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="small" tone="textMuted">
          {count}
        </Text>
      )}
    </Tappable>
  );
}

/** About how many chips fit a phone's width. */
const IN_SIGHT = 4;

/** One line of chips that scrolls sideways, out to the edges of a padded parent. Wide windows wrap it. */
export function ChipRow({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactElement {
  const isWhole = useIsDeferred();
  const isWide = useIsWide();
  const chips = Children.toArray(children);
  // A mouse cannot scroll sideways.
  if (isWide) return <View style={styles.wrapped}>{chips}</View>;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {isWhole ? chips : chips.slice(0, IN_SIGHT)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: size.radius,
    borderWidth: size.line,
    borderColor: color.ground,
    backgroundColor: color.ground,
  },
  on: { borderColor: color.action, backgroundColor: color.actionTint },
  label: { maxWidth: IS_TEXT_LARGE ? 280 : 240 },
  row: { flexGrow: 0, marginHorizontal: -space.l },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  rowContent: { gap: space.s, paddingHorizontal: space.l },
});
