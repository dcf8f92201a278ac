import type { Composition } from '../composition';
import { baselineAt, type Strip } from '../layout/strips';

/** The number of the page that `target` will fall on, against the right edge of `width`. */
export function pageReference({ file, type }: Composition, target: string, width: number): Strip {
  const { leading, size } = type.body;
  const number = file.stamp(`page of ${target}`, (canvas) =>
    canvas.text(String(file.pageOf(target)), 0, baselineAt(leading / 2, size), type.body, 'right'),
  );
  return { height: leading, draw: (canvas, x, top) => canvas.stamp(number, x + width, top) };
}
