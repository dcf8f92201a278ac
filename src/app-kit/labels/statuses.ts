import type { Id, StatusLabel } from '@/domain/records';
import { withCutOut } from '@/domain/statuses/fixed-statuses';

export interface Statuses {
  /** In the user's order, hidden ones included. */
  all: StatusLabel[];
  /** Those, and then Cut out: what totals and filters list. */
  lines: StatusLabel[];
  of(id: Id): StatusLabel;
  nameOf(id: Id): string;
}

/** For the moment between a record's arrival and that of a label added with it. */
const UNREAD = {
  name: '',
  colorHex: '#FFFFFF',
  mark: 'ring',
  sortOrder: 0,
  isHidden: true,
  isOpenItem: false,
} as const;

export function statusesOf(all: StatusLabel[]): Statuses {
  const lines = withCutOut(all);
  const byId = new Map(lines.map((label) => [label.id, label]));
  const of = (id: Id): StatusLabel => byId.get(id) ?? { id, ...UNREAD };
  return { all, lines, of, nameOf: (id) => of(id).name };
}
