import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '@/app-kit/files/stored-image';
import { isPdf, type AttachmentFile } from '@/domain/attachments/attachment';
import { Tappable } from '@/ui/tappable';
import { color } from '@/ui/tokens';

import { AttachmentRow } from '../attachments/attachment-row';
import { AttachmentViewer } from '../attachments/attachment-viewer';

/** A picture of a card shows at once, to be read beside the dates that were typed from it. */
export function WelderCard({ file }: { file: AttachmentFile }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  if (isPdf(file)) return <AttachmentRow file={file} />;
  return (
    <>
      <Tappable aria-label={file.name} onPress={() => setOpen(true)}>
        <StoredImage path={file.path} alt="" contentFit="contain" style={styles.picture} />
      </Tappable>
      {isOpen && <AttachmentViewer file={file} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { height: 220, borderWidth: 1, borderColor: color.rule, backgroundColor: color.ground },
});
