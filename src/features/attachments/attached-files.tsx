import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import type { Attachment, AttachmentOwner } from '@/domain/attachments/attachment';

import { confirmDetach } from './attach-file';
import { AttachmentRows } from './attachment-row';

interface Props {
  files: readonly Attachment[];
  owner: AttachmentOwner;
}

/** What a saved record cites, outside a form. Each can be opened or removed. */
export function AttachedFiles({ files, owner }: Props): ReactElement {
  const store = useStore();
  const remove = useAction((file: Attachment) => confirmDetach(store, file, owner));
  return <AttachmentRows files={files} onRemove={remove} />;
}
