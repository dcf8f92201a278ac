import type { DeletedItem } from '@/domain/deleted/deleted-item';
import { entriesAndPhotos } from '@/domain/deleted/deletion-extent';
import { entryAuthor } from '@/domain/entries/entry-author';
import { ENTRY_KIND_NAMES } from '@/domain/entries/history';
import { whenPerformed } from '@/domain/entries/imported-entries';
import type { Entry, Id, Weld } from '@/domain/records';
import { countOf, fullDrawingName, joinParts, numberOrTitle } from '@/domain/records/wording';
import { isNote } from '@/domain/statuses/entry-order';

import { listDeletedByKey, rowsAmongDeleted, withParts, type DeletedRecord } from './deleted-rows';
import { attachmentLinks, drawings, entries, photos, welds } from '../../schema';
import { keyById } from '../../stamps/record-tables';
import type { Db } from '../../store';
import { listDrawings } from '../drawings/drawings';
import { listWeldsById } from '../welds/welds';

const entryWords = (entry: Entry): string =>
  isNote(entry) ? ENTRY_KIND_NAMES.note : `${entry.method} ${entry.dispositionName ?? 'entry'}`;

/** Whether or not they are deleted themselves. */
async function weldsOf(db: Db, lines: readonly Entry[]): Promise<Map<Id, Weld>> {
  const ids = lines.map(({ weldId }) => weldId);
  const keys = ids.map((id) => keyById(welds, id));
  const all = [
    ...(await listWeldsById(db, ids)),
    ...rowsAmongDeleted(await listDeletedByKey(db, keys), welds),
  ];
  return new Map(all.map((weld) => [weld.id, weld]));
}

function countsOf(parts: readonly DeletedRecord[]): string {
  const [weldCount = 0, entryCount = 0, linkCount = 0] = [welds, entries, attachmentLinks].map(
    (table) => rowsAmongDeleted(parts, table).length,
  );
  return joinParts(
    weldCount > 0 && countOf(weldCount, 'weld'),
    ...entriesAndPhotos(entryCount, 0),
    linkCount > 0 && countOf(linkCount, 'attachment'),
  );
}

export async function describeDeleted(
  db: Db,
  projectId: Id,
  keys: readonly string[],
): Promise<DeletedItem[]> {
  const records = await listDeletedByKey(db, keys);
  const [groups, weldById, register] = await Promise.all([
    withParts(db, records),
    weldsOf(db, rowsAmongDeleted(records, entries)),
    listDrawings(db, projectId),
  ]);
  const drawingNames = new Map(register.map((drawing) => [drawing.id, numberOrTitle(drawing)]));

  return records.map((record, at) => {
    const parts = groups[at]!.slice(1);
    const [drawing] = rowsAmongDeleted([record], drawings);
    const [entry] = rowsAmongDeleted([record], entries);
    const weld = entry ? weldById.get(entry.weldId) : rowsAmongDeleted([record], welds)[0];
    const details = [
      joinParts(
        weld && (drawingNames.get(weld.drawingId ?? '') ?? weld.loggedDrawing),
        entry && joinParts(whenPerformed(entry), entryAuthor(entry)),
        countsOf(parts),
      ),
      joinParts(entry?.discontinuities.join(', '), entry?.observation),
    ];
    const pictures = rowsAmongDeleted(parts, photos).sort((a, b) => a.sortOrder - b.sortOrder);
    return {
      key: record.key,
      kind: entry ? 'entry' : drawing ? 'drawing' : 'weld',
      title: joinParts(
        drawing && `Drawing ${fullDrawingName(drawing)}`,
        weld && `Weld ${weld.code}`,
        entry && entryWords(entry),
      ),
      details: details.filter(Boolean),
      statusId: (entry ?? weld)?.statusId ?? null,
      // A bulk entry gives many welds one picture.
      photos: [...new Map(pictures.map((photo) => [photo.path, photo])).values()],
      by: record.deletion.deletedBy,
      at: record.deletion.deletedAt,
    };
  });
}
