import type { CitedAttachment } from '../attachments/citations';
import type { Id } from '../records';
import type { FieldKey } from '../welds/project-fields';

/** Its welds are those that the report's filters leave. */
export interface PackagePreset {
  kind: 'package';
  /** Of the weld log. Stored as omissions, so that what is added later is included. */
  omittedFields: readonly FieldKey[];
  hasAttachments: boolean;
  omittedAttachmentIds: readonly Id[];
}

export const WHOLE_PACKAGE: PackagePreset = {
  kind: 'package',
  omittedFields: [],
  hasAttachments: true,
  omittedAttachmentIds: [],
};

/** With only those citations that the package holds. */
export interface PackedAttachment extends CitedAttachment {
  /** `A3`, by which the weld log refers to it. */
  reference: string;
  /** Why its pages are not in the package. It is listed all the same. */
  absence: 'left out' | 'unreadable' | null;
}

/** Labs' reports first, then welders' papers, then the project's. */
function rankOf({ citations }: CitedAttachment): number {
  if (citations.some(({ entryId }) => entryId)) return 0;
  return citations.some(({ welderId }) => welderId) ? 1 : 2;
}

export function packAttachments(
  cited: readonly CitedAttachment[],
  { hasAttachments, omittedAttachmentIds }: PackagePreset,
): PackedAttachment[] {
  return [0, 1, 2]
    .flatMap((rank) => cited.filter((each) => rankOf(each) === rank))
    .map((each, index) => ({
      ...each,
      reference: `A${index + 1}`,
      absence: hasAttachments && !omittedAttachmentIds.includes(each.id) ? null : 'left out',
    }));
}

export const includedAttachments = (packed: readonly PackedAttachment[] = []): PackedAttachment[] =>
  packed.filter(({ absence }) => !absence);
