import type { Box } from './plane';

const COLUMNS = 2 ** 15;

/** A spatial index of boxes by grid cell, so that a search visits only nearby boxes. */
export class BoxGrid {
  private readonly cells = new Map<number, Box[]>();

  constructor(private readonly cellSize: number) {}

  add(box: Box): void {
    const { cellSize } = this;
    const right = box.x + box.width;
    const bottom = box.y + box.height;
    for (let row = Math.floor(box.y / cellSize); row * cellSize <= bottom; row++) {
      for (let at = Math.floor(box.x / cellSize); at * cellSize <= right; at++) {
        const cell = this.cells.get(row * COLUMNS + at);
        if (cell) cell.push(box);
        else this.cells.set(row * COLUMNS + at, [box]);
      }
    }
  }

  /**
   * Tests at least every box within `margin` of `area`, some more than once. It allocates nothing,
   * since pin layout spends most of its time here.
   */
  some(area: Box, margin: number, test: (box: Box, area: Box) => boolean): boolean {
    const { cellSize, cells } = this;
    const first = Math.floor((area.x - margin) / cellSize);
    const right = area.x + area.width + margin;
    const bottom = area.y + area.height + margin;
    for (let row = Math.floor((area.y - margin) / cellSize); row * cellSize <= bottom; row++) {
      for (let at = first; at * cellSize <= right; at++) {
        const cell = cells.get(row * COLUMNS + at);
        if (!cell) continue;
        for (let n = 0; n < cell.length; n++) if (test(cell[n] as Box, area)) return true;
      }
    }
    return false;
  }
}
