import { addDrawing } from '@/data/commands/drawings/drawings';
import { addEntry } from '@/data/commands/entries/entries';
import { createProject } from '@/data/commands/projects/projects';
import { stageFile } from '@/data/files/staged-files';
import { getLogSnapshot } from '@/data/queries/weld-log';
import type { EntryInput } from '@/domain/entries/entry-input';
import { dayPerformed } from '@/domain/entries/imported-entries';

import { importFile, planFor, type LogChoices } from './weld-logs';
import { entryValues, openTestStore, projectValues } from '../records/small-job';
import type { NodeStore } from '../store/node-store';

type Log = Uint8Array | string[];

const fileOf = (log: Log) => (Array.isArray(log) ? log.join('\n') : log);

/** An empty project with no free limit, for logs given as bytes or as the lines of a CSV. */
export async function openLoggedJob(
  opened?: NodeStore,
  weldIdScope: 'project' | 'drawing' = 'project',
) {
  const store = opened ?? (await openTestStore());
  store.sqlite.exec('UPDATE entitlement SET isPro = 1');
  const projectId = await createProject(store, projectValues({ weldIdScope }));
  const all = async () => (await store.read((db) => getLogSnapshot(db, projectId, {}))).welds;
  const weld = async (code: string) => (await all()).find((each) => each.code === code)!;
  return {
    ...{ store, projectId, all, weld },
    plan: (log: Log, choices?: LogChoices) => planFor(store, projectId, fileOf(log), choices),
    load: (log: Log, choices?: LogChoices) => importFile(store, projectId, fileOf(log), choices),
    status: async (code: string) => (await weld(code)).statusId,
    /** `RT Reject 2026-12-15 R1`, in the order of saving. */
    entries: async (code: string) =>
      (await weld(code)).entries
        .sort((a, b) => a.sequence - b.sequence)
        .map((entry) =>
          [entry.method, entry.dispositionName, dayPerformed(entry), entry.reportNumber]
            .filter(Boolean)
            .join(' '),
        ),
    record: async (code: string, values: Partial<EntryInput>) =>
      addEntry(store, (await weld(code)).id, entryValues(values)),
    async addDrawing(number: string, title = 'Plan') {
      const file = () => stageFile(store, 'drawings', 'png', Uint8Array.of(1));
      const paths = { imagePath: await file(), thumbnailPath: await file(), pdfPath: null };
      const worksheet = {
        ...paths,
        widthPx: 4,
        heightPx: 3,
        sourceType: 'image',
        sourcePage: null,
      } as const;
      return addDrawing(store, projectId, worksheet, { title, number, revision: '' });
    },
  };
}

export type LoggedJob = Awaited<ReturnType<typeof openLoggedJob>>;
