import type { Dimension } from '../records';

export type PlacedDimension = Dimension & { sortOrder: number };

/** A merge knows a dimension by its place, so one keeps its place when another is removed. */
export function inPlaces(
  dimensions: readonly Dimension[],
  earlier: readonly PlacedDimension[],
): PlacedDimension[] {
  const inOrder = [...earlier].sort((a, b) => a.sortOrder - b.sortOrder);
  let last = -1;
  return dimensions.map((dimension, at) => {
    const free = inOrder.filter(({ sortOrder }) => sortOrder > last);
    // It passes over no more places than have been given up.
    const spare = Math.max(0, free.length - (dimensions.length - at));
    const alike = free.slice(0, spare + 1).filter(({ label }) => label === dimension.label);
    const own = alike.find(({ value }) => value === dimension.value) ?? alike[0] ?? free[0];
    last = own?.sortOrder ?? last + 1;
    return { ...dimension, sortOrder: last };
  });
}
