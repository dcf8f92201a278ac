import { useIsFocused } from 'expo-router';
import { useEffect, useId, useRef, useSyncExternalStore, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './text';
import { color, size, space } from './tokens';

const SHOWN_MS = 4000;

interface State {
  message: string | null;
  /** The part of the window at whose foot the toast stands. */
  area: { owner: string; box: ViewStyle } | null;
}

let state: State = { message: null, area: null };
let timer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function change(changes: Partial<State>): void {
  state = { ...state, ...changes };
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Shows a brief message that needs no answer. Use a `Notice` or a question for a failure. */
export function toast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  change({ message });
  clearTimeout(timer);
  timer = setTimeout(() => change({ message: null }), SHOWN_MS);
}

interface AreaProps {
  /** The height at the parent's foot that floating buttons take. */
  floating?: number;
}

/** Keeps toasts inside its parent, and so clear of the title, the tabs and the main actions. */
export function ToastArea(props: AreaProps): ReactElement | null {
  const isShown = useSyncExternalStore(subscribe, () => state.message !== null);
  return isShown ? <MeasuredArea {...props} /> : null;
}

function MeasuredArea({ floating = 0 }: AreaProps): ReactElement | null {
  const view = useRef<View>(null);
  const owner = useId();
  const isInFront = useIsFocused();
  useEffect(
    () => () => {
      // The next screen may have given its own area already.
      if (state.area?.owner === owner) change({ area: null });
    },
    [isInFront, owner],
  );
  const measure = (): void =>
    view.current?.measure((_x, _y, width, height, left, top) =>
      change({ area: { owner, box: { left, top, width, height } } }),
    );
  return isInFront ? (
    <View ref={view} onLayout={measure} style={[styles.area, { bottom: floating }]} />
  ) : null;
}

/** Mounted once, in the root layout. */
export function ToastHost(): ReactElement {
  const { message, area } = useSyncExternalStore(subscribe, () => state);
  const { bottom } = useSafeAreaInsets();
  const aboveAnyBar = { left: 0, right: 0, bottom: bottom + size.mainTarget + 2 * space.m };
  return (
    <View role="status" style={[styles.host, area?.box ?? aboveAnyBar]}>
      {message !== null && (
        <View testID="toast" style={styles.toast}>
          <Text tone="paper">{message}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  host: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.s,
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: size.radius,
    backgroundColor: color.text,
  },
});
