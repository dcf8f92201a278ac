import fc from 'fast-check';

import { drawnTo, isDeliberate, markStrokes } from './markup';
import { photoInput } from '../entries/entry-input';
import { MARK_TOOLS, type Mark } from '../records/photo-marks';

const LANDSCAPE = { width: 1600, height: 1200 };
const line = (tool: Mark['tool'], ...xy: [number, number][]) =>
  xy.reduce((mark: Mark, [x, y]) => drawnTo(mark, { x, y }, LANDSCAPE), {
    tool,
    color: 'red',
    points: [],
  });

test('an arrow keeps its tail, follows the finger with its tip, and has its head there', () => {
  const [casing, ink] = markStrokes([line('arrow', [0.1, 0.4], [0.9, 0.9], [0.5, 0.4])], LANDSCAPE);
  expect(ink?.path).toBe('M100.0 300.0L500.0 300.0M446.9 327.9L500.0 300.0L446.9 272.1');
  expect(casing?.width).toBeGreaterThan(ink!.width);
});

test('the geometry depends on the photo’s shape, not on the size that it is shown at', () => {
  const marks = MARK_TOOLS.map((tool) => line(tool, [0.2, 0.2], [0.3, 0.7], [0.6, 0.5]));
  expect(markStrokes(marks, { width: 176, height: 132 })).toEqual(markStrokes(marks, LANDSCAPE));
});

test('a trembling finger adds no points, and a closed loop is still deliberate', () => {
  const tremble = line('freehand', [0.5, 0.5], [0.501, 0.5], [0.5, 0.501]);
  expect(tremble.points).toHaveLength(1);
  expect(isDeliberate(tremble, LANDSCAPE)).toBe(false);
  expect(isDeliberate(line('freehand', [0.5, 0.5], [0.6, 0.6], [0.5, 0.5]), LANDSCAPE)).toBe(true);
});

test('whatever is drawn on purpose can be saved and has a finite path', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const places = fc.array(fc.tuple(fraction, fraction), { maxLength: 20 });
  const property = fc.property(fc.constantFrom(...MARK_TOOLS), places, (tool, xy) => {
    const mark = line(tool, ...xy);
    fc.pre(isDeliberate(mark, LANDSCAPE));
    expect(photoInput.shape.markup.parse([mark])).toEqual([mark]);
    expect(markStrokes([mark], LANDSCAPE)[0]?.path).toMatch(/^[MLQAZ\d .-]+$/);
  });
  fc.assert(property, { seed: 1 });
});
