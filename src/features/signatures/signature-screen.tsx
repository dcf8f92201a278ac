import { Redirect, Stack as Navigator } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { stageFile } from '@/data/files/staged-files';
import { signatureOf, signatureToSvg, type Stroke } from '@/domain/inspectors/signature';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/header';
import { layout, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { signatureScreen } from './capture-signature';
import { SignaturePad } from './signature-pad';

export function SignatureScreen(): ReactElement {
  const store = useStore();
  const request = signatureScreen.useInput();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [wasRefused, setRefused] = useState(false);
  const isSigned = useRef(false);

  const save = useAction(async () => {
    const signature = signatureOf(strokes);
    setRefused(!signature);
    if (!signature || isSigned.current) return;
    request?.finish(await stageFile(store, 'signatures', 'svg', signatureToSvg(signature)));
    isSigned.current = true;
    goBack();
  });

  if (!request) return <Redirect href="/" />;
  return (
    <Screen title="Signature">
      {/* A stroke to the right must not swipe the screen away. */}
      <Navigator.Screen options={{ gestureEnabled: false }} />
      <SignaturePad strokes={strokes} onChange={setStrokes} />
      <ActionBar>
        {wasRefused && (
          <Notice kind="error" message="The pad is empty. Sign above the line first." />
        )}
        <Row style={layout.even}>
          <Button label="Clear" onPress={() => setStrokes([])} style={layout.fill} />
          <Button kind="main" label="Save" onPress={save} style={layout.fill} />
        </Row>
      </ActionBar>
    </Screen>
  );
}
