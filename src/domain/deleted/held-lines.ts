// An entry closes only what its weld's history held. So a deletion notes the lines that stood
// together, and a restore marks every other pair as unseen by each other, as a merge does.
import type { Entry, HandStatus, Id } from '../records';
import { isHandStatus } from '../statuses/stage-results';

export type Line = Entry | HandStatus;

export interface HeldLine {
  id: Id;
  /** A line whose result or time has been edited is another line, as far as closing goes. */
  result: string;
}

export const asHeld = (line: Line): HeldLine => ({
  id: line.id,
  result: isHandStatus(line)
    ? line.statusName
    : [line.method, line.dispositionName, line.statusName, line.performedAt].join(' '),
});

export function isAmong(held: readonly HeldLine[], line: Line): boolean {
  const { id, result } = asHeld(line);
  return held.some((each) => each.id === id && each.result === result);
}

/** The line, marked with those of its weld's `lines` that none of the `groups` held along with it. */
export function withUnseen<L extends Line>(
  line: L,
  lines: readonly Line[],
  groups: readonly HeldLine[][],
): L {
  const own = groups.filter((group) => isAmong(group, line));
  const known = line.unseenIds ?? [];
  const met = lines.flatMap((other) =>
    other === line || known.includes(other.id) || own.some((group) => isAmong(group, other))
      ? []
      : other.id,
  );
  return met.length > 0 ? { ...line, unseenIds: [...known, ...met].sort() } : line;
}
