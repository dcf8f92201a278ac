import { sameDrawingIn } from './same-drawing';

const REGISTER = [
  { number: 'S-200', title: 'Stair, sheet 1' },
  { number: 'S-200', title: 'Stair, sheet 2' },
  { number: null, title: 'Sketch' },
];

test('a drawing is known again by its number, and among sheets of one number by its title', () => {
  expect(sameDrawingIn(REGISTER, { number: 's–200 ', title: 'Stair' })).toBe(REGISTER[0]);
  expect(sameDrawingIn(REGISTER, { number: 'S-200', title: 'Stair, sheet 2' })).toBe(REGISTER[1]);
});

test('a title counts only where a number is missing', () => {
  expect(sameDrawingIn(REGISTER, { number: '', title: 'sketch' })).toBe(REGISTER[2]);
  expect(sameDrawingIn(REGISTER, { number: 'S-300', title: 'Stair, sheet 1' })).toBeUndefined();
  expect(sameDrawingIn(REGISTER, { number: '', title: 'Plan' })).toBeUndefined();
});
