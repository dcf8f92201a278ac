import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import LineSquiggle from 'lucide-react-native/icons/line-squiggle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MARK_PALETTE } from '@/domain/photos/markup';
import {
  MARK_COLORS,
  MARK_TOOLS,
  type MarkColor,
  type MarkTool,
} from '@/domain/records/photo-marks';
import { Button } from '@/ui/button';
import { BarText } from '@/ui/large-text';
import { layout, Row, Stack } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

import type { Marking } from './use-marking';
import type { Pen } from './use-pen';

export const TOOLS: Record<MarkTool, { name: string; icon: LucideIcon; advice: string }> = {
  arrow: { name: 'Arrow', icon: MoveUpRight, advice: 'Drag towards the spot' },
  circle: { name: 'Circle', icon: Circle, advice: 'Drag across the spot' },
  freehand: { name: 'Freehand', icon: LineSquiggle, advice: 'Draw with one finger' },
};

const COLOR_NAMES: Record<MarkColor, string> = {
  red: 'Red',
  yellow: 'Yellow',
  blue: 'Blue',
  white: 'White',
};

export function MarkupTools({ pen, marking }: { pen: Pen; marking: Marking }): ReactElement {
  const { undo, clear } = marking;
  return (
    <BarText>
      <Stack gap="s" style={[layout.column, styles.bar]}>
        <Row style={[layout.wrap, layout.even]}>
          <Row role="radiogroup" aria-label="Tool" style={[layout.even, styles.group]}>
            {MARK_TOOLS.map((tool) => {
              const { name, icon: Icon } = TOOLS[tool];
              const isOn = tool === pen.tool;
              return (
                <Tappable
                  key={tool}
                  role="radio"
                  aria-label={name}
                  aria-checked={isOn}
                  onPress={() => marking.setTool(tool)}
                  style={[styles.choice, isOn && styles.chosen]}
                >
                  <Icon color={isOn ? color.action : color.text} size={size.icon} />
                  <Text variant="label" tone={isOn ? 'action' : 'text'}>
                    {name}
                  </Text>
                </Tappable>
              );
            })}
          </Row>
          <Row role="radiogroup" aria-label="Colour" style={[layout.even, styles.group]}>
            {MARK_COLORS.map((markColor) => {
              const isOn = markColor === pen.color;
              return (
                <Tappable
                  key={markColor}
                  role="radio"
                  aria-label={COLOR_NAMES[markColor]}
                  aria-checked={isOn}
                  onPress={() => marking.setColor(markColor)}
                  style={[styles.choice, isOn && styles.chosen]}
                >
                  <View style={[styles.swatch, { backgroundColor: MARK_PALETTE[markColor].line }]}>
                    {isOn && (
                      <Check color={MARK_PALETTE[markColor].casing} size={20} strokeWidth={3} />
                    )}
                  </View>
                </Tappable>
              );
            })}
          </Row>
        </Row>
        <Row style={layout.even}>
          <Button label="Clear" disabled={!clear} onPress={() => clear?.()} style={styles.action} />
          <Button
            label="Undo"
            repeats
            icon={Undo2}
            disabled={!undo}
            onPress={() => undo?.()}
            style={styles.action}
          />
          <Button kind="main" label="Done" onPress={marking.finish} style={styles.action} />
        </Row>
      </Stack>
    </BarText>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.s },
  group: { flexGrow: 1, flexBasis: 280 },
  choice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: size.line,
    borderColor: color.ground,
    borderRadius: size.radius,
    backgroundColor: color.ground,
  },
  chosen: { borderColor: color.action, backgroundColor: color.actionTint },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: size.line,
    borderColor: color.text,
    borderRadius: 17,
  },
  action: { flex: 1, paddingHorizontal: space.xs },
});
