import type { Weld } from '@/domain/records';

import type { Composition } from '../composition';
import type { Strip } from '../layout/strips';
import { statusKey } from './status-key';

export const statusText = ({ status }: Composition, weld: Weld): string =>
  status(weld.statusId).name;

export function weldStatusKey(
  composition: Composition,
  weld: Weld,
  width: number,
  style = composition.type.body,
): Strip[] {
  return statusKey(composition, composition.status(weld.statusId), width, { style });
}
