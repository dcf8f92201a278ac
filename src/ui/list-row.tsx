import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from './glyph';
import { IS_TEXT_LARGE } from './large-text';
import { layout } from './layout';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { color, size, space } from './tokens';

interface Props extends Omit<TappableProps, 'children'> {
  title: string;
  detail?: string | null;
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** A control of its own at the row's end, outside the row's tap area. */
  action?: ReactNode;
  children?: ReactNode;
}

const MOST_LINES = IS_TEXT_LARGE ? 4 : 2;

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  action,
  children,
  ...props
}: Props): ReactElement {
  const row = (
    <Tappable
      aria-label={title}
      {...props}
      style={[styles.row, action ? layout.fill : styles.ruled]}
    >
      {leading}
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={MOST_LINES}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="textMuted" numberOfLines={MOST_LINES}>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ??
        (action ? null : <Glyph icon={ChevronRight} color={color.border} size={size.icon} />)}
    </Tappable>
  );
  if (!action) return row;
  return (
    <View style={[styles.withAction, styles.ruled]}>
      {row}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  ruled: { borderBottomWidth: 1, borderColor: color.rule },
  withAction: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.mainTarget,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
});
