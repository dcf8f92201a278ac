import { isWholeDate, dayOf, formatDate, type CalendarDate, type Instant } from '@/lib/dates';

import type { Amendment, SubjectId } from './amendment';
import { REPORT_KINDS, type Preset } from './report-kinds';
import type { PaperNumber } from './report-series';
import type { SnapshotParts } from './snapshot-parts';
import { fileNameFor } from '../projects/file-name';
import type {
  Branding,
  Drawing,
  FullEntry,
  HandStatus,
  Id,
  Inspector,
  Project,
  StatusLabel,
  StoredPath,
  Weld,
} from '../records';
import { joinParts } from '../records/wording';
import type { PastRevision } from '../revisions/revisions';
import { openStatusIds } from '../statuses/fixed-statuses';
import { weldAtEndOf } from '../statuses/past-status';
import type { StatusRules } from '../statuses/weld-status';
import { filteredValues, isFiltering, type FieldFilter } from '../welds/weld-filter';

/** What the user decides in the builder. */
export interface ReportChoices {
  /** Empty for the next in the project's series. */
  number: string;
  preset: Preset;
  /** Stored as omissions, so that a drawing added later is included by default. */
  omittedDrawingIds: readonly Id[];
  /** Only welds with one of these; none means any. */
  statusIds: readonly Id[];
  welder: string | null;
  /** Only welds with these values, such as one test package. */
  values?: FieldFilter;
  hasPhotos: boolean;
  hasHistory: boolean;
  /** Whether a drawing with no welds gets a map page. Never so in a filtered report. */
  hasEmptyMaps: boolean;
  /** Compact gives a record only to a weld with photos, notes or, now or earlier, one of `recordStatusIds`. */
  layout: 'full' | 'compact';
  recordStatusIds: readonly Id[];
  paper: 'letter' | 'a4';
  mapPaper: 'same' | 'tabloid' | 'a3';
  /** At most. */
  photosPerRow: 1 | 2 | 4;
  /** The 1600 px photos, or their 640 px copies. */
  photoSize: 'full' | 'small';
  /** With its owner, so that it is never printed over another inspector's name. */
  signature: { path: StoredPath; inspectorId: Id } | null;
  /** Whether the inspector's stamp or seal, if there is one, goes beside the signature. */
  hasSeal: boolean;
}

/** What a project's next report takes over from its last. */
export type ReportFormat = Pick<ReportChoices, 'paper' | 'mapPaper' | 'photosPerRow'>;

export const FULL_REPORT: ReportChoices = {
  number: '',
  preset: { kind: 'full' },
  omittedDrawingIds: [],
  statusIds: [],
  welder: null,
  hasPhotos: true,
  hasHistory: true,
  hasEmptyMaps: false,
  layout: 'full',
  recordStatusIds: [],
  paper: 'letter',
  mapPaper: 'same',
  photosPerRow: 4,
  photoSize: 'full',
  signature: null,
  hasSeal: true,
};

/** A seal goes only with its owner's signature. */
export const sealOf = (
  inspector: Inspector,
  { signature, hasSeal }: Pick<ReportChoices, 'signature' | 'hasSeal'>,
): StoredPath | null =>
  hasSeal && signature?.inspectorId === inspector.id ? inspector.sealPath : null;

/** What makes a report's choices those of an NDE request's paper. */
export const requestChoices = (recordId: Id): Partial<ReportChoices> => ({
  preset: { kind: 'request', recordId },
  hasHistory: false,
  hasPhotos: false,
});

export interface ReportWeld extends Weld {
  entries: FullEntry[];
  byHand: HandStatus[];
}

export type Relative = Pick<Weld, 'id' | 'code' | 'drawingId' | 'replacesId'>;

/** Everything that a report prints, read at one moment. */
export interface ReportSnapshot extends PaperNumber, Partial<SnapshotParts> {
  generatedAt: Instant;
  choices: ReportChoices;
  project: Project;
  inspector: Inspector;
  /** Null for the default header and the credit footer. */
  branding: Branding | null;
  statuses: StatusLabel[];
  stageOrder: readonly string[];
  drawings: Drawing[];
  /** The earlier sheets of the project's drawings, oldest first. */
  pastRevisions: PastRevision[];
  /** In the order of the weld list. A Daily has them as they stood at the end of its last day. */
  welds: ReportWeld[];
  /** Every weld of the project that was cut out or replaces one, in the report or not. */
  lineage: Relative[];
  /** The records besides welds that it prints, which amendments watch once it is issued. */
  subjects: SubjectId[];
  amendments: Amendment[];
  omitted: {
    /** Those that the user left out, and the number of welds on them. */
    drawings: Drawing[];
    weldCount: number;
    /** Those with no weld that matches the preset and filters, and the welds that do not. */
    bareDrawings: Drawing[];
    unmatchedCount: number;
    amendmentCount: number;
    /** Entries of a Daily's welds that are dated after it. */
    laterEntryCount: number;
  };
}

/** The kinds that the Report tab offers. */
export const BUILDER_KINDS = ['full', 'daily', 'open'] as const;
export type BuilderKind = (typeof BUILDER_KINDS)[number];

