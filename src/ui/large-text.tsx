import { createContext, use, type ReactElement, type ReactNode } from 'react';

import { TEXT_SCALE } from './text-scale';

/** Text that cannot scroll away stops growing here, or it would leave no room for the rest. */
const LARGEST_BAR_TEXT = 1.3;

/** At this text size, many rows are stacked as columns. */
export const IS_TEXT_LARGE = TEXT_SCALE > LARGEST_BAR_TEXT;

const Limit = createContext<number | undefined>(undefined);

/** Caps the text size inside it. Wrap bars and map overlays in it. */
export function BarText({ children }: { children: ReactNode }): ReactElement {
  return <Limit value={LARGEST_BAR_TEXT}>{children}</Limit>;
}

/** Lifts the cap of `BarText`. Wrap scrolling content that opens from a bar in it. */
export function FullText({ children }: { children: ReactNode }): ReactElement {
  return <Limit value={undefined}>{children}</Limit>;
}

/** The cap on text size here. It skips reading the context unless the text is large. */
export const useTextLimit = (): number | undefined => (IS_TEXT_LARGE ? use(Limit) : undefined);
