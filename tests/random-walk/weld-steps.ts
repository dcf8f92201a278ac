import { correctCutOut, cutOutWeld, withdrawCutOut } from '@/data/commands/welds/cut-out';
import { removeOwnField, saveOwnField } from '@/data/commands/welds/own-fields';
import { placeWeld } from '@/data/commands/welds/place-weld';
import { quickPin, undoQuickPin } from '@/data/commands/welds/quick-pin';
import { saveProposals } from '@/data/commands/welds/save-proposals';
import {
  arrangePin,
  createWeld,
  deleteWeld,
  updateWeld,
  updateWelds,
} from '@/data/commands/welds/welds';
import { getDrawing } from '@/data/queries/drawings/drawings';
import { getSheetRecords } from '@/data/queries/drawings/sheet-records';
import { getOwnFields } from '@/data/queries/projects/projects';
import { getWeld } from '@/data/queries/welds/welds';
import { undoOfDeleting } from '@/data/restoring/restore-deleted';
import { pinsToSave } from '@/domain/proposals/proposal';
import { proposalsOf } from '@/domain/proposals/proposals';
import { ownKeysOf } from '@/domain/records/own-fields';
import { NO_FACTS } from '@/domain/welds/weld-facts';
import { factsAsInput, type WeldFactsInput } from '@/domain/welds/weld-facts-input';

import {
  anyOf,
  DAYS,
  idsOf,
  offerUndo,
  oneOf,
  someOf,
  STAGES,
  unlessAtLeast,
  type Steps,
  type Walk,
} from './step';

const MOST_WELDS = 7;

/** Few, so that IDs collide and come back, and among them those that spreadsheets spoil. */
export const CODES = [
  'W-1',
  'W-2',
  'W-3',
  'W-4',
  'w 2',
  '1',
  '007',
  '12E45',
  '6"-P-1',
  '=A1',
  'Ш-5',
];

const welders = (...ids: string[]) => ids.map((id, at) => ({ id, pass: at > 0 ? 'Cap' : '' }));

const FACTS: Partial<WeldFactsInput>[] = [
  { welders: welders('07') },
  { welders: welders('K7', '12') },
  { welders: welders('Muñoz') },
  { welders: [] },
  { weldType: 'CJP' },
  { weldType: 'Fillet', size: '5/16' },
  { size: '6,5', process: 'GTAW, SMAW' },
  { heatNumbers: 'H1, 0042', weldDate: DAYS[0] },
  { spool: 'SP-9', line: '6"-P-101', testPackage: 'TP-1', location: 'Bay 2' },
  { remarks: 'Two\nlines, “quoted”' },
  { weldType: '', size: '', remarks: '', weldDate: '', spool: '' },
];

const anyPin = ({ dice }: Walk) => ({ x: dice.below(101) / 100, y: dice.below(101) / 100 });
const anyFacts = ({ dice }: Walk) => ({ ...factsAsInput(NO_FACTS), ...dice.pick(FACTS) });
const anyDrawingOrNone = (walk: Walk) => walk.dice.pick([...idsOf(walk, 'drawings'), '']);

const FIELD_NAMES = ['X-ray %', 'PWHT', 'VT result', 'Status'];
const anyOwnField = async (walk: Walk) =>
  oneOf(walk, ownKeysOf(await walk.store.read((db) => getOwnFields(db, walk.projectId))));

export const someWelds = (walk: Walk) => [
  ...new Set([anyOf(walk, 'welds'), ...someOf(walk, idsOf(walk, 'welds'))]),
];

function anyCutOut(walk: Walk) {
  const odds = idsOf(walk, 'welds').length < MOST_WELDS ? 0.08 : 0;
  const replacements = someOf(walk, CODES, odds).map((code) => ({ code: `${code}R` }));
  return { cutOutOn: walk.dice.pick(DAYS), replacements };
}

