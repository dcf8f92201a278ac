// How a backup's labels join the device's own. None of the device's is renamed, relinked, switched or
// put in another order, so its other projects stay as they are.
import { nameKey } from './labels';
import type { Disposition, Id, StatusLabel } from '../records';
import { CUT_OUT, PENDING } from '../statuses/fixed-statuses';

type Label = StatusLabel | Disposition;

export interface Merge<L> {
  /** The device's list afterwards, in order. */
  labels: L[];
  /** From each restored label's ID to the one it has on this device. */
  ids: Map<Id, Id>;
}

export interface Lists<L> {
  own: readonly L[];
  /** In the backup's order. */
  restored: readonly L[];
  /** Whether to add a label that has no match on the device. */
  isNeeded(id: Id): boolean;
}

interface Matching<L> {
  byId(own: L, restored: L): boolean;
  byName(own: L, restored: L): boolean;
  /** A name that no label may take. */
  reserved?: string;
}

const isSameName = (a: string, b: string): boolean => nameKey(a) === nameKey(b);

function merge<L extends Label>(
  { own, restored, isNeeded }: Lists<L>,
  newId: () => Id,
  { byId, byName, reserved = '' }: Matching<L>,
): Merge<L> {
  const [labels, ids] = [own.map((label) => ({ ...label })), new Map<Id, Id>()];
  for (const label of restored)
    if (own.some((other) => other.id === label.id && byId(other, label)))
      ids.set(label.id, label.id);

  const added = new Map<Id, L>();
  for (const label of restored) {
    for (let attempt = 1; !ids.has(label.id); attempt++) {
      const name = attempt === 1 ? label.name : `${label.name} (${attempt})`;
      const twin = [...own, ...added.values()].find((other) => isSameName(other.name, name));
      if (twin) {
        const isTaken = [...ids.values()].includes(twin.id);
        if (!isTaken && byName(twin, label)) ids.set(label.id, twin.id);
      } else if (!isSameName(name, reserved)) {
        if (!isNeeded(label.id)) break;
        const id = own.some((other) => other.id === label.id) ? newId() : label.id;
        added.set(label.id, { ...label, id, name });
        ids.set(label.id, id);
      }
    }
  }

  // Inserts each added label ahead of those it preceded, since the order ranks a weld's open items.
  restored.forEach(({ id }, index) => {
    const label = added.get(id);
    if (!label) return;
    const later = restored.slice(index + 1).map((each) => ids.get(each.id));
    const next = labels.find((other) => later.includes(other.id));
    const sortOrder = next?.sortOrder ?? 1 + (labels.at(-1)?.sortOrder ?? 0);
    for (const other of labels) if (other.sortOrder >= sortOrder) other.sortOrder++;
    labels.splice(next ? labels.indexOf(next) : labels.length, 0, { ...label, sortOrder });
  });
  return { labels, ids };
}

/**
 * A status matches the device's of the same ID, unless both its name and its Open item switch
 * differ. Failing that, it matches by name. With `keepsSwitches`, the switches must always agree.
 */
export function mergeStatuses(
  lists: Lists<StatusLabel>,
  newId: () => Id,
  keepsSwitches: boolean,
): Merge<StatusLabel> {
  const fits = (own: StatusLabel, restored: StatusLabel): boolean =>
    own.isOpenItem === restored.isOpenItem ||
    (!keepsSwitches && isSameName(own.name, restored.name));
  return merge(lists, newId, {
    byId: (own, restored) => own.id === PENDING || fits(own, restored),
    byName: (own, restored) => own.id !== PENDING && fits(own, restored),
    reserved: CUT_OUT.name,
  });
}

/**
 * A disposition matches the device's of the same ID, unless both its name and its status differ.
 * Failing that, it matches by name and status. Status IDs must be mapped to the device's first.
 */
export function mergeDispositions(lists: Lists<Disposition>, newId: () => Id): Merge<Disposition> {
  return merge(lists, newId, {
    byId: (own, restored) =>
      own.statusId === restored.statusId || isSameName(own.name, restored.name),
    byName: (own, restored) => own.statusId === restored.statusId,
  });
}
