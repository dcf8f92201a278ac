// An independent model of what issued reports printed. It reads plain rows, and uses neither
// `printed_records` nor the code that describes and compares records for the app's amendments.
import { ok } from 'node:assert';

import type { ReportSnapshot } from '@/domain/reports/report';

import type { NodeStore } from '../support/store/node-store';

type Row = Record<string, string>;

interface RecordState {
  weldId: string;
  values: string;
  /** Compared only on one sheet: the register, not an amendment, says that pins followed a revision. */
  pin?: { sheet: string; place: string };
  /** An entry's copy of its weld's welders. The weld's amendment covers a correction of them. */
  welders?: string;
  /** A day's record with nothing in it, which prints as no record does. */
  isBlank?: boolean;
}

interface Paper {
  records: Record<string, RecordState>;
  /** Those that the project had when the report was made. */
  amendmentIds: string[];
}

/** Every other column counts as printed, so a new one must be amended or be named here. */
const NOT_PRINTED = {
  welds:
    'projectId pinX pinY balloonX balloonY loggedDrawing requiredStages sheet turns codeKey sortKey searchKey welderKeys followUpDue statusId stages awaited isMadeHere',
  entries: 'dispositionId statusId inspectorId revisionId editedAt closes welders unseenIds',
  hand_statuses: 'statusId hasEnded endedOn unseenIds',
  dimensions: '',
  photos: 'id smallPath',
  days: 'projectId',
  day_checks: 'id sortOrder',
  day_photos: 'id smallPath',
};

const BLANKS = Object.fromEntries(
  Object.entries(NOT_PRINTED).map(([table, names]) => [
    table,
    Object.fromEntries(names.split(' ').map((name) => [name, undefined])),
  ]),
);

const rows = (store: NodeStore, sql: string, ...params: string[]) =>
  store.sqlite.prepare(sql).all(params) as Row[];

function printedValues(table: keyof typeof NOT_PRINTED, row: Row) {
  const kept = { ...row, ...BLANKS[table] };
  // A restored file gets another path where its own is taken.
  return JSON.stringify(kept).replace(/\.copy-[\w-]+/g, '');
}

function readRecords(store: NodeStore) {
  const records: Record<string, RecordState> = {};
  const sheet = 'SELECT ifnull(revisionId, id) FROM drawings WHERE id = drawingId';
  const turns = 'SELECT quarterTurns FROM drawings WHERE id = drawingId';
  for (const row of rows(store, `SELECT *, (${sheet}) AS sheet, (${turns}) AS turns FROM welds`)) {
    // A pin that turned with its sheet has not moved.
    let [x, y] = [Number(row.pinX), Number(row.pinY)];
    for (let turn = 0; turn < Number(row.turns); turn++) [x, y] = [y, 1 - x];
    const place = row.pinX === null ? '' : [x, y].map((at) => Math.round(at * 1e4)).join();
    records[row.id] = {
      weldId: row.id,
      values: printedValues('welds', row),
      pin: { sheet: row.sheet, place },
    };
  }
  for (const table of ['entries', 'hand_statuses'] as const) {
    for (const row of rows(store, `SELECT * FROM ${table}`)) {
      const closed = JSON.parse(row.closes ?? '[]').map(({ name }: Row) => name);
      records[row.id] = {
        weldId: row.weldId,
        values: printedValues(table, row) + closed,
        welders: row.welders,
      };
    }
  }
  for (const table of ['dimensions', 'photos'] as const)
    for (const row of rows(store, `SELECT * FROM ${table} ORDER BY sortOrder`))
      records[row.entryId].values += printedValues(table, row);
  for (const row of rows(store, 'SELECT * FROM assigned_rejects'))
    records[row.id].values += row.welder;
  for (const row of rows(store, 'SELECT * FROM days'))
    records[row.id] = { weldId: '', values: printedValues('days', row) };
  const used = 'SELECT dayId FROM day_checks WHERE coalesce(answer, remark) NOT NULL';
  for (const row of rows(
    store,
    `SELECT * FROM day_checks WHERE dayId IN (${used}) ORDER BY question`,
  ))
    records[row.dayId].values += printedValues('day_checks', row);
  for (const row of rows(store, 'SELECT * FROM day_photos ORDER BY sortOrder'))
    records[row.dayId].values += printedValues('day_photos', row);
  for (const { id, day, inspectorId } of rows(store, 'SELECT * FROM days')) {
    const given = records[id].values.replace(/,"\w+":null/g, '');
    records[id].isBlank = given === JSON.stringify({ id, day, inspectorId });
  }
  const cited = 'SELECT group_concat(weldId) FROM notice_welds WHERE noticeId = notices.id';
  for (const row of rows(store, `SELECT *, (${cited}) AS cited FROM notices`))
    records[row.id] = { weldId: '', values: JSON.stringify(row) };
  for (const row of rows(store, 'SELECT * FROM final_letters'))
    records[row.id] = { weldId: '', values: JSON.stringify(row) };
  return records;
}

const readState = (store: NodeStore) => ({
  records: readRecords(store),
  // The reason is the one part of an amendment that may change.
  amendments: rows(
    store,
    'SELECT *, NULL AS reason, NULL AS printedReasons FROM amendments ORDER BY rowid',
  ),
});

const shown = (record?: RecordState) => (record?.isBlank ? undefined : record?.values);

