import type { Id, StatusLabel } from '@/domain/records';
import { tallyLines } from '@/domain/standing';

export interface Statuses {
  /** In the user's order, hidden ones included. */
  all: StatusLabel[];
  /** The statuses, then the lines of their own that totals and filters add. */
  lines: StatusLabel[];
  of(id: Id): StatusLabel;
}

/** For the moment between a record's arrival and that of a label added with it. */
const UNREAD = {
  name: '',
  colorHex: '#FFFFFF',
  mark: 'ring',
  sortOrder: 0,
  isHidden: true,
} as const;

export function statusesOf(all: StatusLabel[]): Statuses {
  const lines = tallyLines(all);
  const byId = new Map(lines.map((label) => [label.id, label]));
  return { all, lines, of: (id) => byId.get(id) ?? { id, ...UNREAD } };
}
