import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './header';
import { layout } from './layout';
import { color } from './tokens';
import { useIsShort } from './use-is-short';
import { useIsWide } from './use-is-wide';

/** A header over a body that fills the rest, clear of notches and the home bar. */
export function Screen({
  children,
  tabs,
  ...header
}: HeaderProps & { children?: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  const [isShort, isWide] = [useIsShort(), useIsWide()];
  const hasTabsInHeader = isShort || isWide;
  return (
    <View style={[styles.screen, insets]}>
      <Header {...header} tabs={hasTabsInHeader && tabs} />
      <View role={header.isModal ? undefined : 'main'} style={layout.fill}>
        {!hasTabsInHeader && tabs}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: color.paper } });
