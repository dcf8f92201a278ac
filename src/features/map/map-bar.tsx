import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { barStyles, useIsBarBeside } from '@/ui/bar-layout';
import { Glyph } from '@/ui/glyph';
import { layout, Row } from '@/ui/layout';
import { Tappable, type TappableProps } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

interface BarProps {
  /** Shown only where the bar stands beside the map. */
  strip: ReactNode;
  /** The buttons that float over the map where the bar has no room for them. */
  tools: ReactNode;
  children: ReactNode;
}

/** One row in every mode, so that the drawing does not jump when the mode changes. */
export function MapBar({ strip, tools, children }: BarProps): ReactElement {
  const isBeside = useIsBarBeside();
  return (
    <View style={isBeside ? [barStyles.beside, styles.tall] : barStyles.below}>
      {isBeside && (
        <>
          {strip}
          <Row gap="xs" style={styles.toolsAbove}>
            {tools}
          </Row>
        </>
      )}
      <Row gap="xs" style={[layout.column, styles.row]}>
        {!isBeside && tools ? (
          <Row gap="xs" style={styles.toolsInRow}>
            {tools}
          </Row>
        ) : null}
        {children}
      </Row>
    </View>
  );
}

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon: LucideIcon;
  /** Given for a tool that stays on; it is then a switch. */
  isOn?: boolean;
}

export function ToolButton({ label, icon, isOn, ...props }: Props): ReactElement {
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      {...props}
      style={[styles.tool, isOn && styles.on]}
    >
      <Glyph icon={icon} color={isOn ? color.paper : color.action} size={size.icon} />
      <Text variant="label" tone={isOn ? 'paper' : 'action'}>
        {label}
      </Text>
    </Tappable>
  );
}

/** An Undo with no message beside it, which therefore names what it takes back. */
export function UndoTool({ what, onPress }: { what?: string; onPress: () => void }): ReactElement {
  return (
    <Tappable aria-label="Undo" accessibilityHint={what} onPress={onPress} style={styles.tool}>
      <Text variant="strong" tone="action">
        Undo
      </Text>
      <Text variant="small" tone="action">
        {what}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tall: { alignSelf: 'stretch' },
  toolsAbove: {
    flex: 1,
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'stretch',
    justifyContent: 'flex-end',
    paddingHorizontal: space.s,
  },
  toolsInRow: {
    alignItems: 'stretch',
    alignSelf: 'flex-end',
    flexShrink: 1,
    minHeight: size.mainTarget,
  },
  row: { alignItems: 'stretch', padding: space.s },
  tool: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 60,
    paddingHorizontal: 6,
    backgroundColor: color.paper,
    borderWidth: size.line,
    borderColor: color.action,
    borderRadius: size.radius,
  },
  on: { backgroundColor: color.actionPressed },
});
