import type { Weld } from '@/domain/records';
import { secondLook, standingWords } from '@/domain/standing';

import type { Composition } from '../composition';
import { beside, type Strip } from '../layout/strips';
import { KEY_WIDTH, statusKey } from './status-key';

/** A weld's status now, with any result that disagrees with it. */
export const standingText = ({ status }: Composition, weld: Weld): string =>
  standingWords(weld, status(weld.statusId).name);

/** What the keys take before the words. */
export const keysWidth = (weld: Weld): number => (secondLook(weld) ? 2 : 1) * KEY_WIDTH;

/** With a second key where one alone would mislead. */
export function standingKey(
  composition: Composition,
  weld: Weld,
  width: number,
  style = composition.type.body,
): Strip[] {
  const own = composition.status(weld.statusId);
  const words = standingText(composition, weld);
  const second = secondLook(weld);
  if (!second) return statusKey(composition, own, width, { words, style });
  return beside(
    statusKey(composition, own, width, { words: '', style }),
    KEY_WIDTH - 2,
    statusKey(composition, composition.status(second), width - KEY_WIDTH + 2, { words, style }),
  );
}
