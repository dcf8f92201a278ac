import { z } from 'zod';

import { wordList } from '../forms/fields';

export const pickListInput = z.object({
  words: wordList(/\n/).transform((words) => [...new Set(words)]),
});

export type PickListInput = z.input<typeof pickListInput>;
