import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CoverProps } from './types';

/** Lies over the whole app. No modal: iOS could not show a question or a share sheet over one. */
export function Cover({ children }: CoverProps): ReactElement {
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
