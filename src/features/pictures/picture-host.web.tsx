import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { captureFrame, viewfinder } from '@/platform/pictures/browser-camera';
import type { HostRequest } from '@/platform/pictures/host-channel';
import { Button } from '@/ui/button';
import { BarText } from '@/ui/large-text';
import { layout, Row } from '@/ui/layout';
import { color, space } from '@/ui/tokens';

function Viewfinder({
  input: stream,
  resolve,
  reject,
}: HostRequest<MediaStream, Blob | null>): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [isLive, setLive] = useState(false);
  useEffect(() => {
    for (const track of stream.getTracks()) {
      track.onended = () => reject(new Error('The camera was disconnected.'));
    }
  }, [stream, reject]);

  const attach = (element: HTMLVideoElement | null): void => {
    video.current = element;
    if (element && element.srcObject !== stream) element.srcObject = stream;
  };
  const shoot = (): void => {
    if (!video.current) return;
    setLive(false);
    captureFrame(video.current).then(resolve, reject);
  };

  return (
    <Modal aria-label="Camera" onRequestClose={() => resolve(null)}>
      <View style={styles.picture}>
        <video
          ref={attach}
          aria-label="Viewfinder"
          autoPlay
          muted
          playsInline
          onPlaying={() => setLive(true)}
          style={VIDEO}
        />
      </View>
      <BarText>
        <Row gap="m" style={[layout.column, layout.padded]}>
          <Button kind="quiet" label="Cancel" onPress={() => resolve(null)} style={styles.cancel} />
          <Button
            kind="main"
            label="Capture"
            icon={Camera}
            disabled={!isLive}
            onPress={shoot}
            style={styles.shutter}
          />
        </Row>
      </BarText>
    </Modal>
  );
}

/** Mounted once, in the root layout. A browser has a canvas, but no camera screen of its own. */
export function PictureHost(): ReactElement | null {
  const request = viewfinder.useRequest();
  return request && <Viewfinder key={request.id} {...request} />;
}

const VIDEO: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

const styles = StyleSheet.create({
  picture: { flex: 1, backgroundColor: color.text },
  cancel: { paddingHorizontal: space.xl },
  shutter: { flex: 1, minHeight: 88 },
});
