// A restored label becomes one of the device's own only where the two mean the same. Nothing on the
// device is renamed, recoloured or relinked.
import { nameKey } from './labels';
import type { Disposition, Id, StatusLabel } from './records';
import { PENDING } from './statuses/fixed-statuses';

type Label = StatusLabel | Disposition;

export interface Merge<L> {
  added: L[];
  /** From each restored label's ID to the one it has on this device. */
  ids: Map<Id, Id>;
}

function merge<L extends Label>(
  own: readonly L[],
  restored: readonly L[],
  newId: () => Id,
  meansTheSame: (a: L, b: L) => boolean,
): Merge<L> {
  const [all, ids] = [[...own], new Map<Id, Id>()];
  for (const label of restored) {
    for (let attempt = 0; !ids.has(label.id); attempt++) {
      const name = attempt === 0 ? label.name : `${label.name} (${attempt + 1})`;
      const twin = all.find((other) => nameKey(other.name) === nameKey(name));
      if (twin && !meansTheSame(twin, label)) continue;
      const id = twin?.id ?? (all.some((other) => other.id === label.id) ? newId() : label.id);
      const sortOrder = 1 + Math.max(0, ...all.map((other) => other.sortOrder));
      if (!twin) all.push({ ...label, id, name, sortOrder });
      ids.set(label.id, id);
    }
  }
  return { added: all.slice(own.length), ids };
}

/** A status means its name. Pending is Pending on every device, whatever it is called. */
export function mergeStatuses(
  own: readonly StatusLabel[],
  restored: readonly StatusLabel[],
  newId: () => Id,
): Merge<StatusLabel> {
  const others = restored.filter(({ id }) => id !== PENDING);
  return merge(own, others, newId, (twin) => twin.id !== PENDING);
}

/** A disposition means its name and the status that it sets, already given as this device's. */
export function mergeDispositions(
  own: readonly Disposition[],
  restored: readonly Disposition[],
  newId: () => Id,
): Merge<Disposition> {
  return merge(own, restored, newId, (twin, label) => twin.statusId === label.statusId);
}
