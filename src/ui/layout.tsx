import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { IS_TEXT_LARGE } from './large-text';
import { Text } from './text';
import { TEXT_SCALE } from './text-scale';
import { color, size, space } from './tokens';

interface GroupProps extends ViewProps {
  gap?: keyof typeof space;
}

export function Stack({ gap = 'l', style, ...props }: GroupProps): ReactElement {
  return <View {...props} style={[gaps[gap], style]} />;
}

export function Row({ gap = 's', style, ...props }: GroupProps): ReactElement {
  return <View {...props} style={[styles.row, gaps[gap], style]} />;
}

export function Section({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Stack gap="m">
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
      </View>
      {children}
    </Stack>
  );
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** For a row of buttons of one height. */
  even: { alignItems: 'stretch' },
  wrap: { flexWrap: 'wrap' },
  /** Shares a wrapping row equally, and drops to its own line when the text is large. */
  share: { flexGrow: 1, flexShrink: 1, flexBasis: 136 * TEXT_SCALE },
  /** For a row that becomes a column when the text is large. */
  stackedIfLarge: IS_TEXT_LARGE ? { flexDirection: 'column', alignItems: 'stretch' } : {},
  /** In such a row, in place of `fill`. */
  grow: IS_TEXT_LARGE ? {} : { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  /** Keeps a Delete button away from the main action. */
  apart: { alignSelf: 'flex-start', marginVertical: space.xl },
  padded: { padding: space.l },
});

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: {
    borderBottomWidth: 1,
    borderColor: color.text,
    paddingTop: space.s,
    paddingBottom: space.xs,
  },
});