const differs = (a?: RecordState, b?: RecordState) =>
  shown(a) !== shown(b) || (a?.pin?.sheet === b?.pin?.sheet && a?.pin?.place !== b?.pin?.place);

/** A project's IDs, its own first, in an order that a restored copy shares. */
export function idsIn(store: NodeStore, projectId: string) {
  const of = (table: string) => `IN (SELECT id FROM ${table} WHERE projectId = ?)`;
  return [
    'id FROM projects WHERE id = ?',
    'id, revisionId FROM drawings WHERE projectId = ?',
    `id FROM revisions WHERE drawingId ${of('drawings')}`,
    'id FROM welds WHERE projectId = ?',
    'id FROM days WHERE projectId = ?',
    `id FROM entries WHERE weldId ${of('welds')}`,
    `id FROM hand_statuses WHERE weldId ${of('welds')}`,
    'id FROM notices WHERE projectId = ?',
    'id FROM reports WHERE projectId = ? AND issuedAt NOT NULL',
    'id, recordId FROM amendments WHERE projectId = ?',
  ].flatMap((from) =>
    rows(store, `SELECT ${from} ORDER BY rowid`, projectId).flatMap((row) => Object.values(row)),
  );
}

/** Without history a report chooses among a weld's entries, but an only inspection it must print. */
function surelyPrinted({ welds, choices: { preset, hasHistory } }: ReportSnapshot) {
  const isCovered = (time: string) => preset.kind !== 'daily' || time.startsWith(preset.from);
  return welds.flatMap(({ id, entries, byHand }) => {
    const inspections = entries.filter(({ kind }) => kind !== 'note');
    const only = inspections.length === 1 ? inspections : [];
    const lines = hasHistory ? [...entries, ...byHand] : only;
    const covered = lines.filter((line) =>
      isCovered('setAt' in line ? line.setAt : line.performedAt),
    );
    return [id, ...covered.map((line) => line.id)];
  });
}

export class PrintedModel {
  private readonly papers = new Map<string, Paper>();
  private last: ReturnType<typeof readState> = { records: {}, amendments: [] };

  noteReport(store: NodeStore, reportId: string, snapshot: ReportSnapshot) {
    const { records, amendments } = readState(store);
    const dayIds = snapshot.daily?.days.map(({ id }) => id) ?? [];
    this.papers.set(reportId, {
      records: Object.fromEntries(
        [...surelyPrinted(snapshot), ...dayIds].map((id) => [id, records[id]]),
      ),
      amendmentIds: amendments.flatMap((row) =>
        row.projectId === snapshot.project.id ? row.id : [],
      ),
    });
  }

  /** A restored copy's reports count as having printed the copy's own records. */
  noteCopies(newIds: ReadonlyMap<string, string>) {
    for (const [id, newId] of newIds) {
      const text = JSON.stringify(this.papers.get(id));
      if (text)
        this.papers.set(
          newId,
          JSON.parse(text.replace(/[\da-f-]{36}(-back)?/g, (old) => newIds.get(old) ?? old)),
        );
    }
  }

  /** A step that `goesBack` may take away amendments that no report has followed, with their changes. */
  check(store: NodeStore, goesBack: boolean) {
    const [before, now] = [this.last, readState(store)];
    this.last = now;
    const earlier = new Map(before.amendments.map((row) => [row.id, JSON.stringify(row)]));
    const added = now.amendments.filter(({ id }) => !earlier.has(id));
    const present = new Set(now.amendments.map(({ id }) => id));

    function requireAmendment(among: Row[], number: string, id: string, was?: RecordState) {
      const is = now.records[id];
      const has = (recordId?: string) =>
        among.some((row) => row.recordId === recordId && row.reportNumbers.includes(`"${number}"`));
      if (differs(was, is) ? has(id) : was?.welders === is?.welders || has(id) || has(is?.weldId))
        return;
      throw new Error(
        `No amendment to report ${number} for\n${JSON.stringify(was)}\n${JSON.stringify(is)}`,
      );
    }

    for (const { id, number } of rows(
      store,
      'SELECT id, number FROM reports WHERE issuedAt NOT NULL',
    )) {
      const { records, amendmentIds } = this.papers.get(id)!;
      ok(
        amendmentIds.every((each) => present.has(each)),
        `An amendment from before report ${number} is gone.`,
      );
      const old = new Set(amendmentIds);
      const since = now.amendments.filter((row) => !old.has(row.id));
      for (const [recordId, printed] of Object.entries(records)) {
        requireAmendment(since, number, recordId, printed);
        if (!goesBack) requireAmendment(added, number, recordId, before.records[recordId]);
      }
    }

    for (const row of goesBack ? [] : now.amendments) {
      const [was, is] = [before.records[row.recordId], now.records[row.recordId]];
      if (earlier.has(row.id))
        ok(earlier.get(row.id) === JSON.stringify(row), 'An amendment was edited.');
      else
        ok(
          differs(was, is) || was?.welders !== is?.welders,
          `An amendment is made up: ${row.changes}`,
        );
    }
    for (const [recordId, last] of new Map(now.amendments.map((row) => [row.recordId, row])))
      ok(
        !last.isDeletion === recordId in now.records,
        `The last amendment of ${last.weldCode} is wrong about whether it exists.`,
      );
  }
}
