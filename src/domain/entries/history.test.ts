import { UNDATED } from '@/lib/dates';
import {
  imported,
  onJanuary,
  USUAL_RULES,
  weldWith,
  type Line,
} from '@tests/support/records/weld-histories';

import { weldHistory } from './history';

function orderOf(...lines: Line[]) {
  const { entries, byHand } = weldWith(...lines);
  return weldHistory(entries, byHand, USUAL_RULES.openStatusIds)
    .map(({ id }) => id)
    .join();
}

test('the history lists its lines in the order in which they count', () => {
  expect(orderOf('note', 'hand hold', ['VT Accept', { performedAt: onJanuary(4) }])).toBe('3,1,2');
  expect(orderOf(imported('RT Reject'), imported('RT Accept', { performedAt: UNDATED }))).toBe(
    '1,2',
  );
  expect(orderOf('VT Accept', imported('VT Reject', { performedAt: UNDATED }))).toBe('1,2');
});
