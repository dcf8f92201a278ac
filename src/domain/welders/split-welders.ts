import type { Welder } from '../records';

const SURNAME_FIRST = /^\p{L}{3,}, ?\p{Lu}(\p{Ll}+|\.)$/u;
const SEPARATOR = /[,;\n&+]|\s(?:\/|and)\s/i;
const WITH_PASS = /^(.*\S)\s*\((root|hot|fill|cap|tack|repair)\)$/i;

/** `07/12` is two stamps, and `AB/12` is one. */
function splitAtSlashes(text: string): string[] {
  const parts = text.split('/');
  return parts.every((part) => /\d/.test(part)) ? parts : [text];
}

/** The welders typed into one box: `07, 12` or `07 (root) & 12 (cap)`. `Ortiz, Dana` is one. */
export function splitWelders(typed: Welder): Welder[] {
  if (typed.id === '') return [];
  const parts = typed.id
    .split(SEPARATOR)
    .flatMap(splitAtSlashes)
    .flatMap((part) => part.trim() || []);
  const isOne = parts.length < 2 || SURNAME_FIRST.test(typed.id);
  return (isOne ? [typed.id.replace(/(.)[,;]$/, '$1')] : [...new Set(parts)]).map((part) => {
    const [, id = part, pass] = WITH_PASS.exec(part) ?? [];
    return { id, pass: pass?.toLowerCase() ?? typed.pass };
  });
}
