import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FormText } from '@/app-kit/forms/form-fields';
import type { StoredPath } from '@/domain/records';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { layout, Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

import { PhotoThumbnail, thumbnailFrame } from './photo-thumbnail';
import { PhotoViewer } from './photo-viewer';
import type { PhotoIntake, WithPhotos } from './use-photo-intake';

/** The `photos` field of the enclosing form. */
export function PhotoSection({ intake }: { intake: PhotoIntake }): ReactElement {
  const form = useFormContext<WithPhotos>();
  const photos = useWatch<WithPhotos, 'photos'>({ name: 'photos' });
  const [shown, setShown] = useState<number | null>(null);

  async function remove(path: StoredPath): Promise<void> {
    const warning = 'A photo taken in this app is not in your photo library.';
    if (!(await confirm('Remove this photo?', warning, 'Remove photo'))) return;
    const rest = form.getValues('photos').filter((photo) => photo.path !== path);
    form.clearErrors('photos');
    form.setValue('photos', rest, { shouldDirty: true });
  }

  return (
    <Stack gap="m">
      <Row style={layout.wrap}>
        <Button
          label="Take photo"
          icon={Camera}
          onPress={() => intake.add('camera')}
          style={styles.source}
        />
        <Button
          label="Choose photos"
          icon={Images}
          onPress={() => intake.add('library')}
          style={styles.source}
        />
      </Row>
      {photos.map((photo, index) => (
        <Row key={photo.path} gap="m">
          <PhotoThumbnail
            photo={photo}
            number={index + 1}
            onPress={() => setShown(index)}
            style={styles.thumbnail}
          />
          <View style={layout.fill}>
            <FormText name={`photos.${index}.caption`} label={`Caption ${index + 1}`} />
          </View>
          <IconButton
            label={`Remove photo ${index + 1}`}
            icon={Trash}
            tone="danger"
            onPress={() => remove(photo.path)}
            style={styles.remove}
          />
        </Row>
      ))}
      {photos.length > 0 && (
        <Text variant="small" tone="textMuted">
          Tap a photo to enlarge it or mark it up.
        </Text>
      )}
      {Array.from({ length: intake.waiting }, (_, place) => (
        <Row key={place} gap="m" role="progressbar" aria-label="Adding photo">
          <View style={[thumbnailFrame, styles.thumbnail, styles.placeholder]}>
            <ActivityIndicator color={color.action} aria-hidden />
          </View>
          <Text tone="textMuted">Adding photo…</Text>
        </Row>
      ))}
      <Notice kind="error" message={intake.failures.join('\n\n')}>
        <Row style={layout.wrap}>
          {intake.retry && <Button label="Try again" onPress={intake.retry} />}
          <Button
            kind="quiet"
            label={intake.retry ? 'Leave out' : 'Dismiss'}
            onPress={intake.dismissFailures}
          />
        </Row>
      </Notice>
      <PhotoViewer
        photos={photos}
        index={shown}
        onShow={setShown}
        onMarkUp={(index, marks) =>
          form.setValue(`photos.${index}.markup`, marks, { shouldDirty: true })
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 80, height: 80 },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  remove: { alignSelf: 'flex-end', marginHorizontal: -space.s },
  source: { flexGrow: 1, paddingHorizontal: space.s },
});
