import type { DayRecord } from '@/domain/days/day-record';
import { isOfSeveralDays, type ReportSnapshot } from '@/domain/reports/report';
import { hasRecord, printedFile } from '@/domain/reports/report-lines';
import { formatDate } from '@/lib/dates';

import { blockHeading } from './blocks';
import type { Section } from '../composition';
import { SECTION_GAP } from '../house-style';
import { rowsHeight, spacer } from '../layout/rows';
import { continued } from '../parts/headings';
import { photoGroups, photoRow } from '../parts/photo-rows';

const TITLE = 'General photos';
const PHOTO_WORK = 3;

const daysWithPhotos = ({ daily }: ReportSnapshot): DayRecord[] =>
  daily?.days.filter(({ photos }) => photos.length > 0) ?? [];

const photoFiles = (snapshot: ReportSnapshot): string[] =>
  daysWithPhotos(snapshot).flatMap(({ photos }) =>
    photos.map((photo) => printedFile(photo, snapshot.choices)),
  );

/** The day's photos that belong to no weld. */
const generalPhotos: Section = {
  title: TITLE,
  photoFiles,
  work: (snapshot) => photoFiles(snapshot).length * PHOTO_WORK,
  async write(composition) {
    const { snapshot, flow, advance } = composition;
    for (const [index, { day, photos }] of daysWithPhotos(snapshot).entries()) {
      const note = isOfSeveralDays(snapshot.choices) ? formatDate(day) : '';
      const target = index === 0 ? TITLE : undefined;
      let above = [{ ...blockHeading(composition, TITLE, note), target }, spacer(3)];
      flow.skip(SECTION_GAP / 2);
      for (const some of photoGroups(photos, snapshot.choices)) {
        const row = await photoRow(composition, some);
        const rows = [...above, row(flow.room - rowsHeight(above))];
        flow.makeRoom(rowsHeight(rows));
        flow.add(...rows);
        above = [];
        flow.continuation = [continued(composition, TITLE)];
        await advance(some.length * PHOTO_WORK);
      }
      flow.continuation = [];
    }
  },
};

const photosWhere = (hasRecords: boolean): Section => ({
  ...generalPhotos,
  isWanted: (snapshot) =>
    daysWithPhotos(snapshot).length > 0 &&
    snapshot.welds.some((weld) => hasRecord(weld, snapshot)) === hasRecords,
});

// A map has its page to itself, so the photos follow the records if there are any, or else the signature.
export const photosAfterSignature = photosWhere(false);
export const photosAfterRecords = photosWhere(true);
