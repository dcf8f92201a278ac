import type { Welder } from '@/domain/records';
import { splitWelders } from '@/domain/welds/split-welders';
import { weldIdKey } from '@/domain/welds/weld-ids';

const DASHES = /^[-–—_.\/\\?\s]*$/;
const NOT_GIVEN = /^(#?n[./ ]?a\.?|tb[acd]|nil|none|null|nan|#(ref|value|name|div\/0|num)[!?])$/i;
const DITTO = /^(["“”〃]|''|-do-|ditto|same as above)$/i;

export const isDash = (text: string): boolean => DASHES.test(text);

/**
 * Whether a cell is only a placeholder. Do not use it on results, where NA can mean "not accepted".
 */
export const saysNothing = (text: string): boolean => isDash(text) || NOT_GIVEN.test(text);

export const isDitto = (text: string): boolean => DITTO.test(text);

const listed = (text: string, separator: RegExp): string[] =>
  text
    .replace(/\bn\/a\b/gi, '')
    .split(separator)
    .map((part) => part.trim())
    .filter((part) => !saysNothing(part));

/** A slash with no space around it can be part of one heat number. */
export const heatsIn = (text: string): string[] => listed(text, /[,;\n]|\s[/&+]\s/);

/** `07/11`, `07 & 11`, `07 (root), 11 (cap)`; but `Ortiz, Dana` is one welder. */
export const weldersIn = (text: string, pass = ''): Welder[] =>
  splitWelders({ id: text, pass }, (cell) => listed(cell, /[,;\n/&+]|\sand\s/i));

/** Each welder once, with all the passes that they welded. */
export function distinctWelders(welders: readonly Welder[]): Welder[] {
  if (welders.length < 2) return [...welders];
  const byKey = new Map<string, Welder>();
  for (const { id, pass } of welders) {
    const earlier = byKey.get(weldIdKey(id));
    const passes = new Set([earlier?.pass ?? '', pass].flatMap((p) => p.split(', ')));
    byKey.set(weldIdKey(id), {
      id: earlier?.id ?? id,
      pass: [...passes].filter(Boolean).join(', '),
    });
  }
  return [...byKey.values()];
}

/** A repair has one field for whoever made it. */
export const repairWelder = (welders: readonly Welder[]): string | null =>
  welders.map(({ id }) => id).join(', ') || null;
