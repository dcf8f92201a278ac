import JOINTS from '@/data/sample/joints.json';
import { NO_FACTS } from '@/domain/welds/weld-facts';
import { addDays, type CalendarDate } from '@/lib/dates';

import type { Dice } from './dice';

const PROCEDURES = [
  { jointType: 'T', weldType: 'Fillet', size: '5/16', process: 'FCAW', wps: 'WPS-101' },
  { jointType: 'T', weldType: 'Fillet', size: '1/4', process: 'GMAW', wps: 'WPS-102' },
  { jointType: 'Lap', weldType: 'Fillet', size: '3/8 × 9', process: 'SMAW', wps: 'WPS-110' },
  { jointType: 'Butt', weldType: 'CJP', size: '3/4', process: 'FCAW', wps: 'WPS-204' },
  { jointType: 'Corner', weldType: 'PJP', size: '1/2 bevel', process: 'SAW', wps: 'WPS-310' },
];
const WELDERS = ['K7', 'M2', 'T4', 'JR', 'B12', 'D9', 'AL', 'S31'];
const MEMBERS = ['column', 'beam', 'brace', 'gusset', 'base plate', 'stiffener'];

const onSheet = (value: number) => Math.min(0.97, Math.max(0.03, value));

/** Most pins gather round the sheet's joints, and the rest lie anywhere. */
function pinOf(dice: Dice) {
  const { pinX, pinY } = dice.pick(Object.values(JOINTS));
  const reach = dice.chance(0.8) ? 0.05 : 0.4;
  return { pinX: onSheet(pinX + dice.around(reach)), pinY: onSheet(pinY + dice.around(reach)) };
}

export function generatedWeld(dice: Dice, number: number, drawingId: string | null, start: string) {
  const welders = dice.chance(0.2)
    ? ['root', 'cap'].map((pass) => ({ id: dice.pick(WELDERS), pass }))
    : [{ id: dice.pick(WELDERS), pass: '' }];
  const weldDate: CalendarDate = addDays(start, dice.below(50));
  const grid = `${dice.pick([...'ABCDEFGH'])}-${1 + dice.below(24)}`;
  return {
    ...NO_FACTS,
    ...dice.pick(PROCEDURES),
    ...(drawingId && pinOf(dice)),
    code: `W-${String(number).padStart(3, '0')}`,
    drawingId,
    welders,
    weldDate,
    specRef: 'Spec 05 12 00',
    shopOrField: dice.pick(['Shop', 'Field']),
    location: dice.chance(0.5) ? `Grid ${grid}, ${dice.pick(MEMBERS)}` : null,
    heatNumbers: dice.chance(0.3) ? [`H${10000 + dice.below(90000)}`] : [],
  };
}
