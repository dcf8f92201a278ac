import { memoizedLayOut } from './map-layout-cache';
import { layOutPins } from '../pins/pin-geometry';

test('a memoised layout equals a fresh one, whatever changed', () => {
  const sheet = { x: 0, y: 0, width: 400, height: 300 };
  const unpinned = { code: '1', pinX: null, pinY: null, statusId: 'pending' };
  const weld = { code: '2', pinX: 0.5, pinY: 0.5, statusId: 'pending' };
  const layOut = memoizedLayOut<typeof weld | typeof unpinned>();
  const changes = [
    {},
    { statusId: 'hold' },
    { code: 'FW-1234' },
    { pinX: 0.2 },
    { balloonX: 0.1, balloonY: 0.1 },
  ];
  for (const change of changes) {
    const welds = [unpinned, { ...weld, ...change }];
    expect(layOut(welds, sheet, {})).toEqual(layOutPins(welds, sheet).pins);
  }
});
