import { eq } from 'drizzle-orm';

import type { ValidEntry } from '@/domain/entries/entry-input';
import type { Disposition, Id, PhotoFiles, Sheet, StoredPath } from '@/domain/records';
import { DEFAULT_STAGE } from '@/domain/welds/stages';
import { addDays, dayOf, withWallClock, type Instant } from '@/lib/dates';

import { insertSampleDays } from './sample-days';
import { SAMPLE_ENTRIES, SAMPLE_MARKUP, type SampleEntry } from './sample-entries';
import {
  PICTURE_SIZE,
  SAMPLE_PICTURES,
  SHEET_SIZES,
  type ReadSampleFile,
  type SampleFile,
  type SampleSheet,
} from './sample-files';
import { insertSampleNotice } from './sample-notice';
import {
  SAMPLE_DRAWING,
  SAMPLE_INSPECTOR,
  SAMPLE_ISOMETRIC,
  SAMPLE_PROJECT,
  SAMPLE_WELDS,
} from './sample-records';
import { sampleSignature } from './sample-signature';
import { insertEntries } from '../commands/entries/entries';
import { insertWelds } from '../commands/welds/new-welds';
import { discardStaged, stageFile, type FileFolder } from '../files/staged-files';
import { listDispositions } from '../queries/labels/labels';
import { drawings, inspectors, projects } from '../schema';
import type { Db, Store } from '../store';

type Stage = (folder: FileFolder, extension: string, bytes: Uint8Array) => Promise<StoredPath>;

interface Files {
  signaturePath: StoredPath;
  sheet: Sheet;
  isometric: Sheet;
  pictures: Map<string, Omit<PhotoFiles, 'takenAt'>>;
}

async function stageFiles(stage: Stage, read: ReadSampleFile): Promise<Files> {
  const copy = async (folder: FileFolder, name: SampleFile): Promise<StoredPath> =>
    stage(folder, name.slice(-3), await read(name));
  const pictures: Files['pictures'] = new Map();
  for (const name of SAMPLE_PICTURES) {
    const path = await copy('photos', `${name}.jpg`);
    const smallPath = await copy('photos', `${name}-small.jpg`);
    pictures.set(name, { ...PICTURE_SIZE, path, smallPath });
  }
  const sheetOf = async (name: SampleSheet): Promise<Sheet> => ({
    ...SHEET_SIZES[name],
    imagePath: await copy('drawings', `${name}.png`),
    thumbnailPath: await copy('drawings', `${name}-small.png`),
    pdfPath: await copy('drawings', `${name}-vector.pdf`),
    sourceType: 'pdfPage',
    sourcePage: 1,
  });
  const [sheet, isometric] = [await sheetOf('drawing'), await sheetOf('isometric')];
  return {
    pictures,
    sheet,
    isometric,
    signaturePath: await stage('signatures', 'svg', sampleSignature()),
  };
}

/** Dated back from today, so that its follow-ups are always due soon. */
function datedEntry(
  { statusId, daysAgo, time, photos = {}, followUpDaysLater, repairWelder, ...words }: SampleEntry,
  now: Instant,
  dispositions: readonly Disposition[],
  pictures: Files['pictures'],
): Omit<ValidEntry, 'kind' | 'specRef'> {
  const day = addDays(dayOf(now), -daysAgo);
  const performedAt = withWallClock(now, day, time);
  return {
    method: DEFAULT_STAGE,
    reportNumber: null,
    discontinuities: [],
    repair: repairWelder ? { number: '1', welder: repairWelder, date: day } : null,
    notes: null,
    closesIds: [],
    dimensions: [],
    ...words,
    performedAt,
    // The user's lists are left alone: where none leads to this status now, the entry has none.
    dispositionId: dispositions.find((one) => one.statusId === statusId)?.id ?? null,
    followUpDate: followUpDaysLater ? addDays(day, followUpDaysLater) : null,
    photos: Object.entries(photos).flatMap(([name, caption]) => {
      const files = pictures.get(name);
      const markup = SAMPLE_MARKUP[name] ?? [];
      return files ? { ...files, caption, markup, takenAt: performedAt } : [];
    }),
  };
}

async function insertSample(store: Store, db: Db, files: Files): Promise<Id> {
  const [projectId, inspectorId, drawingId] = [store.newId(), store.newId(), store.newId()];
  const createdAt = store.now();
  const today = dayOf(createdAt);
  await db.insert(inspectors).values({
    ...SAMPLE_INSPECTOR,
    id: inspectorId,
    certExpiry: addDays(today, 730),
    signaturePath: files.signaturePath,
    isSample: true,
    createdAt,
  });
  await db.insert(projects).values({
    ...SAMPLE_PROJECT,
    id: projectId,
    inspectorId,
    startDate: addDays(today, -6),
    isSample: true,
    createdAt,
    updatedAt: createdAt,
  });
  await db.insert(drawings).values([
    { ...SAMPLE_DRAWING, ...files.sheet, id: drawingId, projectId, sortOrder: 1 },
    { ...SAMPLE_ISOMETRIC, ...files.isometric, id: store.newId(), projectId, sortOrder: 2 },
  ]);
  const dispositions = await listDispositions(db);
  const ids = await insertWelds(
    store,
    db,
    projectId,
    SAMPLE_WELDS.map((weld) => ({ ...weld, drawingId })),
  );
  for (const [index, { code, specRef }] of SAMPLE_WELDS.entries()) {
    for (const entry of SAMPLE_ENTRIES[code] ?? []) {
      const dated = datedEntry(entry, createdAt, dispositions, files.pictures);
      await insertEntries(store, db, ids.slice(index, index + 1), { ...dated, specRef });
    }
  }
  await insertSampleDays(store, db, projectId, files.pictures);
  await insertSampleNotice(store, db, projectId);
  return projectId;
}

/** There is at most one sample, so a second call gives the first. No free limit applies. */
export async function createSampleProject(store: Store, read: ReadSampleFile): Promise<Id> {
  const staged: StoredPath[] = [];
  const stage: Stage = async (...file) => {
    const path = await stageFile(store, ...file);
    staged.push(path);
    return path;
  };
  try {
    const files = await stageFiles(stage, read);
    return await store.write(async (db) => {
      const present = await db.select().from(projects).where(eq(projects.isSample, true)).get();
      return present?.id ?? insertSample(store, db, files);
    });
  } finally {
    await discardStaged(store, staged);
  }
}
