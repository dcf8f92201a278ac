/** Each has its own run of numbers in a project. */
export const SERIES = {
  report: { noun: 'Report', firstNumber: '001' },
  notice: { noun: 'Notice', firstNumber: 'NCN-001' },
  request: { noun: 'Request', firstNumber: 'NDE-001' },
  package: { noun: 'Package', firstNumber: 'TP-001' },
  letter: { noun: 'Letter', firstNumber: 'L-001' },
} as const;

export type Series = keyof typeof SERIES;

export const SERIES_KEYS = Object.keys(SERIES) as [Series, ...Series[]];

/** What tells one issued file from every other of its project. */
export interface PaperNumber {
  series: Series;
  number: string;
  /** From 1. Only the paper of a record, such as a notice, has later issues. */
  issue: number;
}

/** `001`, `NCN-001, issue 2` */
export const numberAndIssue = ({ number, issue }: Omit<PaperNumber, 'series'>): string =>
  issue > 1 ? `${number}, issue ${issue}` : number;

/** `Report 001`, `Notice NCN-001, issue 2` */
export const paperName = (paper: PaperNumber): string =>
  `${SERIES[paper.series].noun} ${numberAndIssue(paper)}`;
