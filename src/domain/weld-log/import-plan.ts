// What importing a log would do to a project. The preview shows it, and the command saves just that.
import { mapInSlices, noProgress, uncounted } from '@/lib/progress';

import { identifyRows, type IdentifiedRow, type IdentifiedRows } from './identify-rows';
import type { ImportBasis, ImportTarget } from './import-target';
import { statusNamed } from './interpreted-results';
import { mergeLogged, type Merge, type MergeChoices } from './log-merge';
import { withMergedStamps } from './merged-stamps';
import type { LoggedWeld } from './weld-log';
import type { OwnFields } from '../records/own-fields';
import { isImported } from '../statuses/entry-order';
import { withCutOut } from '../statuses/fixed-statuses';

export type { IdClash } from './identify-rows';

export interface ImportChoices extends MergeChoices {
  /** The answer to an `IdClash`. Until it is given, the welds count as different. */
  idsRestart?: boolean;
  /** The weld fields that the kept columns add to the project. */
  newFields?: OwnFields;
}

export interface PlannedWeld extends IdentifiedRow, Merge {}

export interface ImportPlan extends Omit<IdentifiedRows, 'rows'> {
  basis: ImportBasis;
  added: PlannedWeld[];
  changed: PlannedWeld[];
  unchanged: PlannedWeld[];
  /** True while the `idClash` has no answer. */
  isUndecided: boolean;
  /** Required stages that an empty project takes over from an export, where they differ. */
  requiredStages: string[] | null;
  newFields: OwnFields;
}

export const ownFieldsAfter = ({ basis, newFields }: ImportPlan): OwnFields => ({
  ...basis.ownFields,
  ...newFields,
});

function stagesToRequire(log: readonly LoggedWeld[], target: ImportTarget): string[] | null {
  const stages = log[0]?.exported?.projectStages;
  if (!stages || target.welds.length > 0) return null;
  return `${stages}` === `${target.basis.rules.requiredStages}` ? null : stages;
}

/** Finds a status of the row that this device lacks, which could make an open weld look accepted. */
function missingStatus(
  { results, exported }: LoggedWeld,
  { statuses }: ImportBasis,
): string | undefined {
  if (!exported || statuses.length === 0) return undefined;
  return [
    exported.hand?.statusName,
    ...results.map(({ stated }) => (stated?.dispositionName ? stated.statusName : undefined)),
  ].find((name) => name && !statusNamed(statuses, name));
}

/** Warns where the status will differ from the exported one: other settings, or an edited cell. */
function statusWarnings({ logged, current, status }: PlannedWeld, basis: ImportBasis): string[] {
  if (current || !logged.exported) return [];
  const statuses = withCutOut(basis.statuses);
  const said = statusNamed(statuses, logged.exported.statusName);
  const given = statuses.find(({ id }) => id === status.statusId);
  return said && given && said !== given
    ? [`the file says ${said.name}, but here its results give ${given.name}`]
    : [];
}

/** Warns of a result that an earlier log had and this one lacks, since it may have been a mistake. */
function blankWarnings({ logged, current }: PlannedWeld, stages: ReadonlySet<string>): string[] {
  const blank = (current?.last?.results ?? []).filter(
    ({ method }) =>
      stages.has(method) &&
      !logged.results.some((result) => result.method === method) &&
      current?.entries.some((entry) => isImported(entry) && entry.method === method),
  );
  return [...new Set(blank.map(({ method }) => method))].map(
    (method) => `no ${method} result here; the one from an earlier log stays until you delete it`,
  );
}

export async function planImport(
  log: readonly LoggedWeld[],
  target: ImportTarget,
  choices: ImportChoices,
  progress = noProgress,
): Promise<ImportPlan> {
  const respelled = withMergedStamps(log, target.mergedStamps);
  const { rows, ...found } = await identifyRows(
    respelled.rows,
    target,
    choices.idsRestart,
    uncounted(progress),
  );
  const requiredStages = stagesToRequire(log, target);
  const plan: ImportPlan = {
    ...found,
    ...{ basis: target.basis, added: [], changed: [], unchanged: [], requiredStages },
    newFields: choices.newFields ?? {},
    isUndecided: found.idClash !== null && choices.idsRestart === undefined,
  };
  const basis = {
    ...target.basis,
    rules: { ...target.basis.rules, ...(requiredStages && { requiredStages }) },
  };
  const stages = new Set(log.flatMap(({ results }) => results.map(({ method }) => method)));

  await mapInSlices(rows, progress, (identified) => {
    const { current, code, placement } = identified;
    const logged = respelled.rowFor(identified.logged, current);
    const { row } = logged;
    const missing = missingStatus(logged, basis);
    if (missing) {
      const reason = `there is no status “${missing}” here; add it in Settings, and import again`;
      return void plan.skipped.push({ row, reason });
    }
    const weld = { ...identified, logged, ...mergeLogged(logged, current, choices, basis) };
    for (const reason of [
      ...weld.warnings,
      ...statusWarnings(weld, basis),
      ...blankWarnings(weld, stages),
    ])
      plan.warnings.push({ row, reason });
    if (!current) plan.added.push(weld);
    else if (weld.isChanged || placement || code !== current.code) plan.changed.push(weld);
    else plan.unchanged.push(weld);
  });
  return plan;
}
