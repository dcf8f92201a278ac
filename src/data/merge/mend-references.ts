// Each copy was sound, but one's deletion can leave the other's record naming nothing.
import { ownKeysOf, type OwnFields } from '@/domain/records/own-fields';

import {
  changedIn,
  edit,
  GONE,
  mergedProject,
  PRESENT,
  presentIn,
  rowIn,
  rowsIn,
  setPresence,
  SIDES,
  type Merge,
} from './merge-state';
import { isPresent } from './project-copy';
import {
  attachmentLinks,
  attachmentPages,
  attachments,
  lostValues,
  projects,
  welds,
} from '../schema';
import { keyById } from '../stamps/record-tables';

/** A weld replaces only one that is there and cut out, and no two replace each other. */
function unlinkReplacements(merge: Merge): void {
  const replacements = rowsIn(merge, welds).filter(({ replacesId }) => replacesId);
  for (const { id, replacesId } of replacements.sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const replaced = merge.records.get(keyById(welds, replacesId));
    const earlier = new Set<string>();
    for (
      let at = replacesId;
      at && !earlier.has(at);
      at = rowIn(merge, welds, at)?.replacesId ?? null
    )
      earlier.add(at);
    const isWithdrawn =
      SIDES.some((side) => rowIn(merge[side], welds, replacesId)?.cutOutOn) &&
      !replaced?.row?.cutOutOn;
    if (!isPresent(replaced) || isWithdrawn || earlier.has(id))
      edit(merge, keyById(welds, id), { replacesId: null });
  }
}

/** A field that one device removed stays if the other has given it a value or a rule. */
function keepFieldsInUse(merge: Merge): void {
  const { id, ownFields, stageRules, sampling } = mergedProject(merge);
  const known: OwnFields = {
    ...rowIn(merge.there, projects, id)?.ownFields,
    ...rowIn(merge.here, projects, id)?.ownFields,
  };
  const used = ownKeysOf(known).filter(
    (key) =>
      !ownFields[key] &&
      (JSON.stringify([stageRules, sampling]).includes(`"${key}"`) ||
        rowsIn(merge, welds).some(({ ownValues }) => ownValues[key])),
  );
  const back = Object.fromEntries(used.map((key) => [key, known[key]]));
  if (used.length > 0) edit(merge, keyById(projects, id), { ownFields: { ...ownFields, ...back } });
}

function dropUncited(merge: Merge): void {
  if (changedIn(merge, attachmentLinks).length > 0) {
    const cited = new Set(rowsIn(merge, attachmentLinks).map(({ attachmentId }) => attachmentId));
    const deletedLinks = [...merge.records.values()].filter(
      ({ table, presence }) => table.table === attachmentLinks && presence === 'deleted',
    );
    for (const { key, row } of presentIn(merge, attachments)) {
      // It goes to Recently deleted with an entry there that cites it.
      if (!cited.has(row.id as string))
        setPresence(
          merge,
          key,
          deletedLinks.find((link) => link.row?.attachmentId === row.id) ?? GONE,
        );
    }
  }
  for (const { key, row } of presentIn(merge, lostValues))
    if (merge.records.get(row.recordKey as string)?.presence === 'gone')
      setPresence(merge, key, GONE);
}

/** Where both devices replaced an attachment's file, it has the pages of the file that stays. */
function matchPagesToFiles(merge: Merge): void {
  for (const page of changedIn(merge, attachmentPages)) {
    const attachment = merge.records.get(keyById(attachments, page.row?.attachmentId));
    if (!isPresent(attachment)) continue;
    const { id, path } = attachment.row;
    const isOfFile = SIDES.some(
      (side) =>
        merge[side].records.get(page.key)?.row &&
        rowIn(merge[side], attachments, id)?.path === path,
    );
    if (isOfFile !== isPresent(page)) setPresence(merge, page.key, isOfFile ? PRESENT : GONE);
  }
}

export function mendReferences(merge: Merge): void {
  unlinkReplacements(merge);
  keepFieldsInUse(merge);
  dropUncited(merge);
  matchPagesToFiles(merge);
}
