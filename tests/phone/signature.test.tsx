import { fireEvent, render, screen } from '@testing-library/react-native';

import type { Stroke } from '@/domain/inspectors/signature';
import { SignaturePad } from '@/features/signatures/signature-pad';

const PAD = { x: 16, y: 100 };
const BUTTON = { x: 200, y: 500 };

/** Android counts `locationX` from the view that is under the finger now. */
const touch = (pageX: number, pageY: number, over = PAD, identifier = 0) => ({
  pageX,
  pageY,
  identifier,
  locationX: pageX - over.x,
  locationY: pageY - over.y,
});

/** Each step has the touches that are down, the one that moved first. */
function sign(...steps: ReturnType<typeof touch>[][]) {
  let strokes: Stroke[] = [];
  render(<SignaturePad strokes={[]} onChange={(change) => (strokes = change(strokes))} />);
  for (const [step, touches] of steps.entries()) {
    const event = step === 0 ? 'responderGrant' : 'responderMove';
    fireEvent(screen.getByTestId('signature-pad'), event, {
      nativeEvent: { ...touches[0], touches },
    });
  }
  return strokes.map((stroke) => stroke.map(({ x, y }) => `${x},${y}`).join(' '));
}

test('a stroke that runs over the buttons and back draws no stray line', () => {
  expect(sign([touch(216, 480)], [touch(226, 510, BUTTON)], [touch(236, 480)])).toEqual([
    '200,380 210,410 220,380',
  ]);
});

test('the side of a hand draws nothing, even after the finger has lifted', () => {
  const hand = touch(350, 450, PAD, 1);
  const finger = touch(36, 200);
  expect(sign([touch(26, 200)], [finger], [hand, finger], [hand])).toEqual(['10,100 20,100']);
});
