// What the lived-in job lacks, so that a kept backup has rows in every table.
import { addEntry, deleteEntry } from '@/data/commands/entries/entries';
import { saveLetter } from '@/data/commands/reports/letter';
import { createRequest } from '@/data/commands/requests/requests';
import { assignReject } from '@/data/commands/sampling/assign-reject';
import { drawAtRandom } from '@/data/commands/sampling/picks';
import { saveSamplingPlan } from '@/data/commands/sampling/sampling-plan';
import { saveProjectStages } from '@/data/commands/statuses/required-stages';
import { mergeStamps } from '@/data/commands/welders/merge-stamps';
import { saveWelder } from '@/data/commands/welders/welder-profiles';
import { updateWelds } from '@/data/commands/welds/welds';
import { BLANK_RULE } from '@/domain/sampling/sampling-input';

import { entryValues } from '../support/records/entry-values';
import { letterValues } from '../support/records/letter-values';
import { requestValues } from '../support/records/requests';
import { qualificationValues, welderValues } from '../support/records/welder-values';
import { backUp, merge, restore, sendChanges } from '../support/store/backups';
import { openNodeStore, type NodeStore } from '../support/store/node-store';

interface Job {
  projectId: string;
  weldIds: string[];
}

async function addStagesAndNotes(store: NodeStore, { projectId, weldIds }: Job) {
  const welders = ['07', '12'].map((id) => ({ id, pass: '' }));
  await updateWelds(store, [weldIds[3]!], { welders });
  const add = (values: Parameters<typeof entryValues>[0]) =>
    addEntry(store, weldIds[3]!, entryValues(values));
  const reject = await add({ method: 'RT', dispositionId: 'reject' });
  await assignReject(store, reject, '07');
  await add({ method: 'UT', dispositionId: 'accept', closesIds: [reject] });
  await add({ kind: 'note', method: '', observation: 'Told the foreman' });
  await deleteEntry(store, await add({ kind: 'note', method: '', observation: 'Wrong weld' }));
  await saveProjectStages(store, projectId, {
    requiredStages: ['VT'],
    stageRules: [{ field: 'weldType', value: 'CJP', stages: ['UT'] }],
  });
}

async function addPipingAndLetter(store: NodeStore, { projectId, weldIds }: Job) {
  const qualifications = [qualificationValues('GTAW', '2027-06-30')];
  await saveWelder(store, projectId, welderValues('07', { name: 'Ana Muñoz', qualifications }));
  await mergeStamps(store, projectId, { from: 'K7', into: '07' });
  await saveSamplingPlan(store, projectId, {
    rules: [{ ...BLANK_RULE, method: 'RT', percent: '10' }],
    notRejectIds: ['hold'],
  });
  await drawAtRandom(store, projectId);
  await createRequest(store, projectId, requestValues([weldIds[7]!], { method: 'VT' }));
  await saveLetter(store, projectId, letterValues());
}

async function mergeAConflict(store: NodeStore, { projectId, weldIds }: Job) {
  const other = await openNodeStore();
  try {
    await restore(other, await backUp(store, projectId));
    await updateWelds(store, [weldIds[2]!], { location: 'Grid B' });
    await updateWelds(other, [weldIds[2]!], { location: 'Grid B/2' });
    await merge(store, await sendChanges(other, projectId));
  } finally {
    other.destroy();
  }
}

export async function addLaterRecords(store: NodeStore, job: Job) {
  for (const add of [addStagesAndNotes, addPipingAndLetter, mergeAConflict]) await add(store, job);
}
