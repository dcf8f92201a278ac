import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '@/app-kit/files/stored-image';
import type { Sheet } from '@/domain/records';
import { color } from '@/ui/tokens';

export function SheetThumbnail({ sheet }: { sheet: Sheet }): ReactElement {
  return (
    <StoredImage path={sheet.thumbnailPath} alt="" contentFit="contain" style={styles.thumbnail} />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 96,
    height: 72,
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.ground,
  },
});
