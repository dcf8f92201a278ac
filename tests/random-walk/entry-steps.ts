import {
  addEntry,
  addEntryToEach,
  deleteEntry,
  updateEntry,
} from '@/data/commands/entries/entries';
import { recordResult } from '@/data/commands/entries/record-result';
import { setStatusByHand } from '@/data/commands/statuses/hand-status';
import { listFullEntries } from '@/data/queries/entries';
import type { EntryInput } from '@/domain/entries/entry-input';
import { savedEntryValues } from '@/domain/entries/entry-values';

import {
  anyLabel,
  anyOf,
  column,
  DAYS,
  idsOf,
  IS_OPEN,
  oneOf,
  offerUndo,
  someOf,
  stage,
  STAGES,
  type Steps,
  type Walk,
} from './step';
import { someWelds } from './weld-steps';
import { entryValues } from '../support/records/entry-values';

const DETAILS: Partial<EntryInput>[] = [
  {},
  { observation: 'Undercut at the toe', discontinuities: ['Undercut'] },
  { reportNumber: 'RT-003', followUpDate: '2027-01-20' },
  { dimensions: [{ label: 'Leg', value: '1/4', required: '5/16', unit: 'in' }] },
  { repair: { number: '1', welder: 'R9', date: DAYS[1] } },
  { notes: 'Told the foreman', photos: [], dimensions: [] },
];

const anyTime = ({ dice }: Walk) =>
  `${dice.pick(DAYS)}T${dice.pick(['08:00:00+00:00', '13:00:00+00:00', '23:30:00-08:00'])}`;

const anyResult = (walk: Walk) => ({
  method: walk.dice.pick(STAGES),
  performedAt: walk.dice.chance(0.3) ? walk.store.now() : anyTime(walk),
  dispositionId: walk.dice.chance(0.1) ? '' : anyLabel(walk, 'dispositions'),
});

async function anyDetails(walk: Walk): Promise<Partial<EntryInput>> {
  if (walk.dice.chance(0.85)) return walk.dice.pick(DETAILS);
  const files = { path: await stage(walk, 'photos'), smallPath: await stage(walk, 'photos') };
  return {
    photos: [{ ...files, widthPx: 4, heightPx: 3, takenAt: null, caption: '', markup: [] }],
  };
}

const anyEntry = async (walk: Walk) =>
  oneOf(walk, await walk.store.read((db) => listFullEntries(db, idsOf(walk, 'welds'))));

const linesOf = ({ store }: Walk, weldId: string) =>
  ['entries', 'hand_statuses'].flatMap((table) =>
    column(store, `SELECT id FROM ${table} WHERE weldId = ?`, weldId),
  );

export const ENTRY_STEPS: Steps = {
  inspect: [
    10,
    async (walk) => {
      const weldId = anyOf(walk, 'welds');
      await addEntry(
        walk.store,
        weldId,
        entryValues({ ...anyResult(walk), ...(await anyDetails(walk)) }),
      );
    },
  ],
  'inspect with closing ticks': [
    4,
    async (walk) => {
      const { store, dice } = walk;
      const weldId = anyOf(walk, 'welds', IS_OPEN);
      const passes = column(
        store,
        `SELECT id FROM dispositions WHERE NOT ${IS_OPEN} ORDER BY sortOrder`,
      );
      const result = {
        method: dice.pick(STAGES),
        performedAt: store.now(),
        dispositionId: oneOf(walk, passes),
      };
      await addEntry(
        store,
        weldId,
        entryValues({ ...result, closesIds: someOf(walk, linesOf(walk, weldId), 0.8) }),
      );
    },
  ],
  'record a result in one tap': [
    4,
    async (walk) => {
      const [weldId, dispositionId] = [anyOf(walk, 'welds'), anyLabel(walk, 'dispositions')];
      walk.undo = (
        await recordResult(walk.store, weldId, walk.dice.pick(STAGES), dispositionId)
      ).undo;
    },
  ],
  'inspect many welds': [
    3,
    async (walk) => {
      const weldIds = someWelds(walk);
      const closesIds = walk.dice.chance(0.5) ? weldIds.flatMap((id) => linesOf(walk, id)) : [];
      const values = entryValues({ ...anyResult(walk), ...(await anyDetails(walk)), closesIds });
      offerUndo(walk, await addEntryToEach(walk.store, weldIds, values));
    },
  ],
  'add a note': [
    3,
    async (walk) => {
      const weldId = anyOf(walk, 'welds');
      const note = {
        kind: 'note',
        method: '',
        observation: 'Scaffold is down',
        performedAt: anyTime(walk),
      } as const;
      await addEntry(walk.store, weldId, entryValues({ ...note, ...(await anyDetails(walk)) }));
    },
  ],
  'edit an entry': [
    6,
    async (walk) => {
      const entry = await anyEntry(walk);
      const result = Object.fromEntries(someOf(walk, Object.entries(anyResult(walk))));
      await updateEntry(walk.store, entry.id, {
        ...savedEntryValues(entry),
        ...result,
        ...(await anyDetails(walk)),
      });
    },
  ],
  'delete an entry': [4, async (walk) => deleteEntry(walk.store, (await anyEntry(walk)).id)],
  'set a status by hand': [
    5,
    async (walk) =>
      setStatusByHand(walk.store, anyOf(walk, 'welds'), anyLabel(walk, 'status_labels')),
  ],
  undo: [
    10,
    async (walk) => {
      const undo = oneOf(walk, walk.undo ? [walk.undo] : []);
      walk.undo = undefined;
      await undo();
    },
  ],
};
