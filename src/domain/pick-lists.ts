/** Offered as chips. Free text is always allowed. */
export const PICK_LISTS = {
  jointType: ['Butt', 'T', 'Corner', 'Lap', 'Edge', 'Branch'],
  process: ['SMAW', 'GMAW', 'FCAW', 'GTAW', 'SAW', 'Stud'],
  dimension: ['Leg', 'Throat', 'Length', 'Reinforcement', 'Undercut depth', 'Root gap'],
} as const;
