import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ButtonKind } from './button';
import { Glyph } from './glyph';
import { Tappable } from './tappable';
import { Text } from './text';
import { TEXT_SCALE } from './text-scale';
import { color, size, space } from './tokens';

/** Above this text size, a long word no longer fits a third of a small phone. */
const IS_ONE_COLUMN = TEXT_SCALE > 1.1;

/** A part of a long menu: three tiles to a row, or a plain list when the text is large. */
export function TileGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={3} variant="caption" tone="textMuted">
        {title}
      </Text>
      <View style={styles.tiles}>{children}</View>
    </View>
  );
}

interface TileProps {
  label: string;
  icon?: LucideIcon;
  kind?: ButtonKind;
  onPress: () => void;
}

export function Tile({ label, icon, kind, onPress }: TileProps): ReactElement {
  const tone = kind === 'danger' ? 'danger' : 'action';
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.tile}>
      {icon && <Glyph icon={icon} color={color[tone]} size={size.icon} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { borderTopWidth: 1, borderColor: color.rule, paddingTop: space.xs },
  tiles: IS_ONE_COLUMN ? {} : { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    alignItems: 'center',
    padding: space.xs,
    borderRadius: size.radius,
    ...(IS_ONE_COLUMN ? { flexDirection: 'row', gap: space.m } : { width: '33.3%', gap: space.xs }),
  },
  label: IS_ONE_COLUMN ? { flexShrink: 1 } : { textAlign: 'center' },
});
