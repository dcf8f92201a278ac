import type { Id } from '../records';

/** The welds that would go from one status to another, by name. */
export interface StatusChange {
  from: Id;
  to: Id;
  welds: string[];
}

/** The largest group first. Welds that keep their status are left out. */
export function groupStatusChanges(
  welds: readonly { name: string; from: Id; to: Id }[],
): StatusChange[] {
  const groups: StatusChange[] = [];
  for (const { name, from, to } of welds) {
    if (from === to) continue;
    const group = groups.find((each) => each.from === from && each.to === to);
    if (group) group.welds.push(name);
    else groups.push({ from, to, welds: [name] });
  }
  return groups.sort((a, b) => b.welds.length - a.welds.length);
}

export const changedCount = (changes: readonly StatusChange[]): number =>
  changes.reduce((sum, { welds }) => sum + welds.length, 0);
