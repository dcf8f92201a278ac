// The two statuses that have a fixed key. No code matches on a label's name.
import type { Id, StatusLabel, StatusSummary } from '../records';

export const PENDING: Id = 'pending';

/** Not one of the user's labels. Hidden, so that totals list it only where a weld has it. */
export const CUT_OUT: StatusLabel = {
  id: 'cut-out',
  name: 'Cut out',
  colorHex: '#FFFFFF',
  mark: 'slash',
  sortOrder: Infinity,
  isHidden: true,
  isOpenItem: false,
};

/** Every status that a weld can have. */
export const withCutOut = (labels: readonly StatusLabel[]): StatusLabel[] => [...labels, CUT_OUT];

export const isCutOut = ({ statusId }: Pick<StatusSummary, 'statusId'>): boolean =>
  statusId === CUT_OUT.id;

/** In the user's order, which decides between two open items on one weld. */
export const openStatusIds = (labels: readonly StatusLabel[]): Id[] =>
  labels.flatMap(({ id, isOpenItem }) => (isOpenItem ? id : []));

export const DISCLAIMER =
  'Statuses and dispositions are the inspector’s own entries. The app does not judge code compliance, acceptance or fitness for service.';

export const openItemsFirst = (statuses: readonly StatusLabel[]): StatusLabel[] => [
  ...statuses.filter(({ isOpenItem }) => isOpenItem),
  ...statuses.filter(({ isOpenItem }) => !isOpenItem),
];
