// Rules shared by the two lists that the user edits: status labels and dispositions.
import { Refusal } from '@/lib/failures';

import type { Id, StatusLabel } from '../records';
import { STATUS_MARKS, type StatusMark } from '../records/status-marks';
import { CUT_OUT, PENDING } from '../statuses/fixed-statuses';
import { searchKey } from '../welds/search-key';

interface Label {
  id: Id;
  name: string;
  isHidden: boolean;
}

/** The five starting colours first. */
export const STATUS_COLORS = {
  Grey: '#E5E7EB',
  Green: '#007A5E',
  Red: '#8B0000',
  Orange: '#E68A00',
  Yellow: '#F0E442',
  'Light blue': '#56B4E9',
  Purple: '#5B2C91',
  Pink: '#CC79A7',
  Brown: '#7A5230',
  Black: '#111820',
} as const;

type Look = Pick<StatusLabel, 'colorHex' | 'mark'>;

/** For a new status: a colour and a mark that no other has, while there are any. */
export function unusedLook(labels: readonly Look[]): Look {
  const colors = Object.values(STATUS_COLORS);
  const marks = Object.keys(STATUS_MARKS) as StatusMark[];
  return {
    colorHex: colors.find((hex) => labels.every((l) => l.colorHex !== hex)) ?? STATUS_COLORS.Black,
    mark: marks.find((mark) => labels.every((label) => label.mark !== mark)) ?? 'ring',
  };
}

export const nameKey = (name: string): string =>
  name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');

/** Hidden labels count, since old records still show them. */
export function requireUniqueName(labels: readonly Label[], name: string, ownId?: Id): void {
  const twin = labels.find((label) => label.id !== ownId && nameKey(label.name) === nameKey(name));
  if (!twin) return;
  const where = twin.isHidden ? 'is in the list, hidden' : 'is already in the list';
  throw new Refusal(`“${twin.name}” ${where}. Choose another name.`, 'name');
}

/** Also `cut-out` and `Cutout`, which a reader would take for the same. */
export const isCutOutName = (name: string): boolean => searchKey(name) === searchKey(CUT_OUT.name);

export function requireFreeStatusName(labels: readonly Label[], name: string, ownId?: Id): void {
  if (isCutOutName(name)) {
    throw new Refusal(
      `A weld gets “${CUT_OUT.name}” through Cut out and replace. Choose another name.`,
      'name',
    );
  }
  requireUniqueName(labels, name, ownId);
}

/** Up or down by one. */
export type Step = -1 | 1;

export function moved(ids: readonly Id[], id: Id, step: Step): Id[] {
  const from = ids.indexOf(id);
  const order = [...ids];
  if (from < 0 || ids[from + step] === undefined) return order;
  order.splice(from + step, 0, ...order.splice(from, 1));
  return order;
}

/** Pending stays first. */
export function movedStatuses(labels: readonly StatusLabel[], id: Id, step: Step): StatusLabel[] {
  const movable = labels.flatMap((label) => (label.id === PENDING ? [] : label.id));
  const order = [PENDING, ...moved(movable, id, step)];
  return [...labels].sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id));
}
