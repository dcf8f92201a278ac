import { isCutOutName, nameKey } from '@/domain/labels/labels';
import type { StatusLabel } from '@/domain/records';

type Named = Pick<StatusLabel, 'id' | 'name'>;

/**
 * New names for statuses that the user had called Cut out, or two lines of a legend would read alike.
 * Their welds do not become cut-outs: nobody recorded that they are gone, or when.
 */
export function renamedCutOutStatuses(labels: readonly Named[]): Named[] {
  // A backup's rows are checked only after their upgrade.
  const named = labels.filter(({ name }) => typeof name === 'string');
  const taken = new Set(named.map(({ name }) => nameKey(name)));
  return named
    .filter(({ name }) => isCutOutName(name))
    .map(({ id, name: old }) => {
      let name = `${old} (own status)`;
      for (let n = 2; taken.has(nameKey(name)); n++) name = `${old} (own status ${n})`;
      return { id, name };
    });
}
