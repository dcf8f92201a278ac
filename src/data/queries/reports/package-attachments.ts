import type { SQL } from 'drizzle-orm';

import { attachmentSummary } from '@/domain/attachments/attachment';
import {
  citedByText,
  isOfProject,
  type Citation,
  type CitedAttachment,
} from '@/domain/attachments/citations';
import { packAttachments } from '@/domain/package/package';
import type { Id } from '@/domain/records';
import { originalPath } from '@/domain/records/stored-path';
import { valuesOf } from '@/domain/reports/printed-record';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { dayOf } from '@/lib/dates';

import { getFilterValues } from './filter-values';
import { reportCondition } from './report-scope';
import type { PartReader, PrintedSubject } from './snapshot-part';
import { attachmentLinks, attachments, welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { listAttachmentsById } from '../attachments/attachments';
import { listCitations, listCitedAttachments } from '../attachments/citations';

/** What the chosen welds' entries cite, the papers of their welders, and the project's own. */
export async function listPackageAttachments(
  db: Db,
  projectId: Id,
  isChosen: SQL | undefined,
): Promise<CitedAttachment[]> {
  const all = await listCitedAttachments(db, projectId);
  if (all.length === 0) return [];
  const chosen = await db
    .select({ id: welds.id, welderKeys: welds.welderKeys })
    .from(welds)
    .where(isChosen);
  const weldIds = new Set<Id | null>(chosen.map(({ id }) => id));
  const welderKeys = new Set(chosen.flatMap((weld) => weld.welderKeys));
  const isHeld = (citation: Citation): boolean =>
    isOfProject(citation) ||
    weldIds.has(citation.weldId) ||
    (citation.stamp !== null && welderKeys.has(weldIdKey(citation.stamp)));
  return all
    .map((each) => ({ ...each, citations: each.citations.filter(isHeld) }))
    .filter(({ citations }) => citations.length > 0);
}

export const readAttachments: PartReader = async (db, { project, choices, generatedAt }) => {
  if (choices.preset.kind !== 'package') return {};
  const isChosen = await reportCondition(db, project.id, choices, dayOf(generatedAt));
  const cited = await listPackageAttachments(db, project.id, isChosen);
  return {
    attachments: packAttachments(cited, choices.preset),
    subjects: cited.flatMap(({ id, citations }) => [
      { subject: 'attachment', id },
      ...citations.map((citation) => ({ subject: 'citation', id: citation.id })),
    ]),
  };
};

export const printedAttachment: PrintedSubject = {
  idColumns: [attachments.id],
  describe: async (db, ids) =>
    (await listAttachmentsById(db, ids)).map((file) => ({
      id: file.id,
      name: `Attachment ${file.name}`,
      values: valuesOf([
        ['name', 'Name', file.name],
        ['file', 'File', attachmentSummary(file), [originalPath(file.path)]],
      ]),
    })),
};

export const printedCitation: PrintedSubject = {
  idColumns: [attachmentLinks.id],
  async describe(db, ids) {
    const citations = await listCitations(db, isOneOf(attachmentLinks.id, ids));
    const valuesByWeld = await getFilterValues(db, citations);
    return citations.map((citation) => {
      const { id, name, attachmentId, entryId, welderId, weldId } = citation;
      return {
        id,
        name: `Link to ${name}`,
        values: valuesOf([
          ['owner', 'Attached to', citedByText([citation], 1), entryId ?? welderId ?? attachmentId],
        ]),
        filterValues: valuesByWeld.get(weldId),
      };
    });
  },
};
