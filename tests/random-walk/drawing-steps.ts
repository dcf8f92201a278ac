import { finishSheet } from '@/data/commands/drawing-sets/finish-sheet';
import { copyPins } from '@/data/commands/drawings/copy-pins';
import {
  addDrawing,
  deleteDrawing,
  moveDrawing,
  updateDrawing,
} from '@/data/commands/drawings/drawings';
import {
  addRevision,
  deleteRevision,
  makeCurrentAgain,
  revertTo,
} from '@/data/commands/drawings/revisions';
import { setArchived } from '@/data/commands/projects/projects';
import type { Sheet } from '@/domain/records';
import type { PointMatch } from '@/domain/revisions/alignment';

import {
  anyOf,
  column,
  idsOf,
  offerUndo,
  oneOf,
  stage,
  unlessAtLeast,
  type Steps,
  type Walk,
} from './step';
import { queueSheet } from '../support/records/drawing-set';
import { rotate } from '../support/records/turn-drawing';

export const DRAWING_NUMBERS = ['S-101', 'S-101', 'ISO-2', ''];

/** It takes the pins near one edge off the sheet. */
const SHIFT: PointMatch = [
  { from: { x: 0.1, y: 0.1 }, to: { x: 0.3, y: 0.1 } },
  { from: { x: 0.6, y: 0.8 }, to: { x: 0.8, y: 0.8 } },
];

const anyRevisionLabel = ({ dice }: Walk) => dice.pick([...'ABCDEF']);

const anyDetails = (walk: Walk) => ({
  title: walk.dice.pick(['Plan', 'Elevation']),
  number: walk.dice.pick(DRAWING_NUMBERS),
  revision: anyRevisionLabel(walk),
});

const newSheet = async (walk: Walk): Promise<Sheet> => ({
  imagePath: await stage(walk, 'drawings'),
  thumbnailPath: await stage(walk, 'drawings'),
  pdfPath: null,
  widthPx: 400,
  heightPx: 300,
  sourceType: 'image',
  sourcePage: null,
});

const anyPast = (walk: Walk, condition: string) =>
  oneOf(
    walk,
    column(
      walk.store,
      `SELECT id FROM revisions WHERE drawingId = ? AND ${condition} ORDER BY sequence`,
      anyOf(walk, 'drawings'),
    ),
  );

export const DRAWING_STEPS: Steps = {
  'add a drawing': [
    3,
    async (walk) => {
      unlessAtLeast(3, idsOf(walk, 'drawings'));
      await addDrawing(walk.store, walk.projectId, await newSheet(walk), anyDetails(walk));
    },
  ],
  'import a set': [
    1,
    async (walk) => {
      unlessAtLeast(3, idsOf(walk, 'drawings'));
      const { store, projectId } = walk;
      const id = await queueSheet(
        store,
        projectId,
        await stage(walk, 'drawings'),
        anyDetails(walk),
      );
      await finishSheet(store, id, await newSheet(walk), () => false);
    },
  ],
  'edit a drawing': [
    1,
    async (walk) => updateDrawing(walk.store, anyOf(walk, 'drawings'), anyDetails(walk)),
  ],
  'rotate a drawing': [
    3,
    async (walk) => rotate(walk.store, anyOf(walk, 'drawings'), 1 + walk.dice.below(3)),
  ],
  'copy a drawing’s pins': [
    2,
    async (walk) => {
      unlessAtLeast(12, idsOf(walk, 'welds'));
      const target = idsOf(walk, 'drawings').length < 3 ? 'piece' : 'drawing';
      const to = {
        target,
        pieceMark: `B${walk.dice.below(4)}`,
        drawingId: anyOf(walk, 'drawings'),
      } as const;
      offerUndo(walk, (await copyPins(walk.store, anyOf(walk, 'drawings'), to)).undo);
    },
  ],
  'archive the project': [
    0.5,
    async (walk) => setArchived(walk.store, walk.projectId, walk.dice.chance(0.5)),
  ],
  'move a drawing': [0.5, async (walk) => moveDrawing(walk.store, anyOf(walk, 'drawings'), -1)],
  'delete a drawing': [
    0.7,
    async (walk) =>
      deleteDrawing(walk.store, anyOf(walk, 'drawings'), { keepsWelds: walk.dice.chance(0.4) }),
  ],
  'add a revision': [
    3,
    async (walk) => {
      const [id, revision] = [anyOf(walk, 'drawings'), anyRevisionLabel(walk)];
      await addRevision(
        walk.store,
        id,
        await newSheet(walk),
        { revision },
        walk.dice.pick([SHIFT, null]),
      );
    },
  ],
  'revert a revision': [4, async (walk) => revertTo(walk.store, anyPast(walk, 'toNext NOT NULL'))],
  'make a revision current again': [
    3,
    async (walk) => makeCurrentAgain(walk.store, anyPast(walk, 'toNext IS NULL')),
  ],
  'delete a revision': [
    3,
    async (walk) => deleteRevision(walk.store, anyPast(walk, 'toNext IS NULL')),
  ],
};
