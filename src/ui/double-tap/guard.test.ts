import fc from 'fast-check';

import { DoubleTapGuard } from './guard';

const SPOT = { x: 100, y: 700 };
const beside = (by: number) => ({ x: SPOT.x + by, y: SPOT.y });

let guard: DoubleTapGuard;
beforeEach(() => void (guard = new DoubleTapGuard()));

function touch(at: number, spot = SPOT, heldMs = 0) {
  guard.touchDown(spot, at);
  guard.touchUp(at + heldMs);
}

function press(at: number, repeatable?: string, spot = SPOT, heldMs = 0) {
  touch(at, spot, heldMs);
  return guard.admitPress(at + heldMs, repeatable);
}

test('a press is ignored just when it lands within 500 ms and 24 dp of the last, however long each is held', () => {
  const upTo = (max: number) => fc.integer({ min: 0, max });
  fc.assert(
    fc.property(upTo(1000), upTo(48), upTo(2000), upTo(2000), (gap, apart, held, heldAgain) => {
      guard = new DoubleTapGuard();
      expect(press(0, undefined, SPOT, held)).toBe(true);
      expect(press(held + gap, undefined, beside(apart), heldAgain)).toBe(gap > 500 || apart > 24);
    }),
    {
      seed: 14,
      examples: [
        [500, 24, 0, 0],
        [501, 24, 0, 0],
        [500, 25, 0, 0],
      ],
    },
  );
});

test('an ignored tap does not prolong the wait, so steady tapping gets through', () => {
  expect([0, 200, 400, 600].map((at) => press(at))).toEqual([true, false, false, true]);
});

test('a press elsewhere ends the wait, and a knuckle that presses nothing does not', () => {
  press(0);
  touch(50, beside(90));
  expect(press(100)).toBe(false);
  press(150, undefined, beside(90));
  expect(press(200)).toBe(true);
});

test('a control that repeats takes every tap, but not one meant for another in its place', () => {
  expect([press(0, 'Undo'), press(100, 'Undo')]).toEqual([true, true]);
  expect([press(200), press(300, 'Skip')]).toEqual([false, false]);
  expect([press(1000), press(1100, 'Undo')]).toEqual([true, false]);
});

test('the touch that opened a weld cannot also press what came up under it', () => {
  guard.touchDown(SPOT, 0);
  expect(guard.admitGesture(SPOT)).toBe(true);
  guard.touchUp(900);
  expect(guard.admitPress(900)).toBe(false);
  expect(press(1200)).toBe(false);
});

test('gestures that a busy app hears of late are each judged by their own touch', () => {
  const spots = [SPOT, beside(5), beside(60), beside(120)];
  spots.forEach((spot, index) => touch(100 * index, spot));
  expect(spots.map((spot) => guard.admitGesture(spot))).toEqual([true, false, true, true]);
});

test('clicks that follow no touch always count', () => {
  press(0);
  expect([guard.admitPress(2000), guard.admitPress(2010)]).toEqual([true, true]);
});
