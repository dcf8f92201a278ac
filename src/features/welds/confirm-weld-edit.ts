import { confirmStatusChanges } from '@/app-kit/labels/confirm-status-changes';
import type { EditOptions } from '@/data/commands/welds/welds';
import { previewWeldEdit } from '@/data/queries/statuses/status-previews';
import {
  listWelderCorrections,
  type WelderCorrection,
} from '@/data/queries/welds/welder-corrections';
import type { Store } from '@/data/store';
import type { Id } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import type { WeldEditInput } from '@/domain/welds/weld-edit-input';
import { weldersText } from '@/domain/welds/weld-facts';
import { SaveCancelled } from '@/lib/failures';
import { ask } from '@/ui/ask';

const MOST_NAMED = 6;

function askIfCorrection(corrections: readonly WelderCorrection[]): Promise<boolean | null> {
  function names(side: 'copied' | 'corrected'): string {
    const all = [...new Set(corrections.map((each) => weldersText(each[side]) || 'no welder'))];
    return all.slice(0, MOST_NAMED).join(' or ') + (all.length > MOST_NAMED ? ' or others' : '');
  }
  const entries = countOf(corrections.length, 'saved entry names', 'saved entries name');
  const them = corrections.length === 1 ? 'it' : 'them';
  return ask({
    title: 'Is this a correction?',
    message: `${entries} welder ${names('copied')}. A correction changes ${them} to ${names('corrected')}. If the welder has changed since, the history stays as it is.`,
    answers: [
      { value: true, label: 'Yes, it was a mistake' },
      { value: false, label: 'No, the welder changed' },
    ],
  });
}

/** What has to be asked before welds are edited, which is usually nothing. */
export async function confirmWeldEdit(
  store: Store,
  weldIds: readonly Id[],
  edit: WeldEditInput,
): Promise<EditOptions> {
  const [corrections, previews] = await store.read((db) =>
    Promise.all([listWelderCorrections(db, weldIds, edit), previewWeldEdit(db, weldIds, edit)]),
  );
  const correctsWelders = corrections.length > 0 && (await askIfCorrection(corrections));
  if (correctsWelders === null || !(await confirmStatusChanges(previews)))
    throw new SaveCancelled();
  return { correctsWelders };
}
