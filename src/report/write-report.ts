import { joinParts } from '@/domain/records/wording';
import { sealOf, type ReportSnapshot } from '@/domain/reports/report';
import { numberAndIssue } from '@/domain/reports/report-series';
import { isMostlyPhotos } from '@/domain/reports/report-size';
import { progressOf } from '@/lib/watch-job';

import type { Composition, Section } from './composition';
import { APP_NAME, MARGIN, reportTitle, stylesOf } from './house-style';
import { Flow } from './layout/flow';
import { paperOf } from './layout/paper';
import { lookUpsIn } from './look-ups';
import { namesIn } from './names';
import { pageFrame } from './parts/page-frame';
import type { WriteBytes } from './pdf/output';
import { PdfFile } from './pdf/pdf-file';
import { pictureLoader, type ReadFile } from './pdf/pictures';
import { readingAhead } from './pdf/read-ahead';
import type { FontFiles } from './pdf/typeface';
import { SECTIONS } from './sections-by-kind';
import { readSeal, readSignature } from './signing';

export interface Watcher {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1 over the whole work. */
  onProgress?(fraction: number, sectionTitle: string): void;
}

export interface ReportServices extends Watcher {
  /** From `chooseFonts`. */
  fonts: FontFiles;
  read: ReadFile;
  write: WriteBytes;
}

/** Zero unless all of the sections are closing ones. */
function closingHeightOf(sections: readonly Section[], composition: Composition): number {
  let sum = 0;
  for (const section of sections) {
    const height = section.closingHeight?.(composition);
    if (!height) return 0;
    sum += height;
  }
  return sum;
}

/** Streams the report to `write`, and returns its number of pages. */
export async function writeReport(
  snapshot: ReportSnapshot,
  { fonts, read, write, signal, onProgress }: ReportServices,
): Promise<number> {
  const { project, inspector, choices } = snapshot;
  const paper = paperOf(choices);
  const info = {
    Title: joinParts(`${reportTitle(choices)} ${numberAndIssue(snapshot)}`, project.name),
    Author: inspector.name,
    Creator: snapshot.branding?.companyName ?? APP_NAME,
    CreationDate: new Date(snapshot.generatedAt),
  };
  const file = new PdfFile(info, fonts, write);
  const [first, ...rest] = SECTIONS[choices.preset.kind];
  const sections = [first, ...rest.filter((section) => section.isWanted?.(snapshot) ?? true)];
  const photos = sections.flatMap((section) => section.photoFiles?.(snapshot) ?? []);
  file.deflatesText = !isMostlyPhotos(
    { photos: photos.length, welds: snapshot.welds.length },
    choices.photoSize,
  );
  const type = stylesOf(file.typeface);

  let [done, total, current] = [0, 0, first];
  const progress = progressOf({
    signal,
    onProgress: (share) => onProgress?.(share, current.title),
  });
  for (const section of sections) {
    await progress();
    total += section.work(snapshot);
  }

  const picture = pictureLoader(file.document, readingAhead(read, [...new Set(photos)]));
  const composition: Composition = {
    ...lookUpsIn(snapshot),
    snapshot,
    file,
    type,
    flow: new Flow(file, pageFrame(snapshot, file, type), paper),
    width: paper.width - 2 * MARGIN,
    contents: () => sections.slice(1),
    fillCoverPage() {
      const leads = (section: Section): boolean => section === first || !!section.fillsCoverPage;
      sections.splice(
        0,
        Infinity,
        ...sections.filter(leads),
        ...sections.filter((each) => !leads(each)),
      );
    },
    signature: choices.signature && (await readSignature(choices.signature.path, read)),
    seal: await readSeal(sealOf(inspector, choices), picture),
    picture,
    read,
    mapPlaces: new Map(),
    names: namesIn(snapshot),
    closingHeight: () =>
      closingHeightOf(sections.slice(sections.indexOf(current) + 1), composition),
    progress: () => composition.advance(0),
    async advance(work) {
      done += work;
      await file.output.drain();
      await progress(done / total);
    },
  };

  for (current of sections) {
    await progress();
    await current.write(composition);
  }
  composition.flow.finishPage();
  const bookmarks = sections.map(({ title, bookmarks: children }) => {
    return { title, target: title, children: children?.(snapshot) };
  });
  await file.close(bookmarks, composition.progress);
  // A Cancel during the last write counts too.
  await progress();
  onProgress?.(done / total, current.title);
  return file.pageCount;
}
