// The router takes a covered screen out of the page's layout, so that its lists measure themselves
// again on the way out and on the way back. Under a "transparent" screen it leaves that to us.
import { useIsFocused } from 'expo-router';
import type { CSSProperties, ReactElement, ReactNode } from 'react';

import type { Stacking } from './types';

const IN_FRONT: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };
const COVERED: CSSProperties = { ...IN_FRONT, contentVisibility: 'hidden' };

function Stacked({ children }: { children: ReactNode }): ReactElement {
  const isInFront = useIsFocused();
  return (
    <div inert={!isInFront} style={isInFront ? IN_FRONT : COVERED}>
      {children}
    </div>
  );
}

export const STACKING: Stacking = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }) => <Stacked>{children}</Stacked>,
};
