import { addDrawing } from '@/data/commands/drawings/drawings';
import { createProject } from '@/data/commands/projects/projects';
import { createWeld } from '@/data/commands/welds/welds';
import { stageFile } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import type { PhotoInput } from '@/domain/entries/entry-input';
import { NO_FACTS } from '@/domain/welds/weld-facts';
import { factsAsInput } from '@/domain/welds/weld-facts-input';
import type { WeldInput } from '@/domain/welds/weld-input';

import { projectValues } from './project-values';
import { openNodeStore, type NodeStore } from '../store/node-store';

// Inputs as the forms submit them. The files hold a few bytes, not pictures.

export const weldValues = (values: Partial<WeldInput> = {}): WeldInput => ({
  code: 'W-001',
  drawingId: '',
  ...factsAsInput(NO_FACTS),
  ...values,
});

export { entryValues } from './entry-values';
export { projectValues };

const BYTES = Uint8Array.of(1, 2, 3);

export async function stagePhoto(store: Store): Promise<PhotoInput> {
  return {
    path: await stageFile(store, 'photos', 'jpg', BYTES),
    smallPath: await stageFile(store, 'photos', 'jpg', BYTES),
    widthPx: 4,
    heightPx: 3,
    takenAt: null,
    caption: '',
    markup: [],
  };
}

export async function addSmallDrawing(store: Store, projectId: string, revision = 'A') {
  const sheet = {
    imagePath: await stageFile(store, 'drawings', 'png', BYTES),
    thumbnailPath: await stageFile(store, 'drawings', 'jpg', BYTES),
    pdfPath: null,
    widthPx: 4,
    heightPx: 3,
    sourceType: 'image',
    sourcePage: null,
  } as const;
  return addDrawing(store, projectId, sheet, { title: 'Plan', number: 'S-101', revision });
}

const opened: NodeStore[] = [];
afterEach(() => opened.splice(0).forEach((store) => store.destroy()));

/** A store that is removed after the test. */
export async function openTestStore(...args: Parameters<typeof openNodeStore>) {
  const store = await openNodeStore(...args);
  // A journal file costs every transaction, and matters only to a test that brings its own folder.
  const [folder] = args;
  if (!folder) store.sqlite.pragma('journal_mode = MEMORY');
  opened.push(store);
  return store;
}

/** One project, with one drawing and weld W-001 by welder 07 on it. */
export async function openSmallJob(...args: Parameters<typeof openNodeStore>) {
  const store = await openTestStore(...args);
  const projectId = await createProject(store, projectValues());
  const drawingId = await addSmallDrawing(store, projectId);
  const weld = weldValues({ drawingId, welders: [{ id: '07', pass: '' }] });
  const weldId = await createWeld(store, projectId, weld, { x: 0.25, y: 0.5 });
  return { store, projectId, drawingId, weldId };
}
