import type { NumberedDrawing } from '../drawings/drawing-numbers';
import type { Disposition, Entry, StatusLabel, Weld, WeldIdScope } from '../records';
import type { LastLogged } from './weld-log';
import type { OwnFields } from '../records/own-fields';
import type { WeldHistory } from '../statuses/stage-results';
import type { StatusRules } from '../statuses/weld-status';
import type { Respellings } from '../welders/respelling';

export interface ProjectWeld extends Weld, WeldHistory<Entry> {
  last: LastLogged | null;
}

/** The project state that a plan depends on. The plan is invalid once any of it changes. */
export interface ImportBasis {
  changeCount: number;
  weldIdScope: WeldIdScope;
  rules: StatusRules;
  ownFields: OwnFields;
  statuses: readonly StatusLabel[];
  dispositions: readonly Disposition[];
}

/** The project that a log goes into. */
export interface ImportTarget {
  basis: ImportBasis;
  drawings: readonly NumberedDrawing[];
  welds: readonly ProjectWeld[];
  mergedStamps?: Respellings;
}

export const EMPTY_PROJECT: ImportTarget = {
  basis: {
    changeCount: 0,
    weldIdScope: 'project',
    rules: { requiredStages: [], stageRules: [], openStatusIds: [], stageOrder: [] },
    ownFields: {},
    statuses: [],
    dispositions: [],
  },
  drawings: [],
  welds: [],
};
