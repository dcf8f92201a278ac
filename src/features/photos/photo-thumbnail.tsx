import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { StoredImage } from '@/app-kit/files/stored-image';
import type { Photo } from '@/domain/records';
import { Tappable } from '@/ui/tappable';
import { color } from '@/ui/tokens';

import { MarkupLayer } from './markup-layer';

/** A saved photo, or one that is still in a form. */
export type ShownPhoto = Omit<Photo, 'id'>;

interface Props {
  photo: ShownPhoto;
  number: number;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({ photo, number, onPress, style }: Props): ReactElement {
  return (
    <Tappable
      aria-label={photo.caption ? `Photo ${number}, ${photo.caption}` : `Photo ${number}`}
      onPress={onPress}
      style={[styles.frame, style]}
      pressedStyle={styles.pressed}
    >
      <StoredImage
        path={photo.smallPath}
        alt=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      <MarkupLayer marks={photo.markup} widthPx={photo.widthPx} heightPx={photo.heightPx} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderColor: color.border, backgroundColor: color.ground },
  pressed: { opacity: 0.6 },
});

export const thumbnailFrame = styles.frame;
