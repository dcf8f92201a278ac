import { countOf, firstFew, unbroken } from '@/domain/records/wording';
import { ask } from '@/ui/ask';

const MOST_NAMED = 40;

/** The user did not choose these welds, so their names stay up until they are read. */
export async function showDrawn(names: readonly string[]): Promise<void> {
  await ask({
    title: `${countOf(names.length, 'weld')} drawn at random`,
    message: firstFew(names, MOST_NAMED, { formatName: (name) => name.replace(/\S+/, unbroken) }),
    answers: [],
    cancelLabel: 'Close',
  });
}
