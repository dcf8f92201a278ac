// Every table of a project is stamped and merged column by column. These are the exceptions.
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as schema from '../schema';

export interface MergeRules<Column extends string = string> {
  /** Columns that only make sense together, and merge as one field under that name. */
  groups?: Record<string, Column[]>;
  /** Objects in which each key is a field of its own. */
  objects?: Column[];
  /** Neither stamped nor compared: each device keeps or works out its own. */
  local?: Column[];
  /** Lists that are joined where both devices changed them. */
  lists?: Column[];
  /** Fields that nobody typed. They raise no question, and are no edit against a deletion. */
  unasked?: string[] | 'all';
  /** Rows never change once a backup can hold them. */
  isUnstamped?: true;
}

const rules = <Table extends SQLiteTable>(
  table: Table,
  given: MergeRules<keyof Table['$inferSelect'] & string>,
): [SQLiteTable, MergeRules] => [table, given];

export const MERGE_RULES = new Map([
  rules(schema.projects, {
    objects: ['examination', 'ownFields'],
    local: [
      'inspectorId',
      'asksInspector',
      'numberPrefix',
      'otherPrefixes',
      'isSample',
      'isArchived',
      'updatedAt',
      'changeCount',
    ],
    lists: ['requiredStages', 'stageRules'],
    unasked: ['asksRequiredStages'],
  }),
  rules(schema.drawings, {
    groups: { sheet: ['revisionId', ...schema.SHEET_COLUMNS] },
    unasked: ['sortOrder'],
  }),
  rules(schema.revisions, {
    groups: { sheet: schema.SHEET_COLUMNS, end: ['sequence', 'endedAt', 'toNext', 'fromCurrent'] },
    unasked: 'all',
  }),
  rules(schema.revisionPins, {
    groups: { place: ['pinX', 'pinY', 'balloonX', 'balloonY'] },
    unasked: 'all',
  }),
  rules(schema.welds, {
    groups: { place: ['drawingId', 'pinX', 'pinY', 'balloonX', 'balloonY'] },
    objects: ['ownValues'],
    local: ['statusId', 'stages', 'followUpDue'],
    lists: ['requiredStages'],
    unasked: ['createdAt', 'loggedDrawing'],
  }),
  rules(schema.loggedWelds, { unasked: 'all' }),
  rules(schema.entries, {
    groups: {
      // Or one device's stage and the other's Accept would make a result that nobody recorded.
      result: ['kind', 'method', 'dispositionId', 'dispositionName', 'statusId', 'statusName'],
      inspector: ['inspectorId', 'inspectorName', 'inspectorCert'],
    },
    local: ['unseenIds'],
    lists: ['earlierValues'],
    unasked: ['sequence', 'createdAt', 'editedAt', 'importedFrom', 'revisionId', 'drawingRevision'],
  }),
  rules(schema.dimensions, { groups: { dimension: ['label', 'value', 'required', 'unit'] } }),
  rules(schema.photos, { unasked: ['sortOrder'] }),
  rules(schema.handStatuses, {
    groups: { status: ['statusId', 'statusName'], end: ['hasEnded', 'endedOn'] },
    local: ['unseenIds'],
    unasked: ['sequence', 'end'],
  }),
  rules(schema.reports, { local: ['pdfPath'], unasked: 'all', isUnstamped: true }),
  rules(schema.amendments, {
    lists: ['printedReasons'],
    unasked: ['sequence', 'madeAt', 'weldCode', 'drawingId', 'drawingName', 'entryName', 'amended'],
    groups: { amended: ['weldId', 'recordId', 'changes', 'reportNumbers', 'filterValues'] },
  }),
  rules(schema.attachments, { groups: { file: ['path', 'byteCount'] } }),
  rules(schema.notices, { groups: { closing: ['closing', 'closingSignaturePath'] } }),
  rules(schema.noticeWelds, { unasked: ['sortOrder'] }),
  rules(schema.welderQualifications, { unasked: ['sortOrder'] }),
  rules(schema.dayChecks, { unasked: ['sortOrder'] }),
  rules(schema.dayPhotos, { unasked: ['sortOrder'] }),
  rules(schema.lostValues, { unasked: 'all' }),
]);
