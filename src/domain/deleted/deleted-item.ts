import type { Instant } from '@/lib/dates';

import type { Id, Photo } from '../records';

/** One line of Recently deleted: a record with all that went along with it, or a value that lost. */
export interface DeletedItem {
  /** A record's key, or a lost value's ID. */
  key: string;
  kind: 'drawing' | 'weld' | 'entry' | 'value';
  /** `Weld W-012 · VT Reject` */
  title: string;
  details: string[];
  statusId: Id | null;
  photos: Photo[];
  by: string;
  at: Instant;
}

export interface DeletedPage {
  /** Newest first. */
  items: DeletedItem[];
  matchCount: number;
  /** Whatever the search. */
  count: number;
}
