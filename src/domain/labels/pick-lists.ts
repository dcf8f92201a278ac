/** Words offered as chips until the user edits them. Free text is always allowed. */
export const PICK_LISTS = {
  jointType: { name: 'Joint types', words: ['Butt', 'T', 'Corner', 'Lap', 'Edge', 'Branch'] },
  weldType: {
    name: 'Weld types',
    words: ['Fillet', 'CJP', 'PJP', 'Flare-bevel', 'Plug', 'Socket', 'Seal'],
  },
  process: { name: 'Processes', words: ['SMAW', 'GMAW', 'FCAW', 'GTAW', 'SAW', 'Stud'] },
  pass: { name: 'Passes', words: ['root', 'hot', 'fill', 'cap'] },
  shopOrField: { name: 'Shop or field', words: ['Shop', 'Field'] },
  method: {
    name: 'Methods and stages',
    words: ['Fit-up', 'Root', 'VT', 'MT', 'PT', 'UT', 'RT', 'PMI', 'Hardness', 'PWHT'],
  },
  discontinuity: {
    name: 'Discontinuities',
    words: [
      'Undersize',
      'Undercut',
      'Porosity',
      'Overlap',
      'Crack',
      'Underfill',
      'Incomplete fusion',
      'Incomplete penetration',
      'Slag',
      'Spatter',
      'Crater',
      'Arc strike',
      'Hi-lo',
      'Burn-through',
      'Excess reinforcement',
      'Missing weld',
    ],
  },
  dimension: {
    name: 'Dimensions',
    words: ['Leg', 'Throat', 'Length', 'Reinforcement', 'Undercut depth', 'Root gap'],
  },
};

export type PickList = keyof typeof PICK_LISTS;

export const isPickList = (name: string): name is PickList => Object.hasOwn(PICK_LISTS, name);
