import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './text';
import { color, size, space } from './tokens';

const SHOWN_MS = 4000;

let present: ((toast: { message: string }) => void) | undefined;

/** Shows a brief message that needs no answer. Use a `Notice` or a question for a failure. */
export function toast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  present?.({ message });
}

/** Mounted once, in the root layout. */
export function ToastHost(): ReactElement {
  const [shown, setShown] = useState<{ message: string } | null>(null);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    present = setShown;
    if (!shown) return;
    const timer = setTimeout(() => setShown(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    <View role="status" style={[styles.host, { top: top + space.s }]}>
      {shown && (
        <View style={styles.toast}>
          <Text tone="paper">{shown.message}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    // Over the title, where it hides neither Back nor the tabs and strips under the header.
    left: size.target + space.xs,
    right: space.s,
    alignItems: 'center',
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
