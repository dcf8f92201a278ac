import { crc32 } from 'node:zlib';

import { getTableName } from 'drizzle-orm';

import type { Clash } from '@/data/backup/restore-records';
import { sayWhoIsInspecting } from '@/data/commands/projects/inspecting-here';
import { getProject } from '@/data/queries/projects/projects';
import { PROJECT_TABLES } from '@/data/schema/backup-tables';
import type { Store } from '@/data/store';
import type { LeftOut } from '@/domain/backup/backup';
import type { MergeAnswers, MergePreview, MergeQuestion } from '@/domain/merge/merge';
import { makeBackup } from '@/jobs/backup/make-backup';
import { restoreBackup, type RestoreWatch } from '@/jobs/backup/restore-backup';
import { joined } from '@/lib/pieces';

import type { NodeStore } from './node-store';

/** Writes a backup into the store's own folder, for the caller to remove. */
export async function stageBackup(store: Store, projectId: string | null) {
  const path = 'outgoing/backup.zip';
  return { path, ...(await makeBackup(store, projectId, () => store.files.create(path))) };
}

/** A backup that is saved off the device. */
export async function backUp(store: Store, projectId: string | null, leftOut?: LeftOut) {
  const chunks: Uint8Array[] = [];
  const { file, noteSaved } = await makeBackup(
    store,
    projectId,
    async () => ({
      write: async (chunk) => void chunks.push(chunk),
      commit: async () => joined(chunks),
      abandon: async () => undefined,
    }),
    { leftOut },
  );
  await noteSaved();
  return file;
}

/** A project that is new to the device is left asking who is inspecting. */
export function restoreUnanswered(
  store: Store,
  bytes: Uint8Array,
  clash: Clash | 'merge' | null = null,
  watch: Partial<RestoreWatch> = {},
) {
  const readRange = async (start: number, end: number) => bytes.slice(start, end);
  const file = { name: 'job.zip', size: bytes.length, readRange };
  return restoreBackup(store, file, {
    onClash: async () => clash,
    onStatusDifferences: () => Promise.reject(new Error('It asked about statuses.')),
    onPreview: async () => ({}),
    ...watch,
  });
}

/** Answers as on a new phone: the file's inspector, whose job has moved here. */
export async function restore(...args: Parameters<typeof restoreUnanswered>) {
  const [[store], projectIds] = [args, await restoreUnanswered(...args)];
  for (const id of projectIds ?? []) {
    const { asksInspector, inspectorId } = (await store.read((db) => getProject(db, id)))!;
    if (asksInspector) await sayWhoIsInspecting(store, id, { who: inspectorId, hasMoved: true });
  }
  return projectIds;
}

export const sendChanges = (store: Store, projectId: string) =>
  backUp(store, projectId, 'exchanged files');

/** Answers each question as it comes up, and returns the last preview. */
export async function merge(
  store: Store,
  bytes: Uint8Array,
  answerTo: (question: MergeQuestion) => string | undefined = () => undefined,
) {
  let preview: MergePreview | undefined;
  await restore(store, bytes, 'merge', {
    async onPreview(previewWith) {
      for (let answers: MergeAnswers = {}; ;) {
        preview = await previewWith(answers);
        const given = { ...answers };
        for (const each of preview.questions) given[each.id] ??= answerTo(each) ?? each.answer;
        if (preview.questions.every(({ id, answer }) => given[id] === answer)) return answers;
        answers = given;
      }
    },
  });
  return preview!;
}

export const rowsIn = (store: NodeStore, table: string) =>
  store.sqlite.prepare(`SELECT * FROM ${table} ORDER BY rowid`).all();

/** Every column of every project's rows, and the checksum of every file. */
export async function contentsOf(store: NodeStore) {
  const files = await Promise.all(
    store.storedPaths().map(async (path) => [path, crc32(await store.files.read(path))]),
  );
  const tables = [
    ...PROJECT_TABLES.map(getTableName),
    'inspectors',
    'status_labels',
    'dispositions',
  ];
  return { files, ...Object.fromEntries(tables.map((table) => [table, rowsIn(store, table)])) };
}
