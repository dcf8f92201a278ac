import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { StoredPath } from '@/domain/records';
import { color, size } from '@/ui/tokens';

import { useStore } from '../queries/store-context';

/** A URI for a stored file: undefined while it is looked up, null if the file is missing. */
export function useFileUri(path: StoredPath): string | null | undefined {
  const { files } = useStore();
  const [found, setFound] = useState<{ path: StoredPath; uri: string | null }>();
  useEffect(() => {
    let isWanted = true;
    const linking = files.link(path).catch(() => null);
    void linking.then((link) => isWanted && setFound({ path, uri: link?.uri ?? null }));
    return () => {
      isWanted = false;
      void linking.then((link) => link?.release());
    };
  }, [files, path]);
  return found?.path === path ? found.uri : undefined;
}

interface Props extends Pick<ImageProps, 'contentFit' | 'allowDownscaling'> {
  path: StoredPath;
  /** Empty where the control around the picture names it. */
  alt: string;
  style?: StyleProp<ViewStyle>;
}

/** Memoised, since in a browser expo-image forces a page layout at every render. */
export function StoredImage({ path, style, ...image }: Props): ReactElement {
  const uri = useFileUri(path);
  const [damagedUri, setDamagedUri] = useState<string>();
  const isLost = uri === null || (uri !== undefined && uri === damagedUri);
  return (
    <View style={[styles.frame, style]}>
      {isLost ? (
        <View role="img" aria-label="Picture missing or damaged">
          <ImageOff color={color.textMuted} size={size.icon} />
        </View>
      ) : (
        uri && (
          <Image
            {...image}
            source={{ uri }}
            // In a browser, expo-image drops `alt`.
            accessibilityLabel={image.alt}
            // A disk cache would keep a copy of a photo after its deletion.
            cachePolicy="memory"
            draggable={false}
            onError={() => setDamagedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
