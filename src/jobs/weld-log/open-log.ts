import { listDispositions } from '@/data/queries/labels/labels';
import { getPickLists } from '@/data/queries/labels/pick-lists';
import { getImportTarget, listSavedMappings } from '@/data/queries/weld-log';
import type { Store } from '@/data/store';
import type { Id } from '@/domain/records';
import { withProjectFields } from '@/exchange/weld-log/columns/kept-columns';
import { openLogFile } from '@/exchange/weld-log/files/open-log-file';
import { rankLayouts } from '@/exchange/weld-log/find-layout';
import { joinWorksheets } from '@/exchange/weld-log/join-worksheets';
import { dayOf } from '@/lib/dates';
import type { Progress } from '@/lib/progress';
import type { PickedFile } from '@/platform/files/types';

import { stepsOf } from '../steps';
import type { KnownLog } from './known-log';
import { noAnswers, previewImport, type Outcome } from './preview-import';

export interface OpenedLog extends KnownLog {
  /** The preview of the likeliest worksheet, before any answer. */
  first: Outcome;
}

/** The project is read once. The import refuses a plan for a project that has changed since. */
export async function openLog(
  store: Store,
  projectId: Id,
  file: PickedFile,
  progress: Progress,
  codePage?: string,
): Promise<OpenedLog> {
  const steps = stepsOf(progress, { file: 45, project: 10, layouts: 10, preview: 35 });
  const tables = await openLogFile(file, steps.file, codePage);
  const known = await store.read(async (db) => ({
    target: await getImportTarget(db, projectId, steps.project),
    saved: await listSavedMappings(db),
    dispositions: await listDispositions(db),
    methods: (await getPickLists(db)).method,
  }));
  const ranked = await rankLayouts(tables, known.saved, steps.layouts);
  const layouts = ranked.map((layout) => withProjectFields(layout, known.target.basis.ownFields));
  const together = joinWorksheets(tables, layouts);
  const log = { ...known, fileName: file.name, layouts, together, today: dayOf(store.now()) };
  return {
    ...log,
    first: await previewImport(log, noAnswers(layouts[0]!), steps.preview),
  };
}
