import type { CalendarDate } from '@/lib/dates';

import type { Id } from '../records';

export interface Qualification {
  id: Id;
  process: string | null;
  /** As the card words it: code, positions, range. */
  description: string | null;
  /** As the user typed it. It is valid through that day. */
  expiresOn: CalendarDate | null;
}

/** What the user has said of a welder. */
export interface WelderProfile {
  id: Id;
  stamp: string;
  name: string | null;
  company: string | null;
  qualifications: Qualification[];
  /** The stamps that were merged into this one. */
  spellings: string[];
}

export const NO_DETAILS: Omit<WelderProfile, 'id' | 'stamp'> = {
  name: null,
  company: null,
  qualifications: [],
  spellings: [],
};

/** `SMAW, 6G` */
export const qualificationName = ({ process, description }: Qualification): string =>
  [process, description].filter(Boolean).join(', ') || 'Qualification';
