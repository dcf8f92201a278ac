import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Draft } from '@/data/queries/reports';
import { sharing } from '@/platform/sharing';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { PdfPreview } from '../pdf-preview/pdf-preview';
import { outgoingFile } from '../store/outgoing-file';
import { useStore } from '../store/store-context';
import { useAction } from '../store/use-action';
import { describeDraft } from './draft-words';

interface Props {
  draft: Draft;
  onClose: () => void;
}

export function DraftPreview({ draft, onClose }: Props): ReactElement {
  const { files } = useStore();
  const send = useAction(async (way: 'share' | 'print') =>
    sharing[way](await outgoingFile(files, draft.pdfPath ?? '', 'application/pdf')),
  );
  return (
    <>
      <Row style={[layout.column, styles.summary]}>
        <Text variant="small" tone="inkSoft" style={layout.fill}>
          {describeDraft(draft)}
        </Text>
        <Button kind="quiet" icon={SlidersHorizontal} label="Options" onPress={onClose} />
      </Row>
      <View style={layout.fill}>
        <PdfPreview path={draft.pdfPath ?? ''} />
      </View>
      <ActionBar>
        <Row style={[layout.wrap, styles.actions]}>
          <Button icon={Printer} label="Print" onPress={() => send('print')} style={layout.share} />
          <Button
            kind="main"
            icon={Share}
            label="Share"
            onPress={() => send('share')}
            style={layout.share}
          />
        </Row>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingLeft: space.l, paddingRight: space.xs },
  actions: { alignItems: 'stretch' },
});
