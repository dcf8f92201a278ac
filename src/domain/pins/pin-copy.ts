import { z } from 'zod';

import { optionalText } from '../forms/fields';
import type { Drawing, Weld, WeldIdScope } from '../records';
import { pinPlace } from './pin-arrangement';
import { nextWeldId, seriesPrefix, weldIdKey } from '../welds/weld-ids';

export const pinCopyInput = z
  .object({
    /** The next piece is a new drawing of the same sheet. */
    target: z.enum(['piece', 'drawing']),
    pieceMark: optionalText,
    drawingId: z.string(),
  })
  .refine(({ target, pieceMark }) => target !== 'piece' || pieceMark, {
    path: ['pieceMark'],
    error: 'Enter the next piece’s mark.',
  })
  .refine(({ target, drawingId }) => target !== 'drawing' || drawingId, {
    path: ['drawingId'],
    error: 'Choose a drawing.',
  });

export type PinCopyInput = z.input<typeof pinCopyInput>;

/** The joints as they were drawn. A cut-out and its replacements are one piece's own story. */
export function jointsToCopy(welds: readonly Weld[]): Weld[] {
  const pinned = welds.filter(pinPlace);
  const pinnedIds = new Set(pinned.map(({ id }) => id));
  return pinned.filter(({ replacesId }) => !replacesId || !pinnedIds.has(replacesId));
}

/** Each series counts on from its highest. Where IDs restart on each drawing, free ones are kept. */
export function copiedIds(
  codes: readonly string[],
  taken: readonly string[],
  scope: WeldIdScope,
): string[] {
  const takenKeys = new Set(taken.map(weldIdKey));
  if (scope === 'drawing' && !codes.some((code) => takenKeys.has(weldIdKey(code))))
    return [...codes];
  const lastByPrefix = new Map<string, string>();
  return codes.map((code) => {
    const prefix = weldIdKey(seriesPrefix(code));
    const last = lastByPrefix.get(prefix);
    let next = last ?? nextWeldId(code, taken);
    while (takenKeys.has(weldIdKey(next))) next = nextWeldId(next, []);
    takenKeys.add(weldIdKey(next));
    lastByPrefix.set(prefix, next);
    return next;
  });
}

/** Its title, and for a piece its number too, since the pieces of a sheet share the title. */
export const distinctTitle = ({ number, title }: Pick<Drawing, 'number' | 'title'>): string =>
  number && / \(.+\)$/.test(number) ? `${title}, ${number}` : title;

/** `S-101 (B2)`, so that a report tells the pieces apart. `marks` are those of the piece that is copied. */
export function pieceName(
  { number, title }: Pick<Drawing, 'number' | 'title'>,
  marks: readonly (string | null)[],
  mark: string,
): Pick<Drawing, 'number' | 'title'> {
  function marked(name: string): string {
    const ending = marks.map((each) => ` (${each})`).find((each) => name.endsWith(each));
    return `${ending ? name.slice(0, -ending.length) : name} (${mark})`;
  }
  return number ? { number: marked(number), title } : { number, title: marked(title) };
}
