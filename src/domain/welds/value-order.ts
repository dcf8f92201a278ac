import { weldIdSortKey } from './weld-ids';

const FRACTION = /^(?:(\d+)[- ])?(\d+)\/([1-9]\d*)\s*(?:["”″]|in)?$/;
const DECIMAL = /^(\d*[.,]\d+|\d+)\s*(?:["”″%]|in|mm)?$/;

/** The amount of a size as it is typed: `3/4"`, `1-1/2`, `6,5 mm`, `10%`. */
function amountIn(text: string): number {
  const [, whole = 0, over, under] = FRACTION.exec(text) ?? [];
  if (under) return Number(whole) + Number(over) / Number(under);
  return Number(DECIMAL.exec(text)?.[1]?.replace(',', '.') ?? Number.MAX_VALUE);
}

/** Amounts by size, then other text in the natural order of weld IDs. */
export function inValueOrder<Item>(items: readonly Item[], textOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, amount: amountIn(textOf(item)), key: weldIdSortKey(textOf(item)) }))
    .sort((a, b) => a.amount - b.amount || Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}
