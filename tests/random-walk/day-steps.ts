import { keepDay, saveKeptDays } from '@/data/commands/days/days';
import { ANSWERS } from '@/domain/days/day-record';

import { DAYS, someOf, stage, type Steps } from './step';
import { dayValues } from '../support/records/day-values';

export const DAY_STEPS: Steps = {
  'write a day’s record': [
    4,
    async (walk) => {
      const { store, projectId, dice } = walk;
      const files = { path: await stage(walk, 'photos'), smallPath: await stage(walk, 'photos') };
      const photo = { ...files, widthPx: 4, heightPx: 3, takenAt: null, caption: '', markup: [] };
      const values = dayValues({
        arrival: dice.pick(['', '07:30']),
        workObserved: dice.pick(['', 'Level 2', 'Two\nlines, “quoted”']),
        checks: someOf(walk, ['Preheat?', 'Wind?']).map((question) => {
          return { id: store.newId(), question, answer: dice.pick([...ANSWERS, null]), remark: '' };
        }),
        photos: someOf(walk, [photo]),
      });
      await keepDay(store, { projectId, day: dice.pick(DAYS) }, values);
      await saveKeptDays(store);
    },
  ],
};
