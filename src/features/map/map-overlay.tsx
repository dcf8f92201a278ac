import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { boxAround, centreOf } from '@/lib/plane';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';
import type { Viewport } from '@/ui/zoom/view';

import type { Behaviour } from './modes/mode';
import { spanning } from './placing';

const CROSSHAIR_SIDE = 96;
/** Open in the middle, so that the joint shows. */
const CROSSHAIR = 'M48 3V42M48 54V93M3 48H42M54 48H93M48 24A24 24 0 0 1 48 72A24 24 0 0 1 48 24';

interface Props extends Pick<Behaviour, 'hint' | 'hasCrosshair'> {
  viewport: Viewport;
  /** Buttons along the bottom edge. */
  children: ReactNode;
}

/** What floats over the drawing. Only its buttons take a touch. */
export function MapOverlay({ viewport, hint, hasCrosshair, children }: Props): ReactElement {
  return (
    <>
      {hasCrosshair && <Crosshair viewport={viewport} />}
      <View aria-live="polite" style={styles.top}>
        {hint && <Hint hint={hint} />}
      </View>
      <View style={styles.bottom}>{children}</View>
    </>
  );
}

export function Hint({ hint }: Pick<Props, 'hint'>): ReactElement {
  return (
    <View style={styles.hint}>
      <Text variant="small" tone="paper">
        {hint}
      </Text>
    </View>
  );
}

function Crosshair({ viewport }: Pick<Props, 'viewport'>): ReactElement {
  const square = boxAround(centreOf(viewport.fitted), {
    width: CROSSHAIR_SIDE,
    height: CROSSHAIR_SIDE,
  });
  return (
    <View aria-hidden style={[styles.middle, spanning(square)]}>
      <Svg testID="crosshair" width={CROSSHAIR_SIDE} height={CROSSHAIR_SIDE}>
        <Path
          d={CROSSHAIR}
          fill="none"
          stroke={color.paper}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path d={CROSSHAIR} fill="none" stroke={color.action} strokeWidth={2} />
      </Svg>
    </View>
  );
}

const across = { position: 'absolute', left: space.m, right: space.m } as const;

const styles = StyleSheet.create({
  middle: { position: 'absolute', pointerEvents: 'none' },
  top: { ...across, top: space.s, alignItems: 'center', pointerEvents: 'none' },
  hint: {
    flexShrink: 1,
    pointerEvents: 'none',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: size.radius,
    backgroundColor: color.text,
  },
  bottom: {
    ...across,
    bottom: space.s,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.s,
    pointerEvents: 'box-none',
  },
});
