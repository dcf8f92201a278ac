import type { ValidDay } from '@/domain/days/day-input';
import type { Answer } from '@/domain/days/day-record';
import type { Id, PhotoFiles } from '@/domain/records';
import { addDays, dayOf, withWallClock } from '@/lib/dates';

import type { SamplePicture } from './sample-files';
import { writeDay } from '../commands/days/write-day';
import type { Db, Store } from '../store';

const DISTRIBUTION = 'Sampleton Terminal Co.; Example Steelworks, quality manager';

const QUESTIONS = [
  'WPS posted at each station?',
  'Welders’ qualifications on file?',
  'Filler metal stored dry?',
  'Work shielded from wind?',
];

interface SampleDay extends Omit<ValidDay, 'checks' | 'photos' | 'distribution'> {
  daysAgo: number;
  answers: [Answer, remark?: string][];
  photos: Partial<Record<SamplePicture, string>>;
}

const SAMPLE_DAYS: SampleDay[] = [
  {
    daysAgo: 1,
    arrival: '08:45',
    departure: '15:10',
    weather: 'Indoors, 52 °F, gusty',
    people: 'J. Example, shop foreman',
    workObserved:
      'Welders M2 and T4 worked on the bracket, the mid beam and the braces of bent PB-3. Checked four welds after cleaning, and marked each finding in yellow. The bay door stood open until noon beside the GMAW station. The foreman was shown all four welds before I left.',
    statement: 'The welds listed under Open items are not released for blasting or painting.',
    answers: [['yes'], ['yes'], ['yes'], ['no', 'Bay door open until noon']],
    photos: { bead: 'Typical fillet after wire brushing' },
  },
  {
    daysAgo: 0,
    arrival: '07:30',
    departure: null,
    weather: 'Indoors, 55 °F, calm',
    people: 'J. Example, shop foreman',
    workObserved:
      'Walked bent PB-3 with the foreman and agreed the order of the repairs: W-017 first, then W-011 and W-016. A screen now stands between the bay door and the GMAW station. W-013 still waits for the engineer’s reply to query 07.',
    statement: 'The welds listed under Open items are not released for blasting or painting.',
    answers: [['yes'], ['yes'], ['yes'], ['yes', 'Screen put up this morning']],
    photos: {},
  },
];

export async function insertSampleDays(
  store: Store,
  db: Db,
  projectId: Id,
  pictures: ReadonlyMap<string, Omit<PhotoFiles, 'takenAt'>>,
): Promise<void> {
  const now = store.now();
  for (const { daysAgo, answers, photos: captions, ...texts } of SAMPLE_DAYS) {
    const day = addDays(dayOf(now), -daysAgo);
    const checks = QUESTIONS.map((question, at) => {
      const [answer = null, remark = null] = answers[at] ?? [];
      return { id: store.newId(), question, answer, remark };
    });
    const photos = Object.entries(captions).flatMap(([name, caption]) => {
      const files = pictures.get(name);
      const takenAt = withWallClock(now, day, '10:15');
      return files ? { ...files, caption, markup: [], takenAt } : [];
    });
    const record = { ...texts, distribution: DISTRIBUTION, checks, photos };
    await writeDay(store, db, { projectId, day }, record);
  }
}