export function presetOf(
  kind: BuilderKind,
  today: CalendarDate,
  statuses: readonly StatusLabel[],
): Preset {
  if (kind === 'daily') return { kind, from: today, to: null };
  if (kind === 'open') return { kind, statusIds: openStatusIds(statuses), hasFollowUpsDue: true };
  return { kind };
}

export const periodText = (from: CalendarDate, to: CalendarDate | null): string =>
  !to || from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`;

/** The day at whose end a Daily takes its statuses. Null for the other kinds, which give the current ones. */
export const statusDay = ({ preset }: ReportChoices): CalendarDate | null =>
  preset.kind === 'daily' ? (preset.to ?? preset.from) : null;

export const isOfSeveralDays = ({ preset }: ReportChoices): boolean =>
  preset.kind === 'daily' && (preset.to ?? preset.from) !== preset.from;

/** Whether the user has left welds out, besides those that the kind leaves out. */
export const isFiltered = ({
  statusIds,
  welder,
  values,
  omittedDrawingIds,
}: ReportChoices): boolean =>
  statusIds.length + omittedDrawingIds.length > 0 || welder !== null || isFiltering({ values });

/** The day by which a follow-up counts as due. */
export function followUpDay({ choices, generatedAt }: ReportSnapshot): CalendarDate {
  const [day, today] = [statusDay(choices), dayOf(generatedAt)];
  return day && day < today ? day : today;
}

export function weldAsReported(
  weld: ReportWeld,
  choices: ReportChoices,
  rules: StatusRules,
): ReportWeld {
  const day = statusDay(choices);
  return day ? weldAtEndOf(day, weld, rules) : weld;
}

const chosenValues = (values?: FieldFilter): string[] =>
  filteredValues(values).map(([, value]) => value);

export const isNarrowed = ({ preset, statusIds, welder, values }: ReportChoices): boolean =>
  preset.kind !== 'full' || statusIds.length > 0 || welder !== null || isFiltering({ values });

/** `Full`, `Daily · 5 Jan 2027`, `Full · filtered`: what tells issued reports apart in their list. */
export function describeChoices(choices: ReportChoices): string {
  const { preset, statusIds, welder, omittedDrawingIds } = choices;
  const values = chosenValues(choices.values);
  return joinParts(
    REPORT_KINDS[preset.kind].name,
    preset.kind === 'daily' && periodText(preset.from, preset.to),
    welder && `welder ${welder}`,
    ...values,
    (statusIds.length + omittedDrawingIds.length > 0 || values.includes('')) && 'filtered',
  );
}

/** Why no report can be made of these choices. */
export function choicesFault({ preset }: ReportChoices): string | null {
  if (preset.kind === 'daily') {
    if (!isWholeDate(preset.from)) return 'Enter the day of the report.';
    if (preset.to && !isWholeDate(preset.to)) return 'Enter the whole last day, or clear it.';
    if (preset.to && preset.to < preset.from) return 'The last day is before the first.';
  }
  return preset.kind === 'open' && preset.statusIds.length === 0 && !preset.hasFollowUpsDue
    ? 'Choose a status, or follow-ups due.'
    : null;
}

/** Separates out the drawings that have none of a filtered report's welds, which get no map. */
export function sortDrawings<D extends Drawing>(
  drawings: readonly D[],
  welds: readonly Pick<Weld, 'drawingId'>[],
  choices: ReportChoices,
): Record<'shown' | 'unchosen' | 'bare', D[]> {
  const used = new Set(welds.map(({ drawingId }) => drawingId));
  const sorted: Record<'shown' | 'unchosen' | 'bare', D[]> = { shown: [], unchosen: [], bare: [] };
  for (const drawing of drawings) {
    if (choices.omittedDrawingIds.includes(drawing.id)) sorted.unchosen.push(drawing);
    else sorted[isNarrowed(choices) && !used.has(drawing.id) ? 'bare' : 'shown'].push(drawing);
  }
  return sorted;
}

/** The drawings that get a map: those with welds, and in a filtered report with a pin. */
export function mappedDrawings<D extends Drawing>(
  drawings: readonly D[],
  welds: readonly Pick<Weld, 'drawingId' | 'pinX'>[],
  choices: ReportChoices,
): readonly D[] {
  const isWhole = !isNarrowed(choices);
  if (isWhole && choices.hasEmptyMaps) return drawings;
  const used = new Set(welds.map(({ drawingId, pinX }) => (isWhole || pinX !== null) && drawingId));
  return drawings.filter(({ id }) => used.has(id));
}

/** A file name that tells apart the reports in one email. A Daily's has the days that it covers. */
export function reportFileName({
  project,
  number,
  issue,
  generatedAt,
  choices: { preset, welder, values },
}: Pick<ReportSnapshot, 'project' | 'number' | 'issue' | 'generatedAt' | 'choices'>): string {
  const kind = `${REPORT_KINDS[preset.kind].fileName} ${number}${issue > 1 ? ` issue ${issue}` : ''}`;
  const days =
    preset.kind === 'daily' ? [preset.from, preset.to ?? preset.from] : [dayOf(generatedAt)];
  const when = [...new Set(days)].join(' to ');
  return fileNameFor(
    project,
    [kind, welder ? `Welder ${welder}` : '', ...chosenValues(values), when],
    'pdf',
  );
}
