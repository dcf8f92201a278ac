import { searchKey } from './search-key';
import { searchWords } from './search-terms';

/**
 * Returns a search of a list by its items' texts. Every word must occur in one of them. An item whose
 * first text is what was typed comes first, then those that hold it in one piece.
 */
export function listSearch<Item extends object>(
  textsOf: (item: Item) => (string | null)[],
): <Listed extends Item>(items: readonly Listed[], typed: string) => readonly Listed[] {
  // Making the keys is most of the work, so it is done once and not for every key that is typed.
  const known = new WeakMap<Item, string>();
  function keysOf(item: Item): string {
    if (!known.has(item))
      known.set(
        item,
        textsOf(item)
          .map((text) => (text ? `${searchKey(text)} ` : ''))
          .join(''),
      );
    return known.get(item)!;
  }
  return (items, typed) => {
    const [words, whole] = [searchWords(typed), searchKey(typed)];
    if (words.length === 0) return items;
    const rank = (item: Item): number =>
      Number(keysOf(item).startsWith(`${whole} `)) + Number(keysOf(item).includes(whole));
    return items
      .filter((item) => words.every((word) => keysOf(item).includes(word)))
      .sort((a, b) => rank(b) - rank(a));
  };
}
