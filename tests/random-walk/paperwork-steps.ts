import { ok } from 'node:assert';

import type { Clash } from '@/data/backup/restore-records';
import { deleteProject } from '@/data/commands/projects/projects';
import { issueReport, removeReportFile } from '@/data/commands/reports/issue-report';
import { saveLetter } from '@/data/commands/reports/letter';
import { listStatusLabels } from '@/data/queries/labels/labels';
import { letterChoices } from '@/domain/reports/final-letter';
import { FULL_REPORT, presetOf } from '@/domain/reports/report';

import { DRAWING_NUMBERS } from './drawing-steps';
import { idsIn } from './printed-model';
import {
  anyLabel,
  anyOf,
  column,
  DAYS,
  IS_OPEN,
  oneOf,
  offerUndo,
  someOf,
  type Steps,
  type Walk,
} from './step';
import { CODES } from './weld-steps';
import { letterValues } from '../support/records/letter-values';
import { addDraft, snapshotOf } from '../support/reports/issued-report';
import { backUp, restore } from '../support/store/backups';
import { exportFile } from '../support/weld-log/export-round-trip';
import { importFile } from '../support/weld-log/weld-logs';

const BACKUPS_KEPT = 3;

const openWeldIds = ({ store }: Walk) => column(store, `SELECT id FROM welds WHERE ${IS_OPEN}`);

async function generate({ store, dice, projectId, printed }: Walk) {
  const kind = dice.pick(['full', 'full', 'daily', 'open'] as const);
  const choices = {
    preset: presetOf(kind, dice.pick(DAYS), await store.read(listStatusLabels)),
    welder: dice.chance(0.15) ? '07' : null,
    hasHistory: dice.chance(0.8),
  };
  const snapshot = await snapshotOf(store, projectId, choices);
  const id = await addDraft(store, projectId, choices);
  printed.noteReport(store, id, snapshot);
  return id;
}

/** Next week's log from a contractor, who corrects and contradicts the last. */
function anyLog(walk: Walk) {
  const { pick } = walk.dice;
  const rows = [pick(CODES), ...someOf(walk, CODES.slice(0, 4))].map((code) => [
    pick(DRAWING_NUMBERS),
    `"${code.replaceAll('"', '""')}"`,
    pick(['07', '11', '']),
    pick(['ACC', 'REJ', '']),
    pick([...DAYS, '']),
    pick(['RT-003', 'RT-004', '']),
  ]);
  return ['Drawing,Weld No,Welder,RT Result,RT Date,RT Report No', ...rows].join('\n');
}

const restoring = (clash: Clash) => async (walk: Walk) => {
  const { store, dice, printed } = walk;
  const backup = oneOf(walk, walk.backups);
  let mayClose = false;
  const restored = await restore(store, backup.bytes, clash, {
    async onStatusDifferences({ noLongerOpen }) {
      mayClose = noLongerOpen.length > 0 && dice.chance(0.8);
      return mayClose || noLongerOpen.length === 0 ? 'device' : 'backup';
    },
  });
  const now = restored!.flatMap((projectId, at) =>
    projectId === backup.ids[at]![0] ? backup.ids[at]! : idsIn(store, projectId),
  );
  const newIds = new Map(backup.ids.flat().map((id, at) => [id, now[at]!]));
  printed.noteCopies(newIds);
  const open = openWeldIds(walk);
  const closed = backup.openWeldIds.filter((id) => !open.includes(newIds.get(id)!));
  ok(mayClose || closed.length === 0, 'A restore closed an open item unasked.');
  // The screen that offered it has closed by now.
  walk.undo = undefined;
};

export const PAPERWORK_STEPS: Steps = {
  'generate a report': [1, generate],
  'issue an earlier draft': [
    4,
    async (walk) => issueReport(walk.store, anyOf(walk, 'reports', 'issuedAt IS NULL')),
  ],
  'issue a report': [5, async (walk) => issueReport(walk.store, await generate(walk))],
  'issue a final letter': [
    1,
    async ({ store, dice, projectId, printed }) => {
      await saveLetter(store, projectId, letterValues({ subject: dice.pick(['', 'Bay 3']) }));
      const choices = letterChoices(projectId, FULL_REPORT);
      const snapshot = await snapshotOf(store, projectId, choices);
      const id = await addDraft(store, projectId, choices);
      printed.noteReport(store, id, snapshot);
      await issueReport(store, id);
    },
  ],
  'remove a report’s file': [
    1,
    async (walk) => removeReportFile(walk.store, anyOf(walk, 'reports')),
  ],
  'import a log': [
    4,
    async (walk) => {
      const meanings = { ACC: anyLabel(walk, 'dispositions'), REJ: anyLabel(walk, 'dispositions') };
      const choices = { meanings, idsRestart: walk.dice.chance(0.2) };
      const { undo } = await importFile(walk.store, walk.projectId, anyLog(walk), choices);
      offerUndo(walk, undo);
    },
  ],
  'export the log': [
    1.5,
    async (walk) => {
      anyOf(walk, 'welds');
      walk.exported = await exportFile(
        walk.store,
        walk.projectId,
        walk.dice.pick(['csv', 'xlsx'] as const),
      );
    },
  ],
  'import an earlier export': [
    1.5,
    async (walk) => {
      const file = oneOf(walk, walk.exported ? [walk.exported] : []);
      const { undo } = await importFile(walk.store, walk.projectId, file, {
        idsRestart: walk.dice.chance(0.2),
      });
      offerUndo(walk, undo);
    },
  ],
  'back up': [
    2,
    async (walk) => {
      const { store, dice, projectId, backups } = walk;
      const isWhole = dice.chance(0.2);
      const projectIds = isWhole
        ? column(store, 'SELECT id FROM projects ORDER BY rowid')
        : [projectId];
      const ids = projectIds.map((id) => idsIn(store, id));
      backups.unshift({
        bytes: await backUp(store, isWhole ? null : projectId),
        ids,
        openWeldIds: openWeldIds(walk).filter((id) => ids.flat().includes(id)),
      });
      backups.splice(BACKUPS_KEPT);
    },
  ],
  'restore with Replace': [2, restoring('replace')],
  'restore with Keep both': [0.6, restoring('keep both')],
  'delete the project': [
    0.3,
    async (walk) => {
      await deleteProject(walk.store, walk.projectId);
      walk.undo = undefined;
    },
  ],
  relaunch: [0.5, (walk) => walk.relaunch()],
};
