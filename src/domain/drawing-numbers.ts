import type { Drawing, Id, Weld } from './records';
import { weldIdKey } from './weld-ids';

export type NumberedDrawing = Pick<Drawing, 'id' | 'number' | 'title' | 'sortOrder'>;

/** Numbers compare as weld IDs do. A drawing without one goes by its title; of two, the first wins. */
export function drawingFinder(
  drawings: readonly NumberedDrawing[],
): (number: string | null) => Id | null {
  const lastFirst = [...drawings].sort((a, b) => b.sortOrder - a.sortOrder);
  const ids = new Map(lastFirst.map(({ id, number, title }) => [weldIdKey(number ?? title), id]));
  return (number) => (number === null ? null : (ids.get(weldIdKey(number)) ?? null));
}

export type OnDrawing = Pick<Weld, 'drawingId'> & Partial<Pick<Weld, 'loggedDrawing'>>;

/** The weld's drawing or, until that is imported, the number that its log gave. */
export const drawingKeyOf = ({ drawingId, loggedDrawing }: OnDrawing): string =>
  drawingId ?? weldIdKey(loggedDrawing ?? '');
