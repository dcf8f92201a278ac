import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CoverProps } from './types';

/**
 * Covers the whole app. It is not a modal, since iOS cannot show a question or a share sheet over
 * one.
 */
export function Cover({ children }: CoverProps): ReactElement {
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
