import { useState, type CSSProperties, type KeyboardEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '@/lib/plane';

import { arrowStep } from '../arrow-keys';
import { Text } from '../text';
import { color, size, space } from '../tokens';
import type { KeyPenProps } from './types';

const ADVICE = 'Arrow keys move the pen. Space puts it down and lifts it.';
const NIB = 20;

const within = (value: number, length: number): number => Math.min(length, Math.max(0, value));

/** Draws by keyboard. It shows only while it has the focus, which no finger or mouse can give it. */
export function KeyPen({ onStart, onMove, onEnd }: KeyPenProps): ReactElement {
  const [nib, setNib] = useState<Point | null>(null);
  const [isDown, setDown] = useState(false);

  function lift(): void {
    if (isDown) onEnd?.();
    setDown(false);
  }

  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const step = arrowStep(event);
    if (!nib || !(step || event.key === ' ')) return;
    event.preventDefault();
    if (step) {
      const { clientWidth, clientHeight } = event.currentTarget;
      const to = {
        x: within(nib.x + step.x, clientWidth),
        y: within(nib.y + step.y, clientHeight),
      };
      setNib(to);
      if (isDown) onMove(to);
    } else if (!event.repeat) {
      if (isDown) return lift();
      setDown(true);
      onStart(nib);
    }
  }

  return (
    <div
      role="application"
      aria-label={`Pen. ${ADVICE}`}
      tabIndex={0}
      style={OVER_PARENT}
      onKeyDown={onKeyDown}
      onFocus={({ target }) => setNib({ x: target.clientWidth / 2, y: target.clientHeight / 2 })}
      onBlur={() => {
        lift();
        setNib(null);
      }}
    >
      {nib && (
        <>
          <Text variant="small" tone="paper" style={styles.advice}>
            {ADVICE}
          </Text>
          <View style={[styles.nib, isDown && styles.down, { left: nib.x, top: nib.y }]} />
        </>
      )}
    </div>
  );
}

const OVER_PARENT: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  alignItems: 'flex-start',
  justifyContent: 'center',
  pointerEvents: 'none',
};

const styles = StyleSheet.create({
  advice: {
    margin: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: size.radius,
    backgroundColor: color.text,
  },
  nib: {
    position: 'absolute',
    width: NIB,
    height: NIB,
    margin: -NIB / 2,
    borderWidth: 3,
    borderRadius: NIB / 2,
    borderColor: color.action,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: color.paper,
  },
  down: { backgroundColor: color.action },
});
