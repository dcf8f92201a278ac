// What a row of `WELD_FIELDS` must say.
import type { CalendarDate } from '@/lib/dates';

export interface Welder {
  id: string;
  /** Such as root or cap; empty for the whole weld. */
  pass: string;
}

/** What each kind of field holds. */
export interface ValueByKind {
  text: string | null;
  /** One text that may name several things: `GTAW, SMAW`. */
  joinedText: string | null;
  /** Several lines. An export puts it after the results. */
  paragraph: string | null;
  /** Codes, typed with commas between. */
  list: string[];
  date: CalendarDate | null;
  welders: Welder[];
}

export type FieldKind = keyof ValueByKind;

export interface WeldField {
  /** On screen, in an export and in an amendment. */
  label: string;
  /** In a report's weld record, whose columns are narrow. */
  printedLabel: string;
  /** Decides its input rule, its control, and how it is worded, imported and exported. */
  kind: FieldKind;
  form: {
    /** Traceability is folded away until it is used. */
    group: 'usual' | 'traceability';
    /** Within its group. */
    order: number;
    /** Typed in capitals, with no autocorrection. */
    isCode: boolean;
    /** A key of `PICK_LISTS`, whose words are offered after the recent values. */
    pickList: string | null;
  };
  /** Whether a new weld takes the last one's value. */
  carryOver: 'always' | 'ifAsked' | 'never';
  /** Not for a value that most of a project's welds share, which would bury a match on an ID. */
  isSearched: boolean;
  /** Whether stages can be required of the welds that have a given value in it. */
  isInStageRules: boolean;
  log: {
    /** Headings that mean it, besides its label and the patterns of the import's `spellings.ts`. */
    headings: readonly string[];
    /** The values of several columns are joined. With one, the best heading wins. */
    columns: 'one' | 'several';
    /**
     * What it means when two rows of one weld ID differ in it: `welding` may be a repair, `place`
     * may be another drawing's weld, `joint` is a conflict, and `row` means nothing.
     */
    describes: 'joint' | 'welding' | 'place' | 'row';
  };
}
