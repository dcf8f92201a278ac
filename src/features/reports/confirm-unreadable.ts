import { MISSING_FILE_CURE } from '@/domain/backup/missing-files';
import { countOf, firstFew } from '@/domain/records/wording';
import { ask } from '@/ui/ask';

const MOST_NAMED = 20;

/** Names the attachments that cannot be copied. True to go on without them. */
export async function confirmUnreadable(names: readonly string[]): Promise<boolean> {
  const them = names.length === 1 ? 'it' : 'them';
  const answer = await ask({
    title: `${countOf(names.length, 'attachment')} cannot be copied`,
    message: `Missing or damaged on this device: ${firstFew(names, MOST_NAMED)}.\n\nReplace ${them} under Attachments, or generate a package that lists ${them} as not included. ${MISSING_FILE_CURE}`,
    answers: [{ value: true, label: `Generate without ${them}` }],
  });
  return answer === true;
}

/** Where records arrived without their photos or drawings. True to go on without them. */
export async function confirmMissingPictures(): Promise<boolean> {
  const answer = await ask({
    title: 'Some pictures are not on this device',
    message: `Their records came in a file without them, so the PDF would mark their places as missing.\n\n${MISSING_FILE_CURE}`,
    answers: [{ value: true, label: 'Generate without them' }],
  });
  return answer === true;
}
