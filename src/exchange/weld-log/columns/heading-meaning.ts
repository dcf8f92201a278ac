import type { ColumnRole } from '@/domain/weld-log/weld-log';

import {
  METHODS,
  MOST_WORDS,
  PASSES,
  plainWords,
  REEXAMINATION,
  RESULT_SPELLINGS,
  SPELLINGS,
  type Spelled,
} from './spellings';

/** What a heading says by itself. `bare` is a method's name with nothing after it. */
export interface Meaning extends Omit<ColumnRole, 'field'> {
  field: Spelled | 'bare';
  rank: number;
}

const RESULT_FIELDS = ['method', 'resultDate', 'reportNumber', 'result'] as const;
const ORDINALS = [/\b(1st|first)\b/, /\b(2nd|second)\b/, /\b(3rd|third)\b/];

function passesIn(words: string): string | undefined {
  const named = PASSES.filter(([, spellings]) => spellings.test(words));
  return named.map(([pass]) => pass).join(', ') || undefined;
}

function resultMeaning(words: string): Meaning | null {
  const [method, spelling] = METHODS.find(([, pattern]) => pattern.test(words)) ?? [];
  const numbered = ORDINALS.reduce(
    (text, ordinal, at) => text.replace(ordinal, `${at + 1}`),
    words,
  );
  const rest = [spelling, /\b(nde|ndt)\b/, REEXAMINATION]
    .reduce<string>((left, pattern) => (pattern ? left.replace(pattern, '') : left), numbered)
    .replace(/ +/g, ' ')
    .trim();
  const round = [REEXAMINATION.test(words) && 'repair', /\d/.exec(rest)?.[0]]
    .filter(Boolean)
    .join(' ');
  const field = RESULT_FIELDS.find((name) => RESULT_SPELLINGS[name].test(rest));
  const role = { method, pass: round || undefined, rank: 2 };
  if (!field) return method && RESULT_SPELLINGS.bare.test(rest) ? { ...role, field: 'bare' } : null;
  // `RT type` is the source or the technique; `NDE type` names the method.
  if (field === 'method' && method && method !== 'NDE') return null;
  const needsContext = field === 'resultDate' || field === 'method';
  const hasContext =
    method ||
    REEXAMINATION.test(words) ||
    RESULT_SPELLINGS.aboutChecks.test(words) ||
    rest === 'method';
  return needsContext && !hasContext ? null : { ...role, field };
}

function meaningOfWords(words: string): Meaning | null {
  if (words === '' || words.split(' ').length > MOST_WORDS) return null;
  const [field, rank = 0] = SPELLINGS.find(([, , pattern]) => pattern.test(words)) ?? [];
  if (!field) return resultMeaning(words);
  const isWelder = field === 'welders' || field === 'welderName';
  return { field, rank, pass: isWelder ? passesIn(words) : undefined };
}

const LONGEST_HEADING = 120;
/** `No. of welds` and `Drawing Rev` are made of the words of other headings. */
const COUNT_OR_REVISION = /^(no|number|#)\W* of \w+s$|^\w+[\W_]+rev(ision)?\W*(no\W*)?$/i;

/** The whole heading or, for one in two languages or with a note in brackets, a part of it. */
function weigh(heading: string): Meaning | null {
  if (heading.length > LONGEST_HEADING || !/\p{L}|#/u.test(heading)) return null;
  if (COUNT_OR_REVISION.test(heading)) return null;
  // The 5 of `RT 5%` is not a fifth shot.
  const whole = meaningOfWords(plainWords(heading.replace(/\b\d ?%/, '')));
  // `X-ray %` is how many welds need one, whatever its cells look like.
  if (/(^|[^\d ]) ?%/.test(heading) && (!whole || whole.field === 'bare')) return null;
  if (whole) return whole;
  const unbracketed = heading.replace(/[([][^)\]]*[)\]]/g, ' ');
  const parts = [unbracketed, ...unbracketed.split(/\s\/\s|\/(?=.{5})|\||\n(?=.*\s)/)];
  const inOtherScript = heading.replace(/[^\p{Script=Latin}\d\s#./-]/gu, ' ');
  const [first, ...others] = [...new Set([inOtherScript, ...parts])]
    .filter((part) => part !== heading)
    .flatMap((part) => meaningOfWords(plainWords(part)) ?? []);
  if (!first || others.some(({ field }) => field !== first.field)) return null;
  // `Weld / Length` is not a weld ID, though its first half alone would be.
  const isWeakMatch =
    first.field === 'code'
      ? first.rank < 3 && others.length === 0
      : first.field === 'drawing' && first.rank < 2;
  return isWeakMatch ? null : first;
}

const MOST_REMEMBERED = 5000;
const remembered = new Map<string, Meaning | null>();

/** Cached, since the search for a header meets each text several times. */
export function meaningOf(heading: string): Meaning | null {
  if (remembered.size > MOST_REMEMBERED) remembered.clear();
  if (!remembered.has(heading)) remembered.set(heading, weigh(heading));
  return remembered.get(heading) ?? null;
}

/** Words that mean nothing without the heading above them. */
const DEPENDENT = /^(date|no|id|type|name|status|result|report( no)?|size|[ab]|\d+)$/;

/** `upper` is a heading that spans several columns, such as RT over Date, Report and Result. */
export function meaningUnder(upper: string, lower: string): Meaning | null {
  if (upper === '' || lower === '') return meaningOf(upper || lower);
  const [joint, own] = [meaningOf(`${upper} ${lower}`), meaningOf(lower)];
  if (joint) return joint;
  if (!own) return null;
  if (RESULT_FIELDS.some((field) => field === own.field) || own.field === 'date') {
    const [method] = METHODS.find(([, pattern]) => pattern.test(plainWords(upper))) ?? [];
    const field = own.field === 'date' ? 'resultDate' : own.field;
    const pass = own.pass ?? (REEXAMINATION.test(plainWords(upper)) ? 'repair' : undefined);
    if (method) return { ...own, field, method: own.method ?? method, pass };
    // An unknown upper heading may be a pressure test's, whose result must not be read as
    // another's.
    if (own.field !== 'date' && !own.method && upper.length <= 30) return { ...own, method: upper };
  }
  if (own.field === 'date' && /^weld(ing)?\b/.test(plainWords(upper))) {
    return { field: 'weldDate', rank: 2 };
  }
  const isFiller = own.field === 'heatNumbers' && /filler|consumable|electrode/i.test(upper);
  return isFiller || (own.rank < 2 && DEPENDENT.test(plainWords(lower))) ? null : own;
}
