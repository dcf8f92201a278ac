import type { Id } from '../records';
import type { ListedPick } from './picks';
import type { LotTally } from './welder-tally';

/** The tally, with the words that must stand beside it. */
export interface SamplingSummary {
  lots: LotTally[];
  /** The user's rules, a sentence each. */
  rules: string[];
  countingRule: string[];
  warnings: { key: string; message: string; weldIds: Id[] }[];
}

export interface PrintedSampling extends SamplingSummary {
  /** Whether its lots also hold welds that the paper does not list. */
  hasOtherWelds: boolean;
  picks: ListedPick[];
  assignedRejects: { weldName: string; method: string; welder: string }[];
}
