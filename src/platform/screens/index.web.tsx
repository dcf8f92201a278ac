// The router takes a covered screen out of the page's layout, so that its lists measure themselves
// again on the way out and on the way back. Under a "transparent" screen it leaves that to us.
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type CSSProperties, type ReactElement, type ReactNode } from 'react';

import { leaveOnEscape } from './browser-escape';
import { followFocus, takeFocus } from './browser-focus';

const IN_FRONT: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  outline: 'none',
};
const COVERED: CSSProperties = { ...IN_FRONT, contentVisibility: 'hidden' };

const FOCUS_AFTER_MS = 100;

followFocus();
leaveOnEscape();

export function Stacked({ children }: { children: ReactNode }): ReactElement {
  const isInFront = useIsFocused();
  const screen = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!isInFront) return;
    // After the first paint, since taking the focus makes the browser lay the page out.
    const timer = setTimeout(() => screen.current && takeFocus(screen.current), FOCUS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isInFront]);
  return (
    <div
      ref={screen}
      data-screen
      tabIndex={-1}
      inert={!isInFront}
      style={isInFront ? IN_FRONT : COVERED}
    >
      {children}
    </div>
  );
}

export const PRESENTATION = 'transparentModal';
