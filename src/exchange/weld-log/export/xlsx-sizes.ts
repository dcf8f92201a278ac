import { mapInSlices, type Progress } from '@/lib/progress';

import { isEmpty, type Value } from './worksheet';

const [NARROWEST, WIDEST, FILTER_BUTTON] = [9, 50, 4];
const [LINE_HEIGHT, TALLEST_ROW] = [15, 409];

function lengthOf(value: Value): number {
  if (isEmpty(value)) return 0;
  if (typeof value === 'object') return value.time ? 17 : 11;
  const text = `${value}`;
  if (!text.includes('\n')) return text.length;
  return text.split('\n').reduce((longest, { length }) => Math.max(longest, length), 0);
}

export async function widthsOf(
  [headings = [], ...rows]: Value[][],
  progress: Progress,
): Promise<number[]> {
  const longest = headings.map(() => 0);
  await mapInSlices(rows, progress, (row) =>
    row.forEach((value, at) => (longest[at] = Math.max(longest[at] ?? 0, lengthOf(value)))),
  );
  return longest.map((length, at) => {
    const heading = lengthOf(headings[at]) + FILTER_BUTTON;
    return Math.min(WIDEST, Math.max(NARROWEST, heading, Math.ceil(length * 1.15) + 2));
  });
}

/** Not every program makes a row tall enough for its wrapped text by itself. */
export function heightOf(values: Value[], widths: number[]): string {
  const lines = values.reduce<number>((most, value, column) => {
    const room = (widths[column] ?? WIDEST) - 2;
    if (typeof value !== 'string' || (value.length <= room && !value.includes('\n'))) return most;
    const wrapped = value.split('\n').map(({ length }) => Math.ceil(length / room) || 1);
    return Math.max(
      most,
      wrapped.reduce((sum, count) => sum + count),
    );
  }, 1);
  return lines > 1 ? ` ht="${Math.min(TALLEST_ROW, lines * LINE_HEIGHT)}" customHeight="1"` : '';
}
