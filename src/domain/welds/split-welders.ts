import type { Welder } from '../records';

const SURNAME_FIRST = /^\p{L}{3,}, ?\p{Lu}(\p{Ll}+|\.)$/u;
const SEPARATOR = /[,;\n&+]|\s(?:\/|and)\s/i;
const WITH_PASS = /^(.*\S)\s*\((root|hot|fill|cap|tack|repair)\)$/i;

/** `07/12` is two stamps, and `AB/12` is one. */
function splitAtSlashes(text: string): string[] {
  const parts = text.split('/');
  return parts.every((part) => /\d/.test(part)) ? parts : [text];
}

/** Unlike a log's cell, a box that names one welder keeps every sign in it, as in `A+`. */
function splitTyped(text: string): string[] {
  const parts = text
    .split(SEPARATOR)
    .flatMap(splitAtSlashes)
    .flatMap((part) => part.trim() || []);
  return parts.length > 1 ? [...new Set(parts)] : [text.replace(/(.)[,;]$/, '$1')].filter(Boolean);
}

/** The welders in one box or cell: `07, 12` or `07 (root) & 12 (cap)`. `Ortiz, Dana` is one. */
export function splitWelders(typed: Welder, split = splitTyped): Welder[] {
  return (SURNAME_FIRST.test(typed.id) ? [typed.id] : split(typed.id)).map((part) => {
    const [, id = part, pass] = WITH_PASS.exec(part) ?? [];
    return { id, pass: pass?.toLowerCase() ?? typed.pass };
  });
}
