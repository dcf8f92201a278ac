import type { Isometric } from './isometric';
import { MM, SHEET } from './marks';

type Welds = Isometric['welds'];

/** A proposal counts if it is within a millimetre of a dot that has no other. */
export function scoreOf(drawn: Welds, proposed: Welds) {
  const pairs = drawn.flatMap((weld) => {
    const found = proposed.find(
      ({ x, y }) => Math.hypot((x - weld.x) * SHEET.width, (y - weld.y) * SHEET.height) < MM,
    );
    return found ? { weld, found } : [];
  });
  const numbered = pairs.filter(({ found }) => found.code !== null);
  const rightIds = numbered.filter(({ weld, found }) => weld.code === found.code).length;
  return {
    dots: drawn.length,
    found: pairs.length,
    false: proposed.length - pairs.length,
    ids: drawn.filter(({ code }) => code !== null).length,
    rightIds,
    wrongIds: proposed.filter(({ code }) => code !== null).length - rightIds,
  };
}
