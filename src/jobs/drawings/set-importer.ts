// Works through the incoming sheets of every project: first those to read, since the user is waiting
// to review them, then those that are queued. All its state is in the database.
import {
  finishSheet,
  holdSheet,
  needsCheck,
  type IsInUse,
} from '@/data/commands/drawing-sets/finish-sheet';
import {
  noteAttempt,
  noteFailure,
  noteReadings,
  type SheetReading,
} from '@/data/commands/drawing-sets/incoming-files';
import { discardStaged } from '@/data/files/staged-files';
import { listSheetsToDo } from '@/data/queries/drawings/incoming-sheets';
import type { Store } from '@/data/store';
import { baseName, type IncomingSheet } from '@/domain/drawing-sets/incoming-sheet';
import { readSheetOf, readTitleBlock, TITLE_BLOCK_REGION } from '@/domain/drawings/title-block';
import { MAX_SET_SHEETS } from '@/domain/records/size-limits';
import { FreeLimitReached } from '@/domain/subscription/free-limits';
import { describeFailure, isOutOfSpace, Refusal } from '@/lib/failures';
import type { SheetTurner } from '@/platform/pdf-pages/types';
import type { Pictures } from '@/platform/pictures/types';

import { closeSource, reopenSource, type DrawingSource, type PdfOpener } from './drawing-source';
import { filesOf, stageSheet } from './stage-sheet';
import { turnSheet } from './turn-sheet';

export interface ImportServices {
  openPdf: PdfOpener;
  openSheetTurner: () => SheetTurner;
  pictures: Pictures;
  isInUse: IsInUse;
  /** Resolves once records may change, which they must not during a backup or a report. */
  untilFree: () => Promise<void>;
}

/** Readings are saved together, since the review list is worked out again at each save. */
const READ_AT_ONCE = { sheets: 50, ms: 700 };
const MOST_ATTEMPTS = 3;
const KEPT_CLOSING = 'The app closed each time that it worked on this sheet. It may be too large.';

/** Has one file open at a time, and keeps it open from one of its pages to the next. */
class Importer {
  private open?: { path: string | null; source: DrawingSource };
  private hasBegun = false;

  constructor(
    private readonly store: Store,
    private readonly services: ImportServices,
  ) {}

  /** False when nothing is left to do. */
  async step(): Promise<boolean> {
    const { store } = this;
    // The first is done alone, so that a crash is counted against the sheet that caused it.
    const most = this.hasBegun ? READ_AT_ONCE.sheets : 1;
    const unread = await store.read((db) => listSheetsToDo(db, 'unread', most));
    const [next] =
      unread.length > 0 ? unread : await store.read((db) => listSheetsToDo(db, 'queued', 1));
    if (!next) return false;
    try {
      const isFirst = !this.hasBegun;
      this.hasBegun = true;
      if (isFirst && (await noteAttempt(store, next.id)) > MOST_ATTEMPTS)
        throw new Refusal(KEPT_CLOSING);
      await (unread.length > 0 ? this.read(unread) : this.bringIn(next));
    } catch (error) {
      await this.fail(next, error);
    }
    return true;
  }

  close(): void {
    if (this.open) closeSource(this.open.source);
    this.open = undefined;
  }

  private async sourceOf({ sourcePath: path, fileName }: IncomingSheet): Promise<DrawingSource> {
    if (this.open?.path === path) return this.open.source;
    this.close();
    const { openPdf } = this.services;
    const source = await reopenSource(this.store.files, openPdf, path ?? '', baseName(fileName));
    this.open = { path, source };
    return source;
  }

  private async readingOf(sheet: IncomingSheet): Promise<SheetReading> {
    const { id, pageNumber, pageCount } = sheet;
    try {
      const { pdf } = await this.sourceOf(sheet);
      // A page whose text cannot be read may still draw. It then goes by its file name.
      const words = (await pdf?.words(pageNumber, TITLE_BLOCK_REGION).catch(() => null)) ?? [];
      const printed = { ...readTitleBlock(words), ...readSheetOf(words) };
      return { id, pageCount: pdf?.pageCount ?? 1, printed, failure: null };
    } catch (error) {
      return { id, pageCount, printed: null, failure: describeFailure(error) };
    }
  }

  private async read(sheets: readonly IncomingSheet[]): Promise<void> {
    const due = Date.now() + READ_AT_ONCE.ms;
    const readings: SheetReading[] = [];
    for (const sheet of sheets) {
      readings.push(await this.readingOf(sheet));
      if (Date.now() >= due) break;
    }
    await noteReadings(this.store, readings);
  }

  private async bringIn(incoming: IncomingSheet): Promise<void> {
    const [{ store }, { openSheetTurner, pictures, isInUse, untilFree }] = [this, this.services];
    if (await store.read((db) => needsCheck(db, incoming, isInUse)))
      return holdSheet(store, incoming.id);
    const source = await this.sourceOf(incoming);
    const sheet = await stageSheet(store, pictures, source, incoming.pageNumber);
    const staged = filesOf(sheet);
    try {
      const turned = await turnSheet(store, openSheetTurner, sheet, incoming.turns);
      if (turned !== sheet) staged.push(...filesOf(turned));
      await untilFree();
      await finishSheet(store, incoming.id, turned, isInUse);
    } finally {
      await discardStaged(store, staged);
    }
  }

  /** A full disk or the free limit would stop every later sheet too, so they are not tried. */
  private async fail(sheet: IncomingSheet, error: unknown): Promise<void> {
    const stopsAll = isOutOfSpace(error) || error instanceof FreeLimitReached;
    const failed = stopsAll
      ? await this.store.read((db) => listSheetsToDo(db, sheet.state, MAX_SET_SHEETS))
      : [sheet];
    const ids = failed.flatMap(({ id, projectId }) => (projectId === sheet.projectId ? id : []));
    await noteFailure(this.store, ids, describeFailure(error));
  }
}

/** Resolves once no sheet is left to work on. A sheet that fails is given its failure. */
export async function importIncoming(store: Store, services: ImportServices): Promise<void> {
  const importer = new Importer(store, services);
  try {
    while (await importer.step());
  } finally {
    importer.close();
  }
}
