import type { Id, StatusLabel } from '@/domain/records';
import { withCutOut } from '@/domain/statuses/fixed-statuses';

export interface Statuses {
  /** In the user's order, hidden ones included. */
  all: StatusLabel[];
  /** `all` followed by Cut out, as totals and filters list them. */
  lines: StatusLabel[];
  of(id: Id): StatusLabel;
  nameOf(id: Id): string;
}

/** A placeholder for the moment when a record has been read but its new status label has not. */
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
