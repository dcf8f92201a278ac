import type { DrawingInput } from './drawing-input';
import type { Drawing } from '../records';
import { weldIdKey } from '../welds/weld-ids';

/**
 * Finds the drawing that an import seems to duplicate: by number, or by title where either has
 * none. Among several sheets of one number, it takes the one with the same title.
 */
export function sameDrawingIn<Listed extends Pick<Drawing, 'number' | 'title'>>(
  register: readonly Listed[],
  { number = '', title = '' }: Partial<DrawingInput>,
): Listed | undefined {
  const [numberKey, titleKey] = [weldIdKey(number), weldIdKey(title)];
  const hasTitle = (drawing: Listed): boolean => weldIdKey(drawing.title) === titleKey;
  const alike = register.filter((drawing) =>
    numberKey && drawing.number ? weldIdKey(drawing.number) === numberKey : hasTitle(drawing),
  );
  return alike.find(hasTitle) ?? alike[0];
}
