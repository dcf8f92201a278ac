import type { ReactNode } from 'react';

export interface CoverProps {
  label: string;
  onEscape: () => void;
  children: ReactNode;
}
