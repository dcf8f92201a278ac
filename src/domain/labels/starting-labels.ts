import type { Disposition, StatusLabel } from '../records';

/** The labels that the migrations give a new install. */
const STARTING = [
  ['pending', 'Pending', '#E5E7EB', 'dots', false],
  ['accepted', 'Accepted', '#007A5E', 'tick', false],
  ['rejected', 'Rejected', '#8B0000', 'cross', true],
  ['repair-required', 'Repair required', '#E68A00', 'exclamation', true],
  ['hold', 'Hold', '#F0E442', 'pause', true],
  ['accept', 'Accept', 'accepted'],
  ['reject', 'Reject', 'rejected'],
  ['repair', 'Repair', 'repair-required'],
  ['hold', 'Hold', 'hold'],
];

/** Whether the user has changed nothing in either list. */
export function areStartingLabels(
  statuses: readonly StatusLabel[],
  dispositions: readonly Disposition[],
): boolean {
  const present = [
    ...statuses.map((each) => [each.id, each.name, each.colorHex, each.mark, each.isOpenItem]),
    ...dispositions.map((each) => [each.id, each.name, each.statusId]),
  ];
  return (
    JSON.stringify(present) === JSON.stringify(STARTING) &&
    ![...statuses, ...dispositions].some(({ isHidden }) => isHidden)
  );
}
