import type { Drawing } from '../records';
import { listSearch } from '../welds/search-list';

/** With fewer drawings than this, a search field would only be in the way. */
export const FEWEST_TO_SEARCH = 6;

export const searchDrawings = listSearch<Pick<Drawing, 'number' | 'title'>>(({ number, title }) => [
  number,
  title,
]);
