// Recognises verdict-like words, to find a column or a repair. Only the user says what a word
// means.
import { ACCEPT, plainWords, REJECT } from './spellings';

const GOOD = `${ACCEPT}|satisfactory|good|conforms?|conforming|conforme|complies|compliant|nsd|id? o|io|erfullt|bestanden|accepte|aceptad[oa]|aprobad[oa]|aprovad[oa]|accettato|goedgekeurd|годен|合格`;
const BAD = `${REJECT}|(?:not|non|no|nicht|не) (?:${GOOD})|unacceptable|unsatisfactory|nonconforming|ng|nio|repair(?:ed)?|rework|reshoot|cut ?out|hold|refuse|rechazad[oa]|reprovad[oa]|afgekeurd|брак|不合格`;
const anywhere = (words: string): RegExp => new RegExp(`(?:^| )(?:${words})(?: |$)`);
const [HAS_EITHER, HAS_BAD] = [anywhere(`${GOOD}|${BAD}`), anywhere(BAD)];

/** Longer than this, a text is a remark. */
const LONGEST = 40;

export const soundsRejected = (text: string): boolean =>
  text.length <= LONGEST && (/^[RF✗✘☒]$/.test(text) || HAS_BAD.test(plainWords(text)));

/** Not a lone letter, which could as well be a revision or a position. */
export const isVerdictWord = (text: string): boolean =>
  /^[✓✔☑✗✘☒]$/.test(text) || (text.length <= LONGEST && HAS_EITHER.test(plainWords(text)));
