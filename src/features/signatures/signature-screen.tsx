import { Redirect, Stack as Navigator } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { stageFile } from '@/data/staged-files';
import { signatureOf, signatureToSvg, type Stroke } from '@/domain/signature';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/header';
import { layout, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { useStore } from '../store/store-context';
import { useAction } from '../store/use-action';
import { finishCapture, isCapturing } from './capture-signature';
import { SignaturePad } from './signature-pad';

export function SignatureScreen(): ReactElement {
  const store = useStore();
  const [wasAskedFor] = useState(isCapturing);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [wasRefused, setRefused] = useState(false);
  useEffect(() => () => finishCapture(null), []);

  const save = useAction(async () => {
    const signature = signatureOf(strokes);
    setRefused(!signature);
    if (!signature || !isCapturing()) return;
    finishCapture(await stageFile(store, 'signatures', 'svg', signatureToSvg(signature)));
    goBack();
  });

  if (!wasAskedFor) return <Redirect href="/" />;
  return (
    <Screen title="Signature">
      {/* A stroke to the right must not swipe the screen away. */}
      <Navigator.Screen options={{ gestureEnabled: false }} />
      <SignaturePad strokes={strokes} onChange={setStrokes} />
      <ActionBar>
        {wasRefused && (
          <Notice kind="error" message="The pad is empty. Sign above the line first." />
        )}
        <Row>
          <Button label="Clear" onPress={() => setStrokes([])} style={[layout.fill, STRETCH]} />
          <Button kind="main" label="Save" onPress={save} style={layout.fill} />
        </Row>
      </ActionBar>
    </Screen>
  );
}

const STRETCH = { alignSelf: 'stretch' } as const;
