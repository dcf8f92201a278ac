import { useState, type ReactElement, type ReactNode } from 'react';

import { ActionBar } from './action-bar';
import { BarLayout } from './bar-layout';
import { KeyboardAwareScrollView } from './keyboard';
import { layout, Stack } from './layout';
import { space } from './tokens';

interface Props {
  children: ReactNode;
  /** Stays at the bottom while the rest scrolls. */
  actions?: ReactNode;
  /** False for rows that run from edge to edge. */
  isPadded?: boolean;
}

export function ScrollBody({ children, actions, isPadded = true }: Props): ReactElement {
  const [barHeight, setBarHeight] = useState(0);
  return (
    <BarLayout bar={actions ? <ActionBar onHeight={setBarHeight}>{actions}</ActionBar> : null}>
      <KeyboardAwareScrollView
        style={layout.fill}
        bottomOffset={barHeight + space.xl}
        keyboardShouldPersistTaps="handled"
      >
        <Stack style={[layout.column, isPadded ? layout.padded : { gap: 0 }]}>{children}</Stack>
      </KeyboardAwareScrollView>
    </BarLayout>
  );
}
