import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ON_ESCAPE } from './escape';
import { IconButton } from './icon-button';
import { IS_TEXT_LARGE, LARGEST_BAR_TEXT } from './large-text';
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
  /** In a modal, where the screen behind already holds the page's landmarks. */
  isModal?: boolean;
}

export function Header({
  title,
  subtitle,
  onBack = goBack,
  actions,
  isModal,
}: HeaderProps): ReactElement {
  return (
    <View role={isModal ? undefined : 'banner'} style={styles.header}>
      {onBack && <IconButton {...ON_ESCAPE} label="Back" icon={ArrowLeft} onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.homeTitle]}>
        <Text
          role="heading"
          aria-level={1}
          variant={onBack ? 'title' : 'display'}
          numberOfLines={subtitle && !IS_TEXT_LARGE ? 1 : 2}
          maxFontSizeMultiplier={LARGEST_BAR_TEXT}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="small"
            tone="inkSoft"
            numberOfLines={IS_TEXT_LARGE ? 2 : 1}
            maxFontSizeMultiplier={LARGEST_BAR_TEXT}
          >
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
