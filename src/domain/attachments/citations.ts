import type { Attachment } from './attachment';
import type { Id } from '../records';
import { firstFew, joinParts } from '../records/wording';
import { searchKey } from '../welds/search-key';

/** One place where a file is attached. With no entry and no welder, that is the project. */
export interface Citation {
  id: Id;
  entryId: Id | null;
  weldId: Id | null;
  /** With its drawing, where IDs restart on each. */
  weldCode: string | null;
  welderId: Id | null;
  stamp: string | null;
}

export interface CitedAttachment extends Attachment {
  /** In the order of their welds. */
  citations: Citation[];
}

export const isOfProject = ({ entryId, welderId }: Citation): boolean => !entryId && !welderId;

/** `Project · Welder JD · Welds W-1, W-2 and 3 more` */
export function citedByText(citations: readonly Citation[], most: number): string {
  function named(noun: string, key: 'stamp' | 'weldCode'): string | false {
    const names = [...new Set(citations.flatMap((citation) => citation[key] ?? []))];
    return names.length > 0 && `${noun}${names.length > 1 ? 's' : ''} ${firstFew(names, most)}`;
  }
  return joinParts(
    citations.some(isOfProject) && 'Project',
    named('Welder', 'stamp'),
    named('Weld', 'weldCode'),
  );
}

export function searchAttachments(
  all: readonly CitedAttachment[],
  text: string,
): CitedAttachment[] {
  const key = searchKey(text);
  const has = (value: string | null): boolean => searchKey(value ?? '').includes(key);
  return all.filter(
    ({ name, citations }) =>
      has(name) || citations.some((each) => has(each.weldCode ?? each.stamp)),
  );
}
