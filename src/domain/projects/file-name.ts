import type { Project } from '../records';

const LONGEST_PART = 40;
/** Disks allow 255 bytes, and a temporary name or a second download adds a few. */
const MOST_BYTES = 200;

/** Each letter with its marks, such as the vowels of Hindi and Thai, and a dash between words. */
function lettersOf(text: string): string[] {
  const words = text.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return (words.join('-').match(/\P{M}\p{M}*/gu) ?? []).slice(0, LONGEST_PART);
}

const bytesOf = (letters: readonly string[]): number =>
  new TextEncoder().encode(letters.join('')).length;

/**
 * The job, then the parts: `J-2207_Weld-report-001_2027-01-06.pdf`. It has no character that is
 * special to a file system or a mailer.
 */
export function fileNameFor(
  project: Pick<Project, 'name' | 'jobNumber'> | null,
  parts: readonly string[],
  extension: string,
): string {
  const number = lettersOf(project?.jobNumber ?? '');
  const all = [
    number.length > 0 ? number : lettersOf(project?.name ?? ''),
    ...parts.map(lettersOf),
  ];
  while (bytesOf(all.flat()) > MOST_BYTES)
    all.reduce((longest, part) => (bytesOf(part) > bytesOf(longest) ? part : longest)).pop();
  const texts = all.map((letters) => letters.join('').replace(/-$/, ''));
  return `${texts.filter(Boolean).join('_')}.${extension}`;
}
