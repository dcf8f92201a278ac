import type { PrintableEntry } from '@/domain/entries/entry-fields';
import type { HandStatus } from '@/domain/records';
import { isNote } from '@/domain/statuses/entry-order';
import { isHandStatus } from '@/domain/statuses/stage-results';

import type { Composition } from '../composition';
import { statusKey } from './status-key';
import { paragraph, type Strip } from '../layout/strips';

/** What a line of the history decided, in its words at that time. A note decides nothing. */
export function dispositionText(line: PrintableEntry | HandStatus): string {
  if (isHandStatus(line)) return line.statusName;
  return isNote(line) ? '' : (line.dispositionName ?? 'No disposition');
}

/** Those words, after the mark of the status that they are linked to. */
export function dispositionKey(
  composition: Composition,
  line: PrintableEntry | HandStatus,
  width: number,
  style = composition.type.body,
): Strip[] {
  const words = dispositionText(line);
  return line.statusId
    ? statusKey(composition, composition.status(line.statusId), width, { words, style })
    : paragraph(words, style, width);
}
