import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { attachmentSummary, isPdf, type AttachmentFile } from '@/domain/attachments/attachment';
import { ANY_ORIENTATION } from '@/ui/modal';
import { Screen } from '@/ui/screen';

import { PdfPreview } from '../pdf-preview/pdf-preview';
import { PhotoViewer } from '../photos/photo-viewer';

interface Props {
  file: AttachmentFile;
  onClose: () => void;
}

export function AttachmentViewer({ file, onClose }: Props): ReactElement {
  if (!isPdf(file)) {
    const photos = file.pages.map(({ path, width: widthPx, height: heightPx }) => {
      return {
        path,
        smallPath: path,
        widthPx,
        heightPx,
        caption: file.name,
        takenAt: null,
        markup: [],
      };
    });
    return <PhotoViewer photos={photos} index={0} onShow={onClose} />;
  }
  return (
    <Modal
      aria-label="Attachment viewer"
      // Otherwise iOS takes the screen behind out of the window, and the PDF engine's web view with it.
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ANY_ORIENTATION}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Screen isModal title={file.name} subtitle={attachmentSummary(file)} onBack={onClose}>
          <PdfPreview path={file.path} />
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}
