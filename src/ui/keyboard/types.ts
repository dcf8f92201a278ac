import type { ReactNode } from 'react';

export interface AboveKeyboardProps {
  children: ReactNode;
  /** How much more of the screen is covered while the keyboard is up. */
  onHeight?: (height: number) => void;
}
