import type { Box } from './plane';

const COLUMNS = 2 ** 15;

/** Boxes filed by the cells they touch, so that a search costs what is nearby, not what exists. */
export class BoxGrid {
  private readonly cells = new Map<number, Box[]>();

  constructor(private readonly cellSize: number) {}

  add(box: Box): void {
    this.someCell(box, 0, (key) => {
      const cell = this.cells.get(key);
      if (cell) cell.push(box);
      else this.cells.set(key, [box]);
      return false;
    });
  }

  /** Tries at least every box within `margin` of `area`, and some more than once. */
  some(area: Box, margin: number, test: (box: Box) => boolean): boolean {
    return this.someCell(area, margin, (key) => this.cells.get(key)?.some(test) ?? false);
  }

  private someCell(area: Box, margin: number, visit: (key: number) => boolean): boolean {
    const { cellSize } = this;
    const [right, bottom] = [area.x + area.width + margin, area.y + area.height + margin];
    for (let row = Math.floor((area.y - margin) / cellSize); row * cellSize <= bottom; row++) {
      for (let at = Math.floor((area.x - margin) / cellSize); at * cellSize <= right; at++) {
        if (visit(row * COLUMNS + at)) return true;
      }
    }
    return false;
  }
}
