import type { Instant } from '@/lib/dates';

import type { LetterWords } from '../letter/letter';
import type { StoredPath } from '../records';
import type { PaperNumber } from './report-series';
import type { SamplingSummary } from '../sampling/sampling-summary';

interface ListedReport extends PaperNumber {
  title: string;
  issuedAt: Instant | null;
  pageCount: number;
  signaturePath: StoredPath | null;
}

export interface PrintedLetter extends LetterWords {
  /** By number. */
  reports: ListedReport[];
  /** To anything issued but the letter's own words. */
  amendmentCount: number;
  deletionCount: number;
  sampling: SamplingSummary | null;
}
