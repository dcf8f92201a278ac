export type Dice = ReturnType<typeof diceOf>;

/** A seeded random number generator. */
export function diceOf(seed: number) {
  let state = seed >>> 0;
  /** From 0 up to 1. */
  function roll(): number {
    state = (state + 0x9e3779b9) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  }
  const below = (limit: number) => Math.floor(roll() * limit);
  return {
    roll,
    below,
    chance: (odds: number) => roll() < odds,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)]!,
    /** Between -reach and reach, most often near 0. */
    around: (reach: number) => (roll() - roll()) * reach,
  };
}
