// The tally reads every weld of a project, so it takes only what it counts, and as one JSON value:
// thousands of rows take longer to transfer than to find.
import { eq, sql, type SQL } from 'drizzle-orm';

import type { Id, Project, WeldFacts, Welder } from '@/domain/records';
import { isOwnKey } from '@/domain/records/own-fields';
import { resultStatusesOf, type SampledEntry, type SampledWeld } from '@/domain/sampling/joints';
import { planOf, sampledFields, sampledMethods } from '@/domain/sampling/sampling-plan';
import type { TallyBasis } from '@/domain/sampling/welder-tally';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import { fieldLabel, type FieldKey } from '@/domain/welds/project-fields';
import { includesStage, inStageOrder } from '@/domain/welds/stages';
import { NO_FACTS } from '@/domain/welds/weld-facts';
import { addToGroup } from '@/lib/group-by';
import { remembering } from '@/lib/remembering';

import { assignedRejects, drawings, entries, picks, welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Db } from '../../store';
import { getLabels } from '../labels/labels';
import { getProject } from '../projects/projects';
import { countAwaiting, weldCondition } from '../welds/filtered-welds';
import { storedField } from '../welds/values-in-use';

export const DRAWING_NAME = sql<string | null>`coalesce(
  (SELECT coalesce(drawing.number, drawing.title) FROM ${drawings} AS drawing WHERE drawing.id = ${welds}.drawingId),
  ${welds}.loggedDrawing)`;

async function readRows<Row>(db: Db, cells: SQL, source: SQL): Promise<Row[]> {
  const [row] = await db.values<[string]>(sql`SELECT json_group_array(${cells}) FROM ${source}`);
  return JSON.parse(row?.[0] ?? '[]');
}

/** Many welds have the same welders and the same facts, so each text is parsed once. */
async function listSampledWelds(
  db: Db,
  project: Project,
  condition: SQL | undefined,
): Promise<SampledWeld[]> {
  const plan = planOf(project);
  const hasLotsBy = (what: string): boolean => plan.rules.some(({ lotBy }) => lotBy === what);
  const keys: FieldKey[] = sampledFields(plan).filter((key) => key !== 'welders');
  if (hasLotsBy('month')) keys.push('weldDate');
  const rows = await readRows<[Id, string | null, string | null, string, string, string]>(
    db,
    sql`json_array(${welds.id}, ${welds.cutOutOn}, ${hasLotsBy('drawing') ? DRAWING_NAME : sql`NULL`},
      ${welds.welders}, ${welds.awaited}, '' || json_array(${sql.join(keys.map(storedField), sql`, `)}))`,
    sql`${welds} WHERE ${condition}`,
  );
  const weldersIn = remembering((text): Welder[] => JSON.parse(text));
  const stagesIn = remembering((text): string[] => JSON.parse(text));
  const factsIn = remembering((text): WeldFacts => {
    const stored: (string | null)[] = JSON.parse(text);
    const facts: WeldFacts = { ...NO_FACTS, ownValues: {} };
    keys.forEach((key, at) => {
      const value = stored[at];
      if (!value) return;
      if (isOwnKey(key)) facts.ownValues[key] = value;
      else Object.assign(facts, { [key]: welds[key].mapFromDriverValue(value) });
    });
    return facts;
  });
  return rows.map((row) => ({
    id: row[0],
    cutOutOn: row[1],
    drawingName: row[2],
    welders: weldersIn(row[3]),
    awaited: stagesIn(row[4]),
    facts: factsIn(row[5]),
  }));
}

const inspectionsOf = (condition: SQL | undefined): SQL =>
  sql`${welds} JOIN ${entries} ON ${entries.weldId} = ${welds.id}
      WHERE ${condition} AND ${entries.kind} != 'note'`;

/** `spellings` are the methods as the entries have them. */
async function listSampledEntries(
  db: Db,
  condition: SQL | undefined,
  spellings: readonly string[],
): Promise<Map<Id, SampledEntry[]>> {
  const { id, weldId, sequence, kind, method, performedAt, statusId, importedFrom } = entries;
  const plain = [
    id,
    weldId,
    sequence,
    kind,
    method,
    performedAt,
    statusId,
    importedFrom,
    entries.followUpDate,
    entries.reportNumber,
  ];
  const cells = [
    ...plain.map((column) => sql`${column.name}, ${column}`),
    ...[entries.closes, entries.welders].map((column) => sql`${column.name}, json(${column})`),
    sql`'assignedTo', (SELECT ${assignedRejects.welder} FROM ${assignedRejects} WHERE ${assignedRejects.id} = ${id})`,
  ];
  const rows = await readRows<SampledEntry & { weldId: Id }>(
    db,
    sql`json_object(${sql.join(cells, sql`, `)})`,
    sql`${inspectionsOf(condition)} AND ${isOneOf(method, spellings)}`,
  );
  const byWeld = new Map<Id, SampledEntry[]>();
  for (const entry of rows) addToGroup(byWeld, entry.weldId, entry);
  return byWeld;
}

export interface ReadBasis extends TallyBasis {
  /** Those that it can tally, in the user's order. */
  methods: string[];
  rejectNames: string[];
}

/** For the methods that have a rule, or for every method that has a rule, an entry or a weld awaiting it. */
export async function getTallyBasis(
  db: Db,
  projectId: Id,
  which: 'sampled' | 'in use',
  ids?: readonly Id[],
): Promise<ReadBasis> {
  const [found, { statuses, pickLists }] = await Promise.all([
    getProject(db, projectId),
    getLabels(db),
  ]);
  const project = existing(found, 'project');
  const plan = planOf(project);
  const condition = weldCondition(projectId, { ids });
  const [spellings, awaited, tracers] = await Promise.all([
    readRows<string>(db, sql`DISTINCT ${entries.method}`, inspectionsOf(condition)),
    which === 'in use' ? countAwaiting(db, projectId, { ids }) : [],
    readRows<TallyBasis['tracers'][number]>(
      db,
      sql`json_object('weldId', ${picks.weldId}, 'method', ${picks.method}, 'tracedWeldId', ${picks.tracedWeldId})`,
      sql`${picks} WHERE ${eq(picks.projectId, projectId)} AND ${picks.kind} = 'tracer' AND ${picks.withdrawnAt} IS NULL`,
    ),
  ]);
  const others = which === 'in use' ? [...spellings, ...awaited.map(({ stage }) => stage)] : [];
  const methods = inStageOrder([...sampledMethods(plan), ...others], pickLists.method);
  const [sampled, entriesByWeld] = await Promise.all([
    listSampledWelds(db, project, condition),
    listSampledEntries(
      db,
      condition,
      spellings.filter((method) => includesStage(methods, method)),
    ),
  ]);
  const resultStatuses = resultStatusesOf(plan, openStatusIds(statuses));
  return {
    ...resultStatuses,
    welds: sampled,
    entriesByWeld,
    rules: plan.rules,
    tracers,
    fieldName: (key) => fieldLabel(project, key),
    methods,
    rejectNames: statuses.flatMap(({ id, name }) =>
      resultStatuses.rejectStatusIds.includes(id) ? name : [],
    ),
  };
}
