// A seeded project of any size, written through the app's own store.
import { entitlementRow } from '@/data/commands/entitlement';
import { insertEntries } from '@/data/commands/entries/entries';
import { insertWelds } from '@/data/commands/welds/new-welds';
import { discardStaged, stageFile, type FileFolder } from '@/data/files/staged-files';
import { SHEET_SIZES, type SampleFile } from '@/data/sample/sample-files';
import { sampleSignature } from '@/data/sample/sample-signature';
import { drawings, inspectors, projects } from '@/data/schema';
import type { Store } from '@/data/store';
import type { PhotoFiles, Sheet } from '@/domain/records';

import { diceOf, type Dice } from './dice';
import { caption, generatedHistory } from './entries';
import { camera, PHOTO_SIZE } from './photos';
import { generatedWeld } from './welds';
import { readSampleFile } from '../records/sample-project';

export interface ProjectShape {
  welds: number;
  /** In all, spread evenly over the welds. */
  photos: number;
  drawings: number;
  seed: number;
  /** Welds on the first sheet. Without it every sheet has its even share. */
  onOneSheet?: number;
}

const START = '2026-09-01';
const AREAS = ['Pipe rack bent', 'Column line', 'Stair tower', 'Mezzanine framing', 'Crane runway'];

async function stageFiles(store: Store, shape: ProjectShape, dice: Dice) {
  const staged: string[] = [];
  async function stage(folder: FileFolder, extension: string, bytes: Uint8Array) {
    staged.push(await stageFile(store, folder, extension, bytes));
    return staged.at(-1)!;
  }
  const copy = async (name: SampleFile) =>
    stage('drawings', name.slice(-3), await readSampleFile(name));

  const sheets: Sheet[] = [];
  while (sheets.length < shape.drawings) {
    sheets.push({
      ...SHEET_SIZES.drawing,
      imagePath: await copy('drawing.png'),
      thumbnailPath: await copy('drawing-small.png'),
      pdfPath: await copy('drawing-vector.pdf'),
      sourceType: 'pdfPage',
      sourcePage: 1,
    });
  }
  const takePhoto = camera(dice);
  const photos: Omit<PhotoFiles, 'takenAt'>[] = [];
  while (photos.length < shape.photos) {
    const { full, small } = await takePhoto();
    const path = await stage('photos', 'jpg', full);
    photos.push({ ...PHOTO_SIZE, path, smallPath: await stage('photos', 'jpg', small) });
  }
  const signaturePath = await stage('signatures', 'svg', sampleSignature());
  return { sheets, photos, signaturePath, staged };
}

function sheetOf(index: number, { welds, drawings: count, onOneSheet }: ProjectShape): number {
  if (onOneSheet === undefined || count < 2) return Math.floor((index * count) / welds);
  if (index < onOneSheet) return 0;
  return 1 + Math.floor(((index - onOneSheet) * (count - 1)) / (welds - onOneSheet));
}

/** Makes the store a subscriber's, since most sizes pass the free limits. Returns the project's ID. */
export async function generateProject(store: Store, shape: ProjectShape): Promise<string> {
  if (shape.photos > 0 && shape.welds === 0) throw new Error('Photos need at least one weld.');
  const dice = diceOf(shape.seed);
  const { sheets, photos, signaturePath, staged } = await stageFiles(store, shape, dice);
  const [projectId, inspectorId, createdAt] = [store.newId(), store.newId(), store.now()];
  const row = entitlementRow(store);
  await row.save({ isPro: true, plan: 'yearly', checkedAt: createdAt, missingSince: null });
  await row.saveSimulation({ plan: 'yearly', isTrialOffered: false, answer: 'approves' });

  await store.write(async (db) => {
    await db.insert(inspectors).values({
      id: inspectorId,
      name: 'Robin Example',
      certNumber: 'EXAMPLE-0002',
      certExpiry: '2035-01-31',
      company: 'Example Inspection Services',
      signaturePath,
      createdAt,
    });
    await db.insert(projects).values({
      id: projectId,
      name: `Generated job ${shape.seed}`,
      client: 'Sampleton Terminal Co.',
      site: 'Example Steelworks',
      jobNumber: `GEN-${shape.seed}`,
      scopeNotes: 'Visual inspection of all welds, with NDT of a share. Every record is made up.',
      inspectorId,
      startDate: START,
      createdAt,
      updatedAt: createdAt,
    });
    const sheetRows = sheets.map((sheet, index) => ({
      ...sheet,
      id: store.newId(),
      projectId,
      title: `${dice.pick(AREAS)} ${index + 1}`,
      number: `S-${101 + index}`,
      revision: dice.pick(['A', 'B', 'C']),
      sortOrder: index + 1,
    }));
    for (const row of sheetRows) await db.insert(drawings).values(row);

    const welds = Array.from({ length: shape.welds }, (_, index) =>
      generatedWeld(dice, index + 1, sheetRows[sheetOf(index, shape)]?.id ?? null, START),
    );
    const ids = await insertWelds(store, db, projectId, welds);
    const firstPhoto = (index: number) => Math.ceil((index * photos.length) / welds.length);
    for (const [index, { weldDate, welders }] of welds.entries()) {
      const own = photos.slice(firstPhoto(index), firstPhoto(index + 1));
      const isPending = own.length === 0 && dice.chance(0.25);
      const history = isPending ? [] : generatedHistory(dice, weldDate, welders[0]!.id);
      for (const [step, entry] of history.entries()) {
        const taken = own
          .filter((_, at) => at % history.length === step)
          .map((files) => ({ ...files, takenAt: entry.performedAt, caption: caption(dice) }));
        await insertEntries(store, db, [ids[index]!], { ...entry, photos: taken });
      }
    }
  });
  await discardStaged(store, staged);
  return projectId;
}
