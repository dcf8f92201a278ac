import type { WeldFacts } from '@/domain/records';
import { NO_FACTS } from '@/domain/welds/weld-facts';

import JOINTS from './joints.json';

export const SAMPLE_PROJECT = {
  name: 'Pipe Rack 3',
  client: 'Sampleton Terminal Co.',
  site: 'Example Steelworks, Bay 2',
  jobNumber: 'EX-1042',
  scopeNotes:
    'Visual inspection of the shop welds on bent PB-3, before blasting and painting. The people, companies, drawing and pictures of this sample are all made up.',
};

export const SAMPLE_INSPECTOR = {
  name: 'Alex Sample',
  certNumber: 'SAMPLE-0001',
  company: 'Example Inspection Services',
};

export const SAMPLE_DRAWING = { title: 'Pipe rack bent PB-3', number: 'S-301', revision: 'B' };

/** It has no pins yet, so that Find welds can be tried on it. */
export const SAMPLE_ISOMETRIC = { title: 'Cooling water return', number: 'P-1204', revision: '0' };

type Procedure = Partial<WeldFacts>;

const procedure = (
  jointType: string,
  weldType: string,
  size: string,
  process: string,
  wps: number,
): Procedure => ({
  jointType,
  weldType,
  size,
  process,
  wps: `WPS-${wps}`,
  specRef: 'Spec 05 12 00',
});

const HEAVY_FILLET = procedure('T', 'Fillet', '5/16', 'FCAW', 101);
const LIGHT_FILLET = procedure('T', 'Fillet', '1/4', 'GMAW', 102);
const LAP_FILLET = procedure('Lap', 'Fillet', '1/4 × 9', 'GMAW', 102);
const GROOVE = procedure('T', 'CJP', '1/2 bevel', 'FCAW', 204);

const WELDS: [joint: keyof typeof JOINTS, Procedure, welderId: string][] = [
  ['capLeft', LIGHT_FILLET, 'K7'],
  ['capRight', LIGHT_FILLET, 'K7'],
  ['topBeamLeft', GROOVE, 'M2'],
  ['topBeamRight', GROOVE, 'M2'],
  ['guideLeft', LIGHT_FILLET, 'K7'],
  ['guideRight', LIGHT_FILLET, 'K7'],
  ['kneeHeadLeft', LIGHT_FILLET, 'K7'],
  ['kneeHeadRight', LIGHT_FILLET, 'K7'],
  ['kneeFootLeft', LIGHT_FILLET, 'K7'],
  ['kneeFootRight', LIGHT_FILLET, 'K7'],
  ['bracket', HEAVY_FILLET, 'T4'],
  ['midBeamLeft', GROOVE, 'M2'],
  ['midBeamRight', GROOVE, 'M2'],
  ['gusset', HEAVY_FILLET, 'T4'],
  ['braceHeadLeft', LAP_FILLET, 'T4'],
  ['braceHeadRight', LAP_FILLET, 'T4'],
  ['braceFootLeft', LAP_FILLET, 'T4'],
  ['braceFootRight', LAP_FILLET, 'T4'],
  ['baseLeft', HEAVY_FILLET, 'M2'],
  ['baseRight', HEAVY_FILLET, 'M2'],
];

export const SAMPLE_WELDS = WELDS.map(([joint, howWelded, welderId], index) => ({
  code: `W-${String(index + 1).padStart(3, '0')}`,
  ...JOINTS[joint],
  ...NO_FACTS,
  ...howWelded,
  welders: [{ id: welderId, pass: '' }],
}));
