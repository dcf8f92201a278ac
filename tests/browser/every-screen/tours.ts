import { ARRIVAL_TOURS } from './arrival-tours';
import { DAILY_TOURS } from './daily-tours';
import { DELETED_TOURS } from './deleted-tours';
import { DRAWING_SET_TOURS } from './drawing-set-tours';
import { FIELD_TOURS } from './field-tours';
import { FIND_WELDS_TOURS } from './find-welds-tours';
import { MAP_TOURS } from './map-tours';
import { MERGE_TOURS } from './merge-tours';
import { NOTICE_TOURS } from './notice-tours';
import { PACKAGE_TOURS } from './package-tours';
import { PROJECT_TOURS } from './project-tours';
import { REPEAT_TOURS } from './repeat-tours';
import { SAMPLING_TOURS } from './sampling-tours';
import { SETTINGS_TOURS } from './settings-tours';
import { STAGE_TOURS } from './stage-tours';
import { WELDER_TOURS } from './welder-tours';

/** Each route must be shown by the first tour that covers it; the last covers all the rest. */
export const TOURS = [
  ...DELETED_TOURS,
  ...WELDER_TOURS,
  ...FIND_WELDS_TOURS,
  ...SETTINGS_TOURS,
  ...REPEAT_TOURS,
  ...DRAWING_SET_TOURS,
  ...MAP_TOURS,
  ...NOTICE_TOURS,
  ...STAGE_TOURS,
  ...DAILY_TOURS,
  ...ARRIVAL_TOURS,
  ...SAMPLING_TOURS,
  ...FIELD_TOURS,
  ...PACKAGE_TOURS,
  ...MERGE_TOURS,
  ...PROJECT_TOURS,
];
