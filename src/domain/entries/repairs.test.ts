import { USUAL_RULES, weldWith, type Line } from '@tests/support/records/weld-histories';

import { repairToInspect } from './repairs';

const FIRST = { number: '1', welder: '12', date: '2027-01-05' };
const repaired = (words: string): Line => [words, { repair: FIRST }];
const offered = (...lines: Line[]) =>
  repairToInspect(weldWith(...lines).entries, USUAL_RULES.openStatusIds);

test('one repair, checked by VT and then RT, is Repair 1 both times', () => {
  expect(offered('RT Reject').number).toBe('1');
  expect(offered('RT Reject', repaired('VT Accept'))).toEqual(FIRST);
});

test('a reject of the repair calls for Repair 2, by nobody yet', () => {
  const second = { number: '2', welder: null, date: null };
  expect(offered('RT Reject', repaired('VT Reject'))).toEqual(second);
  expect(offered('RT Reject', repaired('VT Accept'), 'RT Reject')).toEqual(second);
});