export const WELD_STEPS: Steps = {
  'add a weld': [
    8,
    async (walk) => {
      unlessAtLeast(MOST_WELDS, idsOf(walk, 'welds'));
      const values = {
        ...anyFacts(walk),
        code: walk.dice.pick(CODES),
        drawingId: anyDrawingOrNone(walk),
      };
      await createWeld(walk.store, walk.projectId, values, anyPin(walk));
    },
  ],
  'quick pin': [
    4,
    async (walk) => {
      unlessAtLeast(MOST_WELDS, idsOf(walk, 'welds'));
      const { store, projectId } = walk;
      const pin = { id: store.newId(), pin: anyPin(walk), facts: anyFacts(walk), code: null };
      await quickPin(store, { id: anyOf(walk, 'drawings'), projectId }, pin);
      walk.undo = () => undoQuickPin(store, pin.id);
    },
  ],
  'find welds': [
    3,
    async (walk) => {
      unlessAtLeast(MOST_WELDS, idsOf(walk, 'welds'));
      const { store, dice } = walk;
      const id = anyOf(walk, 'drawings');
      const [drawing, records] = await store.read((db) =>
        Promise.all([getDrawing(db, id), getSheetRecords(db, id)]),
      );
      const codes = [
        dice.pick(CODES),
        dice.pick([null, ...records!.welds.map(({ code }) => code)]),
      ];
      const found = codes.map((code) => ({ ...anyPin(walk), code, isDoubtful: false }));
      offerUndo(
        walk,
        await saveProposals(store, drawing!, pinsToSave(proposalsOf(found, records!))),
      );
    },
  ],
  'edit a weld': [
    5,
    async (walk) => {
      const { store, dice } = walk;
      const id = anyOf(walk, 'welds');
      const weld = (await store.read((db) => getWeld(db, id)))!;
      const values = {
        ...factsAsInput(weld),
        ...dice.pick([...FACTS, {}]),
        code: dice.chance(0.3) ? dice.pick(CODES) : weld.code,
        drawingId: dice.chance(0.2) ? anyDrawingOrNone(walk) : (weld.drawingId ?? ''),
      };
      await updateWeld(store, id, values, { correctsWelders: dice.chance(0.5) });
    },
  ],
  'edit many welds': [
    4,
    async (walk) => {
      const { store, dice } = walk;
      const edit = dice.chance(0.3) ? { requiredStages: someOf(walk, STAGES) } : dice.pick(FACTS);
      const options = { correctsWelders: dice.chance(0.5) };
      offerUndo(walk, await updateWelds(store, someWelds(walk), edit, options));
    },
  ],
  'add or rename a weld field': [
    2,
    async (walk) => {
      const { store, projectId, dice } = walk;
      const field = { label: dice.pick(FIELD_NAMES), carriesOver: dice.chance(0.5) };
      await saveOwnField(
        store,
        projectId,
        field,
        dice.chance(0.3) ? await anyOwnField(walk) : undefined,
      );
    },
  ],
  'fill a weld field': [
    3,
    async (walk) => {
      const ownValues = { [await anyOwnField(walk)]: walk.dice.pick(['5%', 'Reject', '007', '']) };
      offerUndo(walk, await updateWelds(walk.store, someWelds(walk), { ownValues }));
    },
  ],
  'remove a weld field': [
    1,
    async (walk) => removeOwnField(walk.store, walk.projectId, await anyOwnField(walk)),
  ],
  'move a pin': [
    2,
    async (walk) =>
      arrangePin(walk.store, anyOf(walk, 'welds'), { pin: anyPin(walk), balloon: anyPin(walk) }),
  ],
  'place a weld': [
    2,
    async (walk) =>
      placeWeld(walk.store, anyOf(walk, 'welds'), {
        drawingId: anyOf(walk, 'drawings'),
        pin: anyPin(walk),
      }),
  ],
  'cut out a weld': [
    1,
    async (walk) => cutOutWeld(walk.store, anyOf(walk, 'welds'), anyCutOut(walk)),
  ],
  'correct a cut-out': [
    2,
    async (walk) =>
      correctCutOut(walk.store, anyOf(walk, 'welds', 'cutOutOn NOT NULL'), {
        ...anyCutOut(walk),
        linkedIds: someOf(walk, idsOf(walk, 'welds'), 0.2),
      }),
  ],
  'withdraw a cut-out': [
    2,
    async (walk) => withdrawCutOut(walk.store, anyOf(walk, 'welds', 'cutOutOn NOT NULL')),
  ],
  'delete a weld': [
    3,
    async (walk) => {
      const id = anyOf(walk, 'welds');
      await deleteWeld(walk.store, id);
      offerUndo(walk, undoOfDeleting(walk.store, 'weld', id));
    },
  ],
};
