import { reportNumbersText } from './report-number';

test.each([
  ['001 002', '001, 002'],
  ['001 002 003 004 007 009 010 011', '001 to 004, 007, 009 to 011'],
  ['VT-8 D-1 VT-9 D-2 VT-10 Final', 'VT-8 to VT-10, D-1, D-2, Final'],
])('reports %s are named as “%s”', (numbers, text) => {
  expect(reportNumbersText(numbers.split(' '))).toBe(text);
});
