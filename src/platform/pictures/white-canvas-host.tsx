import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createHostChannel, type HostRequest } from './host-channel';
import WhiteCanvas from './white-canvas';

interface Job {
  png: string;
  quality: number;
}

/** A web view that never loads gives no sign of it, and Save would wait for ever. */
const TIMEOUT_MS = 60_000;

const channel = createHostChannel<Job, string>();

/** A PNG in, a JPEG out, both in base64. */
export const flattenOnWhite = channel.request;

function Flattening({ input, resolve, reject }: HostRequest<Job, string>): ReactElement {
  const pieces = useRef<string[]>([]);
  const giveUp = (): void => reject(new Error('There is too little memory for this picture.'));
  useEffect(() => {
    const timer = setTimeout(() => reject(new Error('The picture took too long.')), TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [reject]);
  return (
    <View aria-hidden style={styles.hidden}>
      <WhiteCanvas
        quality={input.quality}
        read={async (start, length) => input.png.slice(start, start + length)}
        write={async (piece) => void pieces.current.push(piece)}
        finish={async (failure) =>
          failure ? reject(new Error(failure)) : resolve(pieces.current.join(''))
        }
        dom={{ onContentProcessDidTerminate: giveUp, onRenderProcessGone: giveUp }}
      />
    </View>
  );
}

export function WhiteCanvasHost(): ReactElement | null {
  const request = channel.useRequest();
  return request && <Flattening key={request.id} {...request} />;
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
