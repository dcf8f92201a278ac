import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { color, size, space } from './tokens';

/** A screen opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface HeaderProps {
  title: string;
  subtitle?: string | null;
  /** Null on the home screen. */
  onBack?: (() => void) | null;
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack = goBack, actions }: HeaderProps): ReactElement {
  return (
    <View role="banner" style={styles.header}>
      {onBack && <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.homeTitle]}>
        <Text
          role="heading"
          aria-level={1}
          variant={onBack ? 'title' : 'display'}
          numberOfLines={subtitle ? 1 : 2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="inkSoft" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.mainTarget,
    paddingHorizontal: space.xs,
    borderBottomWidth: 2,
    borderColor: color.ink,
  },
  titles: { flex: 1, paddingVertical: space.xs },
  homeTitle: { paddingLeft: space.m },
});
