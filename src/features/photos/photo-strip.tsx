import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Id } from '@/domain/records';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

import { PhotoThumbnail, type ShownPhoto } from './photo-thumbnail';
import { PhotoViewer } from './photo-viewer';

/** The rest are a tap away, so that a weld's screen costs the same however many it has. */
const MOST_SHOWN = 6;

interface Props {
  photos: readonly ShownPhoto[];
  weldId?: Id;
}

export function PhotoStrip({ photos, weldId }: Props): ReactElement | null {
  const [shown, setShown] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <>
      <Row style={styles.strip}>
        {photos.slice(0, MOST_SHOWN).map((photo, index) => (
          <Stack key={photo.path} gap="xs" style={styles.cell}>
            <PhotoThumbnail
              photo={photo}
              number={index + 1}
              onPress={() => setShown(index)}
              style={styles.thumbnail}
            />
            {photo.caption ? (
              <Text aria-hidden variant="small" tone="textMuted" numberOfLines={2}>
                {photo.caption}
              </Text>
            ) : null}
          </Stack>
        ))}
      </Row>
      {photos.length > MOST_SHOWN && (
        <Button
          label={`See ${photos.length - MOST_SHOWN} more`}
          onPress={() => setShown(MOST_SHOWN)}
        />
      )}
      <PhotoViewer photos={photos} index={shown} onShow={setShown} weldId={weldId} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexWrap: 'wrap', alignItems: 'flex-start' },
  cell: { width: '48%', maxWidth: 200 },
  thumbnail: { aspectRatio: 4 / 3 },
});
