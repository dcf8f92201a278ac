import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from './layout';
import { Text } from './text';
import { color, space } from './tokens';

interface Props {
  icon?: LucideIcon;
  title: string;
  /** What to do next. */
  advice: string;
  /** 1 where no header stands above it. */
  level?: 1 | 2;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  advice,
  level = 2,
  children,
}: Props): ReactElement {
  return (
    <Stack gap="m" style={styles.state}>
      {Icon && <Icon color={color.border} size={48} strokeWidth={1.5} />}
      <Text role="heading" aria-level={level} variant="title" style={styles.centred}>
        {title}
      </Text>
      <Text tone="textMuted" style={styles.centred}>
        {advice}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 440,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  centred: { textAlign: 'center' },
});
