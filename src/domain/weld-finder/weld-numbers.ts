// Which texts are weld numbers. Part numbers, spool marks and supports have enclosures and leaders
// too, and one of them may well point at a dot. So labels are judged by kind: welds' labels nearly
// all point at dots, and between them at most of the dots. Any doubt gives no number.
import { groupBy } from '@/lib/group-by';
import { distance } from '@/lib/plane';
import type { Progress } from '@/lib/progress';

import { distanceOutside, enclosureOf, type Enclosure } from './enclosure';
import type { Ink } from './ink';
import { leaderEnds } from './leaders';
import { wholeTexts, type SheetText } from './sheet-text';
import type { Disc } from './thick-spots';

interface Label {
  code: string;
  shape: Enclosure['shape'];
  /** The letters before the number. */
  prefix: string;
  dot: Disc | null;
  /** Without one, it only stands beside its dot. */
  hasLeader: boolean;
}

/** Such as 7, A, W-100-R1, F44W1R1 and 12RW. */
const WELD_ID = /^(?:[A-Z]|[A-Z]{0,4}[-. ]?\d{1,5}(?:[-./]?[A-Z]{1,2}\d{0,2}|[-.]\d{1,3}){0,2})$/i;
const SAYS_WELD = /^(?:[A-Z]{0,2}W|WELD|WN|J|JT)$/;
/** West 603 is no weld. */
const COORDINATE = /^(?:[NESW]|EL) \d{3}/;
/** In heights of the text. */
const FARTHEST = 45;
const MOST = 0.6;

const prefixOf = (code: string): string => /^[A-Z]*(?=.*\d)/.exec(code.toUpperCase())?.[0] ?? '';

/** For a label with no leader: the dot beside it, if no other is nearly as close. */
function dotBeside(text: SheetText, enclosure: Enclosure, dots: readonly Disc[]): Disc | null {
  const [nearest, next] = dots
    .map((dot) => ({ dot, gap: Math.max(dot.radius, distanceOutside(text, enclosure, dot)) }))
    .sort((a, b) => a.gap - b.gap);
  if (!nearest || nearest.gap > 2.5 * text.height) return null;
  return next && next.gap < 2 * nearest.gap ? null : nearest.dot;
}

function labelOf(
  ink: Ink,
  text: SheetText,
  texts: readonly SheetText[],
  dots: readonly Disc[],
): Label | null {
  const enclosure = enclosureOf(ink, text);
  const { shape } = enclosure;
  const sharesEnclosure = (other: SheetText): boolean =>
    other.text !== text.text && distanceOutside(text, enclosure, other.centre) < 0;
  if (texts.some(sharesEnclosure)) return null;
  const prefix = prefixOf(text.text);
  const ends = leaderEnds(ink, text, enclosure, dots);
  const hasLeader = ends.length > 0;
  if (!hasLeader && (shape !== 'none' || SAYS_WELD.test(prefix)))
    ends.push(dotBeside(text, enclosure, dots));
  const [dot = null, ...others] = new Set(ends.filter((end) => end !== null));
  return { code: text.text, shape, prefix, hasLeader, dot: others.length === 0 ? dot : null };
}

/** Nearly all else on a sheet is bare or boxed, so those have more to prove. */
const isBalloon = ({ shape }: Label): boolean => shape !== 'box' && shape !== 'none';

const dotCount = (labels: readonly Label[]): number =>
  new Set(labels.flatMap(({ dot }) => dot ?? [])).size;

/** A part number is printed at every such part, and a weld number once. */
const repeats = (labels: readonly Label[]): boolean =>
  new Set(labels.map(({ code }) => code)).size < 0.8 * labels.length;

/** A label that only stands beside a dot counts if it says weld, or if that is the sheet's way. */
function withoutBystanders(labels: readonly Label[], dots: number): Label[] {
  const beside = labels.filter(({ hasLeader }) => !hasLeader);
  const byShape = groupBy(beside, ({ shape }) => shape);
  const counts = ({ hasLeader, prefix, shape }: Label): boolean =>
    hasLeader ||
    (shape !== 'none' && SAYS_WELD.test(prefix)) ||
    dotCount(byShape.get(shape) ?? []) >= Math.max(3, MOST * dots);
  return labels.map((label) => (counts(label) ? label : { ...label, dot: null }));
}

function weldLabels(labels: readonly Label[], dots: number): Label[] {
  const kinds = [...groupBy(labels, ({ shape, prefix }) => `${shape} ${prefix}`).values()];
  const pointing = kinds
    .filter(
      (kind) => dotCount(kind) >= MOST * kind.length || dotCount(kind) >= Math.max(4, MOST * dots),
    )
    .map((kind) => kind.filter(({ dot }) => dot))
    .filter((kind) => !repeats(kind))
    .flat();
  const [usual = []] = [...groupBy(pointing, ({ shape }) => shape).values()].sort(
    (a, b) => dotCount(b) - dotCount(a),
  );
  const named = pointing.filter(({ prefix }) => SAYS_WELD.test(prefix));
  const least = usual.some(isBalloon)
    ? Math.max(Math.min(2, dots), dots / 3)
    : Math.max(3, dots / 2);
  if (dotCount(usual) < least) return named;
  // Field welds may have a shape of their own.
  const taken = new Set([...usual, ...named].map(({ dot }) => dot));
  const others = pointing.filter((label) => isBalloon(label) && !taken.has(label.dot));
  return [...new Set([...usual, ...named, ...others])];
}

/** The printed number of each dot that has one beyond doubt. */
export async function weldNumbersOf(
  ink: Ink,
  runs: readonly SheetText[],
  dots: readonly Disc[],
  progress: Progress,
): Promise<Map<Disc | null, string>> {
  const texts = wholeTexts(runs);
  const labels: Label[] = [];
  for (const text of texts) {
    if (!WELD_ID.test(text.text) || COORDINATE.test(text.text)) continue;
    if (text.height > Math.max(ink.width, ink.height) / 30) continue;
    if (!dots.some((dot) => distance(dot, text.centre) < FARTHEST * text.height)) continue;
    await progress();
    const label = labelOf(ink, text, texts, dots);
    if (label) labels.push(label);
  }
  const numbers = weldLabels(withoutBystanders(labels, dots.length), dots.length);
  const agree = (a: Label, b: Label): boolean =>
    (a.dot === b.dot) === (a.code.toUpperCase() === b.code.toUpperCase());
  return new Map(
    numbers
      .filter((label) => numbers.every((other) => agree(label, other)))
      .map(({ dot, code }) => [dot, code]),
  );
}
