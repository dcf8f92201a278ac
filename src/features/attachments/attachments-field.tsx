import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useAction } from '@/app-kit/actions/use-action';
import { useStagedFiles } from '@/app-kit/files/use-staged-files';
import { useStore } from '@/app-kit/queries/store-context';
import {
  attachmentsInput,
  pathsOfAttachment,
  type AttachmentFile,
} from '@/domain/attachments/attachment';
import type { Id } from '@/domain/records';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';

import { AttachmentRows } from './attachment-row';
import { pickAttachment } from './pick-attachment';

interface Props {
  projectId: Id;
  label?: string;
  hint?: string;
}

/** A form's `attachments`, which `attachmentsInput` checks. Nothing is cited until the form is saved. */
export function AttachmentsField({ projectId, label = 'Attachments', hint }: Props): ReactElement {
  const store = useStore();
  const hold = useStagedFiles();
  const { value: files = [], onChange } = useController<
    { attachments?: AttachmentFile[] },
    'attachments'
  >({
    name: 'attachments',
  }).field;

  const add = useAction(async () => {
    const file = await pickAttachment(store, projectId, { unsaved: files });
    if (!file || files.some(({ path }) => path === file.path)) return;
    hold(...pathsOfAttachment(file));
    onChange(attachmentsInput.parse([...files, file]));
  });

  return (
    <Field label={label} hint={hint}>
      <AttachmentRows
        files={files}
        onRemove={(removed) => onChange(files.filter(({ path }) => path !== removed.path))}
      />
      <Button icon={Paperclip} label="Attach file" onPress={add} />
    </Field>
  );
}
