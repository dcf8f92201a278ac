import { judgeMatch } from './match-check';

test.each([
  [0.95, 0.3, 'fits'],
  [0.3, 0.95, 'swapped'],
  [0.85, 0.98, 'swapped'],
  [0.97, 0.99, 'fits'],
  [0.1, 0.3, 'misses'],
])(
  'a match that lays %d of the ink on ink, and %d the other way round, is judged: %s',
  (fit, swappedFit, verdict) => {
    expect(judgeMatch([fit, swappedFit])).toBe(verdict);
  },
);
