import { createContext, use, type ReactElement, type ReactNode } from 'react';

import { TEXT_SCALE } from './text-scale';

/** Text that cannot scroll away stops growing here, or it would leave no room for the rest. */
const LARGEST_BAR_TEXT = 1.3;

/** From here on, much that stands side by side on a phone is stacked. */
export const IS_TEXT_LARGE = TEXT_SCALE > LARGEST_BAR_TEXT;

const Limit = createContext<number | undefined>(undefined);

/** Around bars, and what lies over a drawing. */
export function BarText({ children }: { children: ReactNode }): ReactElement {
  return <Limit value={LARGEST_BAR_TEXT}>{children}</Limit>;
}

/** Around what scrolls, where that is opened from a bar. */
export function FullText({ children }: { children: ReactNode }): ReactElement {
  return <Limit value={undefined}>{children}</Limit>;
}

/** At the usual sizes a text reads no context. */
export const useTextLimit = (): number | undefined => (IS_TEXT_LARGE ? use(Limit) : undefined);
