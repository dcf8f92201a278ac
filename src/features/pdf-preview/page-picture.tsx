import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { OpenPdf, Region, Size } from '@/platform/pdf-pages/types';
import { Text } from '@/ui/text';
import { color } from '@/ui/tokens';

/** A short delay, so that a page that is flung past is never rendered. */
const DEBOUNCE_MS = 60;

interface Props {
  pdf: OpenPdf;
  pageNumber: number;
  /** The whole page by default. Pass a constant, or the page is drawn again at every render. */
  region?: Region;
  /** The room on screen. */
  box: Size;
  /** Pixels drawn for each point of the box. */
  density: number;
  /** Empty where the control around the picture names it. */
  alt: string;
}

/** One page, fitted to its box. At a new size the old picture stays until the sharper one comes. */
export function PagePicture({ pdf, pageNumber, region, box, density, alt }: Props): ReactElement {
  const [picture, setPicture] = useState<(Size & { uri: string }) | null>();
  const [width, height] = [Math.round(box.width * density), Math.round(box.height * density)];
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(() => {
      pdf
        .picture({ pageNumber, region, within: { width, height }, format: 'jpeg' }, { signal })
        .then(setPicture, () => signal.aborted || setPicture(null));
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [pdf, pageNumber, region, width, height]);

  const scale = picture ? Math.min(box.width / picture.width, box.height / picture.height) : 0;
  return (
    <View style={[styles.box, box]}>
      {picture === undefined && <ActivityIndicator color={color.border} aria-hidden />}
      {picture === null && (
        <Text variant="small" tone="textMuted" style={styles.failure}>
          This page can’t be shown.
        </Text>
      )}
      {picture && (
        <Image
          source={{ uri: picture.uri }}
          alt={alt}
          accessibilityLabel={alt}
          cachePolicy="none"
          contentFit="fill"
          draggable={false}
          style={[styles.paper, { width: picture.width * scale, height: picture.height * scale }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  // At the foot of its box, where a label follows.
  paper: {
    marginTop: 'auto',
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.paper,
  },
  failure: { textAlign: 'center' },
});
