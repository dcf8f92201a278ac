import type { Project } from './records';

const LONGEST_PART = 40;

const plain = (text: string): string =>
  [...text.normalize('NFC').replace(/[^\p{L}\p{N}]+/gu, '-')]
    .slice(0, LONGEST_PART)
    .join('')
    .replace(/^-|-$/g, '');

/** The job, then the parts: `J-2207_Weld-report-001_2027-01-06.pdf`. Nothing that a file system or a mailer reads. */
export function fileNameFor(
  project: Pick<Project, 'name' | 'jobNumber'> | null,
  parts: readonly string[],
  extension: string,
): string {
  const job = plain(project?.jobNumber ?? '') || plain(project?.name ?? '');
  return `${[job, ...parts.map(plain)].filter(Boolean).join('_')}.${extension}`;
}
