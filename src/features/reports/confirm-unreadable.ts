import { countOf, firstFew } from '@/domain/records/wording';
import { ask } from '@/ui/ask';

const MOST_NAMED = 20;

/** Names the attachments that cannot be copied. True to go on without them. */
export async function confirmUnreadable(names: readonly string[]): Promise<boolean> {
  const them = names.length === 1 ? 'it' : 'them';
  const answer = await ask({
    title: `${countOf(names.length, 'attachment')} cannot be copied`,
    message: `Missing or damaged on this device: ${firstFew(names, MOST_NAMED)}.\n\nReplace ${them} under Attachments, or generate a package that lists ${them} as not included.`,
    answers: [{ value: true, label: `Generate without ${them}` }],
  });
  return answer === true;
}
