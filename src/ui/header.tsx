import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ON_ESCAPE } from './escape';
import { IconButton } from './icon-button';
import { BarText } from './large-text';
import { Text } from './text';
import { color, size, space } from './tokens';

/** A screen opened by its URL has no screen to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface HeaderProps {
  title: string;
  subtitle?: string | null;
  /** Smaller and on two lines, for a title such as a drawing number, whose end matters most. */
  isTitleLong?: boolean;
  /** Null on the home screen. */
  onBack?: (() => void) | null;
  actions?: ReactNode;
  /** Under the header, or in a short or wide window beside the title. */
  tabs?: ReactNode;
  /** In a modal, where the screen behind already holds the page's landmarks. */
  isModal?: boolean;
}

export function Header({
  title,
  subtitle,
  isTitleLong,
  onBack = goBack,
  actions,
  tabs,
  isModal,
}: HeaderProps): ReactElement {
  return (
    <BarText>
      <View role={isModal ? undefined : 'banner'} style={styles.header}>
        {onBack && <IconButton {...ON_ESCAPE} label="Back" icon={ArrowLeft} onPress={onBack} />}
        <View
          style={[styles.titles, !onBack && styles.homeTitle, isTitleLong && styles.threeLines]}
        >
          <Text
            role="heading"
            aria-level={1}
            variant={isTitleLong ? 'label' : onBack ? 'title' : 'display'}
            numberOfLines={subtitle && !isTitleLong ? 1 : 2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {tabs ? <View style={styles.tabs}>{tabs}</View> : null}
        {actions}
      </View>
    </BarText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.mainTarget,
    paddingHorizontal: space.xs,
    borderBottomWidth: 2,
    borderColor: color.text,
  },
  titles: { flex: 1, paddingVertical: space.xs },
  tabs: { width: size.sideBar, alignSelf: 'flex-end', marginHorizontal: space.s },
  threeLines: { paddingVertical: 0 },
  homeTitle: { paddingLeft: space.m },
});
