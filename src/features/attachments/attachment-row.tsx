import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { attachmentSummary, isPdf, type AttachmentFile } from '@/domain/attachments/attachment';
import { Glyph } from '@/ui/glyph';
import { IconButton } from '@/ui/icon-button';
import { IS_TEXT_LARGE } from '@/ui/large-text';
import { ListRow } from '@/ui/list-row';
import { color, size } from '@/ui/tokens';

import { AttachmentViewer } from './attachment-viewer';

interface Props {
  file: AttachmentFile;
  /** In place of opening the viewer. */
  onPress?: () => void;
  action?: ReactNode;
  children?: ReactNode;
}

export function AttachmentRow({ file, onPress, ...props }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        {...props}
        title={file.name}
        detail={attachmentSummary(file)}
        leading={
          !IS_TEXT_LARGE && (
            <Glyph icon={isPdf(file) ? FileText : Image} color={color.action} size={size.icon} />
          )
        }
        onPress={onPress ?? (() => setOpen(true))}
      />
      {isOpen && <AttachmentViewer file={file} onClose={() => setOpen(false)} />}
    </>
  );
}

interface ListProps<File> {
  files: readonly File[];
  onRemove: (file: File) => void;
}

/** What one record cites. */
export function AttachmentRows<File extends AttachmentFile>({
  files,
  onRemove,
}: ListProps<File>): ReactElement | null {
  if (files.length === 0) return null;
  return (
    <View style={styles.box}>
      {files.map((file) => (
        <AttachmentRow
          key={file.path}
          file={file}
          action={
            <IconButton label={`Remove ${file.name}`} icon={X} onPress={() => onRemove(file)} />
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderBottomWidth: 0, borderColor: color.rule },
});
