import { countOf } from '@/domain/records/wording';
import type { Unprintable } from '@/report';
import { ask } from '@/ui/ask';

const MOST_NAMED = 8;

/** Names the characters that no font has, and where they are. True to go on regardless. */
export async function confirmUnprintable(unprintable: readonly Unprintable[]): Promise<boolean> {
  const [first] = unprintable;
  if (!first) return true;
  const lines = unprintable
    .slice(0, MOST_NAMED)
    .map(({ record, character, code }) => `${record}: ${character} (${code})`);
  if (unprintable.length > MOST_NAMED) lines.push(`and ${unprintable.length - MOST_NAMED} more`);
  const answer = await ask({
    title: `${countOf(unprintable.length, 'character')} cannot be printed`,
    message: `${lines.join('\n')}\n\nChange the text, or generate with a code in its place, such as [${first.code}].`,
    answers: [{ value: true, label: 'Generate anyway' }],
  });
  return answer === true;
}
