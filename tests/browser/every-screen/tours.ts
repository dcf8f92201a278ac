import { MAP_TOURS } from './map-tours';
import { PROJECT_TOURS } from './project-tours';
import { SETTINGS_TOURS } from './settings-tours';
import { STAGE_TOURS } from './stage-tours';

/** A route is the duty of the first tour that covers it, and the last covers all that are left. */
export const TOURS = [...SETTINGS_TOURS, ...MAP_TOURS, ...STAGE_TOURS, ...PROJECT_TOURS];
