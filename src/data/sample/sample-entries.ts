import type { Dimension, Id } from '@/domain/records';
import type { Mark } from '@/domain/records/photo-marks';

import type { SamplePicture } from './sample-files';

export interface SampleEntry {
  /** The key of a seeded status, which the entry's disposition leads to. */
  statusId: Id;
  daysAgo: number;
  time: string;
  observation: string;
  discontinuities?: string[];
  repairWelder?: string;
  dimensions?: Dimension[];
  photos?: Partial<Record<SamplePicture, string>>;
  followUpDaysLater?: number;
  notes?: string;
}

const inches = (rows: Record<string, string>): Dimension[] =>
  Object.entries(rows).map(([label, value]) => ({ label, value, required: '', unit: 'in' }));

const soundFillet = (daysAgo: number, time: string, leg: string): SampleEntry => ({
  statusId: 'accepted',
  daysAgo,
  time,
  observation: 'Full size and length. Even profile, no visible discontinuities.',
  dimensions: inches({ 'Leg size': leg }),
});

const soundGroove = (time: string): SampleEntry => ({
  statusId: 'accepted',
  daysAgo: 4,
  time,
  observation: 'Groove filled, with smooth toes. Access holes free of notches.',
  dimensions: inches({ Reinforcement: '1/16' }),
});

/** By picture. */
export const SAMPLE_MARKUP: Record<string, Mark[]> = {
  undercut: [
    {
      tool: 'arrow',
      color: 'red',
      points: [
        { x: 0.62, y: 0.8 },
        { x: 0.47, y: 0.47 },
      ],
    },
  ],
};

const REPAIR_STORY: SampleEntry[] = [
  {
    statusId: 'rejected',
    daysAgo: 5,
    time: '10:20',
    observation: 'Undercut along the gusset toe, near side, about mid-length. Marked in yellow.',
    discontinuities: ['Undercut'],
    dimensions: inches({
      'Leg size': '5/16',
      'Undercut depth': '1/16',
      'Undercut length': '1-1/2',
    }),
    photos: { undercut: 'Undercut at the gusset toe, as found' },
    followUpDaysLater: 2,
    notes: 'Shown to the shop foreman.',
  },
  {
    statusId: 'repair-required',
    daysAgo: 3,
    time: '08:15',
    observation: 'Undercut ground out to bright metal. Ready for one repair pass.',
    dimensions: inches({ 'Ground length': '2-1/4' }),
    photos: { ground: 'Ground out, before welding' },
    followUpDaysLater: 1,
    notes: 'Repair to WPS 101.',
  },
  {
    statusId: 'accepted',
    daysAgo: 2,
    time: '14:05',
    observation: 'Repair pass blends into the plate and the first weld. No undercut remains.',
    repairWelder: 'M2',
    dimensions: inches({ 'Leg size': '5/16', 'Repair length': '1-3/4' }),
    photos: { repaired: 'Repair pass, wire brushed', gauge: '5/16 gauge beside the repair' },
  },
];

/** By weld ID, oldest first. A weld that is not here has yet to be inspected. */
export const SAMPLE_ENTRIES: Record<string, SampleEntry[]> = {
  'W-001': [soundFillet(2, '13:10', '1/4')],
  'W-003': [soundGroove('09:05')],
  'W-004': [soundGroove('09:20')],
  'W-005': [soundFillet(2, '13:25', '1/4')],
  'W-007': [soundFillet(3, '10:40', '1/4')],
  'W-009': [soundFillet(3, '10:50', '1/4')],
  'W-011': [
    {
      statusId: 'repair-required',
      daysAgo: 1,
      time: '09:30',
      observation: 'Undersize across the top flange. Needs a second pass.',
      dimensions: inches({ 'Required leg': '5/16', 'Leg size': '7/32', 'Undersize length': '6' }),
      photos: { undersize: 'Gap under the 5/16 gauge' },
      followUpDaysLater: 3,
    },
  ],
  'W-012': [soundGroove('09:45')],
  'W-013': [
    {
      statusId: 'hold',
      daysAgo: 1,
      time: '11:00',
      observation: 'Backing bar stands off the bottom flange. Held for the engineer’s reply.',
      dimensions: inches({ 'Backing gap': '1/8' }),
      followUpDaysLater: 5,
      notes: 'Query 07 sent. Do not paint.',
    },
  ],
  'W-014': REPAIR_STORY,
  'W-015': [soundFillet(5, '10:45', '1/4')],
  'W-016': [
    {
      statusId: 'repair-required',
      daysAgo: 1,
      time: '11:25',
      observation: 'Crater left unfilled at the stop, far side.',
      dimensions: inches({ 'Leg size': '1/4', 'Crater length': '3/8' }),
      followUpDaysLater: 3,
    },
  ],
  'W-017': [
    {
      statusId: 'rejected',
      daysAgo: 1,
      time: '13:40',
      observation: 'Cluster of surface porosity near the start, with heavy spatter.',
      dimensions: inches({ 'Largest pore': '1/16', 'Cluster length': '3/4' }),
      photos: { porosity: 'Porosity on the near side' },
      followUpDaysLater: 3,
      notes: 'Welded beside the open bay door. Shielding gas to be checked.',
    },
  ],
  'W-018': [soundFillet(5, '11:05', '1/4')],
  'W-019': [{ ...soundFillet(6, '14:30', '5/16'), photos: { bead: 'Outer flange to base plate' } }],
  'W-020': [soundFillet(6, '14:45', '5/16')],
};
