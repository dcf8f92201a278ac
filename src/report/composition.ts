import type { Signature } from '@/domain/inspectors/signature';
import type { Id, StoredPath } from '@/domain/records';
import type { ReportSnapshot } from '@/domain/reports/report';

import type { Styles } from './house-style';
import type { Flow } from './layout/flow';
import type { LookUps } from './look-ups';
import type { MapPlace } from './map-place';
import type { Names } from './names';
import type { Bookmark } from './pdf/bookmarks';
import type { PdfFile } from './pdf/pdf-file';
import type { LoadPicture, Picture, ReadFile } from './pdf/pictures';

/** The context that every section receives. */
export interface Composition extends LookUps {
  snapshot: ReportSnapshot;
  file: PdfFile;
  flow: Flow;
  type: Styles;
  /** Of the text on an upright page. */
  width: number;
  /** The sections after the cover. */
  contents(): readonly Section[];
  /** Moves the sections that `fillsCoverPage` to just after the cover. */
  fillCoverPage(): void;
  signature: Signature | null;
  seal: Picture | null;
  read: ReadFile;
  picture: LoadPicture;
  /** Where each pinned weld has its balloon. The maps fill it in, for the sections after them. */
  mapPlaces: Map<Id, MapPlace>;
  names: Names;
  /** The height of the closing sections if only they follow the current one; otherwise 0. */
  closingHeight(): number;
  /** Counts work as done, and yields for disk writes, rendering and Cancel. */
  advance(work: number): Promise<void>;
  /** Yields as `advance` does, without counting any work. */
  progress(): Promise<void>;
}

export interface Section {
  /** Also the name of the link target at its start. */
  title: string;
  /** Left out of the report and its contents where this is false. */
  isWanted?(snapshot: ReportSnapshot): boolean;
  /** Follows the cover if that runs on to a further page, which would otherwise stay nearly empty. */
  fillsCoverPage?: boolean;
  /** The sum of what `write` passes to `advance`; a table row counts 1. */
  work(snapshot: ReportSnapshot): number;
  /** The height of a closing section: one too short to start the last page alone. */
  closingHeight?(composition: Composition): number | null;
  /** In the order in which it prints them, so that they can be read ahead. */
  photoFiles?(snapshot: ReportSnapshot): StoredPath[];
  bookmarks?(snapshot: ReportSnapshot): Bookmark[];
  write(composition: Composition): Promise<void>;
}

/** The weld's record, or its row of the index where it has none. */
export const recordTarget = (weldId: Id): string => `weld ${weldId}`;
export const mapTarget = (drawingId: Id): string => `map ${drawingId}`;
