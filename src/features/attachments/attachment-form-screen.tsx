import { useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { outgoingFile } from '@/app-kit/files/outgoing-file';
import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { deleteAttachment, renameAttachment } from '@/data/commands/attachments';
import { getCitedAttachment } from '@/data/queries/attachments/citations';
import { attachmentNameInput, attachmentSummary, isPdf } from '@/domain/attachments/attachment';
import { citedByText, type CitedAttachment } from '@/domain/attachments/citations';
import type { Id } from '@/domain/records';
import { sharing } from '@/platform/sharing';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';

import { replaceFile } from './attach-file';

export function AttachmentFormScreen(): ReactElement {
  const { attachmentId } = useLocalSearchParams<{ attachmentId: Id }>();
  const attachment = useRead(getCitedAttachment, attachmentId);
  if (!attachment) return <AbsentScreen noun="attachment" record={attachment} />;
  return <AttachmentForm attachment={attachment} />;
}

function AttachmentForm({ attachment }: { attachment: CitedAttachment }): ReactElement {
  const { id, name, path, citations } = attachment;
  const store = useStore();
  const form = useCheckedForm(attachmentNameInput, { name });
  const mimeType = isPdf(attachment) ? 'application/pdf' : 'image/jpeg';
  const share = useAction(async () =>
    sharing.share(await outgoingFile(store.files, path, mimeType)),
  );

  const replace = useAction(() => replaceFile(store, attachment));

  async function remove(): Promise<boolean> {
    const isSure = await confirm(
      `Delete ${name}?`,
      `It is removed wherever it is attached: ${citedByText(citations, 8)}. This cannot be undone.`,
      'Delete',
    );
    if (isSure) await deleteAttachment(store, id);
    return isSure;
  }

  return (
    <FormScreen
      title="Edit attachment"
      subtitle={attachmentSummary(attachment)}
      form={form}
      onSave={(values, saver) => renameAttachment(saver, id, values)}
      removal={{ label: 'Delete attachment', remove }}
    >
      <FormText name="name" label="Attachment name" />
      <Field label="Attached to">
        <Text>{citedByText(citations, 200)}</Text>
      </Field>
      <Button icon={Share} label="Share file" onPress={share} />
      <Button icon={RefreshCw} label="Replace file" onPress={replace} />
    </FormScreen>
  );
}
