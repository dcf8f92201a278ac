// Two lines of piping on the sample's sheet, with radiographs, a repair, a cut-out and their papers.
import { attach } from '@/data/commands/attachments';
import { addEntry, addEntryToEach } from '@/data/commands/entries/entries';
import { cutOutWeld } from '@/data/commands/welds/cut-out';
import { createWeld } from '@/data/commands/welds/welds';
import { stageFile } from '@/data/files/staged-files';
import { listDrawings } from '@/data/queries/drawings/drawings';
import { welderProfiles } from '@/data/schema';
import type { Store } from '@/data/store';
import { THE_PROJECT } from '@/domain/attachments/attachment';
import type { EntryInput } from '@/domain/entries/entry-input';

import { stagePdfAttachment } from './attachments';
import { readSampleFile } from './sample-project';
import { entryValues, weldValues } from './small-job';
import { generateProject } from '../generated/project';
import { labReport } from '../pdf/lab-report';

export const resultOn = (day: number, method: string, values: Partial<EntryInput> = {}) =>
  entryValues({
    method,
    performedAt: `2026-12-${day}T10:00:00+00:00`,
    dispositionId: 'accept',
    ...values,
  });

/** Welds 1 to 12 are on line P-1201, by welders 07 and 11; 13 and 14 on P-1202, by 23. */
export async function addPipingJob(store: Store) {
  const projectId = await generateProject(store, { welds: 0, photos: 0, drawings: 1, seed: 1 });
  const [{ id: drawingId }] = await store.read((db) => listDrawings(db, projectId));
  const weldIds: string[] = [];
  for (let n = 1; n <= 14; n++) {
    const weld = weldValues({
      code: `W-${n}`,
      drawingId,
      line: n <= 12 ? 'P-1201' : 'P-1202',
      welders:
        n <= 12
          ? [
              { id: n % 2 ? '07' : '11', pass: 'root' },
              { id: '11', pass: 'cap' },
            ]
          : [{ id: '23', pass: '' }],
      wps: n % 4 ? 'WPS-P1-04' : 'WPS-P1-07',
      spool: `SP-0${Math.ceil(n / 4)}`,
      weldDate: `2026-12-1${n % 5}`,
      material: 'A106 Gr B',
      size: '6"',
    });
    weldIds.push(
      await createWeld(store, projectId, weld, { x: 0.06 * n, y: 0.25 + 0.1 * (n % 4) }),
    );
  }
  const shot = async (day: number, reportNumber: string, pages = 1) => {
    const file = await stagePdfAttachment(
      store,
      reportNumber,
      await labReport(reportNumber, { pages }),
    );
    return resultOn(day, 'RT', { reportNumber, attachments: [file] });
  };
  await addEntryToEach(store, weldIds, resultOn(15, 'Fit-up'));
  await addEntryToEach(store, weldIds, resultOn(16, 'VT'));
  const first = await shot(18, 'RT-9', 2);
  await addEntry(store, weldIds[0], first);
  await addEntryToEach(store, weldIds.slice(1, 3), { ...first, dispositionId: 'reject' });
  await addEntry(store, weldIds[1], {
    ...(await shot(21, 'RT-10')),
    repair: { number: '1', welder: '07', date: '' },
  });
  await cutOutWeld(store, weldIds[2], { cutOutOn: '2026-12-20', replacements: [{ code: 'W-15' }] });
  await addEntry(store, weldIds[12], await shot(22, 'RT-11'));

  await store.write((db) =>
    db
      .insert(welderProfiles)
      .values(['07', '23'].map((stamp) => ({ id: `welder-${stamp}`, projectId, stamp }))),
  );
  for (const stamp of ['07', '23']) {
    const picture = await readSampleFile('gauge-small.jpg');
    const path = await stageFile(store, 'attachments', 'jpg', picture);
    const card = {
      name: `Card of ${stamp}`,
      path,
      byteCount: picture.length,
      pages: [{ path, width: 640, height: 480 }],
    };
    await attach(store, projectId, card, [{ welderId: `welder-${stamp}` }]);
  }
  await attach(
    store,
    projectId,
    await stagePdfAttachment(store, 'Technique', await labReport('T-1')),
    [THE_PROJECT],
  );
  return { projectId, weldIds };
}
