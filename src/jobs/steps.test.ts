import * as exporter from '@/exchange/weld-log/export/export-log';
import { progressOf, setNextTask, type Watch } from '@/lib/watch-job';
import { generateProject } from '@tests/support/generated/project';
import { backUp, restore } from '@tests/support/store/backups';
import { openNodeStore, type NodeStore } from '@tests/support/store/node-store';
import { exportFile } from '@tests/support/weld-log/export-round-trip';

import { makeBackup } from './backup/make-backup';
import { stepsOf } from './steps';
import { openLog } from './weld-log/open-log';
import { stageLogExport } from './weld-log/stage-log-export';

let store: NodeStore;
let projectId: string;

beforeAll(async () => {
  setNextTask(setImmediate);
  store = await openNodeStore();
  projectId = await generateProject(store, { welds: 160, photos: 8, drawings: 1, seed: 3 });
}, 60_000);
afterAll(() => store.destroy());

// Each reading of the clock is a second later, so that a job reports at every chance.
const { now } = Date;
beforeEach(() => {
  let time = now();
  Date.now = () => (time += 1000);
});
afterEach(() => void (Date.now = now));

const exporting = (format: exporter.LogFormat) => (watch: Watch) =>
  stageLogExport(store, Promise.resolve(exporter), { projectId, format, filter: {} }, watch);

const opening = (format: exporter.LogFormat) => async (watch: Watch) => {
  const bytes = await exportFile(store, projectId, format);
  const file = { name: 'log', uri: '', size: bytes.length, readRange: async () => bytes };
  return openLog(store, projectId, { ...file, release: async () => undefined }, progressOf(watch));
};

const JOBS: Record<string, (watch: Watch) => Promise<unknown>> = {
  'a backup': (watch) => makeBackup(store, projectId, () => store.files.create('out.zip'), watch),
  'a restore': async (watch) => restore(store, await backUp(store, projectId), 'replace', watch),
  'exporting a workbook': exporting('xlsx'),
  'exporting a CSV': exporting('csv'),
  'opening a workbook': opening('xlsx'),
  'opening a CSV': opening('csv'),
};

test('each step has its share of the bar, in the order named', async () => {
  const seen: unknown[] = [];
  const steps = stepsOf(async (fraction) => void seen.push(fraction), { read: 1, write: 3 });
  await steps.read(0.5);
  await steps.write();
  await steps.write(1);
  expect(seen).toEqual([0.125, 0.25, 1]);
});

describe.each(Object.entries(JOBS))('%s', (_, job) => {
  test('moves the bar forward only, and never by half of its length at once', async () => {
    const seen = [0];
    await job({ onProgress: (fraction) => seen.push(fraction) });
    const rises = seen.map((fraction, at) => (seen[at + 1] ?? 1) - fraction);
    expect(Math.min(...rises)).toBe(0);
    expect(Math.max(...rises)).toBeLessThan(0.5);
    expect(new Set(seen).size).toBeGreaterThan(7);
  });

  test('stops at once when it is cancelled halfway', async () => {
    const control = new AbortController();
    const cancel = jest.fn(() => control.abort());
    const onProgress = (fraction: number) => fraction > 0.5 && cancel();
    await expect(job({ signal: control.signal, onProgress })).rejects.toThrow('Cancelled.');
    // A restore has four files under way, and each may report once more.
    expect(cancel.mock.calls.length).toBeLessThanOrEqual(4);
  });
});
