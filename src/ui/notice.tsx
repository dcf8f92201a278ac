import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, Row, Stack } from './layout';
import { Text } from './text';
import { color, size, space } from './tokens';

const KINDS = {
  info: { Icon: Info, tone: 'text', ground: color.ground },
  warning: { Icon: TriangleAlert, tone: 'warning', ground: color.warningTint },
  error: { Icon: CircleAlert, tone: 'danger', ground: color.dangerTint },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  /** Nothing is shown without one. */
  message: string | null | undefined;
  children?: ReactNode;
}

export function Notice({ kind = 'info', message, children }: Props): ReactElement | null {
  if (!message) return null;
  const { Icon, tone, ground } = KINDS[kind];
  return (
    <Stack
      gap="s"
      role={kind === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: ground }]}
    >
      <Row style={styles.line}>
        <Icon color={color[tone]} size={20} />
        <Text variant="small" tone={tone} style={layout.fill}>
          {message}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.m, borderRadius: size.radius },
  line: { alignItems: 'flex-start' },
});
