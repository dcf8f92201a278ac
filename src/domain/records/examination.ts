/** How a project's welds are examined. All optional, and printed on the cover in this order. */
export const EXAMINATION_NAMES = {
  contractor: 'Contractor',
  standard: 'Acceptance standard and edition',
  procedure: 'Procedure and revision',
  technique: 'Technique',
  lighting: 'Lighting',
  surface: 'Surface condition',
  gauges: 'Gauges',
} as const;

export type ExaminationKey = keyof typeof EXAMINATION_NAMES;
export type Examination = Partial<Record<ExaminationKey, string | null>>;

export const EXAMINATION_KEYS = Object.keys(EXAMINATION_NAMES) as ExaminationKey[];
