import type { DrawingInput } from './drawing-input';
import type { Drawing } from '../records';
import { weldIdKey } from '../welds/weld-ids';

/**
 * The drawing of the register that an import seems to be again: by number, or by title where either
 * has none. Of several sheets under one number, that with the same title.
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
